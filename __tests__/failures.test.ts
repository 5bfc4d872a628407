import {screen, waitFor} from '@testing-library/react-native';
import {device, setNetwork} from '../preview/standIns/device';
import {DAY} from '../server/src/time';
import {SAMPLE_ANSWER, SAMPLE_QUESTION} from '../server/testing/runner';
import {community, link, openApp, setUpPhone} from './support/phone';
import {
  control,
  enterCode,
  field,
  fillQuestion,
  openAppAs,
  openMyPage,
  openQuestion,
  openTab,
  see,
  seeNo,
  tap,
  type,
  untilConnected,
} from './support/user';

setUpPhone();

let runner;
beforeEach(async () => {
  runner = await community.member('Mika');
});

const questionsOf = async ({id}) =>
  (await runner.call('GET /users/:id/questions', {id})).items;
const storedCache = () =>
  device.disk.get(`running-q:account/${runner.id}/cache`) ?? '';

/** Returns a function that makes 15 seconds pass for the calls made since. */
const watchDeadlines = () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  // Testing Library would take a mocked setTimeout for a fake clock.
  timers._isMockFunction = false;
  return () =>
    timers.mock.calls
      .filter(([, ms]) => ms === 15_000)
      .findLast(([expire]) => /abort/.test(expire))[0]();
};

describe('offline', () => {
  test('the feed, a question and the notifications stay readable under a banner, also after a restart', async () => {
    const question = await runner.ask();
    await (await community.answerer('A', 'Anton')).answer(question);
    await openAppAs(runner);
    await openTab('Notifications');
    await tap('Anton answered your question');
    await waitFor(() => expect(storedCache()).toContain(SAMPLE_ANSWER));

    await setNetwork('none');
    openApp();

    await see("You're offline. Showing what was saved.");
    await openQuestion(question);
    await see(SAMPLE_ANSWER);
    await tap('Back');
    await openTab('Notifications');
    await see('Anton answered your question');
  });

  test('search is disabled', async () => {
    await openAppAs(runner);
    await setNetwork('none');
    await openTab('Search');

    await see('Search needs a connection.');
    expect(await field('Keywords')).toBeDisabled();
  });

  test('a write is refused, and is not sent once back online', async () => {
    await openAppAs(runner);
    await fillQuestion(SAMPLE_QUESTION);
    await setNetwork('none');
    await tap('Post question');
    await see("You're offline");

    await setNetwork('wifi');
    await seeNo(/Showing what was saved/);
    await openMyPage('My Questions');
    await see('No questions yet');

    expect(link.requests).not.toContain('POST /questions');
  });
});

describe('a slow server', () => {
  test('a read shows a spinner, then Retry', async () => {
    await openAppAs(runner);
    await see('No questions yet');
    const pass15Seconds = watchDeadlines();
    link.losesRepliesTo = /followers/;
    await openMyPage('Followers');
    await field('Loading');

    pass15Seconds();

    await see('The server is taking too long.');
    link.losesRepliesTo = null;
    await tap('Retry');
    expect(await see('No followers yet')).toBeOnTheScreen();
  });

  describe('a post that arrived, but whose reply did not', () => {
    beforeEach(async () => {
      await openAppAs(runner);
      await fillQuestion(SAMPLE_QUESTION);
      const pass15Seconds = watchDeadlines();
      link.losesRepliesTo = /^POST \/questions/;
      await tap('Post question');
      await waitFor(async () =>
        expect(await questionsOf(runner)).toHaveLength(1),
      );
      expect(await control('Post question')).toBeBusy();
      pass15Seconds();
      link.losesRepliesTo = null;
    });

    test('is not posted twice by Retry', async () => {
      await tap('Retry');

      await control('Withdraw');
      expect(await questionsOf(runner)).toHaveLength(1);
    });

    test('is shown beside the draft, if the text was changed before Retry', async () => {
      await type('Your question', 'I rewrote the whole question meanwhile.');
      await tap('Retry');

      await see(/already posted/);
      await control(SAMPLE_QUESTION.title);
      expect(
        await see('I rewrote the whole question meanwhile.'),
      ).toBeOnTheScreen();
    });
  });
});

test('a 401 signs the user out, and their draft waits for them', async () => {
  await openAppAs(runner);
  await fillQuestion(SAMPLE_QUESTION);
  await untilConnected();
  community.passTime(400 * DAY);

  await tap('Post question');

  await enterCode(runner.email);
  await openTab('Ask');
  expect(await field('Title')).toHaveDisplayValue(SAMPLE_QUESTION.title);
});

test('a 409 shows its message and refreshes the screen', async () => {
  await openAppAs(runner);
  await fillQuestion(SAMPLE_QUESTION);
  await runner.ask({title: 'Asked from my other phone'});

  await tap('Post question');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /^You already have an open question\./,
  );
  await control('Asked from my other phone');
});

test('a screen that throws offers a way back, and another try', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const question = await runner.ask();
  const {queryClient} = await openAppAs(runner);
  await see(question.title);
  queryClient.setQueryData(['GET /questions/:id', {id: question.id}], {
    ...question,
    answers: null,
  });

  await tap(question.title);

  expect(await control('Go back')).toBeOnTheScreen();
  await tap('Try again');
  await control('Withdraw');
});
