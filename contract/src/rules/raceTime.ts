import {LIMITS} from '../limits';
import {DISTANCE_METRES, type Distance, type RaceEvent} from '../vocabulary';
import type {Reading} from './reading';
import {plainForm} from './text';

/** Seconds a kilometre. The range is under 60-fold, so m:ss and h:mm never both fit. */
const PLAUSIBLE_PACE = {min: 90, max: 1800};

const THREE_PARTS = /^(\d+):(\d\d?):(\d\d?)(?:\.(\d+))?$/;
const THREE_DOTTED_PARTS = /^(\d+)\.(\d\d)\.(\d\d)$/;
const TWO_PARTS = /^(\d+):(\d\d?)(?:\.(\d+))?$/;
const HOURS_AND_MINUTES = /^(\d+)h(\d\d?)$/;
/** A bare figure straight after the hours is never seconds. */
const WITH_UNITS =
  /^(?=.*[hms])(?!.*h[\d.]+$)(?:(\d+)h)?(?:(\d+)[m:])?(?:(\d+)(?:[.s](\d+))?s?)?$/;

const NOT_A_TIME = 'Write the time as h:mm:ss, such as 2:59:30.';

/** Reduces every way to write a unit to h, m or s. */
const normalize = (typed: string) =>
  plainForm(typed)
    .replace(/(\d)\s+(?=\d)/g, '$1:')
    .replace(/\s/g, '')
    .replace(/,/g, '.')
    .replace(/hours?|hrs?|時間|°/g, 'h')
    .replace(/seconds?|secs?|秒|["“”]|['‘’′]{2}/g, 's')
    .replace(/minutes?|mins?|分|['‘’′]/g, 'm');

/** Null where a part runs past 59 though a larger unit stands before it. */
const toSeconds = ([hours, minutes, seconds, fraction]: (
  string | undefined
)[]) => {
  const [h, m, s] = [
    Number(hours ?? 0),
    Number(minutes ?? 0),
    Number(seconds ?? 0),
  ];
  const overflows = (hours && m > 59) || ((hours || minutes) && s > 59);
  return overflows
    ? null
    : h * 3600 + m * 60 + s + (/[1-9]/.test(fraction ?? '') ? 1 : 0);
};

const secondsPerKm = (timeSec: number, distance: Distance) =>
  (timeSec * 1000) / DISTANCE_METRES[distance];

const chooseByPace = (
  candidates: (number | null)[],
  event: RaceEvent,
): Reading<number> => {
  if (event === 'other') {
    return {problem: 'For this event, write the time in full as h:mm:ss.'};
  }
  const value = candidates.find(timeSec => {
    const pace = secondsPerKm(timeSec ?? 0, event);
    return pace >= PLAUSIBLE_PACE.min && pace <= PLAUSIBLE_PACE.max;
  });
  return value
    ? {value}
    : {
        problem:
          'That fits this distance neither as minutes nor as hours. Write it as h:mm:ss.',
      };
};

/** Reads a time as runners write it, into whole seconds. Fractions round up, as on the road. */
export const readRaceTime = (
  typed: string,
  event: RaceEvent,
): Reading<number> => {
  const text = normalize(typed);

  const [, first, second, fraction] = TWO_PARTS.exec(text) ?? [];
  if (first) {
    const asMinutes = toSeconds([undefined, first, second, fraction]);
    return chooseByPace(
      [asMinutes, fraction ? null : toSeconds([first, second])],
      event,
    );
  }

  const dotted = THREE_DOTTED_PARTS.exec(text)?.slice(1);
  if (dotted) {
    return chooseByPace(
      [toSeconds(dotted), toSeconds([undefined, ...dotted])],
      event,
    );
  }

  const parts =
    THREE_PARTS.exec(text) ??
    HOURS_AND_MINUTES.exec(text) ??
    WITH_UNITS.exec(text);
  const value = parts && toSeconds(parts.slice(1));
  return value && value <= LIMITS.raceSeconds ? {value} : {problem: NOT_A_TIME};
};

const twoDigits = (part: number) => String(part).padStart(2, '0');

export const formatRaceTime = (timeSec: number): string =>
  `${Math.floor(timeSec / 3600)}:${twoDigits(Math.floor(timeSec / 60) % 60)}:${twoDigits(timeSec % 60)}`;

/** "4:15 /km", or null for an event of unknown length. */
export const formatPace = (
  timeSec: number,
  event: RaceEvent,
): string | null => {
  if (event === 'other') {
    return null;
  }
  const pace = Math.round(secondsPerKm(timeSec, event));
  return `${Math.floor(pace / 60)}:${twoDigits(pace % 60)} /km`;
};
