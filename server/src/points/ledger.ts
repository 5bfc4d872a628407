import type {
  PointEntry,
  PointHistory,
  PointReason,
  RecentPoints,
} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import type {Reader} from '../store/connection';
import {asId} from '../store/fragments';
import {jsonPage, list} from '../store/page';
import {found, parseJson, sql} from '../store/sql';
import type {Tx} from '../store/store';
import {DAY, isoTime} from '../time';
import {QUESTION_VISIBLE} from '../visibility';

const insertEntry = sql`
  INSERT INTO point_entries (user_id, question_id, reason, amount, created_at)
  VALUES (@userId, @questionId, @reason, @amount, @now)`;

/** The schema adds it to the user's total, and refuses a second payment for the same thing. */
export const payPoints = (
  tx: Tx,
  entry: {
    userId: number;
    questionId: number;
    reason: PointReason;
    amount: number;
  },
) => tx.run(insertEntry, {...entry, now: tx.now});

const selectTotal = sql<number>`SELECT points FROM users WHERE id = @userId AND deleted_at ISNULL`;

const selectEntries = list<PointEntry>`
  SELECT e.id, json_object(
    'id', ${asId('e.id')}, 'amount', e.amount, 'reason', e.reason, 'questionId', ${asId('q.id')},
    'questionTitle', iif(${QUESTION_VISIBLE}, q.title), 'createdAt', e.created_at)
  FROM point_entries e CROSS JOIN questions q ON q.id = e.question_id
  WHERE e.user_id = @userId AND e.id < @before
  ORDER BY e.id DESC`;

export const readHistory = (
  db: Reader,
  viewer: Viewer,
  userId: number,
  cursor?: number,
): PointHistory => ({
  total: found(db.value(selectTotal, {userId})),
  ...parseJson(
    jsonPage(db, selectEntries, {viewer: viewer.id, userId, cursor}),
  ),
});

// Ids rise with time, so the newest entry before @since bounds the read.
const selectQuarterHours = sql<RecentPoints['quarterHours'][number]>`
  SELECT strftime('%FT%T.000Z', unixepoch(created_at) / 900 * 900, 'unixepoch') AS startsAt, sum(amount) AS amount
  FROM point_entries
  WHERE user_id = @userId
    AND id > coalesce((SELECT id FROM point_entries WHERE user_id = @userId AND created_at < @since ORDER BY id DESC LIMIT 1), 0)
  GROUP BY startsAt`;

/** Eight days cover the last seven calendar days in every time zone. */
export const readRecentPoints = (
  db: Reader,
  userId: number,
  now: number,
): RecentPoints => ({
  quarterHours: db.all(selectQuarterHours, {
    userId,
    since: isoTime(now - 8 * DAY),
  }),
});
