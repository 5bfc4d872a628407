import {test as base, expect} from '@playwright/test';
import {BACKOFFICE_DIR} from '../../server/src/paths';
import {startCommunity} from '../../server/testing/community';
import {signInByCode} from './steps';

export const test = base.extend({
  community: async ({}, provide) => {
    const community = await startCommunity({backofficeDir: BACKOFFICE_DIR});
    await provide(community);
    await community.stop();
  },

  baseURL: ({community}, provide) => provide(`${community.url}/backoffice/`),

  /** Fails any test in which the page throws or breaks the content security policy. */
  page: async ({page}, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    await page.addInitScript(() =>
      globalThis.addEventListener('securitypolicyviolation', event => {
        throw new Error(
          `${event.effectiveDirective} refused ${event.blockedURI}`,
        );
      }),
    );
    await provide(page);
    expect(faults).toEqual([]);
  },

  admin: async ({community}, provide) => provide(await community.admin()),

  /** Opens a page of the back office and signs in there as `admin`. */
  open: ({page, community, admin}, provide) =>
    provide(async path => {
      await page.goto(path);
      await signInByCode(page, admin.email, () =>
        community.codeFor(admin.email),
      );
    }),

  /** Makes a member with a pending application. */
  applicant: ({community}, provide) =>
    provide(async (nickname, application = {}) => {
      const runner = await community.member(nickname);
      const {id} = await runner.apply(application);
      return Object.assign(runner, {applicationId: id});
    }),
});

export const rows = page => page.locator('tbody tr');

export const report = (reporter, targetType, {id}, details = {}) =>
  reporter.call('POST /reports', {
    body: {targetType, targetId: id, reason: 'spam', ...details},
  });
