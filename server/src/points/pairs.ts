import type {ChoosingPair} from '@running-q/contract/admin';
import type {Reader} from '../store/connection';
import {asId, asPerson} from '../store/fragments';
import {jsonPage, list} from '../store/page';
import {sql} from '../store/sql';
import type {Tx} from '../store/store';

const upsertPair = sql`
  INSERT INTO pairs (first_id, second_id, first_chose_second, second_chose_first, last_chosen_at)
  VALUES (min(@askerId, @answererId), max(@askerId, @answererId), @askerId < @answererId, @askerId > @answererId, @now)
  ON CONFLICT DO UPDATE SET
    first_chose_second = first_chose_second + excluded.first_chose_second,
    second_chose_first = second_chose_first + excluded.second_chose_first,
    last_chosen_at = excluded.last_chosen_at`;

/** Points have no cap, so administrators get to see who keeps choosing whom. */
export const countChoice = (tx: Tx, askerId: number, answererId: number) =>
  tx.run(upsertPair, {askerId, answererId, now: tx.now});

const selectFrequent = list<ChoosingPair>`
  SELECT p.standing, json_object(
    'id', ${asId('p.id')}, 'first', ${asPerson('one')}, 'second', ${asPerson('other')},
    'firstChoseSecond', p.first_chose_second, 'secondChoseFirst', p.second_chose_first, 'lastChosenAt', p.last_chosen_at)
  FROM pairs p
  CROSS JOIN users one ON one.id = p.first_id
  CROSS JOIN users other ON other.id = p.second_id
  WHERE p.choices >= 3 AND p.standing < @before
  ORDER BY p.standing DESC`;

export const listFrequentPairs = (db: Reader, cursor?: number) =>
  jsonPage(db, selectFrequent, {cursor});
