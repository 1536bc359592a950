import type { Database } from 'better-sqlite3';

import { getStatement } from './statements';
import type { User } from '../schemas/user';

const SELECT_USER = 'SELECT id, display_name AS displayName, locale, created_at AS createdAt FROM users';

export function findUser(database: Database, userId: string): User | undefined {
  return getStatement<User>(database, `${SELECT_USER} WHERE id = ?`).get(userId);
}

export function findUserByEmail(database: Database, email: string): User | undefined {
  return getStatement<User>(database, `${SELECT_USER} WHERE email = ?`).get(email);
}

export function insertUser(database: Database, user: User, email: string): void {
  getStatement(
    database,
    `INSERT INTO users (id, email, display_name, locale, created_at)
     VALUES (@id, @email, @displayName, @locale, @createdAt)`,
  ).run({ ...user, email });
}

export function updateUser(database: Database, user: User): void {
  getStatement(database, 'UPDATE users SET display_name = @displayName, locale = @locale WHERE id = @id').run(user);
}

/** Foreign keys cascade to the user's sessions, designs and idempotency keys. */
export function deleteUser(database: Database, userId: string): void {
  getStatement(database, 'DELETE FROM users WHERE id = ?').run(userId);
}
