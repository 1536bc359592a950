import type { Design, Point } from '@/types/entities';

import { storeWalls } from './commitWalls';
import { isolateInterval, removeWall } from './wallEdits';
import { getWallSpan } from './wallMeasures';
import { getById } from '../../collections';
import { roundToMillimeter } from '../../geometry/point';
import { getOffsetAlongSegment } from '../../geometry/segment';
import { type CommandResult, rejectEdit } from '../commandResult';
import { MIN_WALL_LENGTH_M } from '../constants';
import { getFloorLayout } from '../floorLayout';
import { getWallLength, getWallSegment } from '../selectors';

/** Deletes the span of an interior wall at `point` with its openings, and any remainder that is too short to be a wall. */
export function deleteWallSpan(design: Design, wallId: string, point: Point): CommandResult {
  const wall = getById(design.walls, wallId);
  if (wall.kind === 'exterior') return rejectEdit('wallIsExterior');

  const layout = getFloorLayout(design, wall.floor);
  const span = getWallSpan(layout, wall, point);
  const lengthM = getWallLength(wall);
  const startM = getOffsetAlongSegment(span.start, getWallSegment(wall));
  const endM = getOffsetAlongSegment(span.end, getWallSegment(wall));
  const { walls, isolatedWallId } = isolateInterval(layout, wall, {
    startM: roundToMillimeter(startM) < MIN_WALL_LENGTH_M ? 0 : startM,
    endM: roundToMillimeter(lengthM - endM) < MIN_WALL_LENGTH_M ? lengthM : endM,
  });
  return storeWalls(design, removeWall(walls, isolatedWallId), { canMergeRooms: true });
}
