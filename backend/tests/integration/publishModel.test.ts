import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, expect, test } from 'vitest';

import { publishModel } from '../../src/services/publishModel';
import { createStorageConfig, createTemporaryDirectory } from '../support/files';
import { createPng } from '../support/fixtures';
import { runEntry } from '../support/processes';
import { startTestApp } from '../support/testApp';

let storageConfig;
let app;
let editor;
let design;

beforeEach(async () => {
  storageConfig = createStorageConfig();
  app = await startTestApp({ storageConfig });
  editor = app.signIn();
  design = await editor.createDesign({ budget: 650_000 });
});

const publishDesign = (overrides = {}) =>
  publishModel(app, {
    designId: design.id,
    nameEn: 'Palm',
    nameAr: 'النخيل',
    builtAreaM2: 120,
    roomTranslations: [],
    ...overrides,
  });

const listModels = async () => (await app.signIn('customer@example.com').http.get('/models')).body;

test('the script adds a saved design to the gallery of the running server', async () => {
  const imagePath = path.join(createTemporaryDirectory(), 'palm.png');
  writeFileSync(imagePath, createPng());
  expect(await listModels()).toEqual([]);

  runEntry('scripts/publishModel.ts', storageConfig, [
    `--design=${design.id}`,
    '--name-en=Palm',
    '--name-ar=النخيل',
    '--built-area=120.5',
    `--image=${imagePath}`,
    '--room=Nursery = غرفة الأطفال',
  ]);

  const [model] = await listModels();
  expect(model).toMatchObject({
    nameEn: 'Palm',
    nameAr: 'النخيل',
    bedrooms: 1,
    floors: 1,
    builtAreaM2: 120.5,
    roomNames: [{ roomId: design.rooms[0].id, nameEn: 'Nursery', nameAr: 'غرفة الأطفال' }],
    payload: { version: 0, walls: design.walls, furniture: design.furniture },
  });
  await app.http.get(`/media/${model.imageKey}`).expect(200, createPng());
});

test('the script names each invalid argument', () => {
  const { status, stderr } = runEntry('scripts/publishModel.ts', storageConfig, [
    `--design=${design.id}`,
    '--name-en=Palm',
    '--built-area=120,5',
    '--room=Nursery',
  ]);
  expect(status).toBe(1);
  expect(stderr.split('\n').slice(0, 3)).toEqual([
    '--name-ar is required',
    '--built-area must be a number such as 312.5',
    '--room must be "<English name>=<Arabic name>"',
  ]);
});

test("a model holds nothing of the design's owner", async () => {
  publishDesign();
  expect(JSON.stringify(await listModels())).not.toMatch(
    new RegExp(`budget|Family house|${editor.user.id}|${design.id}`),
  );
});

test("a model outlives its design and the editor's account", async () => {
  const model = publishDesign();
  await editor.http.delete('/account').expect(204);
  expect(await listModels()).toEqual([model]);
});

test.each([
  ['an unknown design', { designId: randomUUID() }, 'is unknown or deleted'],
  ['an image that is not a PNG', { image: Buffer.from('JFIF') }, 'not a complete PNG'],
  ['a translation of no room', { roomTranslations: [{ nameEn: 'Study', nameAr: 'مكتب' }] }, 'no room named "Study"'],
])('refuses %s', (_title, overrides, expectedMessage) => {
  expect(() => publishDesign(overrides)).toThrow(expectedMessage);
  expect(app.countRows('model_designs')).toBe(0);
});
