import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** The directory is removed when the current test ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'midmak-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function createStorageConfig() {
  const directory = createTemporaryDirectory();
  return { DATABASE_PATH: path.join(directory, 'midmak.db'), MEDIA_DIRECTORY: path.join(directory, 'media') };
}

export function listPngFiles(directory) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((fileName) => fileName.endsWith('.png'));
}
