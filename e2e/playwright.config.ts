import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PHONE_OPTIONS } from './support/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: './output/results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE_OPTIONS, launchOptions: CHROMIUM_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'flows', testDir: './flows' },
    { name: 'screenshots', testDir: './screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
