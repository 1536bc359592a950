import { writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { beforeEach, describe, expect, test } from 'vitest';

import { openDatabase } from '../../src/db/database';
import { applyMigrations } from '../../src/db/migrate';
import { createStorageConfig, createTemporaryDirectory } from '../support/files';

describe('applyMigrations', () => {
  const addMigration = (fileName, sql) => writeFileSync(path.join(directory, fileName), sql);
  const listSteps = () => database.prepare('SELECT step FROM steps').pluck().all();
  let database;
  let directory;

  beforeEach(() => {
    database = new Sqlite(':memory:');
    directory = createTemporaryDirectory();
    addMigration('001_steps.sql', 'CREATE TABLE steps (step INTEGER); INSERT INTO steps VALUES (1)');
    applyMigrations(database, directory);
  });

  test('applies only the pending migrations, in order', () => {
    addMigration('003_third.sql', 'INSERT INTO steps VALUES (3)');
    addMigration('002_second.sql', 'INSERT INTO steps VALUES (2)');
    applyMigrations(database, directory);
    expect(listSteps()).toEqual([1, 2, 3]);
  });

  test('rolls back a migration that fails', () => {
    addMigration('002_invalid.sql', 'INSERT INTO steps VALUES (2); INSERT INTO missing VALUES (1)');
    expect(() => applyMigrations(database, directory)).toThrow('no such table');
    expect(listSteps()).toEqual([1]);
  });

  test('refuses a database from a newer server', () => {
    database.pragma('user_version = 2');
    expect(() => applyMigrations(database, directory)).toThrow('2 migrations applied, but this server has 1');
  });
});

test('every table is STRICT', () => {
  const sql = "SELECT name FROM pragma_table_list WHERE type = 'table' AND NOT strict AND name NOT LIKE 'sqlite_%'";
  expect(openDatabase(':memory:').prepare(sql).all()).toEqual([]);
});

test('a reopened database flushes its write-ahead log at each commit', () => {
  const { DATABASE_PATH } = createStorageConfig();
  openDatabase(DATABASE_PATH).close();
  const settings = openDatabase(DATABASE_PATH).prepare('SELECT * FROM pragma_journal_mode, pragma_synchronous').get();
  expect(settings).toEqual({ journal_mode: 'wal', synchronous: 2 });
});
