import {LIMITS} from '../limits';
import type {Reading} from './reading';
import {plainForm} from './text';

const KILOMETRES = /^(\d+(?:[.,]\d+)?)\s*(?:kms?|k|キロ)?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9][.,]\d{3}$/;

const withinLimit = (value: number): Reading<number> =>
  value >= 0 && value <= LIMITS.monthlyKm
    ? {value}
    : {problem: `Monthly distance must be from 0 to ${LIMITS.monthlyKm} km.`};

/** Reads `120`, `120.5`, `120,5` or `120 km`. Nothing typed is null. */
export const readMonthlyKm = (
  typed: string | number | null | undefined,
): Reading<number | null> => {
  if (typeof typed === 'number') {
    return withinLimit(typed);
  }
  const text = plainForm(typed ?? '');
  if (!text) {
    return {value: null};
  }
  const figure = KILOMETRES.exec(text)?.[1];
  if (!figure) {
    return {problem: 'Write the distance in kilometres, such as 120 or 120.5.'};
  }
  return THOUSANDS_OR_DECIMALS.test(figure)
    ? {
        problem: `${figure} could be thousands or decimals. Leave out the separator, or use fewer decimals.`,
      }
    : withinLimit(Number(figure.replace(',', '.')));
};
