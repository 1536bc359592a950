import type { Design, Point } from '@/types/entities';

import { findSideWalls, getRoomRegion, getRoomSides } from './roomSides';
import { getCyclicItem } from '../../collections';
import { scaleVector } from '../../geometry/point';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { commitWalls } from '../walls/commitWalls';
import type { FloorWalls } from '../walls/floorWalls';
import { translateWalls } from '../walls/translateWalls';
import { validateWallExtents } from '../walls/validateWalls';
import { isolateInterval, mergeCollinearWalls } from '../walls/wallEdits';

function moveWalls(design: Design, walls: FloorWalls, wallIds: readonly string[], vector: Point): CommandResult {
  const movedWalls = translateWalls(walls, wallIds, vector);
  return 'error' in movedWalls ? movedWalls : commitWalls(design, wallIds.reduce(mergeCollinearWalls, movedWalls));
}

/**
 * Moves side `sideIndex` of a room outward. Only the spans that bound the room move, split from their walls;
 * where that is refused, the whole walls move. A span that comes back into line rejoins its wall.
 */
export function moveRoomSide(design: Design, roomId: string, sideIndex: number, outwardOffsetM: number): CommandResult {
  const { layout, region } = getRoomRegion(design, roomId);
  const side = getCyclicItem(getRoomSides(layout, region), sideIndex);
  if (!side.isMovable) return rejectEdit('roomSideFixed');
  if (outwardOffsetM === 0) return acceptEdit(design);

  const sideWalls = findSideWalls(layout, side.segment);
  let splitWalls: FloorWalls = layout;
  const spanWallIds: string[] = [];
  for (const sideWall of sideWalls) {
    const { walls, isolatedWallId } = isolateInterval(splitWalls, sideWall.wall, sideWall);
    splitWalls = walls;
    spanWallIds.push(isolatedWallId);
  }

  const vector = scaleVector(side.outwardNormal, outwardOffsetM);
  const spanResult = validateWallExtents(splitWalls) ?? moveWalls(design, splitWalls, spanWallIds, vector);
  if (spanResult.ok || splitWalls === layout) return spanResult;
  return moveWalls(
    design,
    layout,
    sideWalls.map(({ wall }) => wall.id),
    vector,
  );
}
