import type { Catalog, CatalogItem } from '@/types/entities';

import { memoizeByIdentity } from '../memoize';

const getItemsById = memoizeByIdentity((catalog: Catalog) => new Map(catalog.items.map((item) => [item.id, item])));

/** Finds active and inactive items. `catalog` is null until the phone has loaded prices once. */
export function findCatalogItem(catalog: Catalog | null, itemId: string | null): CatalogItem | undefined {
  return catalog && itemId ? getItemsById(catalog).get(itemId) : undefined;
}

/** The items that a picker offers. */
export function listActiveItems(catalog: Catalog, category: CatalogItem['category'], subtype?: string): CatalogItem[] {
  return catalog.items.filter(
    (item) => item.active && item.category === category && (subtype === undefined || item.subtype === subtype),
  );
}
