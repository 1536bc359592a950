import type { Wall } from '@/types/entities';

import { subtractPoints } from '../../geometry/point';
import { getScreenSide, type ScreenSide } from '../../geometry/screenSide';
import { getWallSegment } from '../selectors';
import { getOppositeEnd, type WallEnd } from '../walls/floorWalls';

export function getWallEndSide(wall: Wall, end: WallEnd): ScreenSide {
  const segment = getWallSegment(wall);
  return getScreenSide(subtractPoints(segment[end], segment[getOppositeEnd(end)]));
}

/** The left end of a mostly horizontal wall, and the top end of any other. The stored direction is invisible. */
export function getLeadingEnd(wall: Wall): WallEnd {
  const startSide = getWallEndSide(wall, 'start');
  return startSide === 'left' || startSide === 'top' ? 'start' : 'end';
}
