import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { type AppOptions, createApp } from '../../backend/src/app';
import type { MailMessage } from '../../backend/src/context';
import { openDatabase } from '../../backend/src/db/database';
import { createLogger } from '../../backend/src/logger';
import { emailSchema, type Session } from '../../backend/src/schemas/auth';
import type { Locale } from '../../backend/src/schemas/user';
import { createSession } from '../../backend/src/services/accounts';
import { seedSamples } from '../../backend/src/services/seed';

// A test sends hours of a customer's requests within seconds.
const TEST_REQUEST_LIMIT = 1_000_000;

export interface TestServer {
  url: string;
  database: AppOptions['database'];
  /** While offline, each request's connection is dropped before the app sees it. */
  setOffline(isOffline: boolean): void;
  /** Returns the code in the last mail to `email`. Throws if there is none. */
  getLatestCode(email: string): string;
  /** Issues a token without a code. `locale` applies to a new account only, and defaults to English. */
  signIn(email: string, locale?: Locale): Promise<Session>;
  /** Drops all connections and in-process state. The URL, the database and the media stay. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real app on loopback, with a seeded in-memory database and a temporary media directory. */
export async function startTestServer(): Promise<TestServer> {
  const latestMailByEmail = new Map<string, MailMessage>();
  const options: AppOptions = {
    database: openDatabase(':memory:'),
    mediaDirectory: mkdtempSync(path.join(tmpdir(), 'midmak-media-')),
    mailer: { sendMail: async (message) => latestMailByEmail.set(message.to, message) },
    clock: Date,
    logger: createLogger('error', process.stderr),
    corsOrigin: '*',
    rateLimits: {
      requestsPerMinutePerUser: TEST_REQUEST_LIMIT,
      anonymousRequestsPerMinutePerIp: TEST_REQUEST_LIMIT,
      codeRequestsPerHourPerIp: TEST_REQUEST_LIMIT,
    },
  };
  seedSamples(options);

  let app = createApp(options);
  let isServerOffline = false;
  const server = createServer((request, response) =>
    isServerOffline ? request.socket.destroy() : app(request, response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    database: options.database,

    setOffline(isOffline) {
      isServerOffline = isOffline;
    },

    getLatestCode(email) {
      const code = latestMailByEmail.get(emailSchema.parse(email))?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No sign-in code was mailed to "${email}"`);
      return code;
    },

    async signIn(email, locale = 'en') {
      return createSession(options, emailSchema.parse(email), locale);
    },

    async restart() {
      server.closeAllConnections();
      app = createApp(options);
      // Two turns of the event loop include an I/O phase, in which a client in this process sees its keep-alive
      // connections close. It would otherwise send its next request on one.
      await setImmediate();
      await setImmediate();
    },

    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
      options.database.close();
      rmSync(options.mediaDirectory, { recursive: true, force: true });
    },
  };
}
