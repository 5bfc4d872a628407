import type {FeedQuery, QuestionRow, Segment} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import {requireVisibleUser} from '../people/profiles';
import type {Reader} from '../store/connection';
import {asId, asPerson} from '../store/fragments';
import {EMPTY_PAGE, jsonPage, PAGE_LIMIT, type Keyed} from '../store/page';
import {sql, type Sql} from '../store/sql';
import {notBlocked, QUESTION_LISTED, QUESTION_VISIBLE} from '../visibility';

/** From questions q and their authors u. */
export const QUESTION_ROW_JSON = `json_object(
  'id', ${asId('q.id')}, 'author', ${asPerson('u')}, 'category', q.category, 'title', q.title, 'excerpt', q.excerpt,
  'thumbnailUrl', iif(q.image_key NOTNULL, '/questions/' || q.id || '/thumbnail'),
  'status', q.status, 'answerCount', q.answer_count, 'createdAt', q.created_at)`;

const selectRows = (condition: string) => sql<Keyed<QuestionRow>>`
  SELECT q.id, ${QUESTION_ROW_JSON}
  FROM questions q CROSS JOIN users u ON u.id = q.author_id
  WHERE ${condition}
  ORDER BY q.id DESC ${PAGE_LIMIT}`;

/** One statement with the category filter and one without, so that each has its own index. */
const feed = (condition: (inCategory: string) => string) => ({
  everything: selectRows(condition('')),
  oneCategory: selectRows(condition('AND category = @category')),
});

const FEEDS: Record<
  Segment,
  Record<'everything' | 'oneCategory', Sql<Keyed<QuestionRow>>>
> = {
  all: feed(
    inCategory => `q.id < @before ${inCategory} AND ${QUESTION_LISTED}`,
  ),

  following: feed(
    inCategory => `q.id IN (
      SELECT DISTINCT p.question_id
      FROM follows f CROSS JOIN participations p ON p.user_id = f.followee_id
      WHERE f.follower_id = @viewer AND ${notBlocked('f.followee_id')} AND p.question_id < @before ${inCategory}
        AND (SELECT ${QUESTION_LISTED} FROM questions q WHERE q.id = p.question_id)
        AND NOT EXISTS (
          SELECT 1 FROM answers WHERE question_id = p.question_id AND answerer_id = p.user_id AND hidden_reason NOTNULL)
      ORDER BY p.question_id DESC ${PAGE_LIMIT})`,
  ),

  needs_answers: feed(
    inCategory => `q.id < @before ${inCategory} AND q.status = 'open' AND ${QUESTION_LISTED} AND u.deleted_at ISNULL
      AND NOT EXISTS (SELECT 1 FROM participations WHERE user_id = @viewer AND question_id = q.id)`,
  ),
};

export const listFeed = (
  db: Reader,
  viewer: Viewer,
  {segment = 'all', category, cursor}: FeedQuery,
) => {
  if (segment === 'needs_answers' && (!viewer.rank || viewer.suspended)) {
    return EMPTY_PAGE;
  }
  return jsonPage(db, FEEDS[segment][category ? 'oneCategory' : 'everything'], {
    viewer: viewer.id,
    category,
    cursor,
  });
};

const selectByAuthor = selectRows(
  `q.author_id = @userId AND q.id < @before AND ${QUESTION_VISIBLE}`,
);

export const listQuestionsBy = (
  db: Reader,
  viewer: Viewer,
  userId: number,
  cursor?: number,
) => {
  requireVisibleUser(db, viewer, userId);
  return jsonPage(db, selectByAuthor, {viewer: viewer.id, userId, cursor});
};
