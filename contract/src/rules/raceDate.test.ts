import {readRaceDate} from './raceDate';

const NOW = Date.parse('2026-03-01T09:00:00Z');

test.each([
  '2025-04-06',
  ' 2025/4/6 ',
  '\u200e2025-\u200e04-\u200e06',
  '2025.04.06',
  '2025. 4. 6.',
  '2025 4 6',
  '20250406',
  '2025年4月6日',
  '２０２５－０４－０６',
])('reads %s', typed => {
  expect(readRaceDate(typed, NOW)).toEqual({value: '2025-04-06'});
});

test.each([
  ['', /year first/],
  ['04/06/2025', /year first/],
  ['25-04-06', /year first/],
  ['2025-02-29', /no such date/],
  ['2025-26-10', /no such date/],
  ['0025-04-06', /no such date/],
  ['2026-03-02', /future/],
])('refuses "%s", and says why', (typed, problem) => {
  expect(readRaceDate(typed, NOW).problem).toMatch(problem);
});

test('a day is past once it has begun somewhere', () => {
  const midnightInKiribati = Date.parse('2024-02-28T10:00:00Z');
  expect(readRaceDate('2024-02-29', midnightInKiribati - 1).problem).toMatch(
    /future/,
  );
  expect(readRaceDate('2024-02-29', midnightInKiribati).value).toBe(
    '2024-02-29',
  );
});
