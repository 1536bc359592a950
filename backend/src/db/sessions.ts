import type { Database } from 'better-sqlite3';

import { getStatement } from './statements';

export interface SessionRow {
  tokenHash: string;
  userId: string;
}

export function findSession(database: Database, tokenHash: string): SessionRow | undefined {
  return getStatement<SessionRow>(
    database,
    'SELECT token_hash AS tokenHash, user_id AS userId FROM sessions WHERE token_hash = ?',
  ).get(tokenHash);
}

export function insertSession(database: Database, session: SessionRow & { createdAt: string }): void {
  getStatement(
    database,
    'INSERT INTO sessions (token_hash, user_id, created_at) VALUES (@tokenHash, @userId, @createdAt)',
  ).run(session);
}

export function deleteSession(database: Database, tokenHash: string): void {
  getStatement(database, 'DELETE FROM sessions WHERE token_hash = ?').run(tokenHash);
}

export function deleteAllSessions(database: Database): void {
  getStatement(database, 'DELETE FROM sessions').run();
}
