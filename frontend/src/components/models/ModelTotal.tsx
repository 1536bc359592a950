import { calculateEstimate } from '@/domain/estimate/calculateEstimate';
import { memoizeWithParameter } from '@/domain/memoizeWithParameter';
import { useCatalogStore } from '@/stores/catalogStore';
import type { Catalog, ModelDesign } from '@/types/entities';

import { TotalText } from '../designs/TotalText';

// The cache of calculateEstimate holds fewer designs than a gallery can.
const calculateModelTotal = memoizeWithParameter((model: ModelDesign, catalog: Catalog) => {
  const { total, isComplete } = calculateEstimate(model.payload, catalog);
  return { amount: total, isComplete };
});

/** The base cost of `model` at the current prices. */
export function ModelTotal({ model }: { model: ModelDesign }) {
  const catalog = useCatalogStore((state) => state.catalog);
  return <TotalText total={catalog && calculateModelTotal(model, catalog)} />;
}
