import type { Catalog, CatalogItem, Design, Point } from '@/types/entities';

import { validatePlacement } from './collision';
import {
  BACK_DIRECTIONS,
  getFloorStairs,
  getPlacement,
  getPlacementFloor,
  isFurniture,
  type Placement,
} from './placementQueries';
import { storePlacements } from './storePlacements';
import { suggestPose } from './suggestPose';
import { getItemSize } from '../../catalog/itemSize';
import { findCatalogItem } from '../../catalog/lookup';
import { getRightNormal, offsetPoint, roundPoint } from '../../geometry/point';
import { IDENTITY_POSE, type Pose } from '../../geometry/pose';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { DESIGN_LIMITS } from '../constants';
import { createId } from '../createId';
import { getFloorLayout } from '../floorLayout';
import { findRegionAt } from '../layoutQueries';
import type { FloorRegion } from '../regions/attachRooms';

function createPlacement(item: CatalogItem, floor: number, pose: Pose): Placement {
  const stair = { id: createId(), catalogItemId: item.id, floor, ...roundPoint(pose), rotation: pose.rotation };
  return item.category === 'furniture' ? { ...stair, roomId: null, colorCode: item.colors[0] ?? '' } : stair;
}

function insertPlacement(design: Design, catalog: Catalog, placement: Placement): CommandResult {
  const [count, maxCount] = isFurniture(placement)
    ? [design.furniture.length, DESIGN_LIMITS.furnitureCount]
    : [design.stairs.length, DESIGN_LIMITS.stairCount];
  if (count >= maxCount) return rejectEdit('objectLimitReached', { maxCount });
  return (
    validatePlacement(design, catalog, placement) ?? acceptEdit(storePlacements(design, [placement]), placement.id)
  );
}

/** Inserts `placement` at the first of `preferredPoses` that is free, or else in the first of `regions` that has space. */
function insertOnFreeFloor(
  design: Design,
  catalog: Catalog,
  placement: Placement,
  preferredPoses: readonly Pose[],
  regions: readonly FloorRegion[],
): CommandResult {
  const preferredPlacement = preferredPoses
    .map(({ x, y, rotation }) => ({ ...placement, x, y, rotation }))
    .find((candidate) => !validatePlacement(design, catalog, candidate));
  if (preferredPlacement) return insertPlacement(design, catalog, preferredPlacement);

  for (const region of regions) {
    const pose = suggestPose(design, catalog, placement, region);
    if (pose) return insertPlacement(design, catalog, { ...placement, ...pose });
  }
  const { widthM, depthM } = getItemSize(findCatalogItem(catalog, placement.catalogItemId));
  return rejectEdit(isFurniture(placement) ? 'furnitureDoesNotFit' : 'stairDoesNotFit', { widthM, depthM });
}

/** Regions that suit `item` come first, then larger ones. An item with no room types, such as a stair, suits circulation. */
function rankRegions(regions: readonly FloorRegion[], { roomTypes = ['corridor'] }: CatalogItem): FloorRegion[] {
  const getRank = ({ room }: FloorRegion) => (roomTypes.includes(room?.type ?? 'corridor') ? 0 : 1);
  return [...regions].sort((a, b) => getRank(a) - getRank(b) || b.areaM2 - a.areaM2);
}

/** Adds a furniture item or a stair exactly at `pose`. */
export function addPlacementAt(
  design: Design,
  catalog: Catalog,
  item: CatalogItem,
  floor: number,
  pose: Pose,
): CommandResult {
  return insertPlacement(design, catalog, createPlacement(item, floor, pose));
}

/** Adds `item` on free floor in the region at `regionPoint`. Without one, it takes the most suitable region with space. */
export function addFurniture(
  design: Design,
  catalog: Catalog,
  item: CatalogItem,
  floor: number,
  regionPoint?: Point,
): CommandResult {
  const layout = getFloorLayout(design, floor);
  const region = regionPoint && findRegionAt(layout, regionPoint);
  const regions = region ? [region] : rankRegions(layout.regions, item);
  return insertOnFreeFloor(design, catalog, createPlacement(item, floor, IDENTITY_POSE), [], regions);
}

/** Adds a stair from `floor` to the next, in line with the stair of another floor if it fits there. */
export function addStair(design: Design, catalog: Catalog, item: CatalogItem, floor: number): CommandResult {
  if (floor >= design.floors) return rejectEdit('stairNeedsUpperFloor');
  const adjacentStairs = [...getFloorStairs(design, floor - 1), ...getFloorStairs(design, floor + 1)];
  const regions = rankRegions(getFloorLayout(design, floor).regions, item);
  return insertOnFreeFloor(design, catalog, createPlacement(item, floor, IDENTITY_POSE), adjacentStairs, regions);
}

/** Adds a copy beside the original, or elsewhere in its region. */
export function duplicatePlacement(design: Design, catalog: Catalog, placementId: string): CommandResult {
  const original = getPlacement(design, placementId);
  const layout = getFloorLayout(design, getPlacementFloor(design, original));
  const region = findRegionAt(layout, original);
  const { widthM } = getItemSize(findCatalogItem(catalog, original.catalogItemId));
  const sideDirection = getRightNormal(BACK_DIRECTIONS[original.rotation]);
  const sidePoses = [widthM, -widthM]
    .map((distanceM) => ({
      ...roundPoint(offsetPoint(original, sideDirection, distanceM)),
      rotation: original.rotation,
    }))
    .filter((pose) => findRegionAt(layout, pose) === region);
  return insertOnFreeFloor(design, catalog, { ...original, id: createId() }, sidePoses, region ? [region] : []);
}
