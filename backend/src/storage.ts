import { accessSync, constants, mkdirSync } from 'node:fs';

import type { StorageConfig } from './config';
import type { Storage } from './context';
import { openDatabase } from './db/database';

function prepareDirectory(directory: string): string {
  mkdirSync(directory, { recursive: true });
  accessSync(directory, constants.W_OK);
  return directory;
}

/** Opens or creates the database and the media directory. An error names the setting at fault. */
export function openStorage(config: StorageConfig): Storage {
  function openPath<Resource>(settingName: keyof StorageConfig, open: (path: string) => Resource): Resource {
    try {
      return open(config[settingName]);
    } catch (error) {
      throw new Error(`${settingName} "${config[settingName]}" cannot be used: ${error}`, { cause: error });
    }
  }

  return {
    mediaDirectory: openPath('MEDIA_DIRECTORY', prepareDirectory),
    database: openPath('DATABASE_PATH', openDatabase),
  };
}
