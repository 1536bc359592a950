import type { Database } from 'better-sqlite3';

import { getStatement, queryNumber } from './statements';

/** The epoch of a database that has never been restored from a backup. */
export const INITIAL_EPOCH = 0;

export function getEpoch(database: Database): number {
  return queryNumber(database, 'SELECT epoch FROM sync_state');
}

export function setEpoch(database: Database, epoch: number): void {
  getStatement(database, 'UPDATE sync_state SET epoch = ?').run(epoch);
}
