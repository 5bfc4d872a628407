import {defineConfig} from '@playwright/test';
import {findChromium} from './support/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  timeout: 120_000,
  expect: {timeout: 15_000},
  workers: 2,
  reporter: 'list',
  use: {launchOptions: {executablePath: findChromium()}},
});
