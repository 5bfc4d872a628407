import type {Answer, Question} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import type {Reader} from '../store/connection';
import {asBoolean, asId, asPerson} from '../store/fragments';
import {found, sql, type Json} from '../store/sql';
import {QUESTION_VISIBLE} from '../visibility';
import {imagePath, QUESTION_ROW_FIELDS} from './lists';
import {refusalTo} from './permissions';
import {
  ANSWERS_IN_FULL,
  loadAnswer,
  loadThread,
  type StoredAnswer,
  type Thread,
} from './thread';

export const FOLLOW_UP_JSON = `json_object(
  'id', ${asId('f.id')}, 'answerId', ${asId('f.answer_id')}, 'questionText', f.question_text,
  'replyText', f.reply_text, 'createdAt', f.created_at, 'repliedAt', f.replied_at)`;

/** The arguments of json_object for an answer a, by u, to question q. */
export const ANSWER_FIELDS = `
  'id', ${asId('a.id')}, 'questionId', ${asId('q.id')}, 'answerer', ${asPerson('u')}, 'body', a.body,
  'order', a.slot, 'rankAtSubmit', a.rank_at_submit, 'goodCount', a.good,
  'isBest', ${asBoolean('q.best_answer_id = a.id')}, 'createdAt', a.created_at, 'editedAt', a.edited_at`;

const answerJson = (can: string) =>
  `json_object(${ANSWER_FIELDS}, 'followUp', iif(f.id NOTNULL, ${FOLLOW_UP_JSON}), 'can', ${can})`;

const canDoTo = (thread: Thread, answer: StoredAnswer): Answer['can'] => ({
  edit: !refusalTo.edit(thread, answer),
  good: !refusalTo.good(thread, answer),
  chooseBest: !refusalTo.chooseBest(thread),
  followUp: !refusalTo.followUp(thread, answer),
  reply: !refusalTo.reply(thread, answer),
});

const selectAnswer = sql<Json<Answer>>`
  SELECT ${answerJson('json(@can)')}
  FROM ${ANSWERS_IN_FULL} JOIN questions q ON q.id = a.question_id
  WHERE a.id = @answerId`;

export const viewAnswer = (db: Reader, viewer: Viewer, answerId: number) => {
  const {thread, answer} = loadAnswer(db, viewer, answerId);
  const can = JSON.stringify(canDoTo(thread, answer));
  return found(db.value(selectAnswer, {answerId, can}));
};

const selectCloseRequest = sql<1>`
  SELECT 1 FROM report_cases c JOIN reports r ON r.case_id = c.id AND r.reporter_id = c.author_id
  WHERE c.target_type = 'question' AND c.target_id = @questionId AND c.status = 'open'`;

/** The part of a question that the rules decide: which answers show, and what the viewer can do. */
const verdictOn = (db: Reader, thread: Thread) => {
  const {question, answers} = thread;
  const visible = answers.filter(answer => answer.visible);
  const removedAnswerCount = answers.filter(answer => answer.removed).length;
  const answerRefusal = refusalTo.answer(thread);
  const requestClose = !refusalTo.requestClose(thread);
  return {
    answers: visible.map(answer => ({
      id: answer.id,
      can: canDoTo(thread, answer),
    })),
    hiddenAnswerCount: answers.length - visible.length - removedAnswerCount,
    removedAnswerCount,
    closeRequested:
      requestClose &&
      db.value(selectCloseRequest, {questionId: question.id}) === 1,
    answerRefusal,
    can: {
      answer: !answerRefusal,
      withdraw: !refusalTo.withdraw(thread),
      requestClose,
    } satisfies Question['can'],
  };
};

// The verdict comes to the text, so that the text can go to the socket without being decoded.
const selectQuestion = sql<Json<Question>>`
  SELECT CAST(json_object(${QUESTION_ROW_FIELDS},
    'body', q.body, 'imageUrl', ${imagePath('image')}, 'bestAnswerId', ${asId('q.best_answer_id')},
    'completedAt', q.completed_at, 'hiddenReason', q.hidden_reason,
    'answers', (
      SELECT json_group_array(${answerJson("ruled.value -> '$.can'")})
      FROM jsonb_each(@verdict, '$.answers') ruled CROSS JOIN ${ANSWERS_IN_FULL}
      WHERE a.id = ruled.value ->> '$.id'),
    'hiddenAnswerCount', @verdict -> '$.hiddenAnswerCount', 'removedAnswerCount', @verdict -> '$.removedAnswerCount',
    'closeRequested', @verdict -> '$.closeRequested', 'answerRefusal', @verdict -> '$.answerRefusal',
    'can', @verdict -> '$.can') AS BLOB)
  FROM questions q JOIN users u ON u.id = q.author_id
  WHERE q.id = @questionId`;

export const viewQuestion = (
  db: Reader,
  viewer: Viewer,
  questionId: number,
) => {
  const verdict = JSON.stringify(
    verdictOn(db, loadThread(db, viewer, questionId)),
  );
  return found(db.value(selectQuestion, {questionId, verdict}));
};

const selectImageKey = sql<
  string | null
>`SELECT q.image_key FROM questions q WHERE q.id = @questionId AND ${QUESTION_VISIBLE}`;

export const viewImageKey = (db: Reader, viewer: Viewer, questionId: number) =>
  found(db.value(selectImageKey, {viewer: viewer.id, questionId}));
