import {
  ApiError,
  BEST_ANSWER_POINTS,
  CHOSE_BEST_POINTS,
  type BestChoice,
} from '@running-q/contract';
import type {Viewer} from '../accounts/sessions';
import {payPoints} from '../points/ledger';
import {countChoice} from '../points/pairs';
import {notifyOfAnswer} from '../push/notify';
import {enforce, refusalTo} from '../questions/permissions';
import {loadThread, visibleAnswer} from '../questions/thread';
import {viewQuestion} from '../questions/view';
import {rowId, sql} from '../store/sql';
import type {Tx} from '../store/store';
import {storeGood} from './answering';

const instant = (time: string | null) => time && Date.parse(time);

const completeQuestion = sql`UPDATE questions SET best_answer_id = @answerId, completed_at = @now WHERE id = @questionId`;

export const chooseBest = (
  tx: Tx,
  viewer: Viewer,
  questionId: number,
  {answerId, seenEditedAt}: BestChoice,
) => {
  const thread = loadThread(tx, viewer, questionId);
  enforce(refusalTo.chooseBest(thread));
  const best = visibleAnswer(thread, rowId(answerId));
  if (
    seenEditedAt !== undefined &&
    instant(seenEditedAt) !== instant(best.editedAt)
  ) {
    throw new ApiError('answer_changed');
  }

  tx.run(completeQuestion, {questionId, answerId: best.id, now: tx.now});
  if (best.good) {
    storeGood(tx, best.id, false);
  }
  payPoints(tx, {
    userId: viewer.id,
    questionId,
    reason: 'chose_best',
    amount: CHOSE_BEST_POINTS,
  });

  if (!best.answererLeft) {
    const points = BEST_ANSWER_POINTS[best.rankAtSubmit];
    payPoints(tx, {
      userId: best.answererId,
      questionId,
      reason: 'best_answer',
      amount: points,
    });
    notifyOfAnswer(tx, best.answererId, {
      type: 'best_selected',
      actorId: viewer.id,
      answerId: best.id,
      points,
    });
    countChoice(tx, viewer.id, best.answererId);
  }
  return viewQuestion(tx, viewer, questionId);
};
