import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { MAX_DESIGN_BYTES } from '../../src/limits';
import { createDesignFixture } from '../support/fixtures';
import { startTestApp } from '../support/testApp';

const MAX_CHILD_COUNTS = { walls: 1500, rooms: 600, openings: 1500, outdoors: 100, stairs: 30, furniture: 2000 };
let phone;

beforeEach(async () => {
  phone = (await startTestApp()).signIn();
});

test.each([
  ['name', (design) => (design.name = '')],
  ['name', (design) => (design.name = 'n'.repeat(61))],
  ['floors', (design) => (design.floors = 4)],
  ['version', (design) => (design.version = -1)],
  ['version', (design) => (design.version = Number.MAX_SAFE_INTEGER)],
  ['plot', (design) => delete design.plot],
  ['plot.areaM2', (design) => (design.plot.areaM2 = 99.9)],
  ['plot.streetEdgeIndexes.0', (design) => (design.plot.streetEdgeIndexes = [4])],
  ['footprints', (design) => (design.floors = 2)],
  ['footprints', (design) => design.footprints.push(design.footprints[0])],
  ['walls.0.x1', (design) => (design.walls[0].x1 = 10_000.001)],
  ['walls.0.y1', (design) => (design.walls[0].y1 = '5')],
  ['walls.1.id', (design) => design.walls.push(design.walls[0])],
  ['rooms.0.floor', (design) => (design.rooms[0].floor = 2)],
  ['openings.0.wallId', (design) => (design.openings[0].wallId = randomUUID())],
  ['furniture.0.roomId', (design) => (design.furniture[0].roomId = randomUUID())],
  ['furniture.0.rotation', (design) => (design.furniture[0].rotation = 45)],
])('names %s as the invalid field (case %#)', async (field, corruptDesign) => {
  const design = createDesignFixture();
  corruptDesign(design);
  const response = await phone.putDesign(design).expect(400);
  expect(response.body).toEqual({ code: 'invalidRequest', field, message: expect.stringContaining(field) });
});

test('accepts furniture in circulation', async () => {
  const design = createDesignFixture();
  design.furniture[0].roomId = null;
  await phone.putDesign(design).expect(200);
});

test('accepts a design at every count limit at once', async () => {
  await phone.putDesign(createDesignFixture({}, MAX_CHILD_COUNTS)).expect(200);
});

test.each(Object.entries(MAX_CHILD_COUNTS))('refuses more %s than %i', async (listName, maxCount) => {
  const response = await phone.putDesign(createDesignFixture({}, { [listName]: maxCount + 1 })).expect(400);
  expect(response.body.field).toBe(listName);
});

test('refuses a body whose id differs from the path', async () => {
  const response = await phone.http.put(`/designs/${randomUUID()}`).send(createDesignFixture()).expect(400);
  expect(response.body.field).toBe('id');
});

test('refuses a path id that is not a UUID', async () => {
  expect((await phone.http.delete('/designs/first').expect(400)).body.field).toBe('id');
});

test.each([
  ['malformed JSON', 'json', '{"name":', 400, 'invalidRequest'],
  ['a JSON array', 'json', '[]', 400, 'invalidRequest'],
  ['a body past the size limit', 'json', ' '.repeat(MAX_DESIGN_BYTES + 1), 413, 'payloadTooLarge'],
  ['a form', 'form', 'name=House', 415, 'unsupportedMediaType'],
])('refuses %s', async (_title, contentType, body, expectedStatus, expectedCode) => {
  const response = await phone.http.put(`/designs/${randomUUID()}`).type(contentType).send(body).expect(expectedStatus);
  expect(response.body.code).toBe(expectedCode);
});
