import type { Design, Point } from '@/types/entities';

import { applyTypedSize } from './applyTypedSize';
import { moveWall } from './moveWall';
import { getWallClearances, type WallSide } from './wallMeasures';
import { getById } from '../../collections';
import { roundToMillimeter } from '../../geometry/point';
import { getSegmentLength } from '../../geometry/segment';
import { type CommandResult, rejectEdit } from '../commandResult';
import { getFloorLayout } from '../floorLayout';

/** Moves a wall until the clearance that `getWallClearances` gives for `side` and `point` is `distanceM`. */
export function setWallClearance(
  design: Design,
  wallId: string,
  side: WallSide,
  distanceM: number,
  point?: Point,
): CommandResult {
  const wall = getById(design.walls, wallId);
  const layout = getFloorLayout(design, wall.floor);
  const clearance = getWallClearances(layout, wall, point)[side];
  if (!clearance) return rejectEdit('wallIsExterior');
  const currentM = getSegmentLength(clearance);
  return applyTypedSize(design, currentM, distanceM, (sizeM) =>
    moveWall(design, wallId, roundToMillimeter(side === 'left' ? sizeM - currentM : currentM - sizeM)),
  );
}
