import type { Design, Point } from '@/types/entities';

import { commitWalls } from './commitWalls';
import { createWall } from './createWall';
import { clipToInterior, joinDrawnWall } from './joinWalls';
import { isWithinCoordinateLimit } from './limits';
import { appendWall } from './wallEdits';
import { getDistance } from '../../geometry/point';
import { getSegmentLength } from '../../geometry/segment';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { getFloorLayout } from '../floorLayout';

/** Under the minimum wall length, because joining its ends can still lengthen a wall. */
const MIN_DRAWN_LENGTH_M = 0.35;

/** Adds the interior wall with the given centre line. It is trimmed to the exterior walls and joined to walls near its ends. */
export function addWall(design: Design, floor: number, start: Point, end: Point): CommandResult {
  if (getDistance(start, end) < MIN_DRAWN_LENGTH_M) return rejectEdit('wallTooShort');
  const layout = getFloorLayout(design, floor);
  const segment = [start, end].every(isWithinCoordinateLimit) && clipToInterior(layout, { start, end });
  if (!segment) return rejectEdit('wallOutsideFootprint');
  if (getSegmentLength(segment) < MIN_DRAWN_LENGTH_M) return rejectEdit('wallTooShort');

  const wall = createWall(floor, 'interior', segment);
  const result = commitWalls(design, joinDrawnWall(appendWall(layout, wall), wall.id));
  return result.ok ? acceptEdit(result.design, wall.id) : result;
}
