import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite, { type Database } from 'better-sqlite3';

import { applyMigrations } from './migrate';

// The driver is synchronous: while a write waits for an editor's lock, every other request waits too.
const LOCK_TIMEOUT_MS = 500;

/** Opens or creates the database at `databasePath`, which may be ":memory:", and migrates it. */
export function openDatabase(databasePath: string): Database {
  mkdirSync(path.dirname(databasePath), { recursive: true });
  const database = new Sqlite(databasePath, { timeout: LOCK_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  // FULL flushes the log at each commit, so an acknowledged write also survives a power failure.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  applyMigrations(database);
  return database;
}

/** Fails if `databasePath` does not exist. */
export function openReadOnlyDatabase(databasePath: string): Database {
  if (!existsSync(databasePath)) throw new Error(`No database exists at "${databasePath}"`);
  return new Sqlite(databasePath, { readonly: true });
}

/** Copies one consistent snapshot. Other connections can keep writing to `sourcePath` meanwhile. */
export function copyDatabase(sourcePath: string, targetPath: string): void {
  const source = openReadOnlyDatabase(sourcePath);
  mkdirSync(path.dirname(targetPath), { recursive: true });
  source.prepare('VACUUM INTO ?').run(targetPath);
  source.close();
}
