import {LIMITS, pointsForOrder} from '@running-q/contract';
import {counted} from '../wording';

export const describeNextSlot = (answerCount: number) =>
  `${counted(LIMITS.answersPerQuestion - answerCount, 'slot', 'slots')} left · the next answer earns ${pointsForOrder(answerCount + 1)} points`;
