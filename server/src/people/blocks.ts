import {ApiError, type Person} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import {muteEventsFrom} from '../push/notifications';
import type {Reader} from '../store/connection';
import {asPerson} from '../store/fragments';
import {jsonPage, list} from '../store/page';
import {found, sql} from '../store/sql';
import type {Tx} from '../store/store';

const selectMember = sql<1>`SELECT 1 FROM profiles WHERE user_id = @userId`;

const insertBlock = sql`
  INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (@viewer, @userId, @now) ON CONFLICT DO NOTHING`;

/** Follows stay as they are, since the blocked user could see them go. */
export const block = (tx: Tx, viewer: Viewer, userId: number) => {
  if (userId === viewer.id) {
    throw ApiError.invalid({userId: "You can't block yourself."});
  }
  found(tx.value(selectMember, {userId}));
  tx.run(insertBlock, {viewer: viewer.id, userId, now: tx.now});
  muteEventsFrom(tx, viewer.id, userId);
};

const deleteBlock = sql`DELETE FROM blocks WHERE blocker_id = @viewer AND blocked_id = @userId`;

export const unblock = (tx: Tx, viewer: Viewer, userId: number) => {
  tx.run(deleteBlock, {viewer: viewer.id, userId});
};

const selectBlocked = list<Person>`
  SELECT b.id, ${asPerson('u')}
  FROM blocks b CROSS JOIN users u ON u.id = b.blocked_id
  WHERE b.blocker_id = @viewer AND b.id < @before
  ORDER BY b.id DESC`;

export const listBlocked = (db: Reader, viewer: Viewer, cursor?: number) =>
  jsonPage(db, selectBlocked, {viewer: viewer.id, cursor});
