import {
  LIMITS,
  type Notification,
  type NotificationType,
  type ReadMark,
} from '@running-q/contract';
import type {Reader} from '../store/connection';
import {asId} from '../store/fragments';
import {keyset, PAGE_LIMIT, toPage} from '../store/page';
import {found, sql, type Flag, type Sql} from '../store/sql';
import type {Tx} from '../store/store';
import {ANSWER_VISIBLE, QUESTION_VISIBLE} from '../visibility';
import {wordEvent, type EventFacts} from './wording';

/** Unlike a row number, it is never given out again after a restore, so it can name a notification in the tray. */
const NOTIFICATION_ID = "n.user_id || '-' || n.seq";

/** The viewer's notifications n. One about an answer is visible as long as that answer is. */
const visibleOf = (notifications: string) => `
  FROM ${notifications}
  LEFT JOIN answers a ON a.id = n.answer_id
  LEFT JOIN questions q ON q.id = a.question_id
  LEFT JOIN users actor ON actor.id = n.actor_id
  WHERE n.user_id = @viewer AND (n.answer_id ISNULL OR (${QUESTION_VISIBLE} AND ${ANSWER_VISIBLE}))`;

const ALL = visibleOf('notifications n');
const UNREAD = `${visibleOf('notifications n INDEXED BY unread_notifications')} AND n.read = 0`;

export const UNREAD_COUNT = `SELECT count(*) FROM (SELECT 1 ${UNREAD} LIMIT ${LIMITS.unreadCount})`;

type StoredNotification = EventFacts &
  Pick<
    Notification,
    'id' | 'seq' | 'questionId' | 'answerId' | 'actorId' | 'createdAt'
  > & {type: NotificationType; read: Flag};

const selectNotifications = (rest: string) => sql<StoredNotification>`
  SELECT ${NOTIFICATION_ID} AS id, n.seq, n.type, ${asId('q.id')} AS questionId, ${asId('a.id')} AS answerId,
         iif(actor.deleted_at ISNULL, ${asId('actor.id')}) AS actorId, n.read, n.created_at AS createdAt,
         coalesce(n.outcome, n.type) AS subject, actor.nickname AS actor, n.points, n.rank,
         iif(q.status <> 'hidden', q.title, n.reason) AS detail
  ${rest} ${PAGE_LIMIT}`;

const selectNewestFirst = selectNotifications(
  `${ALL} AND n.seq < @before ORDER BY n.seq DESC`,
);
const selectUndelivered = selectNotifications(
  `${UNREAD} AND NOT n.muted AND n.seq > @after ORDER BY n.seq`,
);

const toNotification = (row: StoredNotification): Notification => {
  const {id, seq, type, questionId, answerId, actorId, createdAt} = row;
  return {
    id,
    seq,
    type,
    questionId,
    answerId,
    actorId,
    createdAt,
    read: row.read === 1,
    ...wordEvent(row),
  };
};

const pageOf =
  (statement: Sql<StoredNotification>) =>
  (db: Reader, userId: number, cursor?: number) =>
    toPage(
      db.all(statement, keyset({viewer: userId, cursor})),
      row => row.seq,
      toNotification,
    );

export const listNotifications = pageOf(selectNewestFirst);

/** What a phone has yet to get. The stream and the background fetch both read through it. */
export const listEventsAfter = pageOf(selectUndelivered);

const updateRead = sql`
  UPDATE notifications AS n INDEXED BY unread_notifications SET read = 1
  WHERE n.user_id = @viewer AND n.read = 0
    AND (@upToSeq ISNULL OR n.seq <= @upToSeq)
    AND (@type ISNULL OR n.type = @type)
    AND (@ids ISNULL OR ${NOTIFICATION_ID} IN (SELECT value FROM json_each(@ids)))
    AND (@questionId ISNULL OR n.answer_id IN (SELECT id FROM answers WHERE question_id = @questionId))`;

const selectUnreadCount = sql<number>`${UNREAD_COUNT}`;

export const markRead = (
  tx: Tx,
  userId: number,
  {ids, upToSeq, questionId, type}: ReadMark,
) => {
  tx.run(updateRead, {
    viewer: userId,
    ids: ids && JSON.stringify(ids),
    upToSeq,
    questionId,
    type,
  });
  return {unreadCount: found(tx.value(selectUnreadCount, {viewer: userId}))};
};

const updateMuted = sql`
  UPDATE notifications INDEXED BY unread_notifications SET muted = 1
  WHERE user_id = @userId AND read = 0 AND actor_id = @actorId`;

export const muteEventsFrom = (tx: Tx, userId: number, actorId: number) =>
  tx.run(updateMuted, {userId, actorId});
