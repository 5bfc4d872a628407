import type {
  Category,
  FollowUp,
  Person,
  QuestionStatus,
  Rank,
} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import type {Reader} from '../store/connection';
import {asId, asPerson} from '../store/fragments';
import {found, sql, type Flag, type Json} from '../store/sql';
import {ANSWER_VISIBLE, QUESTION_VISIBLE} from '../visibility';

export type StoredQuestion = {
  id: number;
  authorId: number;
  author: Json<Person>;
  category: Category;
  status: QuestionStatus;
  title: string;
  excerpt: string;
  body: string;
  hasImage: Flag;
  bestAnswerId: number | null;
  createdAt: string;
  completedAt: string | null;
  hiddenReason: string | null;
};

export type StoredAnswer = {
  id: number;
  answererId: number;
  answerer: Json<Person>;
  answererLeft: Flag;
  slot: number;
  rankAtSubmit: Rank;
  good: Flag;
  body: string;
  createdAt: string;
  editedAt: string | null;
  followUp: Json<FollowUp> | null;
  replied: Flag;
  removed: Flag;
  visible: Flag;
};

/** A question that the viewer may see, with every answer that holds a slot, visible or not. */
export type Thread = {
  viewer: Viewer;
  question: StoredQuestion;
  answers: StoredAnswer[];
};

const selectQuestion = sql<StoredQuestion>`
  SELECT q.id, q.author_id AS authorId, ${asPerson('u')} AS author, q.category, q.status, q.title, q.excerpt, q.body,
         q.image_key NOTNULL AS hasImage, q.best_answer_id AS bestAnswerId, q.created_at AS createdAt,
         q.completed_at AS completedAt, q.hidden_reason AS hiddenReason
  FROM questions q JOIN users u ON u.id = q.author_id
  WHERE q.id = @questionId AND ${QUESTION_VISIBLE}`;

export const FOLLOW_UP_JSON = `json_object(
  'id', ${asId('f.id')}, 'answerId', ${asId('f.answer_id')}, 'questionText', f.question_text,
  'replyText', f.reply_text, 'createdAt', f.created_at, 'repliedAt', f.replied_at)`;

const selectAnswers = sql<StoredAnswer>`
  SELECT a.id, a.answerer_id AS answererId, ${asPerson('u')} AS answerer, u.deleted_at NOTNULL AS answererLeft,
         a.slot, a.rank_at_submit AS rankAtSubmit, a.good, a.body, a.created_at AS createdAt, a.edited_at AS editedAt,
         iif(f.id NOTNULL, ${FOLLOW_UP_JSON}) AS followUp, f.replied_at NOTNULL AS replied,
         a.hidden_reason NOTNULL AS removed, ${ANSWER_VISIBLE} AS visible
  FROM answers a
  JOIN users u ON u.id = a.answerer_id
  LEFT JOIN follow_ups f ON f.answer_id = a.id
  WHERE a.question_id = @questionId
  ORDER BY a.slot`;

export const loadThread = (
  db: Reader,
  viewer: Viewer,
  questionId: number,
): Thread => {
  const params = {viewer: viewer.id, questionId};
  return {
    viewer,
    question: found(db.get(selectQuestion, params)),
    answers: db.all(selectAnswers, params),
  };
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
