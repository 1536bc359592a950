import type { Point, Polygon } from '@/types/entities';

import { getDirection, getRightNormal, scaleVector, TOLERANCE_M } from './point';
import { getDistanceToSegment, getSegmentLength, type Segment } from './segment';
import { getCyclicItem, sumBy } from '../collections';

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

/** Millimetre vertices give a multiple of 0.5 mm², so rounding to 0.1 mm² removes only floating-point error. */
export function getPolygonArea(polygon: Polygon): number {
  return Math.round(Math.abs(getSignedArea(polygon)) * 1e7) / 1e7;
}

export function getPerimeter(polygon: Polygon): number {
  return sumBy(getEdges(polygon), getSegmentLength);
}

/** Returns the unit normal of edge `index` that points into the polygon, in either winding. */
export function getInwardNormal(polygon: Polygon, index: number): Point {
  const { start, end } = getEdge(polygon, index);
  return scaleVector(getRightNormal(getDirection(start, end)), getSignedArea(polygon) >= 0 ? 1 : -1);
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

export function isPointOnBoundary(point: Point, polygon: Polygon): boolean {
  return getEdges(polygon).some((edge) => getDistanceToSegment(point, edge) <= TOLERANCE_M);
}
