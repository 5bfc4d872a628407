import {ApiError} from '@running-q/contract';
import type {Member} from '@running-q/contract/admin';
import type {Viewer} from '../accounts/sessions';
import {editProfile} from '../people/profiles';
import {indexPerson} from '../search/indexing';
import type {Reader} from '../store/connection';
import {asBoolean, asId} from '../store/fragments';
import {found, parseJson, sql, type Json} from '../store/sql';
import type {Tx} from '../store/store';
import {audit} from './audit';
import {closeCase} from './cases';

/** From users u and their profiles p. */
export const MEMBER_JSON = `json_object(
  'id', ${asId('u.id')}, 'nickname', u.nickname, 'rank', u.rank, 'role', u.role, 'selfIntro', p.self_intro,
  'screened', ${asBoolean('u.screened')}, 'rankReason', u.rank_reason, 'suspensionReason', u.suspension_reason,
  'points', u.points, 'answerCount', u.answer_count, 'bestAnswerCount', u.best_answer_count, 'createdAt', u.created_at)`;

const selectMember = sql<
  Json<Member>
>`SELECT ${MEMBER_JSON} FROM users u JOIN profiles p ON p.user_id = u.id WHERE u.id = @userId`;

export const viewMember = (db: Reader, userId: number) =>
  parseJson(found(db.value(selectMember, {userId})));

/** Administrators have no say over their own rank or standing. */
export const anotherMember = (db: Reader, admin: Viewer, userId: number) => {
  if (userId === admin.id) {
    throw new ApiError(
      'forbidden',
      'Another administrator must do this to your account.',
    );
  }
  return viewMember(db, userId);
};

const updateSuspension = sql`UPDATE users SET suspension_reason = @reason WHERE id = @userId`;

/** A null reason reinstates. */
export const setSuspension = (
  tx: Tx,
  admin: Viewer,
  userId: number,
  reason: string | null,
) => {
  anotherMember(tx, admin, userId);
  tx.run(updateSuspension, {userId, reason});
  indexPerson(tx, userId);
  audit(tx, admin, reason === null ? 'reinstate' : 'suspend', {
    type: 'user',
    id: userId,
  });
  return viewMember(tx, userId);
};

const clearRunnerText = sql`
  UPDATE profiles SET runner_profile = json_set(runner_profile, '$.goals', '', '$.favoriteShoes', '') WHERE user_id = @userId`;

export const clearProfile = (tx: Tx, admin: Viewer, userId: number) => {
  if (!tx.run(clearRunnerText, {userId})) {
    throw new ApiError('not_found');
  }
  editProfile(tx, userId, {nickname: `Runner ${userId}`, selfIntro: ''});
  closeCase(tx, {type: 'user', id: userId});
  audit(tx, admin, 'clear_profile', {type: 'user', id: userId});
  return viewMember(tx, userId);
};
