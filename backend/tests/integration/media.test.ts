import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { removePath, writeMediaFile } from '../../src/services/mediaFiles';
import { createTemporaryDirectory, listPngFiles } from '../support/files';
import { createPng } from '../support/fixtures';
import { startTestApp } from '../support/testApp';

let app;
let phone;

beforeEach(async () => {
  // Express treats a dot directory in a file's path as hidden unless told otherwise.
  app = await startTestApp({ mediaDirectory: path.join(createTemporaryDirectory(), '.local', 'media') });
  phone = app.signIn();
});

describe('a thumbnail', () => {
  const uploadImage = async (image) => (await phone.putThumbnail(design.id, image).expect(200)).body.thumbnailKey;
  let design;
  let thumbnailKey;

  beforeEach(async () => {
    design = await phone.createDesign();
    thumbnailKey = await uploadImage(createPng());
  });

  test('is served as it was uploaded', async () => {
    await phone.http.get(`/media/${thumbnailKey}`).expect('Content-Type', 'image/png').expect(200, createPng());
  });

  test('may not be stored by a shared cache', async () => {
    await phone.http.get(`/media/${thumbnailKey}`).expect('Cache-Control', /^private,/);
  });

  test('changes neither the version nor the edit time', async () => {
    expect(await phone.getDesign(design.id)).toEqual({ ...design, version: 1, thumbnailKey });
  });

  test('survives a save of the design', async () => {
    await phone.putDesign(design).expect(200);
    expect((await phone.getDesign(design.id)).thumbnailKey).toBe(thumbnailKey);
  });

  test('keeps its key when the upload is retried', async () => {
    expect(await uploadImage(createPng())).toBe(thumbnailKey);
    await phone.http.get(`/media/${thumbnailKey}`).expect(200);
  });

  test('gets a new key with a new image', async () => {
    expect(await uploadImage(createPng(8, 8))).not.toBe(thumbnailKey);
  });

  test('leaves no file of the image that it replaces', async () => {
    await uploadImage(createPng(8, 8));
    expect(listPngFiles(app.mediaDirectory)).toHaveLength(1);
  });

  test('answers an uncacheable 404 when its file is lost', async () => {
    removePath(app.mediaDirectory);
    await phone.http.get(`/media/${thumbnailKey}`).expect(404).expect('Cache-Control', 'no-store');
  });

  test('is written again by a repeated upload when its file is lost', async () => {
    removePath(app.mediaDirectory);
    await uploadImage(createPng());
    await phone.http.get(`/media/${thumbnailKey}`).expect(200);
  });

  test('answers 404 once the design is deleted', async () => {
    await phone.http.delete(`/designs/${design.id}`);
    await phone.http.get(`/media/${thumbnailKey}`).expect(404);
  });

  test('is refused for an unknown design', async () => {
    await phone.putThumbnail(randomUUID()).expect(404);
  });

  test.each([
    ['is HTML', Buffer.from(`<html>${' '.repeat(100)}</html>`), 400, 'invalidImage'],
    ['is base64 text', Buffer.from(createPng().toString('base64')), 400, 'invalidImage'],
    ['is empty', Buffer.alloc(0), 400, 'invalidImage'],
    ['is truncated', createPng().subarray(0, -1), 400, 'invalidImage'],
    ['has no pixels', createPng(0, 4), 400, 'invalidImage'],
    ['is 4097 pixels wide', createPng(4097, 1), 400, 'invalidImage'],
    ['exceeds 2 MiB', createPng(2048, 1024), 413, 'payloadTooLarge'],
  ])('is refused if it %s', async (_title, image, expectedStatus, expectedCode) => {
    expect((await phone.putThumbnail(design.id, image).expect(expectedStatus)).body.code).toBe(expectedCode);
  });

  test('is refused under another Content-Type', async () => {
    await phone.putThumbnail(design.id).type('image/jpeg').expect(415);
  });

  test('cannot be reached through the public image route', async () => {
    const [relativePath] = listPngFiles(app.mediaDirectory);
    await app.http.get(`/media/${relativePath}`).expect(404);
    await app.http.get(`/media/${encodeURIComponent(`../${relativePath}`)}`).expect(404);
  });
});

describe('a catalogue image', () => {
  test('is public and cacheable', async () => {
    writeMediaFile(path.join(app.mediaDirectory, 'images/catalog/tile.png'), createPng());
    await app.http
      .get('/media/catalog/tile.png')
      .expect(200, createPng())
      .expect('Cache-Control', 'public, max-age=86400');
  });

  test('answers 404 when it is missing', async () => {
    expect((await app.http.get('/media/catalog/tile.png').expect(404)).body.code).toBe('notFound');
  });
});
