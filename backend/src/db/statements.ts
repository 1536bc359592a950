import type { Database, Statement } from 'better-sqlite3';

const statementsByDatabase = new WeakMap<Database, Map<string, Statement>>();

/** Prepares `sql` once per connection. */
export function getStatement<Row = never>(database: Database, sql: string): Statement<unknown[], Row> {
  const statements = statementsByDatabase.get(database) ?? new Map<string, Statement>();
  if (!statements.has(sql)) statementsByDatabase.set(database, statements.set(sql, database.prepare(sql)));
  return statements.get(sql) as Statement<unknown[], Row>;
}

/** Runs a query that always returns one row with one numeric column. */
export function queryNumber(database: Database, sql: string, ...parameters: unknown[]): number {
  return Number(
    getStatement<number>(database, sql)
      .pluck()
      .get(...parameters),
  );
}

/** Takes the write lock before `run` reads, so no other connection can commit between its reads and its writes. */
export function runInTransaction<Result>(database: Database, run: () => Result): Result {
  return database.transaction(run).immediate();
}
