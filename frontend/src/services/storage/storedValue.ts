import * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';

export interface StorageFormat<T> {
  readonly schema: v.GenericSchema<unknown, T>;
  /** `migrations[0]` converts schemaVersion 1 to 2, and so on. Append one when `schema` rejects stored data. */
  readonly migrations?: readonly ((data: unknown) => unknown)[];
}

/** The message names fields but never values, because it goes to the crash reporter. */
export class UnreadableValueError extends Error {
  override name = 'UnreadableValueError';
}

const envelopeSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() });

function getSchemaVersion(format: StorageFormat<unknown>): number {
  return (format.migrations?.length ?? 0) + 1;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnreadableValueError(`Stored value of length ${text.length} is not JSON`);
  }
}

function validateData<T>(schema: v.GenericSchema<unknown, T>, data: unknown): T {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (result.success) return result.output;
  throw new UnreadableValueError(`Stored value is invalid at "${v.getDotPath(result.issues[0]) ?? ''}"`);
}

export function encodeValue<T>(format: StorageFormat<T>, data: T): string {
  return JSON.stringify({ schemaVersion: getSchemaVersion(format), data });
}

/** Migrates and validates `text`. Throws `UnreadableValueError` when it does not hold a value of `format`. */
export function decodeValue<T>(format: StorageFormat<T>, text: string): T {
  const { schemaVersion, data } = validateData(envelopeSchema, parseJson(text));
  if (schemaVersion > getSchemaVersion(format)) {
    throw new UnreadableValueError(`schemaVersion ${schemaVersion} is newer than ${getSchemaVersion(format)}`);
  }
  const pendingMigrations = format.migrations?.slice(schemaVersion - 1) ?? [];
  const migratedData = pendingMigrations.reduce((value, migrate) => migrate(value), data);
  return validateData(format.schema, migratedData);
}

export interface StoredValue<T> {
  /** Returns null when nothing is stored. An unreadable value also gives null: it is set aside and reported. */
  read(): Promise<T | null>;
  write(value: T): Promise<void>;
  remove(): Promise<void>;
}

export function createStoredValue<T>(
  storage: KeyValueStorage,
  key: string,
  format: StorageFormat<T>,
  reportError: (error: unknown) => void,
): StoredValue<T> {
  return {
    async read() {
      const text = await storage.getItem(key);
      if (text === null) return null;
      try {
        return decodeValue(format, text);
      } catch (error) {
        reportError(error);
        await storage.setItem(`${key}/unreadable`, text);
        return null;
      }
    },
    write: (value) => storage.setItem(key, encodeValue(format, value)),
    remove: () => storage.multiRemove([key]),
  };
}
