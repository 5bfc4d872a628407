import type {
  Category,
  Profile,
  Question,
  QuestionRow,
  Segment,
} from '@running-q/contract';
import {useQuery} from '@tanstack/react-query';
import {patchMe} from './account';
import {useList, usePostOnce} from './hooks';
import {refresh} from './queryClient';
import {QUESTION_LISTS, questionRead, storeQuestion} from './questionCache';

export const useFeed = (segment: Segment, category?: Category) =>
  useList('GET /questions', {query: {segment, category}});

export const useQuestionSearch = (q: string, category?: Category) =>
  useList<'GET /search', QuestionRow>('GET /search', {
    query: {type: 'questions', q, category},
  });

export const useAnswererSearch = (q: string) =>
  useList<'GET /search', Profile>('GET /search', {
    query: {type: 'answerers', q},
  });

/** Slots go fast, so a question is checked each time it is opened. `pollMs` keeps checking it. */
export const useQuestion = (id: string, pollMs?: number) =>
  useQuery({...questionRead(id), staleTime: 0, refetchInterval: pollMs});

const afterOwnQuestionChanged = (question: Question) => {
  storeQuestion(question);
  patchMe({openQuestionId: question.status === 'open' ? question.id : null});
  refresh(...QUESTION_LISTS, 'GET /me', 'GET /points', 'GET /points/recent');
};

export const useAsk = () =>
  usePostOnce('POST /questions', afterOwnQuestionChanged);

export const useWithdrawQuestion = () =>
  usePostOnce('POST /questions/:id/withdraw', afterOwnQuestionChanged);

export const useChooseBest = () =>
  usePostOnce('POST /questions/:id/best', afterOwnQuestionChanged);
