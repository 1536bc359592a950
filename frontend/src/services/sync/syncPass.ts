import {
  beginUpload,
  finishUpload,
  markUnsent,
  mergeServerDesign,
  mergeTombstone,
  needsUpload,
  rejectUpload,
  setThumbnailKey,
} from './serverUpdates';
import type { ApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/apiError';
import { type DesignRecord, getSyncState } from '../storage/designRecord';
import type { DesignRepository } from '../storage/designRepository';
import type { StoredValue } from '../storage/storedValue';

export interface SyncContext {
  readonly api: Pick<ApiClient, 'listDesignChanges' | 'putDesign' | 'deleteDesign' | 'putThumbnail'>;
  readonly repository: DesignRepository;
  readonly cursor: StoredValue<string>;
  /** Returns null while no PNG has been rendered for the revision. */
  readonly readThumbnail: (designId: string, revisionId: string) => Promise<Uint8Array | null>;
  readonly reportError: (error: unknown) => void;
}

async function pushDeletion({ api, repository }: SyncContext, designId: string): Promise<void> {
  try {
    await api.deleteDesign(designId);
  } catch (error) {
    if (!hasErrorCode(error, 'notFound')) throw error;
  }
  await repository.updateRecord(designId, () => undefined);
}

async function sendUpload({ api, repository, reportError }: SyncContext, designId: string): Promise<void> {
  await repository.updateRecord(designId, beginUpload);
  const { upload, rejection } = repository.findRecord(designId) ?? {};
  const design = upload && (await repository.readRevision(designId, upload.revisionId));
  if (!design) return;

  try {
    const result = await api.putDesign({ ...design, version: upload.version }, upload.idempotencyKey);
    await repository.updateRecord(designId, finishUpload(result));
  } catch (error) {
    if (hasErrorCode(error, 'designLimitReached')) {
      await repository.updateRecord(designId, rejectUpload('designLimit'));
    } else if (hasErrorCode(error, 'invalidRequest', 'payloadTooLarge', 'notFound', 'idempotencyKeyReused')) {
      if (rejection !== 'invalidDesign') reportError(error);
      await repository.updateRecord(designId, rejectUpload('invalidDesign'));
    } else {
      throw error;
    }
  }
}

async function pushDesign(context: SyncContext, record: DesignRecord): Promise<void> {
  const hasEditsAfterUpload = record.upload && record.upload.revisionId !== record.revision.id;
  await sendUpload(context, record.id);
  if (hasEditsAfterUpload) await sendUpload(context, record.id);
}

async function pushThumbnail({ api, repository, readThumbnail }: SyncContext, designId: string): Promise<void> {
  const record = repository.findRecord(designId);
  if (!record || record.thumbnailKey || getSyncState(record) !== 'synced') return;
  const pngBytes = await readThumbnail(designId, record.revision.id);
  if (!pngBytes) return;

  try {
    const thumbnailKey = await api.putThumbnail(designId, pngBytes);
    await repository.updateRecord(designId, setThumbnailKey(record.revision.id, thumbnailKey));
  } catch (error) {
    // The design was deleted elsewhere, which the pull is about to find.
    if (!hasErrorCode(error, 'notFound')) throw error;
  }
}

async function pullChanges({ api, repository, cursor }: SyncContext): Promise<void> {
  const { designs, tombstones, isReset, cursor: nextCursor } = await api.listDesignChanges(await cursor.read());
  for (const design of designs) {
    if (repository.getState().unreadableIds.includes(design.id)) continue;
    await repository.updateRecord(design.id, mergeServerDesign(design, isReset));
  }
  for (const { id, deletedAt } of tombstones) await repository.updateRecord(id, mergeTombstone(deletedAt));
  if (isReset) {
    const serverIds = new Set([...designs, ...tombstones].map(({ id }) => id));
    const lostRecords = repository.listRecords().filter(({ id }) => !serverIds.has(id));
    for (const { id } of lostRecords) await repository.updateRecord(id, markUnsent);
  }

  // The server lists a change once for each cursor, so the cursor stays while a listed change could not be merged.
  const isSkipped = ({ id }: { id: string }) =>
    (!isReset && repository.findRecord(id)?.upload) || repository.getState().unreadableIds.includes(id);
  if (![...designs, ...tombstones].some(isSkipped)) await cursor.write(nextCursor);
}

/** Sends deletions, edits and thumbnails, in that order. Returns the errors. */
async function pushChanges(context: SyncContext): Promise<unknown[]> {
  const records = context.repository.listRecords();
  // An upload that failed before goes last, so that a design which always times out cannot hold back the others.
  const editedRecords = records.filter(needsUpload).sort((a, b) => Number(!!a.upload) - Number(!!b.upload));
  const pushSteps = [
    ...records.filter((record) => record.isDeleted).map((record) => () => pushDeletion(context, record.id)),
    ...editedRecords.map((record) => () => pushDesign(context, record)),
    ...records.map((record) => () => pushThumbnail(context, record.id)),
  ];

  const errors: unknown[] = [];
  for (const runStep of pushSteps) {
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
      if (hasErrorCode(error, 'unreachable', 'timeout', 'canceled', 'invalidToken', 'rateLimited')) break;
    }
  }
  return errors;
}

/** Returns a function that pushes the local changes, pulls the server's, and resolves with the errors. */
export function createSyncPass(context: SyncContext): () => Promise<unknown[]> {
  let hasPulled = false;

  return async () => {
    const errors: unknown[] = [];
    try {
      // A server restored from a backup reuses version numbers, so a PUT could replace edits unseen. A restore ends
      // every session, and the first pull of the next one reveals it.
      if (!hasPulled && context.repository.listRecords().some((record) => needsUpload(record) && record.version > 0)) {
        await pullChanges(context);
      }
      errors.push(...(await pushChanges(context)));
      await pullChanges(context);
      hasPulled = true;
    } catch (error) {
      errors.push(error);
    }
    return errors;
  };
}
