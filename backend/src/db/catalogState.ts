import type { Database } from 'better-sqlite3';

import { queryNumber } from './statements';

/** Changes with every write to the catalogue or the models, from any connection. */
export function getCatalogRevision(database: Database): number {
  return queryNumber(database, 'SELECT revision FROM catalog_state');
}
