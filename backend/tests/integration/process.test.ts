import { expect, test, vi } from 'vitest';

import { createStorageConfig } from '../support/files';
import { createDesignFixture } from '../support/fixtures';
import { beginPutDesign } from '../support/pendingRequest';
import { runEntry, SERVER_SETTINGS, spawnServer } from '../support/processes';
import { createClient, startTestApp } from '../support/testApp';

async function prepareAccount() {
  const storageConfig = createStorageConfig();
  const app = await startTestApp({ storageConfig });
  const { token } = app.signIn();
  await app.close();
  return { storageConfig, token };
}

test('refuses to start without a setting, and names it', () => {
  const result = runEntry('server.ts', { ...SERVER_SETTINGS, ...createStorageConfig(), SMTP_URL: undefined });
  expect(result).toMatchObject({ status: 1, stderr: 'SMTP_URL is not set\n' });
});

test('every acknowledged write survives SIGKILL during a burst of writes', async () => {
  const { storageConfig, token } = await prepareAccount();
  const server = await spawnServer(storageConfig);
  const phone = createClient(server.url, token);
  const acknowledgedDesigns = [];

  await Promise.allSettled(
    Array.from({ length: 40 }, async () => {
      acknowledgedDesigns.push(await phone.createDesign());
      if (acknowledgedDesigns.length === 10) await server.sendSignal('SIGKILL');
    }),
  );

  const { designs } = await createClient((await spawnServer(storageConfig)).url, token).getChanges();
  expect(acknowledgedDesigns.length).toBeGreaterThanOrEqual(10);
  expect(designs).toEqual(expect.arrayContaining(acknowledgedDesigns));
});

test('a retry after SIGKILL is recognised by its Idempotency-Key', async () => {
  const { storageConfig, token } = await prepareAccount();
  const design = createDesignFixture();
  const putWithKey = (url) => createClient(url, token).putDesign(design).set('Idempotency-Key', 'key');
  const server = await spawnServer(storageConfig);
  const firstResponse = await putWithKey(server.url);

  await server.sendSignal('SIGKILL');

  await putWithKey((await spawnServer(storageConfig)).url).expect(200, firstResponse.body);
});

test.each(['SIGTERM', 'SIGINT'])('on %s it finishes the request in progress, then exits with 0', async (signal) => {
  const { storageConfig, token } = await prepareAccount();
  const server = await spawnServer(storageConfig);
  const finishPut = await beginPutDesign(server.url, token, createDesignFixture());

  const exitCode = server.sendSignal(signal);
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), { timeout: 8000 });

  expect(await finishPut()).toBe(200);
  expect(await exitCode).toBe(0);
});
