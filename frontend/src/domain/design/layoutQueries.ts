import polylabel from 'polylabel';

import type { Opening, Point, Wall } from '@/types/entities';

import type { FloorLayout } from './floorLayout';
import { findNearest, groupBy } from '../collections';
import type { FloorRegion } from './regions/attachRooms';
import { getRegionRings, getRingBounds, isPointInRegion, type Region } from './regions/region';
import { getWallSegment } from './selectors';
import { type FloorWalls, getLayoutWall } from './walls/floorWalls';
import { offsetPoint } from '../geometry/point';
import { getOutwardSign } from '../geometry/polygon';
import {
  getDistanceToSegment,
  getPointAtOffset,
  getSegmentNormal,
  offsetSegment,
  type Segment,
} from '../geometry/segment';
import { createSpatialIndex } from '../geometry/spatialIndex';
import { memoizeByIdentity } from '../memoize';

export interface RegionLabel {
  readonly point: Point;
  /** The distance from `point` to the nearest wall face. */
  readonly clearanceM: number;
}

const LABEL_PRECISION_M = 0.05;
const FACE_PROBE_DISTANCE_M = 0.01;
const NO_OPENINGS: readonly Opening[] = [];

const getRegionIndex = memoizeByIdentity((regions: readonly FloorRegion[]) =>
  createSpatialIndex(regions, (region) => getRingBounds(region.polygon)),
);
const getOpeningsByWallId = memoizeByIdentity((openings: readonly Opening[]) =>
  groupBy(
    [...openings].sort((a, b) => a.offsetM - b.offsetM),
    (opening) => opening.wallId,
  ),
);

/** Returns null inside a wall and outside the footprint. */
export function findRegionAt(layout: FloorLayout, point: Point): FloorRegion | null {
  return (
    getRegionIndex(layout.regions)
      .findAtPoint(point)
      .find((region) => isPointInRegion(point, region)) ?? null
  );
}

/** Returns the point of `region` that is farthest from its walls. */
export function findInscribedCircle(region: Region, precisionM: number): RegionLabel {
  const rings = getRegionRings(region).map((ring) => ring.map(({ x, y }): [number, number] => [x, y]));
  const pole = polylabel(rings, precisionM);
  const [x = 0, y = 0] = pole;
  return { point: { x, y }, clearanceM: pole.distance };
}

export const getRegionLabel = memoizeByIdentity((region: Region) => findInscribedCircle(region, LABEL_PRECISION_M));

/** The stored line of an exterior wall is its outer face, so its centre line lies half a thickness inward. */
export function getWallCenterLine(layout: FloorWalls, wall: Wall): Segment {
  const segment = getWallSegment(wall);
  if (wall.kind === 'interior') return segment;
  return offsetSegment(segment, (-getOutwardSign(layout.footprint) * wall.thicknessM) / 2);
}

/** Returns the wall whose solid is nearest to `point`, if it is within `radiusM`. */
export function findWallNear(layout: FloorLayout, point: Point, radiusM: number): Wall | null {
  const getWallDistance = (wall: Wall) =>
    getDistanceToSegment(point, getWallCenterLine(layout, wall)) - wall.thicknessM / 2;
  return findNearest([...layout.interiorWalls, ...layout.exteriorWalls], getWallDistance, radiusM) ?? null;
}

/** In order of `offsetM`. */
export function getWallOpenings(layout: FloorWalls, wall: Wall): readonly Opening[] {
  return getOpeningsByWallId(layout.openings).get(wall.id) ?? NO_OPENINGS;
}

/** The regions on each side of `opening`, facing from its wall's (x1, y1) to (x2, y2). Outside is null. */
export function getOpeningRegions(
  layout: FloorLayout,
  opening: Opening,
): { left: FloorRegion | null; right: FloorRegion | null } {
  const wall = getLayoutWall(layout, opening.wallId);
  const centerLine = getWallCenterLine(layout, wall);
  const center = getPointAtOffset(centerLine, opening.offsetM + opening.widthM / 2);
  const normal = getSegmentNormal(centerLine);
  const distanceM = wall.thicknessM / 2 + FACE_PROBE_DISTANCE_M;
  return {
    left: findRegionAt(layout, offsetPoint(center, normal, -distanceM)),
    right: findRegionAt(layout, offsetPoint(center, normal, distanceM)),
  };
}
