import {createHash} from 'node:crypto';
import {ApiError} from '@running-q/contract';
import {sql} from '../store/sql';
import type {Tx} from '../store/store';
import {DAY, later} from '../time';
import type {RawBody} from './body';
import {toJson} from './replies';

const KEY_LENGTH = 255;

export type Attempt = {key: string; requestHash: string};

export const attemptOf = (
  key: string,
  path: string,
  {json, image}: RawBody,
): Attempt => {
  if (key.length > KEY_LENGTH) {
    throw ApiError.invalid({
      'Idempotency-Key': `An Idempotency-Key has at most ${KEY_LENGTH} characters.`,
    });
  }
  const hash = createHash('sha256')
    .update(`${path}\n`)
    .update(json)
    .update(image ?? '');
  return {key, requestHash: hash.digest('base64url')};
};

const selectReply = sql<{requestHash: string; reply: string | null}>`
  SELECT request_hash AS requestHash, reply FROM idempotent_replies
  WHERE user_id = @userId AND key = @key AND expires_at > @now`;

const insertReply = sql`
  REPLACE INTO idempotent_replies (user_id, key, request_hash, expires_at, reply)
  VALUES (@userId, @key, @requestHash, @expiresAt, @reply)`;

/** Does the work unless this key has already succeeded. The reply is stored in the same transaction. */
export const onlyOnce = (
  tx: Tx,
  userId: number,
  attempt: Attempt,
  work: () => unknown,
): string | null => {
  const first = tx.get(selectReply, {userId, key: attempt.key, now: tx.now});
  if (first) {
    if (first.requestHash !== attempt.requestHash) {
      throw new ApiError('already_sent');
    }
    return first.reply;
  }
  const reply = toJson(work())?.toString() ?? null;
  tx.run(insertReply, {
    ...attempt,
    userId,
    reply,
    expiresAt: later(tx.now, DAY),
  });
  return reply;
};
