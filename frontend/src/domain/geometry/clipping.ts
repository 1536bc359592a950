import { difference, EndType, FillRule, inflatePaths, intersect, JoinType, type Path64 } from 'clipper2-ts';

import type { Polygon } from '@/types/entities';

import { getSignedArea } from './polygon';

const MITER_LIMIT = 10;

/** Converts to integer millimetres with a positive area, so that overlapping polygons add up under the non-zero rule. */
function convertToPath(polygon: Polygon): Path64 {
  const path = polygon.map(({ x, y }) => ({ x: Math.round(x * 1000), y: Math.round(y * 1000) }));
  return getSignedArea(polygon) < 0 ? path.reverse() : path;
}

function convertToPolygon(path: Path64): Polygon {
  return path.map(({ x, y }) => ({ x: x / 1000 + 0, y: y / 1000 + 0 }));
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
  const paths = inflatePaths([convertToPath(polygon)], distanceM * 1000, JoinType.Miter, EndType.Polygon, MITER_LIMIT);
  return paths.map(convertToPolygon);
}
