import type { Wall } from '@/types/entities';

import { findLinesNear, type FloorWalls, getLineWall, getWallLines, getWallSpans } from './floorWalls';
import { findFreeEnds } from './joinWalls';
import { areParallel, MIN_WALL_GAP_M } from './limits';
import { forEachNearbyPair } from '../../geometry/nearbyPairs';
import { getMidpoint, TOLERANCE_M } from '../../geometry/point';
import { isPointInPolygon } from '../../geometry/polygon';
import { getDistanceToSegment } from '../../geometry/segment';
import { type CommandFailure, rejectEdit } from '../commandResult';
import { INTERIOR_WALL_THICKNESS_M, MIN_WALL_LENGTH_M } from '../constants';
import { getRingBounds } from '../regions/region';
import {
  getInnerCorners,
  getLineDistance,
  getLineOffset,
  JUNCTION_TOLERANCE_M,
  type WallLine,
} from '../regions/wallLines';
import { getWallLength } from '../selectors';

const NEIGHBOR_DISTANCE_M = MIN_WALL_GAP_M + INTERIOR_WALL_THICKNESS_M;

function isWallTooShort(wall: Wall): boolean {
  return getWallLength(wall) < MIN_WALL_LENGTH_M - TOLERANCE_M;
}

/** The checks that need no wall graph. They come first, because the graph needs walls of a bounded, non-zero length. */
export function validateWallExtents({ footprint, interiorWalls }: FloorWalls): CommandFailure | null {
  const { minX, minY, maxX, maxY } = getRingBounds(footprint);
  const isInBounds = ({ x1, y1, x2, y2 }: Wall) =>
    x1 >= minX && x1 <= maxX && x2 >= minX && x2 <= maxX && y1 >= minY && y1 <= maxY && y2 >= minY && y2 <= maxY;
  if (!interiorWalls.every(isInBounds)) return rejectEdit('wallOutsideFootprint');
  return interiorWalls.some(isWallTooShort) ? rejectEdit('wallTooShort') : null;
}

/** True when the walls run side by side with less than the minimum gap between their faces. */
function doLinesOverlap(a: WallLine, b: WallLine): boolean {
  if (!areParallel(a.direction, b.direction) || (a.outerSide && b.outerSide)) return false;
  const startM = getLineOffset(a, b.start);
  const endM = getLineOffset(a, b.end);
  const sharedStartM = Math.max(0, Math.min(startM, endM));
  const sharedEndM = Math.min(a.lengthM, Math.max(startM, endM));

  const startDistanceM = getLineDistance(a, b.start);
  const slope = (getLineDistance(a, b.end) - startDistanceM) / (endM - startM);
  const firstDistanceM = startDistanceM + slope * (sharedStartM - startM);
  const lastDistanceM = startDistanceM + slope * (sharedEndM - startM);
  const distanceM =
    firstDistanceM * lastDistanceM < 0 ? 0 : Math.min(Math.abs(firstDistanceM), Math.abs(lastDistanceM));
  // Staggered walls that end on opposite sides of an oblique wall share a length up to their distance.
  const areSideBySide = sharedEndM - sharedStartM > distanceM + 2 * JUNCTION_TOLERANCE_M;
  return areSideBySide && distanceM - a.faceOffsetM - b.faceOffsetM < MIN_WALL_GAP_M - JUNCTION_TOLERANCE_M;
}

/** Checks that each wall among `wallIds` is long enough, is inside the footprint and lies along no other wall. */
export function validateWalls(walls: FloorWalls, wallIds: ReadonlySet<string>): CommandFailure | null {
  const checkedWalls = walls.interiorWalls.filter((wall) => wallIds.has(wall.id));
  if (checkedWalls.some(isWallTooShort)) return rejectEdit('wallTooShort');

  const interior = getInnerCorners(walls.footprint);
  const isInside = ({ id }: Wall) =>
    getWallSpans(walls, id).every(({ start, twin }) => isPointInPolygon(getMidpoint(start, twin.start), interior));
  if (!checkedWalls.every(isInside)) return rejectEdit('wallOutsideFootprint');

  const isChecked = (line: WallLine) => wallIds.has(getLineWall(walls, line).id);
  let hasOverlap = false;
  forEachNearbyPair(getWallLines(walls), NEIGHBOR_DISTANCE_M, (a, b) => {
    hasOverlap ||= doLinesOverlap(a, b) && doLinesOverlap(b, a) && (isChecked(a) || isChecked(b));
  });
  return hasOverlap ? rejectEdit('wallsOverlap') : null;
}

function findNarrowGapKeys(walls: FloorWalls): string[] {
  return findFreeEnds(walls)
    .filter(({ line, end }) =>
      findLinesNear(walls, [line[end]], NEIGHBOR_DISTANCE_M).some(
        (other) =>
          other !== line &&
          getDistanceToSegment(line[end], other) - other.faceOffsetM < MIN_WALL_GAP_M - JUNCTION_TOLERANCE_M,
      ),
    )
    .map(({ line, end }) => `${line[end].x},${line[end].y}`);
}

/** Refuses a free end that almost touches a wall, unless it already did in `previousWalls`, as it can after a deletion. */
export function validateGaps(walls: FloorWalls, previousWalls: FloorWalls): CommandFailure | null {
  const gapKeys = findNarrowGapKeys(walls);
  if (gapKeys.length === 0) return null;
  const previousGapKeys = new Set(findNarrowGapKeys(previousWalls));
  return gapKeys.every((key) => previousGapKeys.has(key)) ? null : rejectEdit('wallGapTooNarrow');
}
