import type { Design, Polygon } from '@/types/entities';

import { findChangedRooms } from './findChangedRooms';
import { getRoomRegion } from './roomSides';
import { createRange } from '../../collections';
import { getBounds, getBoundsPolygon } from '../../geometry/bounds';
import { findLongestChord } from '../../geometry/containment';
import { createLocalFrame } from '../../geometry/localFrame';
import { getEdge } from '../../geometry/polygon';
import { getSegmentLength, offsetSegment, type Segment } from '../../geometry/segment';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { GRID_STEP_M, INTERIOR_WALL_THICKNESS_M, MIN_ROOM_AREA_M2 } from '../constants';
import { addWall } from '../walls/addWall';

const MIN_PART_WIDTH_M = 0.9;
const MAX_CUT_COUNT_PER_AXIS = 40;

/** Returns the centre lines parallel to `side` and up to `extentM` on its right, with their faces on the grid, from the middle outward. */
function listParallelCuts(side: Segment, extentM: number): Segment[] {
  const minOffsetM = MIN_PART_WIDTH_M + INTERIOR_WALL_THICKNESS_M / 2;
  const cutCount = Math.max(0, Math.round((extentM - 2 * minOffsetM) / GRID_STEP_M) + 1);
  const middleIndex = (cutCount - 1) / 2;
  return createRange(cutCount)
    .sort((a, b) => Math.abs(a - middleIndex) - Math.abs(b - middleIndex) || b - a)
    .slice(0, MAX_CUT_COUNT_PER_AXIS)
    .map((index) => offsetSegment(side, minOffsetM + index * GRID_STEP_M));
}

/** Cuts across the longer dimension come first, because they leave the squarer rooms. */
function listCuts(polygon: Polygon): Segment[] {
  const frame = createLocalFrame(polygon);
  const box = getBoundsPolygon(getBounds(polygon.map(frame.convertToLocal))).map(frame.convertToPlan);
  const top = getEdge(box, 0);
  const left = getEdge(box, 3);
  const verticalCuts = listParallelCuts(left, getSegmentLength(top));
  const horizontalCuts = listParallelCuts(top, getSegmentLength(left));
  return getSegmentLength(top) >= getSegmentLength(left)
    ? [...verticalCuts, ...horizontalCuts]
    : [...horizontalCuts, ...verticalCuts];
}

/** Divides a room in two with one wall, as near its middle as its doors and windows allow. `createdId` is the new room. */
export function splitRoom(design: Design, roomId: string): CommandResult {
  const { layout, region } = getRoomRegion(design, roomId);
  if (region.areaM2 < 2 * MIN_ROOM_AREA_M2) return rejectEdit('roomCannotSplit');

  for (const cut of listCuts(region.polygon)) {
    const chord = findLongestChord(cut, region.polygon);
    const result = chord && addWall(design, layout.floor, chord.start, chord.end);
    if (result?.ok === false && result.error.code === 'designTooComplex') return result;
    if (!result?.ok || result.design.rooms.length !== design.rooms.length + 1) continue;
    if (findChangedRooms(design, result.design, roomId).length === 0)
      return acceptEdit(result.design, result.design.rooms.at(-1)?.id);
  }
  return rejectEdit('roomCannotSplit');
}
