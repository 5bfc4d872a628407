import type {Rank} from '../vocabulary';

export const ORDER_POINTS = [30, 20, 10] as const;
export const BEST_ANSWER_POINTS: Record<Rank, number> = {
  S: 200,
  A: 150,
  B: 100,
};
export const CHOSE_BEST_POINTS = 10;

/** What the 1st, 2nd or 3rd answer earns. */
export const pointsForOrder = (order: number): number =>
  ORDER_POINTS[order - 1] ?? 0;
