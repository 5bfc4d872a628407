import {readMonthlyKm} from './monthlyKm';

test.each([
  ['120', 120],
  ['120.5', 120.5],
  ['120,5', 120.5],
  ['120 km', 120],
  [' 120KM\u200b ', 120],
  ['１２０ｋｍ', 120],
  ['0', 0],
  [120.5, 120.5],
  ['  ', null],
  [null, null],
  [undefined, null],
])('reads %j as %j', (typed, value) => {
  expect(readMonthlyKm(typed)).toEqual({value});
});

test.each([
  ['75 miles', /in kilometres/],
  ['100-120', /in kilometres/],
  ['1e3', /in kilometres/],
  ['1,200', /thousands or decimals/],
  ['3001', /from 0 to 3000/],
  [-1, /from 0 to 3000/],
])('refuses %j, and says why', (typed, problem) => {
  expect(readMonthlyKm(typed).problem).toMatch(problem);
});
