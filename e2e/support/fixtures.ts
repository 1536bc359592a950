import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { startTestServer } from '../../dev/server/testServer';

export { expect };

export const test = baseTest.extend({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  app: async ({ server, page, locale }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(new AppDriver(page, server, locale));
    expect(pageErrors).toEqual([]);
  },
});
