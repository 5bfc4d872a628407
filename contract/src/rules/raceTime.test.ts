import fc from 'fast-check';
import {LIMITS} from '../limits';
import {DISTANCE_METRES, DISTANCES, RACE_EVENTS} from '../vocabulary';
import {formatPace, formatRaceTime, readRaceTime} from './raceTime';

const SEEDED = {seed: 1, numRuns: 3000};

test.each([
  ['2:59:30', 'full', '2:59:30'],
  [' 02:59:30 ', 'full', '2:59:30'],
  ['\u200e2:59:30\u200b', 'full', '2:59:30'],
  ['2:9:9', 'full', '2:09:09'],
  ['2h27:20', 'full', '2:27:20'],
  ['2h 59m 30s', 'full', '2:59:30'],
  ['2 Hours 59 mins 30 secs', 'full', '2:59:30'],
  ['2h59', 'full', '2:59:00'],
  ['3h', 'full', '3:00:00'],
  ['2 59 30', 'full', '2:59:30'],
  ['2.59.30', 'full', '2:59:30'],
  ['２：５９：３０', 'full', '2:59:30'],
  ['2時間59分30秒', 'full', '2:59:30'],
  ['2°59′30″', 'full', '2:59:30'],
  ['15\'42"', '5km', '0:15:42'],
  ['15’42”', '5km', '0:15:42'],
  ["15'42''", '5km', '0:15:42'],
  ["15'42", '5km', '0:15:42'],
  ['1:59.19', '800m', '0:02:00'],
  ['1:59,01', '800m', '0:02:00'],
  ['1:59.00', '800m', '0:01:59'],
  ['1.59.19', '800m', '0:02:00'],
  ['1\'59"19', '800m', '0:02:00'],
  ['2:59:59.1', 'full', '3:00:00'],
  ['59:51', 'half', '0:59:51'],
  ['75:30', 'half', '1:15:30'],
  ['1:05', '10km', '1:05:00'],
  ['3:05', 'full', '3:05:00'],
  ['15:00', '10km', '0:15:00'],
  ['5:00', '10km', '5:00:00'],
  ['27:41:05', 'other', '27:41:05'],
])('reads %s for %s as %s', (typed, event, shown) => {
  expect(formatRaceTime(readRaceTime(typed, event).value)).toBe(shown);
});

test.each([
  ['14:59', '10km', /neither as minutes nor as hours/],
  ['5:01', '10km', /neither as minutes nor as hours/],
  ['45:00', 'full', /neither as minutes nor as hours/],
  ['3:05', 'other', /in full as h:mm:ss/],
  ['', 'full', /such as 2:59:30/],
  ['sub 3', 'full', /such as 2:59:30/],
  ['180', 'full', /such as 2:59:30/],
  ['2:60:00', 'full', /such as 2:59:30/],
  ['2:59:60', 'full', /such as 2:59:30/],
  ['0:00:00', 'full', /such as 2:59:30/],
  ['-2:59:30', 'full', /such as 2:59:30/],
  ['2.5h', 'full', /such as 2:59:30/],
  ['2h30.15', 'full', /such as 2:59:30/],
  ['1000:00:00', 'other', /such as 2:59:30/],
])('refuses "%s" for %s, and says why', (typed, event, problem) => {
  expect(readRaceTime(typed, event)).toEqual({
    problem: expect.stringMatching(problem),
  });
});

test('shows the pace, where the distance is known', () => {
  expect(formatPace(10_770, 'full')).toBe('4:15 /km');
  expect(formatPace(1199, '5km')).toBe('4:00 /km');
  expect(formatPace(10_770, 'other')).toBeNull();
});

const anyEvent = fc.constantFrom(...RACE_EVENTS);

test('reads back every time that it shows', () => {
  const anyTime = fc.integer({min: 1, max: LIMITS.raceSeconds});
  fc.assert(
    fc.property(anyTime, anyEvent, (value, event) => {
      expect(readRaceTime(formatRaceTime(value), event)).toEqual({value});
    }),
    SEEDED,
  );
});

test('a two-part time is whichever gives a pace of 1:30 to 30:00', () => {
  fc.assert(
    fc.property(
      fc.nat(99),
      fc.nat(59),
      fc.constantFrom(...DISTANCES),
      (first, second, distance) => {
        const km = DISTANCE_METRES[distance] / 1000;
        const fitting = [1, 60]
          .map(unit => (first * 60 + second) * unit)
          .find(time => time >= 90 * km && time <= 1800 * km);
        expect(readRaceTime(`${first}:${second}`, distance).value).toBe(
          fitting,
        );
      },
    ),
    SEEDED,
  );
});

test('whatever is typed gives whole seconds within the limit, or a problem', () => {
  const unit = fc.constantFrom(...'00125599::.,\'" hms：９分-e', 'min');
  fc.assert(
    fc.property(fc.string({unit}), anyEvent, (typed, event) => {
      const {value, problem} = readRaceTime(typed, event);
      const isTime =
        Number.isInteger(value) && value > 0 && value <= LIMITS.raceSeconds;
      expect(isTime).toBe(problem === undefined);
    }),
    {...SEEDED, numRuns: 20_000},
  );
});
