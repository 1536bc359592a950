// How the customer's actions change a design's record.
import type { DatedDesign, DesignRecord, DesignTotal, Revision } from '../storage/designRecord';
import type { RecordUpdate } from '../storage/designRepository';

export function createSyncedRecord(designId: string, revision: Revision, thumbnailKey: string | null): DesignRecord {
  return {
    id: designId,
    version: revision.baseVersion,
    revision,
    syncedRevisionId: revision.id,
    upload: null,
    conflict: null,
    rejection: null,
    isDeleted: false,
    thumbnailKey,
  };
}

export function recordEdit(design: DatedDesign): RecordUpdate {
  return (record, addRevision) => {
    if (record?.isDeleted) return record;
    const revision = addRevision(design);
    if (!record) return { ...createSyncedRecord(design.id, revision, null), syncedRevisionId: null };

    // An edit can be made to a copy that a download has replaced in the meantime. Sending it with that copy's version
    // makes the server report a conflict, where the record's version would overwrite the download unasked.
    const version = design.version === record.revision.baseVersion ? record.version : design.version;
    return { ...record, version, revision, thumbnailKey: null };
  };
}

export const markDeleted: RecordUpdate = (record) =>
  record && { ...record, isDeleted: true, upload: null, conflict: null, rejection: null };

export const keepLocalRevision: RecordUpdate = (record) => {
  if (record?.conflict?.kind !== 'edited') return record;
  const version = record.conflict.revision.baseVersion;
  return { ...record, version, syncedRevisionId: null, conflict: null, thumbnailKey: null };
};

export const keepServerRevision: RecordUpdate = (record) => {
  if (!record?.conflict) return record;
  return record.conflict.kind === 'edited' ? createSyncedRecord(record.id, record.conflict.revision, null) : undefined;
};

export function cacheTotal(revisionId: string, total: DesignTotal): RecordUpdate {
  return (record) =>
    record?.revision.id === revisionId ? { ...record, revision: { ...record.revision, total } } : record;
}
