import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApiClient } from '@/services/api/apiClient';

import { createSmallDesign } from '../../../../dev/fixtures/smallDesign';

let server;

async function createClientOf(handleRequest, options = {}) {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createApiClient({ apiUrl: `http://127.0.0.1:${server.address().port}`, token: 'secret-token', ...options });
}

const respondWith = (status, body, headers) => (request, response) =>
  response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

test('a request with no answer times out after 10 s, and does not end the session', async () => {
  const onTokenRefused = jest.fn();
  const api = await createClientOf(() => undefined, { onTokenRefused });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const onError = jest.fn();
  const request = api.requestCode('noura@example.com', 'en').catch(onError);
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  expect(onTokenRefused).not.toHaveBeenCalled();
});

test.each([
  ['invalidToken', { code: 'invalidToken' }, 1],
  ['invalidCode', { code: 'invalidCode' }, 0],
  ['unreachable', '<html>Proxy login</html>', 0],
])('a 401 with the code %s and the body %j ends the session %i times', async (code, body, expectedCallCount) => {
  const onTokenRefused = jest.fn();
  const api = await createClientOf(respondWith(401, body), { onTokenRefused });

  await expect(api.listDesignChanges(null)).rejects.toMatchObject({ code });
  expect(onTokenRefused).toHaveBeenCalledTimes(expectedCallCount);
});

test("a captive portal's page does not count as an accepted design", async () => {
  const api = await createClientOf(respondWith(200, '<html>Hotel Wi-Fi</html>'));

  await expect(api.putDesign(createSmallDesign(), 'key')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a rate limit carries its Retry-After', async () => {
  const api = await createClientOf(respondWith(429, { code: 'rateLimited' }, { 'Retry-After': '90' }));

  await expect(api.requestCode('noura@example.com', 'en')).rejects.toMatchObject({ retryAfterSeconds: 90 });
});

test('an error holds neither the token nor the address', async () => {
  const api = await createClientOf(respondWith(502, { code: 'mailFailed', message: 'noura@example.com' }));
  const error = await api.requestCode('noura@example.com', 'en').catch((caughtError) => caughtError);

  expect(JSON.stringify([error, error.stack])).not.toMatch(/noura|secret-token/);
});
