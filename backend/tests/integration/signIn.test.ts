import { beforeEach, describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../../src/limits';
import { START_TIME, startTestApp } from '../support/testApp';

const email = 'noura@example.com';
let app;

beforeEach(async () => {
  app = await startTestApp();
});

async function requestCode(body = { email, locale: 'en' }) {
  await app.postSignIn(body).expect(202);
  return app.getLatestCode();
}

async function completeSignIn(body = { email, locale: 'en' }) {
  const code = await requestCode(body);
  return (await app.postSignIn({ email: body.email, code }).expect(200)).body;
}

async function sendWrongCodes(code, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  const errorCodes = [];
  for (let index = 0; index < attemptCount; index += 1) {
    errorCodes.push((await app.postSignIn({ email, code: wrongCode }).expect(401)).body.code);
  }
  return errorCodes;
}

describe('requesting a code', () => {
  test('answers 202 without the code', async () => {
    await app.postSignIn({ email, locale: 'en' }).expect(202, { expiresInSeconds: 600 });
  });

  test.each([
    ['en', /^Your Midmak sign-in code: \d{6}$/],
    ['ar', /^رمز الدخول إلى مدماك: \d{6}$/],
  ])('mails six digits in locale %s', async (locale, expectedSubject) => {
    await requestCode({ email, locale });
    expect(app.mails).toMatchObject([{ to: email, subject: expect.stringMatching(expectedSubject) }]);
  });

  test('generates varying codes', async () => {
    const codes = new Set([await requestCode(), await requestCode(), await requestCode()]);
    expect(codes.size).toBeGreaterThan(1);
  });

  test('creates no account', async () => {
    await requestCode();
    expect(app.countRows('users')).toBe(0);
  });

  test.each(['', 'noura', 'noura@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (invalidEmail) => {
      const response = await app.postSignIn({ email: invalidEmail, locale: 'en' }).expect(400);
      expect(response.body).toMatchObject({ code: 'invalidRequest', field: 'email' });
      expect(app.mails).toEqual([]);
    },
  );
});

describe('redeeming a code', () => {
  test('creates the account, in the locale of the request for the code', async () => {
    const { user } = await completeSignIn({ email, locale: 'en' });
    expect(user).toEqual({ id: expect.any(String), displayName: 'noura', locale: 'en', createdAt: START_TIME });
  });

  test('returns a working token', async () => {
    const { token, user } = await completeSignIn();
    await app.http.get('/account').auth(token, { type: 'bearer' }).expect(200, user);
  });

  test.each([' Noura@Example.COM ', '\u200Fnoura@example.com\u200E\n'])(
    'treats %j as the same address',
    async (variant) => {
      const { user } = await completeSignIn();
      expect((await completeSignIn({ email: variant, locale: 'ar' })).user).toEqual(user);
    },
  );

  test('issues a new token for each sign-in', async () => {
    expect((await completeSignIn()).token).not.toBe((await completeSignIn()).token);
  });

  test('stores the token only as a hash', async () => {
    const { token } = await completeSignIn();
    expect(app.database.serialize().includes(token)).toBe(false);
  });

  test('works once', async () => {
    const code = await requestCode();
    await app.postSignIn({ email, code }).expect(200);
    expect((await app.postSignIn({ email, code }).expect(401)).body.code).toBe('codeExpired');
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('after %i ms answers %i', async (elapsedMs, expectedStatus) => {
    const code = await requestCode();
    app.advanceClock(elapsedMs);
    await app.postSignIn({ email, code }).expect(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts answers %i', async (attemptCount, expectedStatus) => {
    const code = await requestCode();
    await sendWrongCodes(code, attemptCount);
    await app.postSignIn({ email, code }).expect(expectedStatus);
  });

  test('asks for a new code at the fifth wrong attempt', async () => {
    const errorCodes = await sendWrongCodes(await requestCode(), 5);
    expect(errorCodes).toEqual(['invalidCode', 'invalidCode', 'invalidCode', 'invalidCode', 'codeExpired']);
  });

  test('refuses an earlier code, also after the newer one is used', async () => {
    const earlierCode = await requestCode();
    await completeSignIn();
    await app.postSignIn({ email, code: earlierCode }).expect(401);
  });

  test('refuses an address that has requested no code', async () => {
    await app.postSignIn({ email, code: '123456' }).expect(401);
  });

  test('treats an empty code as wrong, not as a request for a code', async () => {
    await requestCode();
    await app.postSignIn({ email, code: '' }).expect(401);
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const phone = app.signIn();
    await phone.http.post('/auth/sign-out').expect(204);
    await phone.http.get('/account').expect(401);
  });

  test("keeps the account's other tokens", async () => {
    const tablet = app.signIn();
    await app.signIn().http.post('/auth/sign-out').expect(204);
    await tablet.http.get('/account').expect(200);
  });
});
