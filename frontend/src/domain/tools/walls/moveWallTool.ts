import type { Point, Wall } from '@/types/entities';

import { createSlideDrag } from './slideDrag';
import { snapWallEnd } from './wallSnapping';
import { findNearest, getById } from '../../collections';
import { type FloorLayout, getFloorLayout } from '../../design/floorLayout';
import { getWallSegment } from '../../design/selectors';
import { moveWall } from '../../design/walls/moveWall';
import { moveWallEndpoint } from '../../design/walls/moveWallEndpoint';
import { addPoints, getDistance, subtractPoints } from '../../geometry/point';
import {
  getDistanceToSegment,
  getNearestPointOnSegment,
  getSegmentLength,
  getSegmentNormal,
} from '../../geometry/segment';
import type { Selection } from '../../selection/selection';
import { createCommandDrag } from '../commandDrag';
import type { Drag, Tool, ToolContext } from '../tool';

export function findPartitionNear({ design, floor, hitRadiusM }: ToolContext, point: Point): Wall | undefined {
  return findNearest(
    getFloorLayout(design, floor).interiorWalls,
    (wall) => getDistanceToSegment(point, getWallSegment(wall)),
    hitRadiusM,
  );
}

export function findSelectedPartition(layout: FloorLayout, selection: Selection | null): Wall | undefined {
  return selection?.kind === 'wall' ? layout.interiorWalls.find(({ id }) => id === selection.id) : undefined;
}

export function createWallDrag(context: ToolContext, wall: Wall, grabPoint: Point): Drag {
  const segment = getWallSegment(wall);
  return createSlideDrag(context, {
    grabPoint,
    origin: getNearestPointOnSegment(grabPoint, segment),
    normal: getSegmentNormal(segment),
    moveBy: (offsetM) => moveWall(context.design, wall.id, offsetM),
  });
}

function startEndpointDrag(context: ToolContext, grabPoint: Point): Drag | null {
  const { design, floor, selection, hitRadiusM } = context;
  const layout = getFloorLayout(design, floor);
  const wall = findSelectedPartition(layout, selection);
  if (!wall) return null;

  const segment = getWallSegment(wall);
  // The middle third of a short wall still moves the whole wall.
  const radiusM = Math.min(hitRadiusM, getSegmentLength(segment) / 3);
  const endpoint = findNearest(['start', 'end'] as const, (name) => getDistance(segment[name], grabPoint), radiusM);
  if (!endpoint) return null;

  const anchor = endpoint === 'start' ? segment.end : segment.start;
  const grabOffset = subtractPoints(segment[endpoint], grabPoint);
  return createCommandDrag(context, (point) => {
    const snap = snapWallEnd(layout, anchor, addPoints(point, grabOffset), hitRadiusM);
    const result = moveWallEndpoint(design, wall.id, endpoint, snap.point);
    return { result, snap, measurements: result.ok ? [getWallSegment(getById(result.design.walls, wall.id))] : [] };
  });
}

/** Selects a partition, and drags it or an end of the selected one. */
export const moveWallTool: Tool = {
  tap(context, point) {
    const wall = findPartitionNear(context, point);
    return { selection: wall ? { kind: 'wall', id: wall.id, point } : null };
  },
  startDrag(context, point) {
    const wall = findPartitionNear(context, point);
    if (!wall) return null;
    return (
      startEndpointDrag(context, point) ?? {
        ...createWallDrag(context, wall, point),
        selection: { kind: 'wall', id: wall.id, point },
      }
    );
  },
};
