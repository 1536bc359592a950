import { describe, expect, test } from 'vitest';

import { DEFAULT_RATE_LIMITS, HOUR_MS, MINUTE_MS } from '../../src/limits';
import { startTestApp } from '../support/testApp';

const requestCode = (app, email = 'noura@example.com') => app.postSignIn({ email, locale: 'en' });

const startLimitedApp = (limits, trustedProxyCount = 1) =>
  startTestApp({ rateLimits: { ...DEFAULT_RATE_LIMITS, ...limits }, trustedProxyCount });

async function collectStatuses(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) statuses.push((await sendRequest(index)).status);
  return statuses;
}

describe('codes per address', () => {
  test('refuses the sixth in 15 minutes, and says how long to wait', async () => {
    const app = await startTestApp();
    await collectStatuses(5, () => requestCode(app).expect(202));
    app.advanceClock(MINUTE_MS);
    await requestCode(app, 'NOURA@example.com').expect(429).expect('Retry-After', '840');
  });

  test('accepts another after 15 minutes', async () => {
    const app = await startTestApp();
    await collectStatuses(5, () => requestCode(app));
    app.advanceClock(15 * MINUTE_MS);
    await requestCode(app).expect(202);
  });

  test('refuses the 21st in a day', async () => {
    const app = await startTestApp();
    const statuses = await collectStatuses(21, () => {
      app.advanceClock(HOUR_MS);
      return requestCode(app);
    });
    expect(statuses.indexOf(429)).toBe(20);
  });

  test('counts concurrent requests', async () => {
    const app = await startTestApp();
    await Promise.all(Array.from({ length: 10 }, () => requestCode(app)));
    expect(app.mails).toHaveLength(5);
  });
});

describe('codes per IP address', () => {
  const requestCodesFrom = (app, forwardedAddresses) =>
    collectStatuses(forwardedAddresses.length, (index) =>
      requestCode(app, `customer${index}@example.com`).set('X-Forwarded-For', forwardedAddresses[index]),
    );

  test.each([
    ['counts each client behind a proxy separately', ['192.0.2.1', '192.0.2.2', '192.0.2.1'], [202, 202, 429]],
    ['ignores entries that the client put in the header', ['192.0.2.1', '192.0.2.9, 192.0.2.1'], [202, 429]],
    ['counts an IPv6 subnet as one client', ['2001:db8::1', '2001:db8::2'], [202, 429]],
    ['counts IPv4-mapped addresses separately', ['::ffff:192.0.2.1', '::ffff:192.0.2.2'], [202, 202]],
  ])('%s', async (_title, forwardedAddresses, expectedStatuses) => {
    const app = await startLimitedApp({ codeRequestsPerHourPerIp: 1 });
    expect(await requestCodesFrom(app, forwardedAddresses)).toEqual(expectedStatuses);
  });

  test('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const app = await startLimitedApp({ codeRequestsPerHourPerIp: 1 }, 0);
    expect(await requestCodesFrom(app, ['192.0.2.1', '192.0.2.2'])).toEqual([202, 429]);
  });

  test('lets 100 customers on one carrier address request a code', async () => {
    const app = await startLimitedApp({});
    expect(await requestCodesFrom(app, Array(100).fill('192.0.2.1'))).toEqual(Array(100).fill(202));
  });

  test('still accepts a code that was mailed before the limit was reached', async () => {
    const app = await startLimitedApp({ codeRequestsPerHourPerIp: 1 });
    await requestCode(app).expect(202);
    await requestCode(app, 'other@example.com').expect(429);
    await app.postSignIn({ email: 'noura@example.com', code: app.getLatestCode() }).expect(200);
  });
});

describe('requests', () => {
  test('refuses a user past the limit, with Retry-After', async () => {
    const phone = (await startLimitedApp({ requestsPerMinutePerUser: 1 })).signIn();
    await phone.http.get('/account').expect(200);
    const response = await phone.http.get('/account').expect(429).expect('Retry-After', /^\d+$/);
    expect(response.body.code).toBe('rateLimited');
  });

  test("does not count one user's requests against another on the same address", async () => {
    const app = await startLimitedApp({ requestsPerMinutePerUser: 1 });
    await collectStatuses(2, () => app.signIn().http.get('/account'));
    await app.signIn('other@example.com').http.get('/account').expect(200);
  });

  test('does not count anonymous requests against a user on the same address', async () => {
    const app = await startLimitedApp({ anonymousRequestsPerMinutePerIp: 1 });
    expect(await collectStatuses(2, () => app.http.get('/account'))).toEqual([401, 429]);
    await app.signIn().http.get('/account').expect(200);
  });

  test('never limits the health check', async () => {
    const app = await startLimitedApp({ anonymousRequestsPerMinutePerIp: 1 });
    expect(await collectStatuses(2, () => app.http.get('/health'))).toEqual([200, 200]);
  });
});
