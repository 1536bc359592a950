import { type AppContext, getTimestamp } from '../context';
import { clearDesignContent, listUnpurgedDesignsDeletedUntil } from '../db/designs';
import { deleteIdempotencyKeysUntil } from '../db/idempotencyKeys';
import { deleteSignInCodesUntil } from '../db/signInCodes';
import { runInTransaction } from '../db/statements';
import { CODE_LIMITS_PER_EMAIL, HOUR_MS, RETENTION_MS } from '../limits';
import { getDesignThumbnailDirectory, removePath } from './mediaFiles';

const PURGE_INTERVAL_MS = HOUR_MS;
const CODE_RETENTION_MS = Math.max(...CODE_LIMITS_PER_EMAIL.map(({ windowMs }) => windowMs));

function purgeExpiredData({ database, mediaDirectory, clock }: AppContext): void {
  const cutoffTimestamp = getTimestamp(clock, -RETENTION_MS);
  runInTransaction(database, () => {
    for (const row of listUnpurgedDesignsDeletedUntil(database, cutoffTimestamp)) {
      removePath(getDesignThumbnailDirectory(mediaDirectory, row));
      clearDesignContent(database, row.id);
    }
    deleteIdempotencyKeysUntil(database, cutoffTimestamp);
    deleteSignInCodesUntil(database, getTimestamp(clock, -CODE_RETENTION_MS));
  });
}

/** Purges now and then hourly. Returns a function that cancels the schedule. */
export function schedulePurge(context: AppContext): () => void {
  const runPurge = () => {
    try {
      purgeExpiredData(context);
    } catch (error) {
      context.logger.error({ err: error }, 'Purge failed; the next run retries it');
    }
  };
  runPurge();
  const timer = setInterval(runPurge, PURGE_INTERVAL_MS);
  return () => clearInterval(timer);
}
