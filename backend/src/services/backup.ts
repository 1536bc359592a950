import { cpSync, existsSync, renameSync } from 'node:fs';
import path from 'node:path';

import type { StorageConfig } from '../config';
import type { Clock } from '../context';
import { getDesignThumbnailDirectory, getImageDirectory, removePath } from './mediaFiles';
import { copyDatabase, openDatabase, openReadOnlyDatabase } from '../db/database';
import { listDesignsWithThumbnail } from '../db/designs';
import { deleteAllSessions } from '../db/sessions';
import { setEpoch } from '../db/syncState';

const DATABASE_FILE_NAME = 'midmak.db';
const MEDIA_DIRECTORY_NAME = 'media';

/** Lets `write` build `targetPath` under a temporary name, so an interrupted run leaves nothing that looks complete. */
function createAtomically(targetPath: string, write: (partialPath: string) => void): void {
  if (existsSync(targetPath)) throw new Error(`"${targetPath}" already exists`);
  const partialPath = `${path.resolve(targetPath)}.${process.pid}.partial`;
  try {
    write(partialPath);
    renameSync(partialPath, targetPath);
  } finally {
    removePath(partialPath);
  }
}

/** The running server can remove a thumbnail at any moment, so a missing source is not an error. */
function copyIfPresent(sourcePath: string, targetPath: string): void {
  try {
    cpSync(sourcePath, targetPath, { recursive: true });
  } catch (error) {
    if (existsSync(sourcePath)) throw error;
  }
}

/** Writes the database and the media to the new directory `backupDirectory`. Safe while the server runs. */
export function createBackup(config: StorageConfig, backupDirectory: string): void {
  const sourceDirectory = config.MEDIA_DIRECTORY;
  if (!existsSync(sourceDirectory)) throw new Error(`MEDIA_DIRECTORY "${sourceDirectory}" does not exist`);

  createAtomically(backupDirectory, (partialDirectory) => {
    const snapshotPath = path.join(partialDirectory, DATABASE_FILE_NAME);
    copyDatabase(config.DATABASE_PATH, snapshotPath);

    const targetDirectory = path.join(partialDirectory, MEDIA_DIRECTORY_NAME);
    copyIfPresent(getImageDirectory(sourceDirectory), getImageDirectory(targetDirectory));

    const snapshot = openReadOnlyDatabase(snapshotPath);
    for (const row of listDesignsWithThumbnail(snapshot)) {
      const getFilePath = (directory: string) =>
        path.join(getDesignThumbnailDirectory(directory, row), row.thumbnailFileName);
      copyIfPresent(getFilePath(sourceDirectory), getFilePath(targetDirectory));
    }
    snapshot.close();
  });
}

/** Restores a backup to a DATABASE_PATH that does not exist yet. */
export function restoreBackup(config: StorageConfig, backupDirectory: string, clock: Clock): void {
  // SQLite would apply the old database's log to the restored file, and corrupt it.
  const logPath = `${config.DATABASE_PATH}-wal`;
  if (existsSync(logPath)) throw new Error(`"${logPath}" already exists`);

  createAtomically(config.DATABASE_PATH, (partialPath) => {
    copyDatabase(path.join(backupDirectory, DATABASE_FILE_NAME), partialPath);
    copyIfPresent(path.join(backupDirectory, MEDIA_DIRECTORY_NAME), config.MEDIA_DIRECTORY);

    const database = openDatabase(partialPath);
    // A new epoch invalidates every sync cursor, which makes the phones upload what the backup lacks.
    setEpoch(database, clock.now());
    // The backup can hold tokens that were revoked after it was made.
    deleteAllSessions(database);
    database.close();
  });
}
