import type { Point, Polygon } from '@/types/entities';

export interface Bounds {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}

export function getBounds(points: readonly Point[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const { x, y } of points) {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

export function getSegmentBounds(start: Point, end: Point): Bounds {
  return {
    minX: start.x < end.x ? start.x : end.x,
    minY: start.y < end.y ? start.y : end.y,
    maxX: start.x < end.x ? end.x : start.x,
    maxY: start.y < end.y ? end.y : start.y,
  };
}

export function createCenteredBounds({ x, y }: Point, sizeX: number, sizeY: number): Bounds {
  return { minX: x - sizeX / 2, minY: y - sizeY / 2, maxX: x + sizeX / 2, maxY: y + sizeY / 2 };
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function expandBounds({ minX, minY, maxX, maxY }: Bounds, marginM: number): Bounds {
  return { minX: minX - marginM, minY: minY - marginM, maxX: maxX + marginM, maxY: maxY + marginM };
}

/** True also when the bounds only touch. */
export function doBoundsIntersect(a: Bounds, b: Bounds): boolean {
  return a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;
}

/** Returns the corners clockwise from the top left. */
export function getBoundsPolygon({ minX, minY, maxX, maxY }: Bounds): Polygon {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

/** (`x`, `y`) is the top left corner. */
export function createRectangle(x: number, y: number, widthM: number, heightM: number): Polygon {
  return getBoundsPolygon({ minX: x, minY: y, maxX: x + widthM, maxY: y + heightM });
}
