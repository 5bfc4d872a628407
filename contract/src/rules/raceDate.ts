import type {Reading} from './reading';
import {plainForm} from './text';

const YEAR_FIRST =
  /^(\d{4})[-‐–−ー/.年 ] ?(\d\d?)[-‐–−ー/.月 ] ?(\d\d?)[日.]?$/;
const DIGITS_ONLY = /^(\d{4})(\d\d)(\d\d)$/;
/** A day is in the future only if it has begun nowhere, and it begins first at UTC+14. */
const EARLIEST_ZONE_MS = 14 * 3600 * 1000;

/** Reads a past day into YYYY-MM-DD. The year must lead, since 04/12 is two different days. */
export const readRaceDate = (
  typed: string,
  now = Date.now(),
): Reading<string> => {
  const text = plainForm(typed);
  const [, year, month, day] =
    YEAR_FIRST.exec(text) ?? DIGITS_ONLY.exec(text) ?? [];
  if (!year || !month || !day) {
    return {problem: 'Write the date with the year first, such as 2025-10-26.'};
  }
  const value = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  if (Number(year) < 1900 || !date.toISOString().startsWith(value)) {
    return {problem: 'There is no such date. The order is year, month, day.'};
  }
  return date.getTime() > now + EARLIEST_ZONE_MS
    ? {problem: "The race date can't be in the future."}
    : {value};
};
