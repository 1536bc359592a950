import type { Database } from 'better-sqlite3';

import { ApiError } from '../apiError';
import { type AppContext, getTimestamp, type Storage } from '../context';
import { getAccount } from './accounts';
import { findOwnedDesign, readDesignJson, serializeDesign } from './designs';
import { computeSha256 } from './hash';
import { countActiveDesigns, type DesignRow, upsertDesign } from '../db/designs';
import { findIdempotencyKey, insertIdempotencyKey } from '../db/idempotencyKeys';
import { runInTransaction } from '../db/statements';
import { getEpoch, INITIAL_EPOCH } from '../db/syncState';
import { MAX_DESIGN_COUNT } from '../limits';
import type { Design } from '../schemas/design';

function createConflictError(database: Database, storedRow: DesignRow, sentVersion: number): ApiError {
  const { id, version, deletedAt } = storedRow;
  const details = { design: JSON.parse(readDesignJson(database, storedRow)), deletedAt };
  return deletedAt
    ? new ApiError('designDeleted', `design "${id}" was deleted at ${deletedAt}`, { details })
    : new ApiError('versionConflict', `version is ${sentVersion}, but the server has ${version}`, {
        field: 'version',
        details,
      });
}

function hasUnseenEdits(storedRow: DesignRow, sentVersion: number, epoch: number): boolean {
  // A phone is ahead of the server only after a restore. Its copy then descends from the restored row, but not from
  // a row that another phone has written since.
  const isWrittenSinceRestore = epoch !== INITIAL_EPOCH && storedRow.epoch === epoch;
  return storedRow.version > sentVersion || (storedRow.version < sentVersion && isWrittenSinceRestore);
}

function enforceDesignLimit(storage: Storage, ownerId: string): void {
  const owner = getAccount(storage, ownerId);
  if (countActiveDesigns(storage.database, owner.id) >= MAX_DESIGN_COUNT) {
    throw new ApiError('designLimitReached', `An account holds at most ${MAX_DESIGN_COUNT} designs`);
  }
}

/** Stores `design` as `design.version + 1`, and returns the JSON of the StoredDesign once it is committed. */
export function saveDesign(context: AppContext, ownerId: string, design: Design, idempotencyKey?: string): string {
  const { database, clock } = context;
  const { id, name, version, updatedAt, ...content } = design;
  const document = JSON.stringify(content);
  const requestHash = computeSha256(JSON.stringify([name, version, updatedAt]) + document);

  return runInTransaction(database, () => {
    const storedRow = findOwnedDesign(database, { id, ownerId });
    if (storedRow?.deletedAt) throw createConflictError(database, storedRow, version);

    const firstAttempt = idempotencyKey ? findIdempotencyKey(database, id, idempotencyKey) : undefined;
    if (firstAttempt && firstAttempt.requestHash !== requestHash) {
      throw new ApiError('idempotencyKeyReused', 'The key was used with another body', { field: 'Idempotency-Key' });
    }

    const createdAt = firstAttempt?.createdAt ?? getTimestamp(clock);
    const row: DesignRow = {
      id,
      ownerId,
      name,
      version: version + 1,
      epoch: getEpoch(database),
      updatedAt: updatedAt ?? createdAt,
      deletedAt: null,
      thumbnailFileName: storedRow?.thumbnailFileName ?? null,
    };
    // A retry gets the result of its first attempt. The current version could include edits that it has not seen.
    if (firstAttempt) return serializeDesign(row, document);

    if (!storedRow) enforceDesignLimit(context, ownerId);
    else if (hasUnseenEdits(storedRow, version, row.epoch)) throw createConflictError(database, storedRow, version);

    upsertDesign(database, row, document);
    if (idempotencyKey) insertIdempotencyKey(database, { designId: id, key: idempotencyKey, requestHash, createdAt });
    return serializeDesign(row, document);
  });
}
