import type { Catalog, CatalogItem, Design, Point, Rotation } from '@/types/entities';

import { validatePlacement } from './collision';
import { listFreePoses } from './freePoses';
import {
  BACK_DIRECTIONS,
  getPlacement,
  getPlacementBounds,
  getPlacementFloor,
  isFurniture,
  type Placement,
} from './placementQueries';
import { getPlacementSpace, type SpaceOptions } from './placementSpace';
import { storePlacements } from './storePlacements';
import { suggestPose } from './suggestPose';
import { getItemSize } from '../../catalog/itemSize';
import { findCatalogItem } from '../../catalog/lookup';
import { findMinBy, getById, removeById } from '../../collections';
import { type Bounds, expandBounds } from '../../geometry/bounds';
import { getDistance, offsetPoint, roundPoint, TOLERANCE_M } from '../../geometry/point';
import { getDistanceToSegment } from '../../geometry/segment';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { getFloorLayout } from '../floorLayout';
import { findRegionAt } from '../layoutQueries';
import type { FloorRegion } from '../regions/attachRooms';
import { getRegionEdges } from '../regions/region';

export const NEXT_ROTATIONS: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

/** The centre of a flagged placement can lie in a wall or outside the house. */
function findNearestRegion(design: Design, placement: Placement): FloorRegion | undefined {
  const layout = getFloorLayout(design, getPlacementFloor(design, placement));
  const getRegionDistance = (region: FloorRegion) =>
    Math.min(...getRegionEdges(region).map((face) => getDistanceToSegment(placement, face)));
  return findRegionAt(layout, placement) ?? findMinBy(layout.regions, getRegionDistance);
}

/** Returns `placement` at the nearest free position that is within `maxShiftM` on each axis. */
function shiftToFreeFloor(
  design: Design,
  catalog: Catalog,
  placement: Placement,
  maxShiftM: number,
  spaceOptions?: SpaceOptions,
): Placement | undefined {
  const region = findNearestRegion(design, placement);
  if (!region) return undefined;
  const space = getPlacementSpace(design, catalog, placement, region, spaceOptions);
  const item = findCatalogItem(catalog, placement.catalogItemId);
  const poses = listFreePoses(space, item, placement.rotation, placement).filter(
    ({ x, y }) => Math.max(Math.abs(x - placement.x), Math.abs(y - placement.y)) <= maxShiftM + TOLERANCE_M,
  );
  const pose = findMinBy(poses, (candidate) => getDistance(candidate, placement));
  return pose && { ...placement, ...pose };
}

export function movePlacement(design: Design, catalog: Catalog, placementId: string, center: Point): CommandResult {
  const placement = getPlacement(design, placementId);
  const moved = { ...placement, ...roundPoint(center) };
  const isUnchanged = moved.x === placement.x && moved.y === placement.y;
  return (
    validatePlacement(design, catalog, moved) ?? acceptEdit(isUnchanged ? design : storePlacements(design, [moved]))
  );
}

/** Turns by 90° clockwise. An item against a wall or a neighbour shifts as far as its longer side needs. */
export function rotatePlacement(design: Design, catalog: Catalog, placementId: string): CommandResult {
  const placement = getPlacement(design, placementId);
  const { widthM, depthM } = getItemSize(findCatalogItem(catalog, placement.catalogItemId));
  const rotated = { ...placement, rotation: NEXT_ROTATIONS[placement.rotation] };
  const shifted = shiftToFreeFloor(design, catalog, rotated, Math.abs(widthM - depthM) / 2);
  return shifted ? acceptEdit(storePlacements(design, [shifted])) : rejectEdit('placementCannotRotate');
}

/** Swaps left and right, which leaves the covered rectangle unchanged. */
export function mirrorPlacement(design: Design, placementId: string): CommandResult {
  const placement = getPlacement(design, placementId);
  return acceptEdit(storePlacements(design, [{ ...placement, isMirrored: !placement.isMirrored }]));
}

/** Moves a flagged placement to the nearest free floor of its region, and rotates it only if it fits no other way. */
export function relocatePlacement(design: Design, catalog: Catalog, placementId: string): CommandResult {
  const placement = getPlacement(design, placementId);
  const region = findNearestRegion(design, placement);
  const pose =
    shiftToFreeFloor(design, catalog, placement, Infinity) ??
    (region && suggestPose(design, catalog, placement, region));
  return pose ? acceptEdit(storePlacements(design, [{ ...placement, ...pose }])) : rejectEdit('placementHasNoSpace');
}

export function setFurnitureColor(
  design: Design,
  catalog: Catalog,
  placementId: string,
  colorCode: string,
): CommandResult {
  const placement = getById(design.furniture, placementId);
  if (colorCode === placement.colorCode) return acceptEdit(design);
  const isOffered = findCatalogItem(catalog, placement.catalogItemId)?.colors.includes(colorCode);
  return isOffered ? acceptEdit(storePlacements(design, [{ ...placement, colorCode }])) : rejectEdit('colorNotOffered');
}

export function deletePlacement(design: Design, placementId: string): CommandResult {
  return acceptEdit(
    isFurniture(getPlacement(design, placementId))
      ? { ...design, furniture: removeById(design.furniture, placementId) }
      : { ...design, stairs: removeById(design.stairs, placementId) },
  );
}

function assignItem(placement: Placement, { id: catalogItemId, colors }: CatalogItem): Placement {
  const keepsColor = !isFurniture(placement) || colors.includes(placement.colorCode);
  return keepsColor ? { ...placement, catalogItemId } : { ...placement, catalogItemId, colorCode: colors[0] ?? '' };
}

/**
 * Swaps the product of every placement in `placementIds`, or of none. Each keeps the line of its back, shifts by at
 * most the difference in size, and keeps its colour if `item` offers it.
 */
export function replacePlacementItem(
  design: Design,
  catalog: Catalog,
  placementIds: readonly string[],
  item: CatalogItem,
): CommandResult {
  const ids = new Set(placementIds);
  const { widthM, depthM } = getItemSize(item);
  const pendingBounds = new Map<string, Bounds>();
  const replacements: Placement[] = [];
  let largestShiftM = 0;
  for (const placement of [...design.stairs, ...design.furniture]) {
    if (!ids.has(placement.id) || placement.catalogItemId === item.id) continue;
    const oldSize = getItemSize(findCatalogItem(catalog, placement.catalogItemId));
    const center = offsetPoint(placement, BACK_DIRECTIONS[placement.rotation], (oldSize.depthM - depthM) / 2);
    const maxShiftM = Math.max(Math.abs(widthM - oldSize.widthM), Math.abs(depthM - oldSize.depthM));
    const swapped = { ...assignItem(placement, item), ...roundPoint(center) };
    // The search covers this item's shift, and the shift and growth of a neighbour that is already replaced.
    largestShiftM = Math.max(largestShiftM, maxShiftM);
    const searchBounds = expandBounds(getPlacementBounds(swapped, item), 3 * largestShiftM);
    const replacement =
      maxShiftM === 0
        ? swapped
        : shiftToFreeFloor(design, catalog, swapped, maxShiftM, { searchBounds, pendingBounds });
    if (!replacement) return rejectEdit('replacementDoesNotFit');
    pendingBounds.set(placement.id, getPlacementBounds(replacement, item));
    replacements.push(replacement);
  }
  return acceptEdit(replacements.length > 0 ? storePlacements(design, replacements) : design);
}
