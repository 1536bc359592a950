import { beforeEach, expect, test } from 'vitest';

import { generateDesignChangesJson } from '../../src/services/designChanges';
import { START_TIME, startTestApp } from '../support/testApp';

let app;
let phone;
let villa;
let cottage;
let cursor;

beforeEach(async () => {
  app = await startTestApp();
  phone = app.signIn();
  villa = await phone.createDesign({ name: 'Villa' });
  cottage = await phone.createDesign({ name: 'Cottage' });
  ({ cursor } = await phone.getChanges());
});

test('lists every design without a cursor', async () => {
  expect(await phone.getChanges()).toEqual({ cursor, isReset: false, designs: [villa, cottage], tombstones: [] });
});

test('lists nothing when nothing has changed', async () => {
  expect(await phone.getChanges(cursor)).toEqual({ cursor, isReset: false, designs: [], tombstones: [] });
});

test('transfers only the design that changed', async () => {
  const response = await phone.putDesign({ ...villa, name: 'Edited' });
  expect((await phone.getChanges(cursor)).designs).toEqual([response.body]);
});

test('lists a change whose edit time is in the past', async () => {
  await phone.putDesign({ ...villa, updatedAt: '2001-01-01T00:00:00.000Z' });
  expect((await phone.getChanges(cursor)).designs).toMatchObject([{ id: villa.id }]);
});

test('lists a deleted design as a tombstone only', async () => {
  await phone.http.delete(`/designs/${villa.id}`);
  expect(await phone.getChanges(cursor)).toMatchObject({
    designs: [],
    tombstones: [{ id: villa.id, deletedAt: START_TIME }],
  });
});

test('lists a design whose thumbnail changed', async () => {
  const { thumbnailKey } = (await phone.putThumbnail(villa.id)).body;
  expect((await phone.getChanges(cursor)).designs).toEqual([{ ...villa, thumbnailKey }]);
});

test.each(['0-3', '7-1', 'yesterday'])('resets the cursor %j, which it did not issue', async (since) => {
  expect(await phone.getChanges(since)).toMatchObject({ cursor, isReset: true, designs: [villa, cottage] });
});

test('a design saved while a response streams is in the next response', async () => {
  const chunks = generateDesignChangesJson(app.database, phone.user.id);
  const sentChunks = [chunks.next().value, chunks.next().value];
  await phone.putDesign({ ...villa, name: 'Edited' });
  const changes = JSON.parse([...sentChunks, ...chunks].join(''));
  expect((await phone.getChanges(changes.cursor)).designs).toMatchObject([{ name: 'Edited' }]);
});

test('a design deleted while a response streams becomes a tombstone in it', async () => {
  const chunks = generateDesignChangesJson(app.database, phone.user.id);
  const firstChunk = chunks.next().value;
  await phone.http.delete(`/designs/${villa.id}`);
  expect(JSON.parse([firstChunk, ...chunks].join(''))).toMatchObject({
    designs: [cottage],
    tombstones: [{ id: villa.id }],
  });
});
