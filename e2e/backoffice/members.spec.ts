import {expect} from '@playwright/test';
import {rows, test} from './fixtures';
import {button, chooseRank, confirm, link, title} from './steps';

const standingOn = page => page.getByRole('region', {name: 'Standing'});

const giveRank = async (page, action, rank) => {
  await confirm(page, action, 'Results checked again.');
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('radiogroup')).toHaveAccessibleDescription(
    /Choose rank/,
  );
  await chooseRank(dialog, rank);
  await button(dialog, action).click();
  await expect(standingOn(page)).toContainText(`Answers with rank ${rank}.`);
};

test('members are found by word and by group', async ({
  page,
  community,
  open,
}) => {
  await community.answerer('S', 'Kenji');
  await community.member('Kendra');
  const yamada = await community.member('山田');
  await yamada.call('PATCH /me', {body: {selfIntro: '膝の故障から復帰中'}});
  await open('members');
  const search = page.getByRole('searchbox');

  await page.keyboard.press('/');
  await page.keyboard.type('故障');
  await expect(rows(page)).toHaveText([/山田/]);

  await search.fill('k'.repeat(1000));
  await expect(search).toHaveAccessibleDescription(/at most/);

  await search.fill('ken');
  await expect(rows(page)).toHaveText([/Kendra/, /Kenji/]);
  await button(page, 'Answerers').click();
  await expect(rows(page)).toHaveText([/Kenji/]);

  await link(page, 'Kenji').click();
  await page.goBack();
  await expect(search).toHaveValue('ken');
  await button(page, 'Suspended').click();
  await expect(page.getByText('Nobody matches')).toBeVisible();
});

test('a rank is changed, revoked and given back, all on record', async ({
  page,
  community,
  open,
}) => {
  const kenji = await community.answerer('B', 'Kenji');
  await open(`members/${kenji.id}`);

  await giveRank(page, 'Change rank', 'S');
  await confirm(page, 'Revoke rank', 'The result was annulled.');
  await expect(standingOn(page)).toContainText('Their rank was revoked.');
  expect(await kenji.me()).toMatchObject({
    rank: null,
    rankReason: 'The result was annulled.',
  });
  await giveRank(page, 'Give back a rank', 'A');

  await link(page, 'Audit log').click();
  await expect(rows(page)).toHaveText([
    /Changed the rank A/,
    /Revoked the rank/,
    /Changed the rank S/,
    /Approved B/,
    /Command line.*Made an administrator/,
  ]);
});

test('a member is suspended, reinstated and has their profile cleared', async ({
  page,
  community,
  open,
}) => {
  const member = await community.member('Cheap Shoes');
  await open(`members/${member.id}`);

  await confirm(page, 'Suspend', 'Advertising.');
  await expect(button(page, 'Reinstate')).toBeVisible();
  expect((await member.me()).suspensionReason).toBe('Advertising.');

  await confirm(page, 'Reinstate');
  await expect(standingOn(page).getByRole('button')).toHaveText([
    'Clear profile',
    'Suspend',
  ]);
  expect((await member.me()).suspensionReason).toBeNull();

  await confirm(page, 'Clear profile');
  await expect(title(page)).toHaveText(`Runner ${member.id}`);
});

test("one's own standing offers no actions", async ({page, admin, open}) => {
  await open(`members/${admin.id}`);
  await expect(standingOn(page)).toContainText('Only another administrator');
  await expect(standingOn(page).getByRole('button')).toHaveCount(0);
});

test('a pair who keep choosing each other lead to the points history', async ({
  page,
  community,
  open,
}) => {
  const maya = await community.member('Maya');
  const kenji = await community.answerer('S', 'Kenji');
  for (let round = 0; round < 3; round++) {
    await maya.chooseBest(await kenji.answer(await maya.ask()));
  }
  await open('pairs');
  await expect(page.getByRole('cell')).toContainText([
    'Maya',
    'Kenji',
    '3',
    '0',
  ]);

  await link(page, 'Kenji').click();
  await expect(page.getByRole('definition')).toHaveText(['3', '3', '690']);
  await expect(rows(page)).toHaveCount(6);
  await expect(rows(page).first()).toHaveText(
    /Chosen as best answer.*long run.*\+200/,
  );
});
