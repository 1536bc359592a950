import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../src/limits';
import { listPngFiles } from '../support/files';
import { createDesignFixture } from '../support/fixtures';
import { START_TIME, startTestApp } from '../support/testApp';

let app;
let phone;
let deletedDesign;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  app = await startTestApp();
  phone = app.signIn();
  deletedDesign = await phone.createDesign();
  await phone.putThumbnail(deletedDesign.id).expect(200);
  await phone.http.delete(`/designs/${deletedDesign.id}`).expect(204);
});

afterEach(() => vi.useRealTimers());

describe('a deleted design', () => {
  test('leaves the list', async () => {
    expect((await phone.getChanges()).designs).toEqual([]);
  });

  test('cannot be read', async () => {
    await phone.http.get(`/designs/${deletedDesign.id}`).expect(404);
  });

  test('keeps its first deletedAt when it is deleted again', async () => {
    app.advanceClock(DAY_MS);
    await phone.http.delete(`/designs/${deletedDesign.id}`).expect(204);
    expect((await phone.getChanges()).tombstones).toEqual([{ id: deletedDesign.id, deletedAt: START_TIME }]);
  });

  test.each([0, 1, 9])('wins over an edit on version %i, with 409 and deletedAt', async (version) => {
    const response = await phone.putDesign({ ...deletedDesign, version }).expect(409);
    expect(response.body).toMatchObject({ code: 'designDeleted', deletedAt: START_TIME, design: { version: 1 } });
  });

  test('can be saved as a copy under a new id', async () => {
    await phone.putDesign({ ...deletedDesign, id: randomUUID(), version: 0 }).expect(200);
  });

  test('is not created by a first PUT that arrives after the DELETE', async () => {
    const design = createDesignFixture();
    await phone.http.delete(`/designs/${design.id}`).expect(204);
    await phone.putDesign(design).expect(409);
  });
});

describe("the running server's purge", () => {
  function runPurgeAfter(elapsedMs) {
    app.advanceClock(elapsedMs);
    vi.advanceTimersByTime(HOUR_MS);
  }
  const getContent = () => app.database.prepare('SELECT name, document FROM designs').get();

  test('keeps the content for 30 days', () => {
    runPurgeAfter(30 * DAY_MS - 1);
    expect(getContent()).toEqual({ name: 'Family house', document: expect.any(String) });
  });

  test('removes the content after 30 days', () => {
    runPurgeAfter(30 * DAY_MS);
    expect(getContent()).toEqual({ name: null, document: null });
  });

  test('removes the thumbnail after 30 days', () => {
    expect(listPngFiles(app.mediaDirectory)).toHaveLength(1);
    runPurgeAfter(30 * DAY_MS);
    expect(listPngFiles(app.mediaDirectory)).toEqual([]);
  });

  test('leaves a tombstone, so a stale phone cannot restore the design', async () => {
    runPurgeAfter(365 * DAY_MS);
    const response = await phone.putDesign(deletedDesign).expect(409);
    expect(response.body).toMatchObject({ code: 'designDeleted', deletedAt: START_TIME, design: null });
  });

  test('keeps a design that is not deleted, with its thumbnail', async () => {
    const design = await phone.createDesign();
    const { thumbnailKey } = (await phone.putThumbnail(design.id)).body;
    runPurgeAfter(365 * DAY_MS);
    expect(await phone.getDesign(design.id)).toEqual({ ...design, thumbnailKey });
    await phone.http.get(`/media/${thumbnailKey}`).expect(200);
  });

  test.each([
    [30 * DAY_MS - 1, 1],
    [30 * DAY_MS, 0],
  ])('after %i ms leaves %i idempotency keys', async (elapsedMs, expectedCount) => {
    await phone.putDesign(createDesignFixture()).set('Idempotency-Key', 'key');
    runPurgeAfter(elapsedMs);
    expect(app.countRows('idempotency_keys')).toBe(expectedCount);
  });

  test.each([
    [DAY_MS - 1, 1],
    [DAY_MS, 0],
  ])('after %i ms leaves %i sign-in codes', async (elapsedMs, expectedCount) => {
    await app.postSignIn({ email: 'visitor@example.com' });
    runPurgeAfter(elapsedMs);
    expect(app.countRows('sign_in_codes')).toBe(expectedCount);
  });

  test('runs again after a failure', () => {
    app.database.pragma('query_only = ON');
    runPurgeAfter(30 * DAY_MS);
    expect(app.logLines.join('')).toContain('Purge failed');
    app.database.pragma('query_only = OFF');
    runPurgeAfter(HOUR_MS);
    expect(getContent().document).toBeNull();
  });
});
