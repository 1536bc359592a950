import type { Point } from '@/types/entities';

import { type Bounds, doBoundsIntersect } from './bounds';

const CELL_SIZE_M = 4;
/** Exceeds the number of cells that the coordinate limit allows along one axis, so that cell keys are unique. */
const ROW_STRIDE = 8192;

/** A uniform grid. Each query returns the items whose bounds touch the given point or bounds. */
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
  const cells = new Map<number, { item: T; bounds: Bounds }[]>();
  for (const item of items) {
    const entry = { item, bounds: getItemBounds(item) };
    for (const key of getCellKeys(entry.bounds)) {
      const cell = cells.get(key);
      if (cell) cell.push(entry);
      else cells.set(key, [entry]);
    }
  }
  return {
    findAtPoint({ x, y }) {
      const matches: T[] = [];
      cells.get(Math.floor(y / CELL_SIZE_M) * ROW_STRIDE + Math.floor(x / CELL_SIZE_M))?.forEach(({ item, bounds }) => {
        if (x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY) matches.push(item);
      });
      return matches;
    },
    findInBounds(bounds) {
      const matches = new Set<T>();
      for (const key of getCellKeys(bounds)) {
        cells.get(key)?.forEach((entry) => {
          if (doBoundsIntersect(entry.bounds, bounds)) matches.add(entry.item);
        });
      }
      return [...matches];
    },
  };
}
