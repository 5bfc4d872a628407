import {ApiError, excerptOf, type NewQuestion} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import {indexQuestion} from '../search/indexing';
import {sql} from '../store/sql';
import type {Tx} from '../store/store';
import {enforce, refusalTo} from './permissions';
import {loadThread} from './thread';
import {viewQuestion} from './view';

const EXCERPT_LENGTH = 120;

const insertQuestion = sql<number>`
  INSERT INTO questions (author_id, category, title, excerpt, body, image_key, created_at)
  VALUES (@authorId, @category, @title, @excerpt, @body, @imageKey, @now)
  ON CONFLICT (author_id) WHERE status IN ('open', 'full') DO NOTHING
  RETURNING id`;

export const askQuestion = (
  tx: Tx,
  viewer: Viewer,
  question: NewQuestion,
  imageKey: string | null,
) => {
  const excerpt = excerptOf(question.body, EXCERPT_LENGTH);
  const questionId = tx.value(insertQuestion, {
    ...question,
    excerpt,
    imageKey,
    authorId: viewer.id,
    now: tx.now,
  });
  if (!questionId) {
    throw new ApiError('open_question_exists');
  }
  indexQuestion(tx, questionId, question);
  return viewQuestion(tx, viewer, questionId);
};

const markWithdrawn = sql`UPDATE questions SET withdrawn_at = @now WHERE id = @questionId`;

export const withdrawQuestion = (
  tx: Tx,
  viewer: Viewer,
  questionId: number,
) => {
  enforce(refusalTo.withdraw(loadThread(tx, viewer, questionId)));
  tx.run(markWithdrawn, {questionId, now: tx.now});
  return viewQuestion(tx, viewer, questionId);
};
