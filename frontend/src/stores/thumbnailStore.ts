import { create } from 'zustand';

import { getSession } from './authStore';

export interface ThumbnailJob {
  readonly designId: string;
  readonly revisionId: string;
}

interface ThumbnailState {
  /** Has an entry for each revision that is on screen. Null means that it has no file yet. */
  readonly uriByRevisionId: Readonly<Record<string, string | null>>;
  /** The revisions waiting to be rendered, oldest request first. */
  readonly queue: readonly ThumbnailJob[];
}

export const useThumbnailStore = create<ThumbnailState>(() => ({ uriByRevisionId: {}, queue: [] }));

const { setState } = useThumbnailStore;

function setUri(revisionId: string, uri: string | null): void {
  setState(({ uriByRevisionId }) => ({ uriByRevisionId: { ...uriByRevisionId, [revisionId]: uri } }));
}

export function removeThumbnailJob(job: ThumbnailJob): void {
  setState(({ queue }) => ({ queue: queue.filter((queuedJob) => queuedJob !== job) }));
}

/** Looks for the revision's file, and queues it for rendering if there is none. Returns a function that cancels. */
export function requestThumbnail(job: ThumbnailJob): () => void {
  const uri = getSession().thumbnailFiles.findUri(job.designId, job.revisionId);
  setUri(job.revisionId, uri);
  if (!uri) setState(({ queue }) => ({ queue: [...queue, job] }));

  return () => {
    removeThumbnailJob(job);
    setState(({ uriByRevisionId: { [job.revisionId]: removedUri, ...uriByRevisionId } }) => ({ uriByRevisionId }));
  };
}

/** Stores the rendered PNG, which the next sync uploads. The picture of a canceled job is discarded. */
export async function saveThumbnail(job: ThumbnailJob, pngBase64: string): Promise<void> {
  if (!useThumbnailStore.getState().queue.includes(job)) return;
  removeThumbnailJob(job);
  const { thumbnailFiles, syncEngine } = getSession();
  setUri(job.revisionId, await thumbnailFiles.writeFile(job.designId, job.revisionId, pngBase64));
  if (!syncEngine.repository.findRecord(job.designId)?.thumbnailKey) syncEngine.scheduleSync();
}
