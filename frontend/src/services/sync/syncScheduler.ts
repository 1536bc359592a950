import type { Clock } from './clock';
import { ApiError } from '../api/apiError';

const SETTLE_DELAY_MS = 2000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

function getRetryDelayMs(failureCount: number, errors: readonly unknown[]): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const requestedDelaysMs = errors.map((error) => (error instanceof ApiError ? error.retryAfterSeconds * 1000 : 0));
  return Math.max(backoffMs, ...requestedDelaysMs);
}

/** Decides when `runPass` runs, one pass at a time. `runPass` resolves with the errors that call for a retry. */
export function createSyncScheduler(clock: Clock, runPass: () => Promise<readonly unknown[]>) {
  let latestPass = Promise.resolve();
  let isPassQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let cancelTimer: (() => void) | undefined;

  function restartTimer(delayMs: number): void {
    cancelTimer?.();
    if (!isStopped) cancelTimer = clock.startTimer(() => void syncNow(), delayMs);
  }

  async function runQueuedPass(): Promise<void> {
    isPassQueued = false;
    if (isStopped) return;
    cancelTimer?.();
    const errors = await runPass();
    failureCount = errors.length > 0 ? failureCount + 1 : 0;
    if (failureCount > 0) restartTimer(getRetryDelayMs(failureCount, errors));
  }

  /** Resolves after a pass that started after this call. Calls made during one pass share the next. */
  function syncNow(): Promise<void> {
    if (!isPassQueued) {
      isPassQueued = true;
      latestPass = latestPass.then(runQueuedPass);
    }
    return latestPass;
  }

  return {
    syncNow,
    /** Syncs once edits have settled: each call postpones the pass. */
    scheduleSync: () => restartTimer(SETTLE_DELAY_MS),
    /** Prevents further passes, and resolves when the running one has ended. */
    stop(): Promise<void> {
      isStopped = true;
      cancelTimer?.();
      return latestPass;
    },
  };
}
