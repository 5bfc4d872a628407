import {WITHDRAWN_NICKNAME} from '@running-q/contract';
import {forgetApplications} from '../screening/applications';
import {indexPerson} from '../search/indexing';
import {asId} from '../store/fragments';
import {sql} from '../store/sql';
import type {Tx} from '../store/store';
import {endAllSessions, type Viewer} from './sessions';

// Others' stored replies: an asker's can name an answerer, and an administrator's can hold a member or an application.
const deleteRepliesAbout = sql`
  DELETE FROM idempotent_replies
  WHERE user_id IN (
      SELECT q.author_id FROM answers a JOIN questions q ON q.id = a.question_id WHERE a.answerer_id = @userId
      UNION ALL
      SELECT id FROM users WHERE is_admin = 1)
    AND (instr(reply, format('{"id":"%d","nickname"', @userId))
      OR (reply -> 'photoNeeded' NOTNULL AND reply ->> 'id' IN (SELECT ${asId('id')} FROM applications WHERE user_id = @userId)))`;

/** Run in order, each with @userId. */
const ERASURES = [
  sql`DELETE FROM idempotent_replies WHERE user_id = @userId`,
  sql`DELETE FROM credentials WHERE user_id = @userId`,
  sql`DELETE FROM profiles WHERE user_id = @userId`,
  sql`DELETE FROM follows WHERE follower_id = @userId OR followee_id = @userId`,
  sql`DELETE FROM blocks WHERE blocker_id = @userId OR blocked_id = @userId`,
  sql`DELETE FROM notifications WHERE user_id = @userId`,
  sql`DELETE FROM reports WHERE case_id = (SELECT id FROM report_cases WHERE target_type = 'user' AND target_id = @userId)`,
  sql`DELETE FROM report_cases WHERE target_type = 'user' AND target_id = @userId`,
  sql`UPDATE questions SET withdrawn_at = @now WHERE author_id = @userId AND answer_count = 0 AND withdrawn_at ISNULL`,
  sql`UPDATE users
      SET nickname = @nickname, deleted_at = @now, rank = NULL, screened = 0, is_admin = 0,
          rank_reason = NULL, suspension_reason = NULL
      WHERE id = @userId`,
];

/** Deletes who the user was. What they wrote for others stays, with no name on it. */
export const withdrawAccount = (tx: Tx, {id: userId}: Viewer) => {
  tx.run(deleteRepliesAbout, {userId});
  forgetApplications(tx, userId);
  endAllSessions(tx, userId);
  ERASURES.forEach(erasure =>
    tx.run(erasure, {userId, now: tx.now, nickname: WITHDRAWN_NICKNAME}),
  );
  indexPerson(tx, userId);
};
