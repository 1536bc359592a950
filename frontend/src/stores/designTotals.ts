import { APP_VERSION } from '@/config/appVersion';
import { calculateEstimate } from '@/domain/estimate/calculateEstimate';
import type { DesignTotal } from '@/services/storage/designRecord';
import { cacheTotal } from '@/services/sync/localUpdates';

import { getSession, isCurrentSession } from './authStore';
import { useCatalogStore } from './catalogStore';
import type { DesignSummary } from './designsStore';

/** A new release can change a formula, so its version is part of the key. */
function getPricingKey(catalogRevisionId: string | null): string {
  return `${APP_VERSION}/${catalogRevisionId}`;
}

/** Returns the cached total only if it was calculated at the prices of `catalogRevisionId`. */
export function findCurrentTotal({ total }: DesignSummary, catalogRevisionId: string | null): DesignTotal | null {
  return total?.pricingKey === getPricingKey(catalogRevisionId) ? total : null;
}

/** Prices a revision with the current catalogue and caches the total in its summary, unless it has been replaced. */
export async function updateDesignTotal(designId: string, revisionId: string): Promise<void> {
  const session = getSession();
  const { repository } = session.syncEngine;
  const design = await repository.readRevision(designId, revisionId);
  if (!design || !isCurrentSession(session)) return;

  const { catalog, catalogRevisionId } = useCatalogStore.getState();
  const { total: amount, isComplete } = calculateEstimate(design, catalog);
  const pricingKey = getPricingKey(catalogRevisionId);
  await repository.updateRecord(designId, cacheTotal(revisionId, { pricingKey, amount, isComplete }));
}
