import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from 'better-sqlite3';

import { runInTransaction } from './statements';

const MIGRATION_DIRECTORY = path.join(__dirname, '../../migrations');

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export function applyMigrations(database: Database, migrationDirectory = MIGRATION_DIRECTORY): void {
  const fileNames = readdirSync(migrationDirectory)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort();
  const appliedCount = Number(database.pragma('user_version', { simple: true }));
  if (appliedCount > fileNames.length) {
    throw new Error(`The database has ${appliedCount} migrations applied, but this server has ${fileNames.length}`);
  }

  fileNames.slice(appliedCount).forEach((fileName, index) => {
    runInTransaction(database, () => {
      database.exec(readFileSync(path.join(migrationDirectory, fileName), 'utf8'));
      database.pragma(`user_version = ${appliedCount + index + 1}`);
    });
  });
}
