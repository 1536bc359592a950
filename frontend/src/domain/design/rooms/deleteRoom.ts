import type { Design, Point } from '@/types/entities';

import { findChangedRooms } from './findChangedRooms';
import { clearRoomType } from './roomProperties';
import { getRoomRegion } from './roomSides';
import { groupBy, sumBy } from '../../collections';
import { getDistance, getMidpoint, getRightNormal, offsetPoint } from '../../geometry/point';
import { acceptEdit, type CommandResult, unwrapDesign } from '../commandResult';
import { INTERIOR_WALL_THICKNESS_M } from '../constants';
import { getFloorLayout, type FloorLayout } from '../floorLayout';
import { findRegionAt, findWallNear } from '../layoutQueries';
import type { FloorRegion } from '../regions/attachRooms';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { deleteWallSpan } from '../walls/deleteWallSpan';
import { getWallSpans } from '../walls/floorWalls';

interface SharedSpan {
  readonly neighbor: FloorRegion;
  readonly midpoint: Point;
  readonly lengthM: number;
}

function listSharedSpans(layout: FloorLayout, region: FloorRegion): SharedSpan[] {
  return layout.interiorWalls
    .flatMap((wall) => getWallSpans(layout, wall.id))
    .flatMap(({ start, twin, direction }) => {
      const midpoint = getMidpoint(start, twin.start);
      const regions = [1, -1].map((sign) =>
        findRegionAt(layout, offsetPoint(midpoint, getRightNormal(direction), sign * INTERIOR_WALL_THICKNESS_M)),
      );
      const neighbor = regions.includes(region) && regions.find((candidate) => candidate !== region);
      return neighbor ? { neighbor, midpoint, lengthM: getDistance(start, twin.start) } : [];
    });
}

/** Groups the spans around `region` by neighbour: halls first, then the longest shared boundary. */
function listBoundaries(layout: FloorLayout, region: FloorRegion): SharedSpan[][] {
  const isHall = (spans: SharedSpan[]) => spans.some(({ neighbor: { room } }) => !room || room.type === 'corridor');
  const getLength = (spans: SharedSpan[]) => sumBy(spans, ({ lengthM }) => lengthM);
  const boundaries = [...groupBy(listSharedSpans(layout, region), ({ neighbor }) => neighbor).values()];
  return boundaries.sort((a, b) => Number(isHall(b)) - Number(isHall(a)) || getLength(b) - getLength(a));
}

function deleteSpans(design: Design, floor: number, spans: readonly SharedSpan[]): Design {
  let editedDesign = design;
  for (const { neighbor, midpoint } of spans) {
    const wall = findWallNear(getFloorLayout(editedDesign, floor), midpoint, JUNCTION_TOLERANCE_M);
    const result = wall && deleteWallSpan(editedDesign, wall.id, midpoint);
    // A short remainder is deleted with its span, and can be part of a third room's boundary.
    if (!result?.ok || result.design.rooms.length < editedDesign.rooms.length) continue;
    if (findChangedRooms(editedDesign, result.design, neighbor.room?.id).length === 0) editedDesign = result.design;
  }
  return editedDesign;
}

/** Merges a room into one neighbour by deleting the walls between them. Every other room keeps its walls. */
export function deleteRoom(design: Design, roomId: string): CommandResult {
  const { layout, region } = getRoomRegion(design, roomId);
  const clearedDesign = unwrapDesign(clearRoomType(design, roomId));
  for (const spans of listBoundaries(layout, region)) {
    const mergedDesign = deleteSpans(clearedDesign, layout.floor, spans);
    if (mergedDesign !== clearedDesign) return acceptEdit(mergedDesign);
  }
  return acceptEdit(clearedDesign);
}
