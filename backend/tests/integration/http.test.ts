import { describe, expect, test, vi } from 'vitest';

import openApiDocument from '../../openapi.json';
import { createOpenApiDocument, operations } from '../../src/openapi/document';
import { createDesignFixture } from '../support/fixtures';
import { startTestApp } from '../support/testApp';

describe('the OpenAPI document', () => {
  test('is current in openapi.json', () => {
    expect(openApiDocument).toEqual(createOpenApiDocument());
  });

  test('describes the responses exactly', async () => {
    const app = await startTestApp();
    const phone = app.signIn();
    const design = createDesignFixture();
    await phone.http.delete(`/designs/${(await phone.createDesign()).id}`);
    const responses = [
      ['getHealth', await app.http.get('/health').expect(200)],
      ['signIn', await app.postSignIn({ email: 'noura' }).expect(400)],
      ['signIn', await app.postSignIn({ email: 'noura@example.com' }).expect(202)],
      ['signIn', await app.postSignIn({ email: 'noura@example.com', code: app.getLatestCode() }).expect(200)],
      ['getAccount', await app.http.get('/account').expect(401)],
      ['getAccount', await phone.http.get('/account').expect(200)],
      ['getCatalog', await phone.http.get('/catalogue').expect(200)],
      ['putDesign', await phone.putDesign(design).expect(200)],
      ['putDesign', await phone.putDesign(design).expect(409)],
      ['putThumbnail', await phone.putThumbnail(design.id).expect(200)],
      ['getDesign', await phone.http.get(`/designs/${design.id}`).expect(200)],
      ['listDesigns', await phone.http.get('/designs').expect(200)],
    ];

    for (const [operationId, { status, body }] of responses) {
      const operation = operations.find((candidate) => candidate.operationId === operationId);
      expect(operation.responses[status].content['application/json'].schema.parse(body)).toEqual(body);
    }
  });
});

describe('errors', () => {
  test('an unknown route has the usual shape', async () => {
    const { http } = (await startTestApp()).signIn();
    await http
      .put('/catalogue')
      .expect(404, { code: 'notFound', message: 'PUT /catalogue was not found', field: null });
  });

  test('a malformed URL is a client error', async () => {
    const { http } = (await startTestApp()).signIn();
    expect((await http.get('/designs/%E0').expect(400)).body.code).toBe('invalidRequest');
  });

  test('an unexpected failure reveals no detail', async () => {
    const app = await startTestApp();
    app.database.exec('DROP TABLE designs');
    await app
      .signIn()
      .http.get('/designs')
      .expect(500, { code: 'internalError', message: 'The server failed to handle the request', field: null });
  });

  test('the health check fails when the database cannot be read', async () => {
    const app = await startTestApp();
    app.database.close();
    await app.http.get('/health').expect(500);
  });
});

describe('CORS', () => {
  test('is off by default', async () => {
    const { headers } = await (await startTestApp()).http.get('/health').set('Origin', 'https://example.com');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  test('lets an allowed origin send Idempotency-Key', async () => {
    const { http } = await startTestApp({ corsOrigin: '*' });
    await http
      .options('/designs/1')
      .set({
        'Access-Control-Request-Method': 'PUT',
        'Access-Control-Request-Headers': 'authorization,idempotency-key',
      })
      .expect(204)
      .expect('Access-Control-Allow-Headers', 'authorization,idempotency-key');
  });

  test('lets an allowed origin read ETag and Retry-After', async () => {
    const { http } = (await startTestApp({ corsOrigin: '*' })).signIn();
    await http.get('/catalogue').expect('Access-Control-Expose-Headers', 'ETag,Retry-After');
  });
});

test('the request log holds no token, code or address', async () => {
  const app = await startTestApp({ trustedProxyCount: 1 });
  const email = 'noura@example.com';
  await app.postSignIn({ email }).set('X-Forwarded-For', '192.0.2.1');
  await app.postSignIn(`{"email":"${email}",`).type('json');
  const { token } = (await app.postSignIn({ email, code: app.getLatestCode() })).body;
  await app.http.get('/account').query({ email }).auth(token, { type: 'bearer' });
  await vi.waitFor(() => expect(app.logLines).toHaveLength(4));

  const createEntry = (method, path, statusCode) => ({
    level: 30,
    time: expect.any(String),
    req: { method, path },
    res: { statusCode },
    responseTime: expect.any(Number),
    msg: 'request completed',
  });
  expect(app.logLines.map((line) => JSON.parse(line))).toEqual([
    createEntry('POST', '/auth/sign-in', 202),
    createEntry('POST', '/auth/sign-in', 400),
    createEntry('POST', '/auth/sign-in', 200),
    createEntry('GET', '/account', 200),
  ]);
});
