import type { Database } from 'better-sqlite3';

import { readDesignJson } from './designs';
import { findDesign, getLastChangeSequence, listChangedDesigns } from '../db/designs';
import { getEpoch } from '../db/syncState';

/** Returns the change sequence in `cursor` ("<epoch>-<sequence>"), or null if this database did not issue it. */
function parseCursor(cursor: string, epoch: number, lastSequence: number): number | null {
  const match = /^(\d+)-(\d+)$/.exec(cursor);
  if (!match) return null;
  const sequence = Number(match[2]);
  return Number(match[1]) === epoch && sequence <= lastSequence ? sequence : null;
}

/** Yields the JSON of DesignChanges in chunks, so that a response holds one design in memory at a time. */
export function* generateDesignChangesJson(database: Database, ownerId: string, since?: string): Generator<string> {
  const epoch = getEpoch(database);
  const lastSequence = getLastChangeSequence(database, ownerId);
  const sinceSequence = since ? parseCursor(since, epoch, lastSequence) : 0;
  const changedRows = listChangedDesigns(database, ownerId, sinceSequence ?? 0);
  yield `{"cursor":"${epoch}-${lastSequence}","isReset":${sinceSequence === null},"designs":[`;

  const tombstones = [];
  let separator = '';
  for (const { id } of changedRows) {
    // Other requests run between chunks, so the row is read again with its document. A later change has a
    // sequence above the cursor, and the next response repeats it.
    const row = findDesign(database, id);
    if (row?.ownerId !== ownerId) continue;
    if (row.deletedAt) {
      tombstones.push({ id, deletedAt: row.deletedAt });
    } else {
      yield separator + readDesignJson(database, row);
      separator = ',';
    }
  }
  yield `],"tombstones":${JSON.stringify(tombstones)}}`;
}
