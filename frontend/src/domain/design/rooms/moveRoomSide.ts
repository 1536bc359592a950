import type { Design, Point } from '@/types/entities';

import { findSideWalls, getRoomRegion, getRoomSides, type RoomSide } from './roomSides';
import { getCyclicItem } from '../../collections';
import { scaleVector } from '../../geometry/point';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { commitWalls } from '../walls/commitWalls';
import type { FloorWalls } from '../walls/floorWalls';
import { translateWalls } from '../walls/translateWalls';
import { validateWallExtents } from '../walls/validateWalls';
import { isolateInterval, mergeCollinearWalls } from '../walls/wallEdits';

export function moveWalls(design: Design, walls: FloorWalls, wallIds: readonly string[], vector: Point): CommandResult {
  const movedWalls = translateWalls(walls, wallIds, vector);
  return 'error' in movedWalls ? movedWalls : commitWalls(design, wallIds.reduce(mergeCollinearWalls, movedWalls));
}

/** Splits the spans that bound `side` from their walls. */
export function isolateSideWalls(initialWalls: FloorWalls, side: RoomSide) {
  let walls = initialWalls;
  const spanWallIds: string[] = [];
  for (const sideWall of findSideWalls(initialWalls, side.segment)) {
    const isolation = isolateInterval(walls, sideWall.wall, sideWall);
    walls = isolation.walls;
    spanWallIds.push(isolation.isolatedWallId);
  }
  return { walls, spanWallIds };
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

  const { walls: splitWalls, spanWallIds } = isolateSideWalls(layout, side);

  const vector = scaleVector(side.outwardNormal, outwardOffsetM);
  const spanResult = validateWallExtents(splitWalls) ?? moveWalls(design, splitWalls, spanWallIds, vector);
  if (spanResult.ok || splitWalls === layout) return spanResult;
  return moveWalls(
    design,
    layout,
    findSideWalls(layout, side.segment).map(({ wall }) => wall.id),
    vector,
  );
}
