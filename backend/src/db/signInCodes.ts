import type { Database } from 'better-sqlite3';

import { getStatement } from './statements';
import type { Locale } from '../schemas/user';

export interface SignInCodeRow {
  id: number;
  email: string;
  codeHash: string;
  locale: Locale;
  remainingAttemptCount: number;
  createdAt: string;
}

/** Newest first. */
export function listSignInCodes(database: Database, email: string): SignInCodeRow[] {
  return getStatement<SignInCodeRow>(
    database,
    `SELECT id, email, code_hash AS codeHash, locale, remaining_attempt_count AS remainingAttemptCount,
       created_at AS createdAt
     FROM sign_in_codes WHERE email = ? ORDER BY id DESC`,
  ).all(email);
}

/** Returns the id of the new row. */
export function insertSignInCode(database: Database, row: Omit<SignInCodeRow, 'id'>): number {
  const { lastInsertRowid } = getStatement(
    database,
    `INSERT INTO sign_in_codes (email, code_hash, locale, remaining_attempt_count, created_at)
     VALUES (@email, @codeHash, @locale, @remainingAttemptCount, @createdAt)`,
  ).run(row);
  return Number(lastInsertRowid);
}

export function setRemainingAttemptCount(database: Database, codeId: number, attemptCount: number): void {
  getStatement(database, 'UPDATE sign_in_codes SET remaining_attempt_count = ? WHERE id = ?').run(attemptCount, codeId);
}

export function deleteSignInCode(database: Database, codeId: number): void {
  getStatement(database, 'DELETE FROM sign_in_codes WHERE id = ?').run(codeId);
}

export function deleteSignInCodesOfUser(database: Database, userId: string): void {
  getStatement(database, 'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = ?)').run(userId);
}

export function deleteSignInCodesUntil(database: Database, timestamp: string): void {
  getStatement(database, 'DELETE FROM sign_in_codes WHERE created_at <= ?').run(timestamp);
}
