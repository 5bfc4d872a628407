// What the model says that a user reads.

import {
  allowedOutcomes,
  isListedFor,
  isStuck,
  openQuestionOf,
  seesAnswer,
  seesQuestion,
  statusOf,
} from './model';

const may = (action, step) => allowedOutcomes(action, step).includes('ok');

const personOf = user =>
  user.left
    ? {id: null, nickname: 'Withdrawn user', rank: null}
    : {id: user.id, nickname: user.name, rank: user.rank};

export const expectedMe = (world, user) => ({
  rank: user.rank,
  role: user.rank ? 'answerer' : 'user',
  points: user.points,
  openQuestionId: openQuestionOf(world, user)?.id ?? null,
  applicationPending: Boolean(user.application?.pending),
});

const expectedAnswer = (user, answer) => ({
  id: answer.id,
  answerer: personOf(answer.author),
  order: answer.question.answers.indexOf(answer) + 1,
  rankAtSubmit: answer.rank,
  goodCount: answer.good ? 1 : 0,
  isBest: answer.question.best === answer,
  editedAt: answer.edited ? expect.any(String) : null,
  followUp: answer.followUp
    ? {replyText: answer.replied ? expect.any(String) : null}
    : null,
  can: Object.fromEntries(
    ['edit', 'good', 'chooseBest', 'followUp', 'reply'].map(action => [
      action,
      may(action, {user, answer}),
    ]),
  ),
});

export const expectedQuestion = (user, question) => {
  if (!seesQuestion(user, question)) {
    return {code: 'not_found'};
  }
  const {author, answers, best} = question;
  return {
    author: personOf(author),
    status: statusOf(question),
    answerCount: answers.length,
    bestAnswerId: best?.id ?? null,
    answers: answers
      .filter(answer => seesAnswer(user, answer))
      .map(answer => expectedAnswer(user, answer)),
    hiddenAnswerCount: answers.filter(
      answer => !answer.hidden && user.blocked.has(answer.author),
    ).length,
    removedAnswerCount: answers.filter(answer => answer.hidden).length,
    can: {
      answer: may('answer', {user, question}),
      withdraw: may('withdrawQuestion', {user, question}),
      requestClose: user === author && !user.suspended && isStuck(question),
    },
  };
};

export const SEGMENTS = {
  all: () => true,
  following: (user, {author, answers}) =>
    user.followed.has(author) ||
    answers.some(
      answer => user.followed.has(answer.author) && seesAnswer(user, answer),
    ),
  needs_answers: (user, question) =>
    may('answer', {user, question}) && !question.author.left,
};

export const expectedFeed = ({questions}, user, segment) =>
  questions
    .filter(
      question =>
        isListedFor(user, question) && SEGMENTS[segment](user, question),
    )
    .map(question => ({
      id: question.id,
      status: statusOf(question),
      answerCount: question.answers.length,
    }))
    .reverse();
