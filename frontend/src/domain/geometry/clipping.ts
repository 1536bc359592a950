import { difference, EndType, FillRule, inflatePaths, intersect, JoinType, type Path64 } from 'clipper2-ts';

import type { Polygon } from '@/types/entities';

import { roundPoint } from './point';
import { getSignedArea, groupRings } from './polygon';

/** Clipper works on integers. Its unit is finer than the stored millimetre, so that a result is rounded only once. */
const UNITS_PER_METER = 100_000;
const MITER_LIMIT = 20;

function convertRingToPath(ring: Polygon): Path64 {
  return ring.map(({ x, y }) => ({ x: Math.round(x * UNITS_PER_METER), y: Math.round(y * UNITS_PER_METER) }));
}

/** The path has a positive area, so that overlapping polygons add up under the non-zero rule. */
function convertToPath(polygon: Polygon): Path64 {
  const path = convertRingToPath(polygon.map(roundPoint));
  return getSignedArea(polygon) < 0 ? path.reverse() : path;
}

function convertToPolygon(path: Path64): Polygon {
  return path.map(({ x, y }) => roundPoint({ x: x / UNITS_PER_METER, y: y / UNITS_PER_METER }));
}

function offsetPaths(paths: Path64[], distanceM: number): Path64[] {
  return inflatePaths(paths, distanceM * UNITS_PER_METER, JoinType.Miter, EndType.Polygon, MITER_LIMIT);
}

/** Every input is a solid in either winding. In the result, outer rings have a positive signed area and holes a negative one. */
export function subtractPolygons(subjects: readonly Polygon[], clips: readonly Polygon[]): Polygon[] {
  return difference(subjects.map(convertToPath), clips.map(convertToPath), FillRule.NonZero).map(convertToPolygon);
}

/** Inputs and result follow the conventions of `subtractPolygons`. */
export function intersectPolygons(subjects: readonly Polygon[], clips: readonly Polygon[]): Polygon[] {
  return intersect(subjects.map(convertToPath), clips.map(convertToPath), FillRule.NonZero).map(convertToPolygon);
}

/** Grows `polygon` by `distanceM` with mitred corners. A negative distance shrinks it, into any number of rings. */
export function offsetPolygon(polygon: Polygon, distanceM: number): Polygon[] {
  return offsetPaths([convertToPath(polygon)], distanceM).map(convertToPolygon);
}

/**
 * Removes what is narrower than `minWidthM` from `rings`, which are a result of `subtractPolygons`.
 * Returns each connected piece that remains as its outer ring, followed by its holes.
 */
export function splitAtNarrowParts(rings: readonly Polygon[], minWidthM: number): Polygon[][] {
  const erodedPaths = offsetPaths(rings.map(convertRingToPath), -minWidthM / 2);
  return groupRings(erodedPaths).map(({ polygon, holes }) =>
    offsetPaths([polygon, ...holes], minWidthM / 2)
      .map(convertToPolygon)
      .sort((a, b) => getSignedArea(b) - getSignedArea(a)),
  );
}
