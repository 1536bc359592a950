import type { Catalog, CatalogItem, Design, FurniturePlacement, Point, Rotation, Stair } from '@/types/entities';

import { getItemSize } from '../../catalog/itemSize';
import { findCatalogItem } from '../../catalog/lookup';
import { groupBy } from '../../collections';
import { createCenteredBounds, type Bounds } from '../../geometry/bounds';
import type { Pose } from '../../geometry/pose';
import { createDependencyCache, memoizeByIdentity } from '../../memoize';
import { getFurnitureFloor } from '../selectors';

/** Furniture and stairs are placed and collide in the same way. */
export type Placement = FurniturePlacement | Stair;
export type PlacementKind = 'furniture' | 'stair';

/** The direction that the back of an item faces at each rotation. */
export const BACK_DIRECTIONS: Record<Rotation, Point> = {
  0: { x: 0, y: -1 },
  90: { x: 1, y: 0 },
  180: { x: 0, y: 1 },
  270: { x: -1, y: 0 },
};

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

/** The stairs that arrive on `floor`, and then those that rise from it. */
export function getConnectedStairs(design: Design, floor: number): Stair[] {
  return [...getFloorStairs(design, floor - 1), ...getFloorStairs(design, floor)];
}

/** The rectangle that `item` covers on the plan. Rotations are quarter turns, so it is exact. */
export function getPlacementBounds(pose: Pose, item: CatalogItem | undefined): Bounds {
  const { widthM, depthM } = getItemSize(item);
  return pose.rotation % 180 === 0
    ? createCenteredBounds(pose, widthM, depthM)
    : createCenteredBounds(pose, depthM, widthM);
}

/** `getPlacementBounds` for the item that `placement` refers to. */
export function getOccupiedBounds(placement: Placement, catalog: Catalog | null): Bounds {
  return getPlacementBounds(placement, findCatalogItem(catalog, placement.catalogItemId));
}

export function isFurniture(placement: Placement): placement is FurniturePlacement {
  return 'colorCode' in placement;
}

export function getPlacementKind(placement: Placement): PlacementKind {
  return isFurniture(placement) ? 'furniture' : 'stair';
}

export function findPlacement(design: Design, placementId: string): Placement | undefined {
  const hasId = ({ id }: Placement) => id === placementId;
  return design.stairs.find(hasId) ?? design.furniture.find(hasId);
}

export function getPlacement(design: Design, placementId: string): Placement {
  const placement = findPlacement(design, placementId);
  if (!placement) throw new RangeError(`placementId "${placementId}" is not in design.stairs or design.furniture`);
  return placement;
}

/** For a stair, the floor that it rises from. */
export function getPlacementFloor(design: Design, placement: Placement): number {
  return isFurniture(placement) ? getFurnitureFloor(design, placement) : placement.floor;
}

/** Everything that takes up space on `floor`, which includes the well of each stair that arrives from below. */
export function getFloorPlacements(design: Design, floor: number): Placement[] {
  return [...getConnectedStairs(design, floor), ...getFloorFurniture(design, floor)];
}
