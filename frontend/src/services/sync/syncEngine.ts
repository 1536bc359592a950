import * as v from 'valibot';

import { cloneDesign } from '@/domain/design/createDesign';
import type { Design } from '@/types/entities';

import type { Clock } from './clock';
import { keepLocalRevision, keepServerRevision, markDeleted, recordEdit } from './localUpdates';
import { needsUpload } from './serverUpdates';
import { createSyncPass, type SyncContext } from './syncPass';
import { createSyncScheduler } from './syncScheduler';
import { ApiError } from '../api/apiError';
import { createDesignRepository, type RecordUpdate } from '../storage/designRepository';
import { getUserPrefix, type KeyValueStorage } from '../storage/keyValueStorage';
import { createStoredValue } from '../storage/storedValue';

export type SyncOutcome = 'succeeded' | 'serverFailed' | 'storageFailed';

export interface SyncEngineOptions extends Pick<SyncContext, 'api' | 'readThumbnail' | 'reportError'> {
  readonly userId: string;
  readonly storage: KeyValueStorage;
  readonly clock: Clock;
  readonly onPassFinished?: (outcome: SyncOutcome) => void;
}

/** Keeps one user's designs on the phone and in step with the server. Call `repository.open` before anything else. */
export function createSyncEngine({ userId, storage, clock, onPassFinished, ...services }: SyncEngineOptions) {
  const { reportError } = services;
  const repository = createDesignRepository(storage, userId, reportError);
  const cursor = createStoredValue(storage, `${getUserPrefix(userId)}syncCursor`, { schema: v.string() }, reportError);
  const runPass = createSyncPass({ ...services, repository, cursor });

  const scheduler = createSyncScheduler(clock, async () => {
    const errors = await runPass();
    const storageErrors = errors.filter((error) => !(error instanceof ApiError));
    storageErrors.forEach((error) => reportError(error));
    if (storageErrors.length > 0) onPassFinished?.('storageFailed');
    else onPassFinished?.(errors.length > 0 ? 'serverFailed' : 'succeeded');
    // A pull from a restored server can leave designs to upload.
    if (repository.listRecords().some((record) => needsUpload(record) && !record.rejection)) scheduler.scheduleSync();
    return errors;
  });

  async function commitChange(designId: string, update: RecordUpdate): Promise<void> {
    await repository.updateRecord(designId, update);
    scheduler.scheduleSync();
  }

  /** Adds `design`, or stores it as an edit of the design with its id. */
  function saveDesign(design: Design): Promise<void> {
    return commitChange(design.id, recordEdit({ ...design, updatedAt: clock.getTime().toISOString() }));
  }

  /** Returns the id under which the local design is kept: a new one when the server has deleted `designId`. */
  async function keepMine(designId: string): Promise<string> {
    const isDeletedOnServer = repository.findRecord(designId)?.conflict?.kind === 'deleted';
    const deletedDesign = isDeletedOnServer ? await repository.readDesign(designId) : null;
    if (!deletedDesign) {
      await commitChange(designId, keepLocalRevision);
      return designId;
    }
    const copy = cloneDesign(deletedDesign);
    await saveDesign(copy);
    await commitChange(designId, keepServerRevision);
    return copy.id;
  }

  /** Sets the unreadable designs aside and downloads the server's copy of each. */
  async function restoreUnreadableDesigns(): Promise<void> {
    // A running pass would write its cursor after the removal.
    await scheduler.syncNow();
    await cursor.remove();
    for (const designId of repository.getState().unreadableIds) await repository.quarantineDesign(designId);
    await scheduler.syncNow();
  }

  return {
    repository,
    saveDesign,
    deleteDesign: (designId: string) => commitChange(designId, markDeleted),
    keepMine,
    keepServer: (designId: string) => commitChange(designId, keepServerRevision),
    restoreUnreadableDesigns,
    syncNow: scheduler.syncNow,
    scheduleSync: scheduler.scheduleSync,
    /** Resolves once nothing more will be written. Abort the API client first, or this waits for its open request. */
    async close(): Promise<void> {
      await scheduler.stop();
      await repository.close();
    },
  };
}
