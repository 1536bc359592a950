import path from 'node:path';

import { createLogger } from '../../backend/src/logger';
import { createSession } from '../../backend/src/services/accounts';
import { seedSamples } from '../../backend/src/services/seed';
import { startServer } from '../../backend/src/startServer';
import { openStorage } from '../../backend/src/storage';

/** The server on a database file in `dataDirectory`. A restart keeps nothing but the files and the port. */
export async function startFileServer(dataDirectory) {
  let latestMail;
  const openOptions = () => ({
    ...openStorage({
      DATABASE_PATH: path.join(dataDirectory, 'midmak.db'),
      MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    }),
    mailer: { sendMail: async (mail) => (latestMail = mail) },
    clock: Date,
    logger: createLogger('error'),
    corsOrigin: '*',
  });

  let options = openOptions();
  seedSamples(options);
  let server = await startServer(options, 0, '127.0.0.1');

  return {
    url: `http://127.0.0.1:${server.port}`,
    getLatestCode: () => latestMail.text.match(/\d{6}/)[0],
    signIn: (email, locale) => createSession(options, email, locale),
    async restart() {
      await server.close();
      options = openOptions();
      server = await startServer(options, server.port, '127.0.0.1');
    },
    close: () => server.close(),
  };
}
