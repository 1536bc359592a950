import type { CatalogItem, Design, FurniturePlacement, Stair } from '@/types/entities';

import { getItemSize } from '../../catalog/itemSize';
import { groupBy } from '../../collections';
import { createDependencyCache } from '../../dependencyCache';
import type { Bounds } from '../../geometry/bounds';
import { memoizeByIdentity } from '../../memoize';
import { getFurnitureFloor } from '../selectors';

/** Furniture and stairs are placed and collide in the same way. */
export type Placement = FurniturePlacement | Stair;

const NO_PLACEMENTS: readonly never[] = [];

const getCachedFurnitureByFloor = createDependencyCache<Map<number, FurniturePlacement[]>>();
const getStairsByFloor = memoizeByIdentity((stairs: Design['stairs']) => groupBy(stairs, (stair) => stair.floor));

/** The array keeps its identity while `design.furniture` does. A room never changes floor, so rooms are no dependency. */
export function getFloorFurniture(design: Design, floor: number): readonly FurniturePlacement[] {
  const furnitureByFloor = getCachedFurnitureByFloor(design.furniture, [], () =>
    groupBy(design.furniture, (placement) => getFurnitureFloor(design, placement)),
  );
  return furnitureByFloor.get(floor) ?? NO_PLACEMENTS;
}

/** The stairs that rise from `floor`. */
export function getFloorStairs(design: Design, floor: number): readonly Stair[] {
  return getStairsByFloor(design.stairs).get(floor) ?? NO_PLACEMENTS;
}

/** The rectangle that `item` covers on the plan. Rotations are quarter turns, so it is exact. */
export function getPlacementBounds(
  { x, y, rotation }: Pick<Placement, 'x' | 'y' | 'rotation'>,
  item: CatalogItem | undefined,
): Bounds {
  const { widthM, depthM } = getItemSize(item);
  const [sizeX, sizeY] = rotation % 180 === 0 ? [widthM, depthM] : [depthM, widthM];
  return { minX: x - sizeX / 2, minY: y - sizeY / 2, maxX: x + sizeX / 2, maxY: y + sizeY / 2 };
}
