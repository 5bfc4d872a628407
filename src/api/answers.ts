import type {Answer, FollowUp} from '@running-q/contract';
import {callApi} from './client';
import {usePostOnce, useToggle, useWrite} from './hooks';
import {refresh} from './queryClient';
import {patchAnswer, patchQuestion, reloadQuestion} from './questionCache';

export const useSubmitAnswer = () =>
  usePostOnce('POST /questions/:id/answers', answer => {
    patchQuestion(answer.questionId, ({answers, can}) => ({
      answers: [...answers.filter(other => other.id !== answer.id), answer],
      answerCount: answer.order,
      answerRefusal: 'already_answered',
      can: {...can, answer: false},
    }));
    refresh();
  });

export const useEditAnswer = () =>
  useWrite('PATCH /answers/:id', answer => {
    patchAnswer(answer, answer);
    reloadQuestion(answer.questionId);
    refresh('GET /users/:id/answers');
  });

export const useGood = (answer: Answer) =>
  useToggle({
    name: `good ${answer.id}`,
    show: good => patchAnswer(answer, {goodCount: Number(good)}),
    send: good =>
      callApi('POST /answers/:id/good', {id: answer.id, body: {good}}),
    afterwards: () => reloadQuestion(answer.questionId),
  });

const storeFollowUpOf = (answer: Answer) => (followUp: FollowUp) => {
  patchAnswer(answer, {
    followUp,
    can: {...answer.can, followUp: false, reply: false},
  });
  reloadQuestion(answer.questionId);
};

export const useAskFollowUp = (answer: Answer) =>
  usePostOnce('POST /answers/:id/followup', storeFollowUpOf(answer));

export const useReply = (answer: Answer) =>
  usePostOnce('POST /followups/:id/reply', storeFollowUpOf(answer));
