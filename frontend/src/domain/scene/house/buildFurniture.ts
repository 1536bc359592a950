import type { FloorContext } from './floorContext';
import { findCatalogItem } from '../../catalog/lookup';
import { findRegionAt } from '../../design/layoutQueries';
import { getFloorFurniture } from '../../design/placements/placementQueries';
import { createItemParts } from '../../drawing/items/createItemParts';
import { getPartCorners, isPointInPart } from '../../drawing/items/partOutline';
import type { ItemPart } from '../../drawing/items/parts';
import { addDropShadow } from '../mesh/contactShadows';
import { addItemPart, placePart } from '../mesh/itemSolids';
import type { SceneMesh } from '../mesh/sceneMesh';

const FURNITURE_SHADOW = { widthM: 0.42, opacity: 0.3 };
const SHADOW_INSET_M = 0.06;
const MIN_CASTER_WIDTH_M = 0.25;
/** Rugs lie below this height. */
const MIN_CASTER_HEIGHT_M = 0.08;

/** The largest parts that do not lie over one another, so that their shadows do not add up. */
function listShadowCasters(parts: readonly ItemPart[]): ItemPart[] {
  const candidates = parts
    .filter(({ widthM, depthM, topM }) => Math.min(widthM, depthM) >= MIN_CASTER_WIDTH_M && topM >= MIN_CASTER_HEIGHT_M)
    .sort((a, b) => b.widthM * b.depthM - a.widthM * a.depthM);
  const casters: ItemPart[] = [];
  for (const part of candidates) {
    if (!casters.some((caster) => isPointInPart(part, caster))) casters.push(part);
  }
  return casters;
}

function getShadowOutline(part: ItemPart) {
  const shrinkSize = (sizeM: number) => (part.shape === 'cylinder' ? sizeM * Math.SQRT1_2 : sizeM) - 2 * SHADOW_INSET_M;
  return getPartCorners({ ...part, widthM: shrinkSize(part.widthM), depthM: shrinkSize(part.depthM) });
}

export function buildFurniture({ builder, design, catalog, layout, floorM }: FloorContext): SceneMesh[] {
  for (const placement of getFloorFurniture(design, layout.floor)) {
    const item = findCatalogItem(catalog, placement.catalogItemId);
    const parts = createItemParts(item, placement.colorCode).map((part) => placePart(part, placement));
    const shadow = { ...FURNITURE_SHADOW, heightM: floorM, boundary: findRegionAt(layout, placement)?.polygon };
    for (const part of parts) addItemPart(builder, part, floorM);
    for (const part of listShadowCasters(parts)) addDropShadow(builder, getShadowOutline(part), shadow);
  }
  return builder.buildMeshes();
}
