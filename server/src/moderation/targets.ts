import type {ReportTarget} from '@running-q/contract';
import type {Reader} from '../store/connection';
import {found, rowId, sql} from '../store/sql';

/** A question, an answer or a user. */
export type Target = {type: ReportTarget['targetType']; id: number};

export const toTarget = ({targetType, targetId}: ReportTarget): Target => ({
  type: targetType,
  id: rowId(targetId),
});

type TargetState = {
  authorId: number;
  text: string;
  hiddenReason: string | null;
  imageKey?: string | null;
};

const paragraphs = (...texts: string[]) =>
  `concat_ws(char(10, 10), ${texts.map(text => `nullif(${text}, '')`).join()})`;

const SELECT_STATE = {
  question: sql<TargetState>`
    SELECT author_id AS authorId, ${paragraphs('title', 'body')} AS text,
           hidden_reason AS hiddenReason, image_key AS imageKey
    FROM questions WHERE id = @id`,

  answer: sql<TargetState>`
    SELECT a.answerer_id AS authorId, a.hidden_reason AS hiddenReason,
           ${paragraphs('a.body', "'Follow-up: ' || f.question_text", "'Reply: ' || f.reply_text")} AS text
    FROM answers a LEFT JOIN follow_ups f ON f.answer_id = a.id WHERE a.id = @id`,

  user: sql<TargetState>`
    SELECT u.id AS authorId, NULL AS hiddenReason,
           ${paragraphs('u.nickname', 'p.self_intro', "shown.runner_profile ->> 'goals'", "shown.runner_profile ->> 'favoriteShoes'")} AS text
    FROM users u
    JOIN profiles p ON p.user_id = u.id
    LEFT JOIN profiles shown ON shown.user_id = u.id AND shown.runner_profile ->> 'isPublic'
    WHERE u.id = @id`,
};

/** The target as it is now, whoever may see it. */
export const stateOf = (db: Reader, target: Target) =>
  found(db.get(SELECT_STATE[target.type], target));
