import type { Point } from '@/types/entities';

/** Coordinates are stored to the millimetre, so two rounded points that coincide differ by at most this distance. */
export const TOLERANCE_M = 0.0015;

export const ORIGIN: Point = { x: 0, y: 0 };

export function roundToMillimeter(valueM: number): number {
  // Adding 0 turns -0 into 0, which JSON cannot tell apart.
  return Math.round(valueM * 1000) / 1000 + 0;
}

export function roundPoint(point: Point): Point {
  return { x: roundToMillimeter(point.x), y: roundToMillimeter(point.y) };
}

export function addPoints(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractPoints(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scaleVector(vector: Point, factor: number): Point {
  return { x: vector.x * factor, y: vector.y * factor };
}

export function offsetPoint(point: Point, direction: Point, distanceM: number): Point {
  return { x: point.x + direction.x * distanceM, y: point.y + direction.y * distanceM };
}

export function getDotProduct(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

export function getCrossProduct(a: Point, b: Point): number {
  return a.x * b.y - a.y * b.x;
}

export function getDistance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function isSamePoint(a: Point, b: Point): boolean {
  return getDistance(a, b) <= TOLERANCE_M;
}

/** Returns the unit vector from `start` to `end`, or the x axis when they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const length = getDistance(start, end);
  return length === 0 ? { x: 1, y: 0 } : { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

/** Returns the normal on the right of `direction` as seen on the screen. */
export function getRightNormal(direction: Point): Point {
  return { x: -direction.y, y: direction.x };
}

/** Rotates clockwise as seen on the screen. */
export function rotatePoint(point: Point, center: Point, angleRad: number): Point {
  const { x, y } = subtractPoints(point, center);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine };
}
