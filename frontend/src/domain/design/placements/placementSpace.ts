import type { Catalog, Design, Point } from '@/types/entities';

import {
  getFloorPlacements,
  getOccupiedBounds,
  getPlacementFloor,
  isFurniture,
  type Placement,
} from './placementQueries';
import {
  type Axis,
  type AxisRange,
  CROSS_AXIS,
  doRangesOverlap,
  getAxisRange,
  getBlockedRange,
} from '../../geometry/axisRange';
import { type Bounds, doBoundsIntersect } from '../../geometry/bounds';
import type { Segment } from '../../geometry/segment';
import { createSpatialIndex, type SpatialIndex } from '../../geometry/spatialIndex';
import { createDependencyCache } from '../../memoize';
import { getFloorLayout } from '../floorLayout';
import { findRegionAt } from '../layoutQueries';
import { getRegionEdges, getRingBounds, isPointInRegion, type Region } from '../regions/region';

export interface Obstacle {
  readonly placement: Placement;
  readonly bounds: Bounds;
}

/** What restricts one placement inside one region. For a stair it includes the floor above. */
export interface PlacementSpace {
  readonly region: Region;
  readonly wallFaces: readonly Segment[];
  readonly obstacles: readonly Bounds[];
  containsPoint(point: Point): boolean;
}

export interface SpaceOptions {
  /** Obstacles outside it are left out. Defaults to the whole region. */
  readonly searchBounds?: Bounds;
  /** By placement id, the changes of the current command that are not in the design yet. */
  readonly pendingBounds?: ReadonlyMap<string, Bounds>;
}

const getCachedIndex = createDependencyCache<SpatialIndex<Obstacle>>();

/** The stairs of two floors can stand one above the other. */
export function canCollide(a: Placement, b: Placement): boolean {
  return a.id !== b.id && (isFurniture(a) || isFurniture(b) || a.floor === b.floor);
}

/** The placements on `floor` that `placement` can collide with and that touch or overlap `bounds`. */
export function findObstacles(
  design: Design,
  catalog: Catalog,
  floor: number,
  { placement, bounds }: Obstacle,
): Obstacle[] {
  const index = getCachedIndex(design.furniture, [design.stairs, catalog, floor], () => {
    const obstacles = getFloorPlacements(design, floor).map((other) => ({
      placement: other,
      bounds: getOccupiedBounds(other, catalog),
    }));
    return createSpatialIndex(obstacles, (obstacle) => obstacle.bounds);
  });
  return index
    .findInBounds(bounds)
    .filter((other) => doBoundsIntersect(bounds, other.bounds) && canCollide(placement, other.placement));
}

export function getPlacementSpace(
  design: Design,
  catalog: Catalog,
  placement: Placement,
  region: Region,
  { searchBounds = getRingBounds(region.polygon), pendingBounds }: SpaceOptions = {},
): PlacementSpace {
  const floor = getPlacementFloor(design, placement);
  const bounds = getRingBounds(region.polygon);
  const upperLayout = isFurniture(placement) || floor === design.floors ? null : getFloorLayout(design, floor + 1);
  const upperRegions = upperLayout?.regions.filter(({ polygon }) => doBoundsIntersect(bounds, getRingBounds(polygon)));
  return {
    region,
    wallFaces: [region, ...(upperRegions ?? [])].flatMap(getRegionEdges),
    obstacles: (upperLayout ? [floor, floor + 1] : [floor])
      .flatMap((obstacleFloor) => findObstacles(design, catalog, obstacleFloor, { placement, bounds: searchBounds }))
      .map((obstacle) => pendingBounds?.get(obstacle.placement.id) ?? obstacle.bounds),
    containsPoint: (point) =>
      isPointInRegion(point, region) && (!upperLayout || findRegionAt(upperLayout, point) !== null),
  };
}

/** The ranges of `axis` at which `bounds`, sliding along it, meets one of `wallFaces`. */
export function listWallRanges(wallFaces: readonly Segment[], bounds: Bounds, axis: Axis): AxisRange[] {
  return wallFaces.map((face) => getBlockedRange(face, bounds, axis)).filter((range) => range !== null);
}

/** The ranges of `axis` at which `bounds`, sliding along it, meets one of `obstacles`. */
export function listObstacleRanges(obstacles: readonly Bounds[], bounds: Bounds, axis: Axis): AxisRange[] {
  const band = getAxisRange(bounds, CROSS_AXIS[axis]);
  return obstacles
    .filter((obstacle) => doRangesOverlap(band, getAxisRange(obstacle, CROSS_AXIS[axis])))
    .map((obstacle) => getAxisRange(obstacle, axis));
}
