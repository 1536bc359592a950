import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { createTemporaryDirectory } from './files';
import { CATALOG, createDesignFixture, createPng } from './fixtures';
import { createLogger } from '../../src/logger';
import { createSession } from '../../src/services/accounts';
import { seedDatabase } from '../../src/services/seed';
import { startServer } from '../../src/startServer';
import { openStorage } from '../../src/storage';

export const START_TIME = '2027-03-01T09:00:00.000Z';

/** One phone: a supertest agent that sends `token`, with shortcuts for the sync routes. */
export function createClient(url, token) {
  const http = supertest.agent(url).auth(token, { type: 'bearer' });
  const putDesign = (design) => http.put(`/designs/${design.id}`).send(design);
  return {
    http,
    putDesign,
    createDesign: async (overrides = {}) => (await putDesign(createDesignFixture(overrides)).expect(200)).body,
    getDesign: async (designId) => (await http.get(`/designs/${designId}`).expect(200)).body,
    getChanges: async (since?) => (await http.get('/designs').query({ since }).expect(200)).body,
    putThumbnail: (designId, image = createPng()) => http.put(`/designs/${designId}/thumbnail`).type('png').send(image),
  };
}

/** Starts the server on loopback until the current test ends, with a manual clock and recorded mail and logs. */
export async function startTestApp({ storageConfig = undefined, ...overrides } = {}) {
  let nowMs = Date.parse(START_TIME);
  const mails = [];
  const logLines = [];
  const context = {
    ...openStorage(storageConfig ?? { DATABASE_PATH: ':memory:', MEDIA_DIRECTORY: createTemporaryDirectory() }),
    mailer: { sendMail: async (message) => mails.push(message) },
    clock: { now: () => nowMs },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    ...overrides,
  };
  seedDatabase(context.database, { catalog: CATALOG, models: [] });

  const server = await startServer(context, 0, '127.0.0.1');
  onTestFinished(server.close);
  const url = `http://127.0.0.1:${server.port}`;
  const http = supertest(url);

  return {
    ...context,
    url,
    http,
    mails,
    logLines,
    close: server.close,
    advanceClock: (durationMs) => (nowMs += durationMs),
    countRows: (tableName) => context.database.prepare(`SELECT count(*) FROM ${tableName}`).pluck().get(),
    postSignIn: (body) => http.post('/auth/sign-in').send(body),
    getLatestCode: () => mails.at(-1).text.match(/\d{6}/)[0],
    signIn(email = 'noura@example.com') {
      const session = createSession(context, email, 'en');
      return { ...session, ...createClient(url, session.token) };
    },
  };
}
