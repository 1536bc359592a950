// How requests to the server, and its answers, change a design's record.
import { createId } from '@/domain/design/createId';

import { createSyncedRecord } from './localUpdates';
import type { PutDesignResult, StoredDesign } from '../api/apiClient';
import { type DatedDesign, type DesignRecord, getSyncState } from '../storage/designRecord';
import type { RecordUpdate } from '../storage/designRepository';

function extractDesign({ ownerId, deletedAt, thumbnailKey, ...design }: StoredDesign): DatedDesign {
  return design;
}

export function needsUpload(record: DesignRecord): boolean {
  return !record.isDeleted && getSyncState(record) === 'pending';
}

export const beginUpload: RecordUpdate = (record) => {
  if (!record || record.upload || !needsUpload(record)) return record;
  return { ...record, upload: { idempotencyKey: createId(), revisionId: record.revision.id, version: record.version } };
};

export function finishUpload(result: PutDesignResult): RecordUpdate {
  return (record, addRevision) => {
    if (!record?.upload) return record;
    const answeredRecord = { ...record, upload: null, rejection: null };
    switch (result.outcome) {
      case 'accepted': {
        // The versions differ when an edit to a replaced copy came in during the request; see `recordEdit`.
        const version = record.version === record.upload.version ? result.design.version : record.version;
        return { ...answeredRecord, version, syncedRevisionId: record.upload.revisionId };
      }
      case 'conflict':
        return { ...answeredRecord, conflict: { kind: 'edited', revision: addRevision(extractDesign(result.design)) } };
      case 'deleted':
        return { ...answeredRecord, conflict: { kind: 'deleted', deletedAt: result.deletedAt } };
    }
  };
}

export function rejectUpload(rejection: DesignRecord['rejection']): RecordUpdate {
  return (record) => (record?.upload ? { ...record, upload: null, rejection } : record);
}

/** For a design that the server once accepted and has since lost to a restore from a backup. */
export const markUnsent: RecordUpdate = (record) =>
  record && { ...record, syncedRevisionId: null, conflict: null, thumbnailKey: null };

export function setThumbnailKey(revisionId: string, thumbnailKey: string | null): RecordUpdate {
  return (record) => (record?.revision.id === revisionId ? { ...record, thumbnailKey } : record);
}

/** With `isReset`, the server was restored from a backup, so its version numbers no longer show which copy is newer. */
export function mergeServerDesign(serverDesign: StoredDesign, isReset: boolean): RecordUpdate {
  return (record, addRevision) => {
    const { id, version, updatedAt, thumbnailKey } = serverDesign;
    const addServerRevision = () => addRevision(extractDesign(serverDesign));
    if (!record) return createSyncedRecord(id, addServerRevision(), thumbnailKey);
    if (record.isDeleted || (record.upload && !isReset)) return record;
    if (isReset && version < record.version) return markUnsent(record, addRevision);

    const isSynced = getSyncState(record) === 'synced';
    const hasUnseenEdits = version > record.version || (isReset && updatedAt !== record.revision.updatedAt);
    if (!hasUnseenEdits) return record;
    if (isSynced && !isReset) return createSyncedRecord(id, addServerRevision(), thumbnailKey);
    return { ...record, upload: null, conflict: { kind: 'edited', revision: addServerRevision() } };
  };
}

export function mergeTombstone(deletedAt: string): RecordUpdate {
  return (record) => {
    if (!record || record.isDeleted || getSyncState(record) === 'synced') return undefined;
    return { ...record, upload: null, rejection: null, conflict: { kind: 'deleted', deletedAt } };
  };
}
