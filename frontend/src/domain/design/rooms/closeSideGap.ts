import type { Design } from '@/types/entities';

import { encloseRectangle } from './encloseRectangle';
import { isolateSideWalls } from './moveRoomSide';
import { getPointBehind, getRoomRegion, type RoomSide } from './roomSides';
import { getById } from '../../collections';
import { castRay } from '../../geometry/castRay';
import { insetInterval } from '../../geometry/interval';
import { roundToMillimeter } from '../../geometry/point';
import { getSignedDistanceToLine, getStrip, sliceSegment } from '../../geometry/segment';
import { INTERIOR_WALL_THICKNESS_M } from '../constants';
import { findRegionAt } from '../layoutQueries';
import { getRegionRings } from '../regions/region';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { commitWalls } from '../walls/commitWalls';
import { removeWall } from '../walls/wallEdits';

/** A separate region at least this wide is a space of its own, and is not absorbed. */
const MIN_PASSAGE_WIDTH_M = 0.9;

/** The centre lines of the walls around the floor that `side` would sweep over `offsetM`. */
function getSweptRectangle({ segment, lengthM }: RoomSide, offsetM: number) {
  const halfThicknessM = INTERIOR_WALL_THICKNESS_M / 2;
  const face = sliceSegment(segment, insetInterval(lengthM, -halfThicknessM));
  return getStrip(face, [-halfThicknessM, -halfThicknessM - offsetM]);
}

/**
 * Extends a room by `offsetM`, up to the wall that faces `side`, which replaces the room's own wall there.
 * Returns null when that would delete an opening, or would split or absorb the space behind `side`.
 */
export function closeSideGap(
  design: Design,
  roomId: string,
  side: RoomSide,
): { design: Design; offsetM: number } | null {
  const { layout, region } = getRoomRegion(design, roomId);
  const { segment, outwardNormal, lengthM } = side;
  const rayOrigin = getPointBehind(side);
  const neighbor = findRegionAt(layout, rayOrigin);
  const facingPoint = neighbor && castRay(rayOrigin, outwardNormal, getRegionRings(neighbor));
  if (!facingPoint) return null;

  const offsetM = roundToMillimeter(-getSignedDistanceToLine(facingPoint, segment));
  const { walls, spanWallIds } = isolateSideWalls(layout, side);
  const draft = spanWallIds.reduce(removeWall, encloseRectangle(walls, getSweptRectangle(side, offsetM)));
  const result = commitWalls(design, draft);
  if (!result.ok || draft.openings.length < layout.openings.length) return null;

  const lostRegionCount = layout.regions.length - getRoomRegion(result.design, roomId).layout.regions.length;
  const isNeighborKept = lostRegionCount === 0 || (lostRegionCount === 1 && offsetM <= MIN_PASSAGE_WIDTH_M);
  const addedAreaM2 = getById(result.design.rooms, roomId).areaM2 - region.areaM2;
  const isExact = Math.abs(addedAreaM2 - lengthM * offsetM) <= (lengthM + offsetM) * JUNCTION_TOLERANCE_M;
  return isNeighborKept && isExact ? { design: result.design, offsetM } : null;
}
