import type {Answer, Question} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import type {Reader} from '../store/connection';
import {found, parseJson, sql} from '../store/sql';
import {QUESTION_VISIBLE} from '../visibility';
import {refusalTo} from './permissions';
import {loadAnswer, loadThread, type StoredAnswer, type Thread} from './thread';

const toAnswer = (thread: Thread, answer: StoredAnswer): Answer => ({
  id: String(answer.id),
  questionId: String(thread.question.id),
  answerer: parseJson(answer.answerer),
  body: answer.body,
  order: answer.slot,
  rankAtSubmit: answer.rankAtSubmit,
  goodCount: answer.good,
  isBest: answer.id === thread.question.bestAnswerId,
  createdAt: answer.createdAt,
  editedAt: answer.editedAt,
  followUp: answer.followUp === null ? null : parseJson(answer.followUp),
  can: {
    edit: !refusalTo.edit(thread, answer),
    good: !refusalTo.good(thread, answer),
    chooseBest: !refusalTo.chooseBest(thread),
    followUp: !refusalTo.followUp(thread, answer),
    reply: !refusalTo.reply(thread, answer),
  },
});

export const viewAnswer = (
  db: Reader,
  viewer: Viewer,
  answerId: number,
): Answer => {
  const {thread, answer} = loadAnswer(db, viewer, answerId);
  return toAnswer(thread, answer);
};

const selectCloseRequest = sql<1>`
  SELECT 1 FROM report_cases c JOIN reports r ON r.case_id = c.id AND r.reporter_id = c.author_id
  WHERE c.target_type = 'question' AND c.target_id = @questionId AND c.status = 'open'`;

export const viewQuestion = (
  db: Reader,
  viewer: Viewer,
  questionId: number,
): Question => {
  const thread = loadThread(db, viewer, questionId);
  const {question, answers} = thread;
  const visible = answers.filter(answer => answer.visible);
  const removedAnswerCount = answers.filter(answer => answer.removed).length;
  const answerRefusal = refusalTo.answer(thread);
  const requestClose = !refusalTo.requestClose(thread);
  return {
    id: String(questionId),
    author: parseJson(question.author),
    category: question.category,
    title: question.title,
    excerpt: question.excerpt,
    body: question.body,
    thumbnailUrl: question.hasImage
      ? `/questions/${questionId}/thumbnail`
      : null,
    imageUrl: question.hasImage ? `/questions/${questionId}/image` : null,
    status: question.status,
    createdAt: question.createdAt,
    completedAt: question.completedAt,
    hiddenReason: question.hiddenReason,
    bestAnswerId:
      question.bestAnswerId === null ? null : String(question.bestAnswerId),
    answerCount: answers.length,
    answers: visible.map(answer => toAnswer(thread, answer)),
    hiddenAnswerCount: answers.length - visible.length - removedAnswerCount,
    removedAnswerCount,
    closeRequested:
      requestClose && db.value(selectCloseRequest, {questionId}) === 1,
    answerRefusal,
    can: {
      answer: !answerRefusal,
      withdraw: !refusalTo.withdraw(thread),
      requestClose,
    },
  };
};

const selectImageKey = sql<
  string | null
>`SELECT q.image_key FROM questions q WHERE q.id = @questionId AND ${QUESTION_VISIBLE}`;

export const viewImageKey = (db: Reader, viewer: Viewer, questionId: number) =>
  found(db.value(selectImageKey, {viewer: viewer.id, questionId}));
