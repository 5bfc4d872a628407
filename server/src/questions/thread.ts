import type {QuestionStatus, Rank} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import type {Reader} from '../store/connection';
import {found, parseJson, sql, type Flag, type Json} from '../store/sql';
import {ANSWER_VISIBLE, QUESTION_VISIBLE} from '../visibility';

export type StoredQuestion = {
  id: number;
  authorId: number;
  status: QuestionStatus;
  bestAnswerId: number | null;
};

export type StoredAnswer = {
  id: number;
  answererId: number;
  answererLeft: Flag;
  rankAtSubmit: Rank;
  good: Flag;
  editedAt: string | null;
  followedUp: Flag;
  replied: Flag;
  removed: Flag;
  visible: Flag;
};

/** What the rules need to know of a question that the viewer may see, and of its answers, visible or not. */
export type Thread = {
  viewer: Viewer;
  question: StoredQuestion;
  answers: StoredAnswer[];
};

/** Answers a, with their authors u and any follow-ups f. */
export const ANSWERS_IN_FULL = `answers a
  JOIN users u ON u.id = a.answerer_id
  LEFT JOIN follow_ups f ON f.answer_id = a.id`;

const selectThread = sql<Json<Omit<Thread, 'viewer'>>>`
  SELECT json_object(
    'question', json_object('id', q.id, 'authorId', q.author_id, 'status', q.status, 'bestAnswerId', q.best_answer_id),
    'answers', (
      SELECT json_group_array(json_object(
        'id', a.id, 'answererId', a.answerer_id, 'answererLeft', u.deleted_at NOTNULL, 'rankAtSubmit', a.rank_at_submit,
        'good', a.good, 'editedAt', a.edited_at, 'followedUp', f.id NOTNULL, 'replied', f.replied_at NOTNULL,
        'removed', a.hidden_reason NOTNULL, 'visible', ${ANSWER_VISIBLE}))
      FROM ${ANSWERS_IN_FULL} WHERE a.question_id = q.id))
  FROM questions q
  WHERE q.id = @questionId AND ${QUESTION_VISIBLE}`;

export const loadThread = (
  db: Reader,
  viewer: Viewer,
  questionId: number,
): Thread => {
  const {question, answers} = parseJson(
    found(db.value(selectThread, {viewer: viewer.id, questionId})),
  );
  return {viewer, question, answers: answers.sort((a, b) => a.id - b.id)};
};

export const visibleAnswer = ({answers}: Thread, answerId: number) =>
  found(answers.find(answer => answer.id === answerId && answer.visible));

const selectQuestionId = sql<number>`SELECT question_id FROM answers WHERE id = @answerId`;

export const loadAnswer = (db: Reader, viewer: Viewer, answerId: number) => {
  const thread = loadThread(
    db,
    viewer,
    found(db.value(selectQuestionId, {answerId})),
  );
  return {thread, answer: visibleAnswer(thread, answerId)};
};
