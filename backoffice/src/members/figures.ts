/** A member's counts, for the list's columns and for their own page. */
export const FIGURES = [
  {name: 'answerCount', heading: 'Answers'},
  {name: 'bestAnswerCount', heading: 'Best answers'},
  {name: 'points', heading: 'Points'},
] as const;
