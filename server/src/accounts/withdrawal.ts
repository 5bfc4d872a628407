import {WITHDRAWN_NICKNAME} from '@running-q/contract';
import {forgetApplications} from '../screening/applications';
import {indexPerson} from '../search/indexing';
import {sql} from '../store/sql';
import type {Tx} from '../store/store';
import {endAllSessions, type Viewer} from './sessions';

/** Run in order, each with @userId. */
const ERASURES = [
  // A stored reply to an asker can name the runners who answered them.
  sql`DELETE FROM idempotent_replies
      WHERE user_id IN (SELECT q.author_id FROM answers a JOIN questions q ON q.id = a.question_id WHERE a.answerer_id = @userId)
        AND instr(reply, format('{"id":"%d","nickname"', @userId))`,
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
  forgetApplications(tx, userId);
  endAllSessions(tx, userId);
  ERASURES.forEach(erasure =>
    tx.run(erasure, {userId, now: tx.now, nickname: WITHDRAWN_NICKNAME}),
  );
  indexPerson(tx, userId);
};
