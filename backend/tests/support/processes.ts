import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { onTestFinished } from 'vitest';

import { createTemporaryDirectory } from './files';

const SCRIPT_TIMEOUT_MS = 50_000;

/** No test that uses these settings sends mail. */
export const SERVER_SETTINGS = {
  PORT: '0',
  HOST: '127.0.0.1',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'no-reply@example.com',
};

function getNodeArguments(entryPath) {
  return ['--import', require.resolve('tsx'), path.join(__dirname, '../../src', entryPath)];
}

/** The working directory is empty, so a developer's .env file has no effect. */
export function runEntry(entryPath, env, entryArguments = []) {
  return spawnSync(process.execPath, [...getNodeArguments(entryPath), ...entryArguments], {
    env,
    cwd: createTemporaryDirectory(),
    encoding: 'utf8',
    timeout: SCRIPT_TIMEOUT_MS,
  });
}

/** Runs the production entry in its own process, until the current test ends. */
export async function spawnServer(storageConfig) {
  const childProcess = spawn(process.execPath, getNodeArguments('server.ts'), {
    env: { ...SERVER_SETTINGS, ...storageConfig },
    cwd: createTemporaryDirectory(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(childProcess, 'exit');
  const sendSignal = async (signal) => {
    childProcess.kill(signal);
    const [exitCode] = await exitEvent;
    return exitCode;
  };
  onTestFinished(() => sendSignal('SIGKILL'));

  const [firstLogLine] = await once(createInterface(childProcess.stdout), 'line');
  return { url: `http://127.0.0.1:${JSON.parse(firstLogLine).port}`, sendSignal };
}
