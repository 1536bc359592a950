import type { Database } from 'better-sqlite3';

import { getStatement } from './statements';

interface IdempotencyKeyRow {
  designId: string;
  key: string;
  requestHash: string;
  createdAt: string;
}

export function findIdempotencyKey(database: Database, designId: string, key: string): IdempotencyKeyRow | undefined {
  return getStatement<IdempotencyKeyRow>(
    database,
    `SELECT design_id AS designId, key, request_hash AS requestHash, created_at AS createdAt
     FROM idempotency_keys WHERE design_id = ? AND key = ?`,
  ).get(designId, key);
}

export function insertIdempotencyKey(database: Database, row: IdempotencyKeyRow): void {
  getStatement(
    database,
    `INSERT INTO idempotency_keys (design_id, key, request_hash, created_at)
     VALUES (@designId, @key, @requestHash, @createdAt)`,
  ).run(row);
}

export function deleteIdempotencyKeysUntil(database: Database, timestamp: string): void {
  getStatement(database, 'DELETE FROM idempotency_keys WHERE created_at <= ?').run(timestamp);
}
