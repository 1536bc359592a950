import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import serveFiles from 'serve-handler';

const DEV_APP_DIRECTORY = path.join(__dirname, '../../dev/app');

/** Builds the browser preview and serves it on loopback. E2E_SKIP_BUILD=1 reuses the last build. */
export default async function servePreview() {
  if (!process.env.E2E_SKIP_BUILD) {
    execSync('npx expo export --platform web --no-minify', {
      cwd: DEV_APP_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: path.join(DEV_APP_DIRECTORY, 'dist') }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close();
}
