import {LENGTHS} from '@running-q/contract';
import {
  SAMPLE_ANSWER,
  SAMPLE_QUESTION,
  samplePhoto,
} from '../../server/testing/runner';
import {test} from './fixtures';
import {inspect} from './inspect';

const PHONES = {
  '390x844': {viewport: {width: 390, height: 844}},
  '320x568': {viewport: {width: 320, height: 568}},
  '320x568 at 200%': {viewport: {width: 320, height: 568}, textScale: 2},
};

const longest = (field, seed = 'Wide words ') =>
  seed.repeat(LENGTHS[field].max).slice(0, LENGTHS[field].max).trim();

const JAPANESE = {
  category: 'injury',
  title: '膝が痛いときの練習はどうしていますか？',
  body: 'フルマラソンまであと六週間です。長い距離を走ると右膝の外側が張ってきます。休むべきか迷っています。',
};

for (const [size, options] of Object.entries(PHONES)) {
  test.describe(size, () => {
    test.use(options);
    test.slow();

    test('a newcomer: sign-in, and every empty state', async ({
      phone,
      page,
      community,
    }) => {
      await phone.tap('Use a password instead');
      await phone.tap('Sign in');
      await phone.see('Enter your password.');
      await inspect(page, 'sign-in with errors');
      await phone.tap('Forgot it? Use a code instead');
      await phone.signIn('new@example.com', async email => {
        await inspect(page, 'sign-in code');
        return community.codeFor(email);
      });
      await phone.see('Nickname');
      await inspect(page, 'onboarding');
      await phone.onboard('Mika');

      for (const [tab, sign] of Object.entries({
        Home: 'No questions yet',
        Search: 'What are you looking for?',
        Ask: 'Post question',
        Notifications: 'No notifications yet',
        'My Page': 'View your profile',
      })) {
        await phone.openTab(tab);
        await phone.see(sign);
        await inspect(page, `empty ${tab}`);
      }

      for (const [item, sign] of Object.entries({
        'My Points': 'No points yet',
        'My Questions': 'No questions yet',
        'My Answers': 'No answers yet',
        'Edit Profile': 'Nickname',
        'Runner Profile': 'Goals',
        Following: /follow anyone/,
        Followers: 'No followers yet',
        'Notification Settings': 'Off',
        'Blocked Users': /blocked anyone/,
        Password: 'Email me a code',
        Terms: 'Points',
        Withdrawal: 'What stays',
      })) {
        await phone.openMyPage(item);
        await phone.see(sign);
        await inspect(page, `empty ${item}`);
        await phone.goBack();
      }

      await phone.openTab('Ask');
      await phone.takePhoto();
      await phone.tap('Post question');
      await phone.see('Choose a category.');
      await inspect(page, 'ask with errors');
    });

    test('an applicant: the wizard and each status', async ({
      phone,
      page,
      community,
    }) => {
      const [runner, admin] = [
        await community.member('Noor'),
        await community.admin(),
      ];
      const decide = async (verdict, body) => {
        const [{id}] = (await runner.call('GET /applications')).items;
        await admin.call(`POST /admin/applications/:id/${verdict}`, {id, body});
      };
      const look = async (name, sign) => {
        await phone.see(sign);
        await inspect(page, `apply ${name}`);
      };
      await phone.signIn(runner.email, community.codeFor);
      await phone.openMyPage('Apply as an Answerer');
      await look('0 introduction', 'What you need');
      await phone.tap('Start application');
      await phone.fillAchievement();
      await look('1 achievements', /^Read as/);
      await phone.tap('Next step');
      await phone.tap('Marathon', 'checkbox');
      await look('2 expertise', 'Step 2 of 4');
      await phone.tap('Next step');
      await phone.takePhoto();
      await look('3 photo', 'Step 3 of 4');
      await phone.tap('Next step');
      await look('4 review', 'Step 4 of 4');
      await phone.tap('Send application');
      await look('5 permission', 'Get notified?');
      await phone.tap('Not now');
      await look('6 pending', 'Waiting for review');
      await decide('request-photo', {reason: 'The name is blurred.'});
      await look('7 photo needed', 'A new photo is needed');
      await phone.takePhoto();
      await phone.tap('Send new photo');
      await phone.see('Waiting for review');
      await decide('approve', {rank: 'A'});
      await look('8 approved', 'Apply for a higher rank');
      await runner.apply();
      await decide('reject', {reason: 'We could not find this result.'});
      await look('9 rejected', 'Not approved this time');
    });

    test('a busy community, with the longest text and Japanese', async ({
      phone,
      page,
      community,
    }) => {
      const me = await community.answerer('B', 'Bea');
      const wordy = await community.answerer('S', longest('nickname', 'W'));
      const haruka = await community.answerer('A', '山田はるか');
      await wordy.call('PATCH /me', {body: {selfIntro: longest('selfIntro')}});
      await haruka.call('PUT /me/runner-profile', {
        body: {
          personalBests: [{distance: 'half', timeSec: 4800}],
          goals: 'サブスリー',
          monthlyKm: 320,
        },
      });
      const long = await wordy.ask(
        {title: longest('title', 'W'), body: longest('question')},
        await samplePhoto({width: 400, height: 900}),
      );
      await wordy.followUp(await me.answer(long), longest('followUp'));
      const japanese = await haruka.ask(JAPANESE);
      const mine = await me.ask();
      await haruka.reply(
        await me.followUp(
          await haruka.answer(
            mine,
            '私は本番の三週間前に三十キロを一度だけ走りました。',
          ),
        ),
      );
      await wordy.answer(mine, longest('answer'));
      const look = async (name, sign) => {
        await phone.see(sign);
        await inspect(page, name);
      };

      await phone.signIn(me.email, community.codeFor);
      await phone.tap('Not now');
      await look('feed', mine.title);
      await phone.tapText(mine.title);
      await look('question as the asker', 'Follow-up');
      await phone.tap('Choose best');
      await look('question choosing', 'Choose as best');
      await phone.tap('Choose as best');
      await look('question completed', 'Completed');
      await phone.tapText('山田はるか');
      await look('profile', SAMPLE_QUESTION.title);
      await phone.tap('More about this user');
      await look('profile menu', 'Block user');
      await phone.tap('Report this user');
      await look('report', 'Send report');
      await page.reload();

      await phone.tap('Needs answers', 'tab');
      await look('feed needs answers', /3 slots left/);
      await phone.tapText(japanese.title);
      await look('question as an answerer', 'Answer');
      await phone.tap('Answer');
      await phone.type('Your answer', 'Rest first.');
      await look('question editor', '11/20');
      await page.reload();

      await phone.openTab('Notifications');
      await look('notifications', /answered your question/);
      await phone.openTab('Search');
      await phone.type('Keywords', 'wide');
      await look('search questions', long.title);
      await phone.tapText(long.title);
      await look('question longest', SAMPLE_ANSWER);
      await phone.goBack();
      await phone.tap('Answerers', 'tab');
      await look('search answerers', longest('nickname', 'W'));
      await phone.tapText(longest('nickname', 'W'));
      await look('profile longest', 'Achievements');
      await phone.tap('More about this user');
      await phone.tap('Block user');
      await phone.tap('Block');
      await look('search without results', 'No results');
      await phone.openMyPage('Blocked Users');
      await look('blocked users', 'Unblock');
      await phone.goBack();
      await phone.openMyPage('My Points');
      await look('points', 'Last 7 days');
    });

    test('loading, failed and offline', async ({
      phone,
      page,
      context,
      community,
    }) => {
      const held = new Promise(resolve =>
        page.route('**/api/questions?*', resolve),
      );
      await phone.signIn((await community.member()).email, community.codeFor);
      await phone.see('Running Q');
      await inspect(page, 'state loading');

      await (await held).abort();
      await phone.see('Retry');
      await inspect(page, 'state failed');

      await context.setOffline(true);
      await phone.openTab('Notifications');
      await phone.see("You're offline");
      await inspect(page, 'state offline');
    });
  });
}
