import type {FollowUp} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import {notifyOfAnswer} from '../push/notify';
import {enforce, refusalTo} from '../questions/permissions';
import {loadAnswer} from '../questions/thread';
import {FOLLOW_UP_JSON} from '../questions/view';
import {found, sql, type Json} from '../store/sql';
import type {Tx} from '../store/store';

const selectFollowUp = sql<
  Json<FollowUp>
>`SELECT ${FOLLOW_UP_JSON} FROM follow_ups f WHERE f.id = @followUpId`;

const insertFollowUp = sql`INSERT INTO follow_ups (answer_id, question_text, created_at) VALUES (@answerId, @text, @now)`;

export const askFollowUp = (
  tx: Tx,
  viewer: Viewer,
  answerId: number,
  text: string,
) => {
  const {thread, answer} = loadAnswer(tx, viewer, answerId);
  enforce(refusalTo.followUp(thread, answer));
  const followUpId = tx.insert(insertFollowUp, {answerId, text, now: tx.now});
  notifyOfAnswer(tx, answer.answererId, {
    type: 'follow_up',
    actorId: viewer.id,
    answerId,
  });
  return found(tx.value(selectFollowUp, {followUpId}));
};

const selectAnswerId = sql<number>`SELECT answer_id FROM follow_ups WHERE id = @followUpId`;
const storeReply = sql`UPDATE follow_ups SET reply_text = @text, replied_at = @now WHERE id = @followUpId`;

export const replyToFollowUp = (
  tx: Tx,
  viewer: Viewer,
  followUpId: number,
  text: string,
) => {
  const {thread, answer} = loadAnswer(
    tx,
    viewer,
    found(tx.value(selectAnswerId, {followUpId})),
  );
  enforce(refusalTo.reply(thread, answer));
  tx.run(storeReply, {followUpId, text, now: tx.now});
  notifyOfAnswer(tx, thread.question.authorId, {
    type: 'follow_up_reply',
    actorId: viewer.id,
    answerId: answer.id,
  });
  return found(tx.value(selectFollowUp, {followUpId}));
};
