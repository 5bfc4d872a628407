import {ROUTES} from '@running-q/contract/routes';
import {startCommunity} from '../testing/community';
import {samplePhoto} from '../testing/runner';

let community;
beforeAll(async () => (community = await startCommunity()));
afterAll(() => community.stop());

test('a question goes from asking to its best answer, with points and events on the way', async () => {
  const asker = await community.member('Mika');
  const answerer = await community.answerer('A', 'Jonas');

  const question = await asker.ask({}, await samplePhoto());
  const answer = await answerer.answer(question);
  await answerer.reply(await asker.followUp(answer));
  const completed = await asker.chooseBest(answer);

  expect(ROUTES['GET /questions/:id'].reply.parse(completed)).toEqual(
    completed,
  );
  expect(completed).toMatchObject({
    status: 'completed',
    bestAnswerId: answer.id,
  });
  expect(await asker.me()).toMatchObject({
    points: 10,
    openQuestionId: null,
    unreadCount: 2,
  });
  expect(await answerer.me()).toMatchObject({points: 180, unreadCount: 2});
  expect((await answerer.notifications()).map(event => event.title)).toEqual([
    'Mika chose your answer as best: +150 points',
    'Mika asked you a follow-up',
    'Your application was approved: rank A',
  ]);
});
