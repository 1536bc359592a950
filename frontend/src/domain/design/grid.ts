import type { Point } from '@/types/entities';

import { GRID_STEP_M } from './constants';
import { roundToMillimeter } from '../geometry/point';

export function snapToGrid(valueM: number, originM = 0): number {
  return roundToMillimeter(originM + Math.round((valueM - originM) / GRID_STEP_M) * GRID_STEP_M);
}

export function snapPointToGrid({ x, y }: Point): Point {
  return { x: snapToGrid(x), y: snapToGrid(y) };
}
