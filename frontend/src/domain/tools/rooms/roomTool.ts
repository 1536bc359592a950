import type { Point } from '@/types/entities';

import { findNearest } from '../../collections';
import { INTERIOR_WALL_THICKNESS_M } from '../../design/constants';
import { getFloorLayout } from '../../design/floorLayout';
import { findRegionAt, getRegionLabel } from '../../design/layoutQueries';
import { closeSideGap } from '../../design/rooms/closeSideGap';
import { moveRoomSide } from '../../design/rooms/moveRoomSide';
import { getRoomSides } from '../../design/rooms/roomSides';
import { offsetPoint } from '../../geometry/point';
import { getDistanceToSegment, getNearestPointOnSegment } from '../../geometry/segment';
import { findSelectedRegion } from '../../selection/selectionOutline';
import type { Drag, Tool, ToolContext } from '../tool';
import { createWallDrag, findPartitionNear } from '../walls/moveWallTool';
import { createSlideDrag } from '../walls/slideDrag';

function startSideDrag(context: ToolContext, grabPoint: Point): Drag | null {
  const { design, floor, selection, hitRadiusM } = context;
  const layout = getFloorLayout(design, floor);
  const region = findSelectedRegion(layout, selection);
  if (!region?.room) return null;

  const roomId = region.room.id;
  const movableSides = getRoomSides(layout, region).filter(({ isMovable }) => isMovable);
  const side = findNearest(movableSides, ({ segment }) => getDistanceToSegment(grabPoint, segment), hitRadiusM);
  if (!side) return null;
  return createSlideDrag(context, {
    grabPoint,
    origin: offsetPoint(
      getNearestPointOnSegment(grabPoint, side.segment),
      side.outwardNormal,
      INTERIOR_WALL_THICKNESS_M / 2,
    ),
    normal: side.outwardNormal,
    moveBy: (offsetM) => moveRoomSide(design, roomId, side.index, offsetM),
    mergedPosition: closeSideGap(design, roomId, side),
  });
}

/** Selects a region. A drag moves one side of the selected room, or any other partition as a whole. */
export const roomTool: Tool = {
  tap({ design, floor }, point) {
    const region = findRegionAt(getFloorLayout(design, floor), point);
    if (!region) return { selection: null };
    return {
      selection: region.room
        ? { kind: 'room', id: region.room.id }
        : { kind: 'region', point: getRegionLabel(region).point },
    };
  },
  startDrag(context, point) {
    const wall = findPartitionNear(context, point);
    return startSideDrag(context, point) ?? (wall ? createWallDrag(context, wall, point) : null);
  },
};
