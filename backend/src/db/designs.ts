import type { Database } from 'better-sqlite3';

import { getStatement, queryNumber } from './statements';

export interface DesignKey {
  id: string;
  ownerId: string;
}

/** A design's columns, without its document. */
export interface DesignRow extends DesignKey {
  version: number;
  epoch: number;
  name: string | null;
  updatedAt: string | null;
  deletedAt: string | null;
  thumbnailFileName: string | null;
}

const SELECT_DESIGN = `
  SELECT id, owner_id AS ownerId, version, epoch, name, updated_at AS updatedAt, deleted_at AS deletedAt,
    thumbnail_file_name AS thumbnailFileName
  FROM designs`;

// Tombstones are never removed, so an owner's sequence never decreases.
const SELECT_LAST_SEQUENCE = 'SELECT coalesce(max(change_sequence), 0) FROM designs WHERE owner_id = @ownerId';
const NEXT_SEQUENCE = `(${SELECT_LAST_SEQUENCE}) + 1`;

/** Finds a design of any owner. The caller must compare `ownerId`. */
export function findDesign(database: Database, designId: string): DesignRow | undefined {
  return getStatement<DesignRow>(database, `${SELECT_DESIGN} WHERE id = ?`).get(designId);
}

/** Returns the JSON object of the design's remaining properties and children, or null for a tombstone. */
export function findDesignDocument(database: Database, key: DesignKey): string | null {
  const sql = 'SELECT document FROM designs WHERE id = @id AND owner_id = @ownerId';
  return getStatement<string | null>(database, sql).pluck().get(key) ?? null;
}

export function listChangedDesigns(database: Database, ownerId: string, afterSequence: number): DesignRow[] {
  const sql = `${SELECT_DESIGN} WHERE owner_id = ? AND change_sequence > ? ORDER BY change_sequence`;
  return getStatement<DesignRow>(database, sql).all(ownerId, afterSequence);
}

export function listUnpurgedDesignsDeletedUntil(database: Database, timestamp: string): DesignRow[] {
  return getStatement<DesignRow>(database, `${SELECT_DESIGN} WHERE deleted_at <= ? AND document IS NOT NULL`).all(
    timestamp,
  );
}

export function listDesignsWithThumbnail(database: Database) {
  const sql = `${SELECT_DESIGN} WHERE thumbnail_file_name IS NOT NULL`;
  return getStatement<DesignRow & { thumbnailFileName: string }>(database, sql).all();
}

/** 0 for an owner who has never had a design. */
export function getLastChangeSequence(database: Database, ownerId: string): number {
  return queryNumber(database, SELECT_LAST_SEQUENCE, { ownerId });
}

export function countActiveDesigns(database: Database, ownerId: string): number {
  return queryNumber(database, 'SELECT count(*) FROM designs WHERE owner_id = ? AND deleted_at IS NULL', ownerId);
}

export function upsertDesign(database: Database, row: DesignRow, document: string): void {
  getStatement(
    database,
    `INSERT INTO designs (id, owner_id, version, epoch, change_sequence, name, updated_at, document)
     VALUES (@id, @ownerId, @version, @epoch, ${NEXT_SEQUENCE}, @name, @updatedAt, @document)
     ON CONFLICT (id) DO UPDATE SET version = @version, epoch = @epoch, change_sequence = excluded.change_sequence,
       name = @name, updated_at = @updatedAt, document = @document`,
  ).run({ ...row, document });
}

/** Inserts a tombstone if `key.id` is unknown. */
export function markDesignDeleted(database: Database, key: DesignKey, deletedAt: string): void {
  getStatement(
    database,
    `INSERT INTO designs (id, owner_id, change_sequence, deleted_at) VALUES (@id, @ownerId, ${NEXT_SEQUENCE}, @deletedAt)
     ON CONFLICT (id) DO UPDATE SET change_sequence = excluded.change_sequence, deleted_at = @deletedAt`,
  ).run({ ...key, deletedAt });
}

export function setThumbnailFileName(database: Database, key: DesignKey, fileName: string | null): void {
  const sql = `UPDATE designs SET thumbnail_file_name = @fileName, change_sequence = ${NEXT_SEQUENCE} WHERE id = @id`;
  getStatement(database, sql).run({ ...key, fileName });
}

/** Reduces a deleted design to a tombstone. */
export function clearDesignContent(database: Database, designId: string): void {
  getStatement(
    database,
    'UPDATE designs SET name = NULL, updated_at = NULL, thumbnail_file_name = NULL, document = NULL WHERE id = ?',
  ).run(designId);
}
