import type {NotificationType, Rank} from '@running-q/contract';
import {sql} from '../store/sql';
import type {Tx} from '../store/store';
import {notBlocked} from '../visibility';

type AnswerEvent = {
  type: Exclude<NotificationType, 'application_result'>;
  actorId: number;
  answerId: number;
  points?: number;
};

export type ScreeningOutcome =
  'approved' | 'rejected' | 'photo_needed' | 'rank_changed' | 'rank_revoked';
type ScreeningEvent = {
  outcome: ScreeningOutcome;
  rank?: Rank | null;
  reason?: string;
};

// Following the clock keeps new events ahead of every phone's cursor, even after a restore from backup.
const takeNextSeq = sql<number>`
  UPDATE users SET newest_seq = max(newest_seq + 1, @clock)
  WHERE id = @viewer AND deleted_at ISNULL AND ${notBlocked('@actorId')}
  RETURNING newest_seq`;

const insertNotification = sql`
  INSERT INTO notifications (user_id, seq, type, actor_id, answer_id, points, outcome, rank, reason, created_at)
  VALUES (@userId, @seq, @type, @actorId, @answerId, @points, @outcome, @rank, @reason, @now)`;

const UNSET = {
  actorId: null,
  answerId: null,
  points: null,
  outcome: null,
  rank: null,
  reason: null,
};

/** Queues an event in the transaction that causes it. One who has left, or blocks the actor, gets none. */
const notify = (
  tx: Tx,
  userId: number,
  event: {type: NotificationType; actorId?: number},
) => {
  const seq = tx.value(takeNextSeq, {
    viewer: userId,
    actorId: event.actorId,
    clock: Date.parse(tx.now),
  });
  if (seq) {
    tx.run(insertNotification, {...UNSET, ...event, userId, seq, now: tx.now});
    tx.afterCommit({type: 'notified', userId});
  }
};

export const notifyOfAnswer = (tx: Tx, userId: number, event: AnswerEvent) =>
  notify(tx, userId, event);

export const notifyOfScreening = (
  tx: Tx,
  userId: number,
  event: ScreeningEvent,
) => notify(tx, userId, {type: 'application_result', ...event});
