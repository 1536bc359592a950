import { calculateEstimate } from '@/domain/estimate/calculateEstimate';
import { createDependencyCache } from '@/domain/memoize';
import { useCatalogStore } from '@/stores/catalogStore';
import type { Catalog, ModelDesign } from '@/types/entities';

import { TotalText } from '../designs/TotalText';

// The cache of calculateEstimate holds fewer designs than a gallery can.
const getCachedTotal = createDependencyCache<{ amount: number; isComplete: boolean }>();

function calculateModelTotal(model: ModelDesign, catalog: Catalog) {
  return getCachedTotal(model, [catalog], () => {
    const { total, isComplete } = calculateEstimate(model.payload, catalog);
    return { amount: total, isComplete };
  });
}

/** The base cost of `model` at the current prices. */
export function ModelTotal({ model }: { model: ModelDesign }) {
  const catalog = useCatalogStore((state) => state.catalog);
  return <TotalText total={catalog && calculateModelTotal(model, catalog)} />;
}
