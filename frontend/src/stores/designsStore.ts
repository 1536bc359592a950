import { create } from 'zustand';

import { MAX_DESIGN_COUNT } from '@/domain/design/constants';
import { memoizeByIdentity } from '@/domain/memoize';
import { reportError } from '@/services/platform/reportError';
import type { Session } from '@/services/session';
import { type DesignRecord, getSyncState, type Revision, type SyncState } from '@/services/storage/designRecord';
import type { RepositoryState } from '@/services/storage/designRepository';
import { createTaskQueue } from '@/services/storage/taskQueue';
import type { SyncOutcome } from '@/services/sync/syncEngine';
import type { Design } from '@/types/entities';

import { getSession, useAuthStore } from './authStore';

/** Lets the edit draw first, and lets a burst of edits share one write. */
const AUTOSAVE_DELAY_MS = 200;

/** What a list shows of a design. Reading it needs no design content. */
export type DesignSummary = Omit<Revision, 'id'> &
  Pick<DesignRecord, 'id' | 'conflict' | 'rejection' | 'thumbnailKey'> & {
    readonly revisionId: string;
    readonly syncState: SyncState;
  };

interface DesignsState {
  /** Of reading this phone's designs. */
  readonly status: 'loading' | 'loaded' | 'failed';
  /** Last edited first. */
  readonly summaries: readonly DesignSummary[];
  readonly unreadableCount: number;
  /** The designs with an edit or a deletion that the server has not accepted. */
  readonly unsyncedCount: number;
  /** "failed" means that edits exist only in memory; `flushAutosave` tries again. */
  readonly saveState: 'saved' | 'saving' | 'failed';
  /** Null during the first sync of this session, and during a new attempt after a failure. */
  readonly syncOutcome: SyncOutcome | null;
}

export const useDesignsStore = create<DesignsState>(() => ({
  status: 'loading',
  summaries: [],
  unreadableCount: 0,
  unsyncedCount: 0,
  saveState: 'saved',
  syncOutcome: null,
}));

const { getState, setState } = useDesignsStore;

/** An entry that could not be written stays past sign-out, for that user's next session. */
const unsavedEdits = new Map<string, { userId: string; design: Design }>();
const enqueueFlush = createTaskQueue();
let autosaveTimeout: ReturnType<typeof setTimeout> | undefined;

const summarizeRecord = memoizeByIdentity((record: DesignRecord): DesignSummary => {
  const { id, revision, conflict, rejection, thumbnailKey } = record;
  const syncState = getSyncState(record);
  return { ...revision, id, revisionId: revision.id, syncState, conflict, rejection, thumbnailKey };
});

export function publishRepositoryState({ records, unreadableIds }: RepositoryState): void {
  const allRecords = [...records.values()];
  setState({
    summaries: allRecords
      .filter((record) => !record.isDeleted)
      .map(summarizeRecord)
      .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
    unreadableCount: unreadableIds.length,
    unsyncedCount: allRecords.filter((record) => getSyncState(record) !== 'synced').length,
  });
}

async function writeUnsavedEdits({ userId, syncEngine }: Session): Promise<boolean> {
  const listEdits = () => [...unsavedEdits.values()].filter((edit) => edit.userId === userId);
  try {
    for (const edit of listEdits()) {
      await syncEngine.saveDesign(edit.design);
      if (unsavedEdits.get(edit.design.id) === edit) unsavedEdits.delete(edit.design.id);
    }
    setState({ saveState: listEdits().length > 0 ? 'saving' : 'saved' });
    return true;
  } catch (error) {
    if (getState().saveState !== 'failed') reportError(error);
    setState({ saveState: 'failed' });
    return false;
  }
}

/** Writes the waiting edits now. Resolves with false, and sets `saveState` to "failed", if storage refuses. */
export async function flushAutosave(): Promise<boolean> {
  clearTimeout(autosaveTimeout);
  autosaveTimeout = undefined;
  const { session } = useAuthStore.getState();
  return session ? enqueueFlush(() => writeUnsavedEdits(session)) : true;
}

/** Queues `design` for autosave. `loadDesign` returns it from now on. */
export function saveDesign(design: Design): void {
  unsavedEdits.set(design.id, { userId: getSession().userId, design });
  if (getState().saveState === 'saved') setState({ saveState: 'saving' });
  autosaveTimeout ??= setTimeout(() => void flushAutosave(), AUTOSAVE_DELAY_MS);
}

export function hasUnsavedEdit(designId: string): boolean {
  return unsavedEdits.has(designId);
}

export function discardUnsavedEdit(designId: string): void {
  unsavedEdits.delete(designId);
}

export async function loadDesign(designId: string): Promise<Design> {
  const design = unsavedEdits.get(designId)?.design ?? (await getSession().syncEngine.repository.readDesign(designId));
  if (!design) throw new RangeError(`designId "${designId}" is not among the user's designs`);
  return design;
}

/** Stores a new design. Rejects if storage refuses, or at the limit, which `useDesignLimit` explains beforehand. */
export async function addDesign(design: Design): Promise<void> {
  if (getState().summaries.length >= MAX_DESIGN_COUNT) {
    throw new RangeError(`The user already has MAX_DESIGN_COUNT (${MAX_DESIGN_COUNT}) designs`);
  }
  await getSession().syncEngine.saveDesign(design);
}

/** Reads the list of designs from this phone. A failure shows in `status`. */
export async function loadDesignList(): Promise<void> {
  const { repository } = getSession().syncEngine;
  try {
    await repository.open();
    setState({ status: 'loaded' });
    repository.removeOrphanedContent().catch(reportError);
  } catch (error) {
    reportError(error);
    setState({ status: 'failed' });
  }
}

export function useDesignSummary(designId: string | undefined): DesignSummary | undefined {
  return useDesignsStore((state) => state.summaries.find((summary) => summary.id === designId));
}
