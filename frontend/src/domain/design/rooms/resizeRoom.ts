import type { Design } from '@/types/entities';

import { closeSideGap } from './closeSideGap';
import { moveRoomSide } from './moveRoomSide';
import { getPointBehind, getRoomRegion, getRoomSides, type RoomSide } from './roomSides';
import { getById, getCyclicItem } from '../../collections';
import { getDirection, getDistance, getDotProduct, offsetPoint, roundToMillimeter } from '../../geometry/point';
import { roundHalfUp } from '../../rounding';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { INTERIOR_WALL_THICKNESS_M } from '../constants';
import type { FloorLayout } from '../floorLayout';
import { findRegionAt } from '../layoutQueries';
import type { Region } from '../regions/region';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { applyTypedSize } from '../walls/applyTypedSize';
import { MIN_WALL_GAP_M } from '../walls/limits';

/**
 * Returns the sides that can move to change the length of side `sideIndex`, the default first:
 * one that has circulation behind it, else the right or the bottom one.
 */
export function getResizingSides(layout: FloorLayout, region: Region, sideIndex: number): RoomSide[] {
  const hasRoomBehind = (side: RoomSide) => Boolean(findRegionAt(layout, getPointBehind(side))?.room);
  const sides = getRoomSides(layout, region);
  return [getCyclicItem(sides, sideIndex - 1), getCyclicItem(sides, sideIndex + 1)]
    .filter((side) => side.isMovable)
    .sort(
      (a, b) =>
        Number(hasRoomBehind(a)) - Number(hasRoomBehind(b)) ||
        b.outwardNormal.x + b.outwardNormal.y - (a.outwardNormal.x + a.outwardNormal.y),
    );
}

function setSideLength(
  design: Design,
  roomId: string,
  side: RoomSide,
  movingSide: RoomSide,
  lengthM: number,
): CommandResult {
  const { start, end } = side.segment;
  const [fixedCorner, movingCorner] = movingSide.segment.start === end ? [start, end] : [end, start];
  const direction = getDirection(fixedCorner, movingCorner);
  const offsetM = (lengthM - side.lengthM) * getDotProduct(direction, movingSide.outwardNormal);
  const result = moveRoomSide(design, roomId, movingSide.index, roundToMillimeter(offsetM));
  if (!result.ok) return result;

  // The moving wall can slide past the end of the side, which then falls short of `lengthM`.
  const expectedCorner = offsetPoint(fixedCorner, direction, lengthM);
  const { polygon } = getById(result.design.rooms, roomId);
  return polygon.some((corner) => getDistance(corner, expectedCorner) <= 2 * JUNCTION_TOLERANCE_M)
    ? result
    : rejectEdit('wallBlocked');
}

/**
 * Sets the clear length of side `sideIndex`, exact to 0.01 m, by moving the adjacent side `movingSideIndex`.
 * Without `movingSideIndex`, the first of `getResizingSides` that can move far enough does.
 * A length that reaches the next wall makes the room share that wall.
 */
export function resizeRoom(
  design: Design,
  roomId: string,
  sideIndex: number,
  lengthM: number,
  movingSideIndex?: number,
): CommandResult {
  const { layout, region } = getRoomRegion(design, roomId);
  const side = getCyclicItem(getRoomSides(layout, region), sideIndex);
  const [firstSide, secondSide] = getResizingSides(layout, region, sideIndex).filter(
    ({ index }) => movingSideIndex === undefined || index === movingSideIndex,
  );
  if (!firstSide) return rejectEdit('roomSideFixed');
  const moveResult = applyTypedSize(design, side.lengthM, lengthM, (sizeM) => {
    const result = setSideLength(design, roomId, side, firstSide, sizeM);
    return result.ok || !secondSide ? result : setSideLength(design, roomId, side, secondSide, sizeM);
  });
  const extension = moveResult.ok || lengthM < side.lengthM ? null : closeSideGap(design, roomId, firstSide);
  if (!extension) return moveResult;

  const sizeM = roundHalfUp(side.lengthM + extension.offsetM, 2);
  const gapM = roundHalfUp(sizeM - lengthM, 2);
  if (gapM === 0) return acceptEdit(extension.design);
  if (gapM < 0) return rejectEdit('sizeTooLarge', { sizeM });
  return gapM < INTERIOR_WALL_THICKNESS_M + MIN_WALL_GAP_M ? rejectEdit('sizeLeavesGap', { sizeM }) : moveResult;
}
