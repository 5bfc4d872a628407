import {ApiError, type Person} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import type {Reader} from '../store/connection';
import {asPerson} from '../store/fragments';
import {jsonPage, list} from '../store/page';
import {sql} from '../store/sql';
import type {Tx} from '../store/store';
import {notBlocked} from '../visibility';
import {requireVisibleUser} from './profiles';

const insertFollow = sql`
  INSERT INTO follows (follower_id, followee_id, created_at) VALUES (@viewer, @userId, @now) ON CONFLICT DO NOTHING`;

export const follow = (tx: Tx, viewer: Viewer, userId: number) => {
  if (userId === viewer.id) {
    throw ApiError.invalid({userId: "You can't follow yourself."});
  }
  requireVisibleUser(tx, viewer, userId);
  tx.run(insertFollow, {viewer: viewer.id, userId, now: tx.now});
};

const deleteFollow = sql`DELETE FROM follows WHERE follower_id = @viewer AND followee_id = @userId`;

export const unfollow = (tx: Tx, viewer: Viewer, userId: number) => {
  tx.run(deleteFollow, {viewer: viewer.id, userId});
};

type Side = 'follower_id' | 'followee_id';

const listing = (given: Side, listed: Side) => {
  const selectPeople = list<Person>`
    SELECT f.id, ${asPerson('u')}
    FROM follows f CROSS JOIN users u ON u.id = f.${listed}
    WHERE f.${given} = @userId AND f.id < @before AND ${notBlocked('u.id')}
    ORDER BY f.id DESC`;

  return (db: Reader, viewer: Viewer, userId: number, cursor?: number) => {
    requireVisibleUser(db, viewer, userId);
    return jsonPage(db, selectPeople, {viewer: viewer.id, userId, cursor});
  };
};

export const listFollowing = listing('follower_id', 'followee_id');
export const listFollowers = listing('followee_id', 'follower_id');
