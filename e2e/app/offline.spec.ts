import {expect} from '@playwright/test';
import {SAMPLE_ANSWER} from '../../server/testing/runner';
import {test} from './fixtures';

test('going offline and back: the cache reads, no write is queued, and missed events arrive', async ({
  phone,
  context,
  community,
}) => {
  const asker = await community.member();
  const question = await asker.ask({body: 'A long question. '.repeat(100)});
  await phone.signIn(asker.email, community.codeFor);
  await phone.tap('Turn on notifications');
  await phone.tapText(question.title);
  await phone.see('Withdraw');
  await phone.goBack();

  await context.setOffline(true);
  await phone.see("You're offline. Showing what was saved.");
  await phone.tapText(question.title);
  await phone.tap('Withdraw');
  await phone.tap('Withdraw question');
  await phone.see("You're offline");
  await phone.tap('Cancel');
  await phone.goBack();
  await phone.openTab('Search');
  await expect(phone.control('Keywords', 'textbox')).not.toBeEditable();
  await (await community.answerer('A', 'Anton')).answer(question);

  await context.setOffline(false);
  await expect(phone.text(/You're offline/)).toHaveCount(0);
  await phone.banner('Anton answered your question').click();
  await expect(phone.text(SAMPLE_ANSWER)).toBeInViewport();
  expect(await asker.read(question)).toMatchObject({status: 'open'});
});
