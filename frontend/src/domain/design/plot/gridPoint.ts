import type { Point } from '@/types/entities';

import { snapToGrid } from '../../tools/snapping';

export function snapPointToGrid({ x, y }: Point): Point {
  return { x: snapToGrid(x), y: snapToGrid(y) };
}
