import {
  ApiError,
  type Application,
  type NewApplication,
} from '@running-q/contract';
import {credentialsOf} from '../accounts/accounts';
import {keyedHash} from '../accounts/keyedHash';
import type {Viewer} from '../accounts/sessions';
import type {Reader} from '../store/connection';
import {asBoolean, asId} from '../store/fragments';
import {jsonPage, list} from '../store/page';
import {found, sql, type Json} from '../store/sql';
import type {Tx} from '../store/store';
import {discardPhoto} from './standing';

/** The arguments of json_object for an application p. */
export const APPLICATION_FIELDS = `
  'id', ${asId('p.id')}, 'status', p.status, 'achievements', json(p.achievements), 'expertise', json(p.expertise),
  'assignedRank', p.assigned_rank, 'reason', p.reason, 'reapplyAt', p.reapply_at, 'decidedAt', p.decided_at,
  'photoNeeded', ${asBoolean("p.status = 'pending' AND p.id_image_key ISNULL")}, 'createdAt', p.created_at`;

const selectApplication = sql<Json<Application>>`
  SELECT json_object(${APPLICATION_FIELDS}) FROM applications p WHERE p.id = @applicationId`;

export const viewApplication = (db: Reader, applicationId: number) =>
  found(db.value(selectApplication, {applicationId}));

const selectByApplicant = list<Application>`
  SELECT p.id, json_object(${APPLICATION_FIELDS}) FROM applications p
  WHERE p.user_id = @userId AND p.id < @before
  ORDER BY p.id DESC`;

export const listApplicationsOf = (
  db: Reader,
  userId: number,
  cursor?: number,
) => jsonPage(db, selectByApplicant, {userId, cursor});

const identityHashes = (db: Reader, userId: number) =>
  Object.values(credentialsOf(db, userId)).flatMap(identity =>
    identity ? keyedHash(db, identity) : [],
  );

const selectWaitEnd = sql<string | null>`
  SELECT max(ends_at) FROM (
    SELECT reapply_at AS ends_at FROM applications WHERE user_id = @userId
    UNION ALL
    SELECT expires_at FROM reapply_waits WHERE identity_hash IN (SELECT value FROM json_each(@hashes)))
  WHERE ends_at > @now`;

/** When the wait after a rejection ends, on this account or an earlier one of the same person; null if it has. */
const waitEnd = (tx: Tx, userId: number) =>
  tx.value(selectWaitEnd, {
    userId,
    hashes: JSON.stringify(identityHashes(tx, userId)),
    now: tx.now,
  });

const insertApplication = sql<number>`
  INSERT INTO applications (user_id, achievements, expertise, id_image_key, created_at)
  VALUES (@userId, @achievements, @expertise, @photoKey, @now)
  ON CONFLICT (user_id) WHERE status = 'pending' DO NOTHING
  RETURNING id`;

export const apply = (
  tx: Tx,
  {id: userId}: Viewer,
  {achievements, expertise}: NewApplication,
  photoKey: string,
) => {
  const reapplyAt = waitEnd(tx, userId);
  if (reapplyAt) {
    throw new ApiError(
      'reapply_too_soon',
      `You can apply again after ${reapplyAt.slice(0, 16).replace('T', ' ')} UTC.`,
    );
  }
  const applicationId = tx.value(insertApplication, {
    userId,
    achievements: JSON.stringify(achievements),
    expertise: JSON.stringify([...new Set(expertise)]),
    photoKey,
    now: tx.now,
  });
  if (!applicationId) {
    throw new ApiError('application_pending');
  }
  return viewApplication(tx, applicationId);
};

const keepWait = sql`REPLACE INTO reapply_waits (identity_hash, expires_at) VALUES (@hash, @reapplyAt)`;

const deleteApplications = sql<{
  key: string | null;
}>`DELETE FROM applications WHERE user_id = @userId RETURNING id_image_key AS key`;

/** For a withdrawal. Only a running wait outlives it, so that signing up again is no way round. */
export const forgetApplications = (tx: Tx, userId: number) => {
  const reapplyAt = waitEnd(tx, userId);
  if (reapplyAt) {
    identityHashes(tx, userId).forEach(hash =>
      tx.run(keepWait, {hash, reapplyAt}),
    );
  }
  tx.all(deleteApplications, {userId}).forEach(({key}) =>
    discardPhoto(tx, key),
  );
};
