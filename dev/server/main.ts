// The development server. Optional settings: PORT (default 4000) and HOST (default: every interface, for phones).
import path from 'node:path';

import { terminalMailer } from './terminalMailer';
import { prepareTestLogin } from './testLogin';
import { parseConfig, serverConfigSchema } from '../../backend/src/config';
import { createLogger } from '../../backend/src/logger';
import { runMain } from '../../backend/src/runMain';
import { seedSamples } from '../../backend/src/services/seed';
import { closeOnSignal, startServer } from '../../backend/src/startServer';
import { openStorage } from '../../backend/src/storage';

const DATA_DIRECTORY = path.join(__dirname, '../data');

runMain(async () => {
  const config = parseConfig(serverConfigSchema.pick({ PORT: true, HOST: true }), { PORT: '4000', ...process.env });
  const storage = openStorage({
    DATABASE_PATH: path.join(DATA_DIRECTORY, 'midmak.db'),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
  });
  const options = { ...storage, mailer: terminalMailer, clock: Date, logger: createLogger('warn'), corsOrigin: '*' };
  seedSamples(storage);
  prepareTestLogin(options);

  const server = await startServer(options, config.PORT, config.HOST);
  closeOnSignal(server);
  console.log(`Server listening on port ${server.port}`);
});
