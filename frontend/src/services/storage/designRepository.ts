import { createStore } from 'zustand/vanilla';

import type { Design } from '@/types/entities';

import {
  createRevision,
  type DatedDesign,
  type DesignRecord,
  designRecordSchema,
  listRevisionIds,
  type Revision,
} from './designRecord';
import { designSchema } from './designSchema';
import { getUserPrefix, type KeyValueStorage, listKeys } from './keyValueStorage';
import { decodeValue, encodeValue, UnreadableValueError } from './storedValue';
import { createTaskQueue } from './taskQueue';

const RECORD_FORMAT = { schema: designRecordSchema };
const CONTENT_FORMAT = { schema: designSchema };

export interface RepositoryState {
  readonly records: ReadonlyMap<string, DesignRecord>;
  /** Designs whose stored data cannot be read. Their keys are left as they are. */
  readonly unreadableIds: readonly string[];
}

/**
 * Returns the next record, `record` itself to write nothing, or undefined to remove the design.
 * `addRevision` gives a revision whose content is stored together with the record that refers to it.
 */
export type RecordUpdate = (
  record: DesignRecord | undefined,
  addRevision: (design: DatedDesign) => Revision,
) => DesignRecord | undefined;

/**
 * Stores the designs of one user. Content is written under a new key first, and the write of the record commits it,
 * so a crash at any point leaves either the old state or the new one.
 */
export function createDesignRepository(
  storage: KeyValueStorage,
  userId: string,
  reportError: (error: unknown) => void,
) {
  const prefix = `${getUserPrefix(userId)}designs/`;
  const store = createStore<RepositoryState>(() => ({ records: new Map(), unreadableIds: [] }));
  const enqueueTask = createTaskQueue();
  let latestContent: { revisionId: string; design: Design } | undefined;
  let isOpen = false;

  const getDesignId = (key: string) => key.slice(prefix.length, key.indexOf('/', prefix.length));
  const getRecordKey = (designId: string) => `${prefix}${designId}/record`;
  const getContentKey = (designId: string, revisionId: string) => `${prefix}${designId}/revisions/${revisionId}`;
  const listContentKeys = (record: DesignRecord | undefined) =>
    record ? listRevisionIds(record).map((revisionId) => getContentKey(record.id, revisionId)) : [];
  const findRecord = (designId: string) => store.getState().records.get(designId);

  function publishRecord(designId: string, record: DesignRecord | undefined): void {
    const records = new Map(store.getState().records);
    if (record) records.set(designId, record);
    else records.delete(designId);
    store.setState({ records });
  }

  async function loadRecords(): Promise<void> {
    const keys = await listKeys(storage, prefix);
    const records = new Map<string, DesignRecord>();
    const unreadableIds: string[] = [];
    for (const [key, text] of await storage.multiGet(keys.filter((candidate) => candidate.endsWith('/record')))) {
      try {
        records.set(getDesignId(key), decodeValue(RECORD_FORMAT, text ?? ''));
      } catch (error) {
        reportError(error);
        unreadableIds.push(getDesignId(key));
      }
    }
    isOpen = true;
    store.setState({ records, unreadableIds });
  }

  async function readContent(designId: string, revisionId: string): Promise<Design> {
    if (latestContent?.revisionId === revisionId) return latestContent.design;
    try {
      const design = decodeValue(CONTENT_FORMAT, (await storage.getItem(getContentKey(designId, revisionId))) ?? '');
      latestContent = { revisionId, design };
      return design;
    } catch (error) {
      if (error instanceof UnreadableValueError) {
        store.setState(({ unreadableIds }) => ({ unreadableIds: [...unreadableIds, designId] }));
        publishRecord(designId, undefined);
      }
      throw error;
    }
  }

  async function applyUpdate(designId: string, update: RecordUpdate): Promise<void> {
    if (!isOpen) throw new Error(`designId "${designId}" cannot be written while the repository is closed`);
    const record = findRecord(designId);
    const newContents = new Map<string, Design>();
    const nextRecord = update(record, (design) => {
      const revision = createRevision(design);
      newContents.set(revision.id, design);
      return revision;
    });
    if (nextRecord === record) return;
    if (store.getState().unreadableIds.includes(designId)) await quarantineDesign(designId);

    for (const [revisionId, design] of newContents) {
      await storage.setItem(getContentKey(designId, revisionId), encodeValue(CONTENT_FORMAT, design));
      latestContent = { revisionId, design };
    }
    if (nextRecord) await storage.setItem(getRecordKey(designId), encodeValue(RECORD_FORMAT, nextRecord));
    else await storage.multiRemove([getRecordKey(designId)]);
    publishRecord(designId, nextRecord);

    const unusedKeys = listContentKeys(record).filter((key) => !listContentKeys(nextRecord).includes(key));
    if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys).catch(reportError);
  }

  async function removeOrphanedContent(): Promise<void> {
    const { records, unreadableIds } = store.getState();
    const usedKeys = new Set([...records.values()].flatMap(listContentKeys));
    const orphanedKeys = (await listKeys(storage, prefix)).filter(
      (key) => !key.endsWith('/record') && !usedKeys.has(key) && !unreadableIds.includes(getDesignId(key)),
    );
    if (isOpen) await storage.multiRemove(orphanedKeys);
  }

  async function quarantineDesign(designId: string): Promise<void> {
    const keys = await listKeys(storage, `${prefix}${designId}/`);
    for (const [key, text] of await storage.multiGet(keys)) {
      await storage.setItem(key.replace(prefix, `${getUserPrefix(userId)}unreadable/`), text ?? '');
    }
    await storage.multiRemove(keys);
    store.setState(({ unreadableIds }) => ({ unreadableIds: unreadableIds.filter((id) => id !== designId) }));
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    findRecord,
    listRecords: () => [...store.getState().records.values()],
    /** Reads every record, and no content. Writes are refused until this has succeeded. */
    open: () => enqueueTask(loadRecords),
    /** Finishes the queued writes and refuses later ones. */
    close: () =>
      enqueueTask(async () => {
        isOpen = false;
      }),
    /** Reads the current revision. Returns null when there is no such design. */
    readDesign: (designId: string) =>
      enqueueTask(async () => {
        const record = findRecord(designId);
        return record ? readContent(designId, record.revision.id) : null;
      }),
    /** Returns null when the design's record no longer refers to the revision. */
    readRevision: (designId: string, revisionId: string) =>
      enqueueTask(async () => {
        const record = findRecord(designId);
        return record && listRevisionIds(record).includes(revisionId) ? readContent(designId, revisionId) : null;
      }),
    updateRecord: (designId: string, update: RecordUpdate) => enqueueTask(() => applyUpdate(designId, update)),
    /** Removes the content that a crash or a failed write left without a record. */
    removeOrphanedContent: () => enqueueTask(removeOrphanedContent),
    /** Moves an unreadable design's keys aside, so that the server's copy can take their place. */
    quarantineDesign: (designId: string) => enqueueTask(() => quarantineDesign(designId)),
  };
}

export type DesignRepository = ReturnType<typeof createDesignRepository>;
