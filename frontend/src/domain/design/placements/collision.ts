import type { Catalog, Design } from '@/types/entities';

import { getOccupiedBounds, getPlacementFloor, isFurniture, type Placement } from './placementQueries';
import { findObstacles, type Obstacle } from './placementSpace';
import { doBoundsOverlap, doesSegmentCrossBounds } from '../../geometry/axisRange';
import { type Bounds, getBoundsCenter } from '../../geometry/bounds';
import { type CommandFailure, rejectEdit } from '../commandResult';
import { getFloorLayout, type FloorLayout } from '../floorLayout';
import { findRegionAt } from '../layoutQueries';
import type { FloorRegion } from '../regions/attachRooms';
import { getRegionEdges } from '../regions/region';

/** Returns null when `bounds` overlaps a wall or lies outside the house. */
export function findEnclosingRegion(layout: FloorLayout, bounds: Bounds): FloorRegion | null {
  const region = findRegionAt(layout, getBoundsCenter(bounds));
  return region && !getRegionEdges(region).some((face) => doesSegmentCrossBounds(face, bounds)) ? region : null;
}

function validateOnFloor(design: Design, catalog: Catalog, floor: number, subject: Obstacle): CommandFailure | null {
  if (!findEnclosingRegion(getFloorLayout(design, floor), subject.bounds)) return rejectEdit('placementOverlapsWall');
  const other = findObstacles(design, catalog, floor, subject).find(({ bounds }) =>
    doBoundsOverlap(bounds, subject.bounds),
  );
  if (!other) return null;
  return rejectEdit(isFurniture(other.placement) ? 'placementOverlapsItem' : 'placementOverlapsStair');
}

/** Checks a new or changed placement. One in `design` with the same id is taken to be its previous state. */
export function validatePlacement(design: Design, catalog: Catalog, placement: Placement): CommandFailure | null {
  const floor = getPlacementFloor(design, placement);
  const bounds = getOccupiedBounds(placement, catalog);
  const failure = validateOnFloor(design, catalog, floor, { placement, bounds });
  if (failure || isFurniture(placement)) return failure;
  if (floor >= design.floors) return rejectEdit('stairNeedsUpperFloor');
  return validateOnFloor(design, catalog, floor + 1, { placement, bounds }) && rejectEdit('stairBlockedAbove');
}
