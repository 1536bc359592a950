import type { Point } from '@/types/entities';

import type { Bounds } from './bounds';

const CELL_SIZE_M = 4;
/** Exceeds the number of cells that the coordinate limit allows along one axis, so that cell keys are unique. */
const ROW_STRIDE = 8192;
const NO_ITEMS: readonly never[] = [];

/** A uniform grid. Both queries return candidates: every match, and possibly other items near it. */
export interface SpatialIndex<T> {
  findAtPoint(point: Point): readonly T[];
  findInBounds(bounds: Bounds): T[];
}

function getCellKeys({ minX, minY, maxX, maxY }: Bounds): number[] {
  const keys: number[] = [];
  const firstColumn = Math.floor(minX / CELL_SIZE_M);
  for (let row = Math.floor(minY / CELL_SIZE_M); row * CELL_SIZE_M <= maxY; row += 1) {
    for (let column = firstColumn; column * CELL_SIZE_M <= maxX; column += 1) keys.push(row * ROW_STRIDE + column);
  }
  return keys;
}

export function createSpatialIndex<T>(items: readonly T[], getItemBounds: (item: T) => Bounds): SpatialIndex<T> {
  const cells = new Map<number, T[]>();
  for (const item of items) {
    for (const key of getCellKeys(getItemBounds(item))) {
      const cell = cells.get(key);
      if (cell) cell.push(item);
      else cells.set(key, [item]);
    }
  }
  return {
    findAtPoint: ({ x, y }) =>
      cells.get(Math.floor(y / CELL_SIZE_M) * ROW_STRIDE + Math.floor(x / CELL_SIZE_M)) ?? NO_ITEMS,
    findInBounds(bounds) {
      const candidates = new Set<T>();
      for (const key of getCellKeys(bounds)) cells.get(key)?.forEach((item) => candidates.add(item));
      return [...candidates];
    },
  };
}
