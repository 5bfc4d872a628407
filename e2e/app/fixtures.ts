import {test as base, expect} from '@playwright/test';
import {servePreview} from '../../preview/pages';
import {BACKOFFICE_DIR} from '../../server/src/paths';
import {startCommunity} from '../../server/testing/community';
import {Phone} from './phone';

export const test = base.extend({
  community: async ({}, provide) => {
    const community = await startCommunity({backofficeDir: BACKOFFICE_DIR});
    await provide(community);
    await community.stop();
  },

  viewport: {width: 390, height: 844},
  textScale: [1, {option: true}],

  /** The app, filling the page. Anything that it throws fails the test. */
  phone: async ({community, page, textScale}, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    const preview = await servePreview(community.url);
    await page.goto(`${preview.url}phone.html?textScale=${textScale}`);
    await provide(new Phone(page));
    await preview.stop();
    expect(faults).toEqual([]);
  },
});
