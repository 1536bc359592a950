import type { Database } from 'better-sqlite3';

import { ApiError } from '../apiError';
import { type AppContext, getTimestamp } from '../context';
import { type DesignKey, type DesignRow, findDesign, findDesignDocument, markDesignDeleted } from '../db/designs';
import { runInTransaction } from '../db/statements';

const createNotFoundError = (designId: string) => new ApiError('notFound', `design "${designId}" was not found`);

export function getThumbnailKey(designId: string, fileName: string): string {
  return `thumbnails/${designId}/${fileName}`;
}

/** Finds a design or its tombstone. Throws notFound if `key.id` belongs to another user. */
export function findOwnedDesign(database: Database, key: DesignKey): DesignRow | undefined {
  const row = findDesign(database, key.id);
  if (row && row.ownerId !== key.ownerId) throw createNotFoundError(key.id);
  return row;
}

/** Throws notFound if the design is unknown, deleted or another user's. */
export function getActiveDesign(database: Database, key: DesignKey): DesignRow {
  const row = findOwnedDesign(database, key);
  if (!row || row.deletedAt) throw createNotFoundError(key.id);
  return row;
}

/** Returns the JSON of a StoredDesign. The two objects are joined as text, which avoids parsing `document`. */
export function serializeDesign(row: DesignRow, document: string): string {
  const { id, ownerId, name, version, updatedAt, deletedAt, thumbnailFileName } = row;
  const thumbnailKey = thumbnailFileName && getThumbnailKey(id, thumbnailFileName);
  const columnsJson = JSON.stringify({ id, ownerId, name, version, updatedAt, deletedAt, thumbnailKey });
  return `${columnsJson.slice(0, -1)},${document.slice(1)}`;
}

/** Returns the JSON of a StoredDesign, or "null" for a tombstone. */
export function readDesignJson(database: Database, row: DesignRow): string {
  const document = findDesignDocument(database, row);
  return document === null ? 'null' : serializeDesign(row, document);
}

export function deleteDesign({ database, clock }: AppContext, key: DesignKey): void {
  runInTransaction(database, () => {
    const isDeleted = Boolean(findOwnedDesign(database, key)?.deletedAt);
    if (!isDeleted) markDesignDeleted(database, key, getTimestamp(clock));
  });
}
