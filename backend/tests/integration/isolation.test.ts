import { beforeEach, expect, test } from 'vitest';

import { operations } from '../../src/openapi/document';
import { listPngFiles } from '../support/files';
import { createDesignFixture, createPng } from '../support/fixtures';
import { startTestApp } from '../support/testApp';

let app;
let owner;
let otherUser;
let design;
let thumbnailKey;

// For each operation: the request by which another user comes closest to the owner's data, and its expected status.
const CASES = {
  getHealth: [() => otherUser.http.get('/health'), 200],
  signIn: [() => app.postSignIn({ email: 'noura@example.com', code: app.getLatestCode() }), 401],
  signOut: [() => otherUser.http.post('/auth/sign-out').send({ id: owner.user.id }), 204],
  getAccount: [() => otherUser.http.get('/account').query({ id: owner.user.id }), 200],
  updateAccount: [() => otherUser.http.patch('/account').send({ id: owner.user.id, displayName: 'Changed' }), 200],
  deleteAccount: [() => otherUser.http.delete('/account').send({ id: owner.user.id }), 204],
  getCatalog: [() => otherUser.http.get('/catalogue'), 200],
  listModels: [() => otherUser.http.get('/models'), 200],
  getImage: [() => otherUser.http.get(`/media/${encodeURIComponent(thumbnailKey)}`), 404],
  listDesigns: [() => otherUser.http.get('/designs').query({ since: '0-0', ownerId: owner.user.id }), 200],
  getDesign: [() => otherUser.http.get(`/designs/${design.id}`), 404],
  putDesign: [() => otherUser.putDesign({ ...design, version: 1, ownerId: owner.user.id, name: 'Changed' }), 404],
  deleteDesign: [() => otherUser.http.delete(`/designs/${design.id}`), 404],
  putThumbnail: [() => otherUser.putThumbnail(design.id, createPng(8, 8)), 404],
  getThumbnail: [() => otherUser.http.get(`/media/${thumbnailKey}`), 404],
};

beforeEach(async () => {
  app = await startTestApp();
  owner = app.signIn('noura@example.com');
  otherUser = app.signIn('other@example.com');
  design = createDesignFixture({ name: 'Private villa' });
  await owner.putDesign(design).set('Idempotency-Key', 'key').expect(200);
  ({ thumbnailKey } = (await owner.putThumbnail(design.id).expect(200)).body);
  await app.postSignIn({ email: 'other@example.com' }).expect(202);
});

async function readOwnerData() {
  return {
    account: (await owner.http.get('/account').expect(200)).body,
    changes: await owner.getChanges(),
    files: listPngFiles(app.mediaDirectory),
  };
}

test.each(operations)("$operationId reveals nothing of another user's data", async ({ operationId }) => {
  const [sendRequest, expectedStatus] = CASES[operationId];
  const response = await sendRequest().expect(expectedStatus);
  expect(response.text).not.toMatch(new RegExp(`Private villa|noura|${owner.user.id}`));
});

test.each(operations)("$operationId changes nothing of another user's data", async ({ operationId }) => {
  const expectedData = await readOwnerData();
  const [sendRequest] = CASES[operationId];
  await sendRequest();
  expect(await readOwnerData()).toEqual(expectedData);
});

test.each(operations.filter(({ security }) => !security))(
  '$operationId needs a valid token',
  async ({ method, path }) => {
    const url = path.replace('{id}', design.id).replace('{fileName}', 'image.png');
    await app.http[method](url).expect(401);
    const response = await app.http[method](url).auth('unknown', { type: 'bearer' }).expect(401);
    expect(response.body.code).toBe('invalidToken');
  },
);

test("a stale version does not return another user's design in a conflict", async () => {
  await otherUser.putDesign({ ...design, version: 0 }).expect(404);
});

test("another user's Idempotency-Key is not replayed", async () => {
  await otherUser.putDesign(design).set('Idempotency-Key', 'key').expect(404);
});

test("another user's deleted design answers 404, not 409", async () => {
  await owner.http.delete(`/designs/${design.id}`);
  await otherUser.putDesign(design).expect(404);
});

test("another user's tombstones are not listed", async () => {
  await owner.http.delete(`/designs/${design.id}`);
  expect((await otherUser.getChanges()).tombstones).toEqual([]);
});
