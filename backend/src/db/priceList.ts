import type { Database } from 'better-sqlite3';

import { getStatement } from './statements';
import type { PriceList } from '../schemas/catalog';

/** Undefined until the database is seeded. */
export function findPriceList(database: Database): PriceList | undefined {
  return getStatement<PriceList>(
    database,
    'SELECT id, effective_date AS effectiveDate, currency FROM price_list',
  ).get();
}

export function insertPriceList(database: Database, priceList: PriceList): void {
  const sql = 'INSERT INTO price_list (id, effective_date, currency) VALUES (@id, @effectiveDate, @currency)';
  getStatement(database, sql).run(priceList);
}

export function setEffectiveDate(database: Database, effectiveDate: string): void {
  getStatement(database, 'UPDATE price_list SET effective_date = ?').run(effectiveDate);
}
