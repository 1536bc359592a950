import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { startTestServer } from '../../dev/server/testServer';

export { expect };

export const test = baseTest.extend({
  /** The points that a status bar, a notch and a home bar take from each edge of the screen. */
  safeAreaInsets: [null, { option: true }],
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  app: async ({ server, page, locale, safeAreaInsets }, provide) => {
    if (safeAreaInsets) {
      const cdpSession = await page.context().newCDPSession(page);
      await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    }
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(new AppDriver(page, server, locale));
    expect(pageErrors).toEqual([]);
  },
});
