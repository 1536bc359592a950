import { createApiClient } from './api/apiClient';
import { getAppServices } from './platform/appServices';
import { reportError } from './platform/reportError';
import { deviceStorage } from './storage/deviceStorage';
import { createThumbnailFiles } from './storage/thumbnailFiles';
import { systemClock } from './sync/clock';
import { createSyncEngine, type SyncOutcome } from './sync/syncEngine';

interface SessionOptions {
  readonly userId: string;
  readonly token: string;
  readonly onTokenRefused: () => void;
  readonly onPassFinished: (outcome: SyncOutcome) => void;
}

/** The services of one sign-in. They hold its token and user id, so nothing of it can reach a later sign-in. */
export function createSession({ userId, token, onTokenRefused, onPassFinished }: SessionOptions) {
  const abortController = new AbortController();
  const api = createApiClient({
    apiUrl: getAppServices().apiUrl,
    token,
    signal: abortController.signal,
    onTokenRefused,
  });
  const thumbnailFiles = createThumbnailFiles(userId);
  const syncEngine = createSyncEngine({
    userId,
    api,
    storage: deviceStorage,
    clock: systemClock,
    readThumbnail: thumbnailFiles.readFile,
    reportError,
    onPassFinished,
  });

  return {
    userId,
    token,
    api,
    syncEngine,
    thumbnailFiles,
    /** Discards the responses still to come, and resolves once the queued writes are stored. */
    close(): Promise<void> {
      abortController.abort();
      return syncEngine.close();
    },
  };
}

export type Session = ReturnType<typeof createSession>;
