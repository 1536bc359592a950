import type { Catalog, Design, Point, Stair } from '@/types/entities';

import { findEnclosingRegion } from './collision';
import { getItemSize } from '../../catalog/itemSize';
import { findCatalogItem } from '../../catalog/lookup';
import { type Bounds, createCenteredBounds } from '../../geometry/bounds';
import { transformPoint } from '../../geometry/pose';
import { getFloorLayout } from '../floorLayout';

/** The side of the square of free floor that is needed to step onto or off a stair. */
export const LANDING_SIZE_M = 0.8;

interface Landing {
  readonly floor: number;
  readonly bounds: Bounds;
}

/** The floor before the lowest step, and the floor after the highest step. */
export function listStairLandings(stair: Stair, catalog: Catalog): Landing[] {
  const item = findCatalogItem(catalog, stair.catalogItemId);
  const { widthM, depthM } = getItemSize(item);
  const inner = { x: (widthM - LANDING_SIZE_M) / 2, y: (depthM - LANDING_SIZE_M) / 2 };
  const outer = { x: (widthM + LANDING_SIZE_M) / 2, y: (depthM + LANDING_SIZE_M) / 2 };
  const turningHeadCenters = new Map<string | undefined, Point>([
    ['lStair', { x: outer.x, y: -inner.y }],
    ['uStair', { x: inner.x, y: outer.y }],
  ]);
  const footCenter = { x: -inner.x, y: outer.y };
  const headCenter = turningHeadCenters.get(item?.appearance?.key) ?? { x: -inner.x, y: -outer.y };
  return [footCenter, headCenter].map((center, index) => ({
    floor: stair.floor + index,
    bounds: createCenteredBounds(transformPoint(center, stair), LANDING_SIZE_M, LANDING_SIZE_M),
  }));
}

/** True when no wall crosses either landing of `stair`. */
export function areLandingsClear(design: Design, catalog: Catalog, stair: Stair): boolean {
  return listStairLandings(stair, catalog).every(
    ({ floor, bounds }) => findEnclosingRegion(getFloorLayout(design, floor), bounds) !== null,
  );
}
