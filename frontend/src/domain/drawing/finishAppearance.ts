import type { Appearance, Catalog, Surface } from '@/types/entities';

import { findCatalogItem } from '../catalog/lookup';

const BARE_BLOCKWORK: Appearance = {
  key: 'brick',
  colors: ['#C3C6C9', '#A6AAAE'],
  moduleWidthM: 0.4,
  moduleHeightM: 0.2,
};
const BARE_CONCRETE: Appearance = { key: 'plaster', colors: ['#CDCFD1', '#B9BCBF'] };

/** A surface with no finish shows its bare structure. Undefined, which draws a plain fill, when the item has no look. */
export function getFinishAppearance(
  catalog: Catalog | null,
  kind: Surface,
  finishId: string | null,
): Appearance | undefined {
  if (finishId) return findCatalogItem(catalog, finishId)?.appearance;
  return kind === 'facade' || kind === 'wall' ? BARE_BLOCKWORK : BARE_CONCRETE;
}
