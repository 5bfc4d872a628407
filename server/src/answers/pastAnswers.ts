import type {AnswerRow} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import {requireVisibleUser} from '../people/profiles';
import type {Reader} from '../store/connection';
import {asBoolean, asId, asPerson} from '../store/fragments';
import {jsonPage, PAGE_LIMIT, type Keyed} from '../store/page';
import {sql} from '../store/sql';
import {ANSWER_VISIBLE, QUESTION_VISIBLE} from '../visibility';

const selectByAnswerer = sql<Keyed<AnswerRow>>`
  SELECT a.id, json_object(
    'id', ${asId('a.id')}, 'questionId', ${asId('q.id')}, 'questionTitle', q.title, 'answerer', ${asPerson('u')},
    'body', a.body, 'order', a.slot, 'rankAtSubmit', a.rank_at_submit, 'goodCount', a.good,
    'isBest', ${asBoolean('q.best_answer_id = a.id')}, 'createdAt', a.created_at, 'editedAt', a.edited_at)
  FROM answers a
  JOIN users u ON u.id = a.answerer_id
  CROSS JOIN questions q ON q.id = a.question_id
  WHERE a.answerer_id = @userId AND a.id < @before AND ${QUESTION_VISIBLE} AND ${ANSWER_VISIBLE}
  ORDER BY a.id DESC ${PAGE_LIMIT}`;

export const listAnswersBy = (
  db: Reader,
  viewer: Viewer,
  userId: number,
  cursor?: number,
) => {
  requireVisibleUser(db, viewer, userId);
  return jsonPage(db, selectByAnswerer, {viewer: viewer.id, userId, cursor});
};
