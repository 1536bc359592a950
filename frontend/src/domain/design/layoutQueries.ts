import polylabel from 'polylabel';

import type { Opening, Point, Polygon, Wall } from '@/types/entities';

import type { FloorLayout, FloorRegion } from './floorLayout';
import { getPlainWallPolygon } from './regions/detectRegions';
import { getRingBounds, isPointInRegion, type Region } from './regions/region';
import { getWallLength, getWallSegment } from './selectors';
import { findMinBy, groupBy } from '../collections';
import { getDirection, getRightNormal, offsetPoint } from '../geometry/point';
import { getEdge, getInwardNormal } from '../geometry/polygon';
import {
  getDistanceToSegment,
  getOffsetAlongSegment,
  getPointAtOffset,
  intersectLines,
  intersectSegments,
  type Segment,
} from '../geometry/segment';
import { createSpatialIndex } from '../geometry/spatialIndex';
import { memoizeByIdentity } from '../memoize';

export interface RegionLabel {
  readonly point: Point;
  /** The distance from `point` to the nearest wall face. */
  readonly clearanceM: number;
}

/** A range of offsets from a wall's (x1, y1). */
export interface WallInterval {
  readonly startM: number;
  readonly endM: number;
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
const getWallsById = memoizeByIdentity(
  (layout: FloorLayout) => new Map([...layout.exteriorWalls, ...layout.interiorWalls].map((wall) => [wall.id, wall])),
);

export function getLayoutWall(layout: FloorLayout, wallId: string): Wall {
  const wall = getWallsById(layout).get(wallId);
  if (!wall) throw new RangeError(`wallId "${wallId}" is not on floor ${layout.floor}`);
  return wall;
}

/** Returns null inside a wall and outside the footprint. */
export function findRegionAt(layout: FloorLayout, point: Point): FloorRegion | null {
  return (
    getRegionIndex(layout.regions)
      .findAtPoint(point)
      .find((region) => isPointInRegion(point, region)) ?? null
  );
}

/** Returns the point of `region` that is farthest from its walls. */
export const getRegionLabel = memoizeByIdentity((region: Region): RegionLabel => {
  const rings = [region.polygon, ...region.holes].map((ring) => ring.map(({ x, y }): [number, number] => [x, y]));
  const pole = polylabel(rings, LABEL_PRECISION_M);
  const [x = 0, y = 0] = pole;
  return { point: { x, y }, clearanceM: pole.distance };
});

/** The stored line of an exterior wall is its outer face, so its centre line lies half a thickness inward. */
export function getWallCenterLine(layout: FloorLayout, wall: Wall): Segment {
  const { start, end } = getWallSegment(wall);
  if (wall.kind === 'interior') return { start, end };
  const normal = getInwardNormal(
    layout.footprint,
    layout.exteriorWalls.findIndex(({ id }) => id === wall.id),
  );
  return { start: offsetPoint(start, normal, wall.thicknessM / 2), end: offsetPoint(end, normal, wall.thicknessM / 2) };
}

/** Returns the wall whose solid is nearest to `point`, if it is within `radiusM`. */
export function findWallNear(layout: FloorLayout, point: Point, radiusM: number): Wall | null {
  const getWallDistance = (wall: Wall) =>
    getDistanceToSegment(point, getWallCenterLine(layout, wall)) - wall.thicknessM / 2;
  const wall = findMinBy([...layout.interiorWalls, ...layout.exteriorWalls], getWallDistance);
  return wall && getWallDistance(wall) <= radiusM ? wall : null;
}

function getInnerFace(layout: FloorLayout, wall: Wall): Segment {
  const index = layout.exteriorWalls.findIndex(({ id }) => id === wall.id);
  const getLine = (edgeIndex: number) => {
    const { start, end } = getEdge(layout.footprint, edgeIndex);
    const normal = getInwardNormal(layout.footprint, edgeIndex);
    return { start: offsetPoint(start, normal, wall.thicknessM), end: offsetPoint(end, normal, wall.thicknessM) };
  };
  const line = getLine(index);
  return {
    start: intersectLines(line, getLine(index - 1)) ?? line.start,
    end: intersectLines(line, getLine(index + 1)) ?? line.end,
  };
}

/** The wall's solid on the plan, without its openings cut out. */
export function getWallPolygon(layout: FloorLayout, wall: Wall): Polygon {
  if (wall.kind === 'interior') return getPlainWallPolygon(wall, layout.interiorWalls, []);
  const { start, end } = getWallSegment(wall);
  const face = getInnerFace(layout, wall);
  return [start, end, face.end, face.start];
}

/** In order of `offsetM`. */
export function getWallOpenings(layout: FloorLayout, wall: Wall): readonly Opening[] {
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
  const normal = getRightNormal(getDirection(centerLine.start, centerLine.end));
  const distanceM = wall.thicknessM / 2 + FACE_PROBE_DISTANCE_M;
  return {
    left: findRegionAt(layout, offsetPoint(center, normal, -distanceM)),
    right: findRegionAt(layout, offsetPoint(center, normal, distanceM)),
  };
}

/** The parts of `wall` that no other wall meets, face to face and in order. The opening margin is not deducted. */
export function getWallFreeIntervals(layout: FloorLayout, wall: Wall): readonly WallInterval[] {
  const segment = getWallSegment(wall);
  const line = wall.kind === 'interior' ? segment : getInnerFace(layout, wall);
  const offsetsM = layout.interiorWalls
    .flatMap((other) => intersectSegments(line, getWallSegment(other)) ?? [])
    .map((point) => getOffsetAlongSegment(point, segment))
    .sort((a, b) => a - b);
  const startsM = [
    Math.max(0, getOffsetAlongSegment(line.start, segment)),
    ...offsetsM.map((offsetM) => offsetM + 0.05),
  ];
  const lastM = Math.min(getWallLength(wall), getOffsetAlongSegment(line.end, segment));
  return startsM
    .map((startM, index) => ({ startM, endM: (offsetsM[index] ?? lastM + 0.05) - 0.05 }))
    .filter(({ startM, endM }) => endM > startM);
}
