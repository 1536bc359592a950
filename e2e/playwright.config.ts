import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PHONE_OPTIONS } from './support/chromium';

const NOTCH_INSETS = { top: 47, bottom: 34 };

const SCREENSHOT_VARIANTS = {
  'en-light': { locale: 'en', colorScheme: 'light', safeAreaInsets: NOTCH_INSETS },
  'ar-dark': { locale: 'ar', colorScheme: 'dark', safeAreaInsets: NOTCH_INSETS },
  'ar-small': {
    locale: 'ar',
    colorScheme: 'light',
    viewport: { width: 360, height: 640 },
    safeAreaInsets: { top: 24 },
  },
  'en-landscape': {
    locale: 'en',
    colorScheme: 'dark',
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { left: 47, right: 47, bottom: 21 },
  },
  'ar-tablet': {
    locale: 'ar',
    colorScheme: 'light',
    viewport: { width: 1080, height: 810 },
    deviceScaleFactor: 1,
    safeAreaInsets: { top: 24, bottom: 20 },
  },
};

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
    { name: 'frames', testDir: './benchmarks', testMatch: 'frames.spec.ts', workers: 1 },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name,
      testDir: './screenshots',
      use: { deviceScaleFactor: 2, ...options },
    })),
  ],
});
