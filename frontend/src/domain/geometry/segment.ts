import type { Point, Polygon } from '@/types/entities';

import { centerInterval, type Interval } from './interval';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  getRightNormal,
  offsetPoint,
  subtractPoints,
  TOLERANCE_M,
} from './point';

export interface Segment {
  readonly start: Point;
  readonly end: Point;
}

const PARALLEL_SINE_LIMIT = 1e-9;

export function getSegmentLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

export function getSegmentMidpoint({ start, end }: Segment): Point {
  return getMidpoint(start, end);
}

export function getSegmentDirection({ start, end }: Segment): Point {
  return getDirection(start, end);
}

/** The unit normal on the right of `segment` as seen on the screen. */
export function getSegmentNormal(segment: Segment): Point {
  return getRightNormal(getSegmentDirection(segment));
}

export function reverseSegment({ start, end }: Segment): Segment {
  return { start: end, end: start };
}

export function getPointAtOffset({ start, end }: Segment, offsetM: number): Point {
  return offsetPoint(start, getDirection(start, end), offsetM);
}

/** Moves the segment sideways by `distanceM`, which is positive to its right as seen on the screen. */
export function offsetSegment({ start, end }: Segment, distanceM: number): Segment {
  const normal = getRightNormal(getDirection(start, end));
  return { start: offsetPoint(start, normal, distanceM), end: offsetPoint(end, normal, distanceM) };
}

export function sliceSegment(segment: Segment, [startM, endM]: Interval): Segment {
  return { start: getPointAtOffset(segment, startM), end: getPointAtOffset(segment, endM) };
}

/** The clockwise rectangle between two distances to the right of `segment`. */
export function getStrip(segment: Segment, [nearM, farM]: Interval): Polygon {
  const near = offsetSegment(segment, nearM);
  const far = offsetSegment(segment, farM);
  return [near.start, near.end, far.end, far.start];
}

/** The clockwise rectangle of `widthM` that has `segment` as its centre line. */
export function getSegmentOutline(segment: Segment, widthM: number): Polygon {
  return getStrip(segment, centerInterval(0, widthM));
}

/** Returns the signed distance from `start` to the projection of `point` on the segment's line. */
export function getOffsetAlongSegment(point: Point, { start, end }: Segment): number {
  return getDotProduct(subtractPoints(point, start), getDirection(start, end));
}

/** Positive on the right of the segment's line as seen on the screen. */
export function getSignedDistanceToLine(point: Point, { start, end }: Segment): number {
  return getCrossProduct(getDirection(start, end), subtractPoints(point, start));
}

export function getNearestPointOnSegment(point: Point, { start, end }: Segment): Point {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  if (projection <= 0) return start;
  if (projection >= squaredLength) return end;
  return { x: start.x + (deltaX * projection) / squaredLength, y: start.y + (deltaY * projection) / squaredLength };
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  return getDistance(point, getNearestPointOnSegment(point, segment));
}

/** Intersects the infinite lines through both segments. Returns null when they are parallel. */
export function intersectLines(a: Segment, b: Segment): Point | null {
  const directionA = getDirection(a.start, a.end);
  const directionB = getDirection(b.start, b.end);
  const sine = getCrossProduct(directionA, directionB);
  if (Math.abs(sine) < PARALLEL_SINE_LIMIT) return null;
  return offsetPoint(a.start, directionA, getCrossProduct(subtractPoints(b.start, a.start), directionB) / sine);
}

/** Returns the point where two segments cross or touch, or null when they are apart or parallel. */
export function intersectSegments(a: Segment, b: Segment): Point | null {
  const point = intersectLines(a, b);
  if (!point) return null;
  return getDistanceToSegment(point, a) <= TOLERANCE_M && getDistanceToSegment(point, b) <= TOLERANCE_M ? point : null;
}
