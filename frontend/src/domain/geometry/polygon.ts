import type { Point, Polygon } from '@/types/entities';

import { scaleVector, TOLERANCE_M } from './point';
import { getDistanceToSegment, getSegmentLength, getSegmentNormal, offsetSegment, type Segment } from './segment';
import { findMinBy, getCyclicItem, groupBy, sumBy } from '../collections';
import { removeFloatError } from '../rounding';

/** Edge `index` runs from vertex `index` to the next vertex. The index wraps in both directions. */
export function getEdge(polygon: Polygon, index: number): Segment {
  return { start: getCyclicItem(polygon, index), end: getCyclicItem(polygon, index + 1) };
}

export function getEdges(polygon: Polygon): Segment[] {
  return polygon.map((_, index) => getEdge(polygon, index));
}

/** Shoelace formula. Positive when the vertices run clockwise on the screen. */
export function getSignedArea(polygon: Polygon): number {
  let previous = polygon.at(-1);
  if (!previous) return 0;
  let doubleArea = 0;
  for (const vertex of polygon) {
    doubleArea += previous.x * vertex.y - vertex.x * previous.y;
    previous = vertex;
  }
  return doubleArea / 2;
}

export function getPolygonArea(polygon: Polygon): number {
  return removeFloatError(Math.abs(getSignedArea(polygon)));
}

export function getPerimeter(polygon: Polygon): number {
  return sumBy(getEdges(polygon), getSegmentLength);
}

/** As seen on the screen. */
export function isClockwise(polygon: Polygon): boolean {
  return getSignedArea(polygon) >= 0;
}

export function reverseRing<T>(ring: readonly T[]): T[] {
  return [...ring].reverse();
}

export function orientClockwise(polygon: Polygon): Polygon {
  return isClockwise(polygon) ? polygon : reverseRing(polygon);
}

/** Returns 1 when the outside of `polygon` is on the right of its edges, and -1 when it is on their left. */
export function getOutwardSign(polygon: Polygon): number {
  return isClockwise(polygon) ? -1 : 1;
}

/** Returns the unit normal of edge `index` that points out of the polygon, in either winding. */
export function getOutwardNormal(polygon: Polygon, index: number): Point {
  return scaleVector(getSegmentNormal(getEdge(polygon, index)), getOutwardSign(polygon));
}

export function getInwardNormal(polygon: Polygon, index: number): Point {
  return scaleVector(getOutwardNormal(polygon, index), -1);
}

/** Returns edge `index`, moved outward by `distanceM`. */
export function offsetEdge(polygon: Polygon, index: number, distanceM: number): Segment {
  return offsetSegment(getEdge(polygon, index), getOutwardSign(polygon) * distanceM);
}

/** Even-odd test. The result is unspecified for a point on the boundary. */
export function isPointInPolygon({ x, y }: Point, polygon: Polygon): boolean {
  let previous = polygon.at(-1);
  if (!previous) return false;
  let isInside = false;
  for (const vertex of polygon) {
    const spansY = vertex.y > y !== previous.y > y;
    if (spansY && x < vertex.x + ((previous.x - vertex.x) * (y - vertex.y)) / (previous.y - vertex.y)) {
      isInside = !isInside;
    }
    previous = vertex;
  }
  return isInside;
}

export function isPointOnBoundary(point: Point, polygon: Polygon, toleranceM = TOLERANCE_M): boolean {
  return getEdges(polygon).some((edge) => getDistanceToSegment(point, edge) <= toleranceM);
}

/** Pairs each clockwise ring with the anticlockwise rings that are its holes. */
export function groupRings<Ring extends Polygon>(rings: readonly Ring[]): { polygon: Ring; holes: Ring[] }[] {
  const outerRings = rings.filter((ring) => getSignedArea(ring) > 0);
  const holes = rings.filter((ring) => getSignedArea(ring) < 0);
  const holesByOuterRing = groupBy(holes, (hole) => {
    const enclosingRings = outerRings.filter((ring) => isPointInPolygon(getCyclicItem(hole, 0), ring));
    return findMinBy(enclosingRings, getSignedArea);
  });
  return outerRings.map((polygon) => ({ polygon, holes: holesByOuterRing.get(polygon) ?? [] }));
}
