/** What came of reading something typed: its value, or a message that names the problem. */
export type Reading<Value> =
  {value: Value; problem?: undefined} | {value?: undefined; problem: string};
