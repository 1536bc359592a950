import type { Wall } from '@/types/entities';

import type { WallEnd } from '../walls/floorWalls';

export type PlanSide = 'left' | 'right' | 'top' | 'bottom';

function isMostlyHorizontal({ x1, y1, x2, y2 }: Wall): boolean {
  return Math.abs(x2 - x1) >= Math.abs(y2 - y1);
}

/** The left end of a mostly horizontal wall, and the top end of any other. The stored direction is invisible. */
export function getLeadingEnd(wall: Wall): WallEnd {
  return (isMostlyHorizontal(wall) ? wall.x1 < wall.x2 : wall.y1 < wall.y2) ? 'start' : 'end';
}

export function getWallEndSide(wall: Wall, end: WallEnd): PlanSide {
  const isLeading = end === getLeadingEnd(wall);
  if (isMostlyHorizontal(wall)) return isLeading ? 'left' : 'right';
  return isLeading ? 'top' : 'bottom';
}
