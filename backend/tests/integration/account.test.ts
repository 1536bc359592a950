import { beforeEach, describe, expect, test } from 'vitest';

import { listPngFiles } from '../support/files';
import { createDesignFixture } from '../support/fixtures';
import { beginPutDesign } from '../support/pendingRequest';
import { startTestApp } from '../support/testApp';

let app;
let phone;

beforeEach(async () => {
  app = await startTestApp();
  phone = app.signIn();
});

describe('GET /account', () => {
  test('answers 304 while the account is unchanged', async () => {
    const { headers } = await phone.http.get('/account').expect(200, phone.user);
    await phone.http.get('/account').set('If-None-Match', headers.etag).expect(304);
  });

  test('returns a change made on another phone', async () => {
    const { headers } = await phone.http.get('/account');
    await app.signIn().http.patch('/account').send({ locale: 'ar' });
    await phone.http
      .get('/account')
      .set('If-None-Match', headers.etag)
      .expect(200, { ...phone.user, locale: 'ar' });
  });
});

describe('PATCH /account', () => {
  test('trims the display name and keeps the locale', async () => {
    await phone.http
      .patch('/account')
      .send({ displayName: ' نورة ' })
      .expect(200, { ...phone.user, displayName: 'نورة' });
  });

  test.each([
    ['displayName', 'n'.repeat(61)],
    ['locale', 'fr'],
  ])('refuses an invalid %s', async (field, value) => {
    const response = await phone.http
      .patch('/account')
      .send({ [field]: value })
      .expect(400);
    expect(response.body.field).toBe(field);
  });
});

describe('DELETE /account', () => {
  beforeEach(async () => {
    const design = createDesignFixture();
    await phone.putDesign(design).set('Idempotency-Key', 'first').expect(200);
    await phone.putThumbnail(design.id).expect(200);
    const deletedDesign = await phone.createDesign();
    await phone.putThumbnail(deletedDesign.id).expect(200);
    await phone.http.delete(`/designs/${deletedDesign.id}`).expect(204);
    await app.postSignIn({ email: 'noura@example.com' }).expect(202);
  });

  test.each(['users', 'designs', 'idempotency_keys', 'sign_in_codes', 'sessions'])('empties %s', async (tableName) => {
    expect(app.countRows(tableName)).toBeGreaterThan(0);
    await phone.http.delete('/account').expect(204);
    expect(app.countRows(tableName)).toBe(0);
  });

  test('removes the thumbnail files, also those of deleted designs', async () => {
    expect(listPngFiles(app.mediaDirectory)).toHaveLength(2);
    await phone.http.delete('/account');
    expect(listPngFiles(app.mediaDirectory)).toEqual([]);
  });

  test('signs out the other phones', async () => {
    const tablet = app.signIn();
    await phone.http.delete('/account');
    await tablet.http.get('/designs').expect(401);
  });

  test('refuses a PUT whose body arrives after the deletion', async () => {
    const finishPut = await beginPutDesign(app.url, phone.token, createDesignFixture());
    await phone.http.delete('/account');
    expect(await finishPut()).toBe(401);
  });

  test('gives the same address a new account afterwards', async () => {
    await phone.http.delete('/account');
    expect(app.signIn().user.id).not.toBe(phone.user.id);
  });
});
