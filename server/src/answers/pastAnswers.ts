import type {AnswerRow} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import {requireVisibleUser} from '../people/profiles';
import {ANSWER_FIELDS} from '../questions/view';
import type {Reader} from '../store/connection';
import {jsonPage, list} from '../store/page';
import {ANSWER_VISIBLE, QUESTION_VISIBLE} from '../visibility';

const selectByAnswerer = list<AnswerRow>`
  SELECT a.id, json_object(${ANSWER_FIELDS}, 'questionTitle', q.title)
  FROM answers a
  JOIN users u ON u.id = a.answerer_id
  CROSS JOIN questions q ON q.id = a.question_id
  WHERE a.answerer_id = @userId AND a.id < @before AND ${QUESTION_VISIBLE} AND ${ANSWER_VISIBLE}
  ORDER BY a.id DESC`;

export const listAnswersBy = (
  db: Reader,
  viewer: Viewer,
  userId: number,
  cursor?: number,
) => {
  requireVisibleUser(db, viewer, userId);
  return jsonPage(db, selectByAnswerer, {viewer: viewer.id, userId, cursor});
};
