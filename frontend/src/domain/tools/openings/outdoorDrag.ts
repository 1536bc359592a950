import type { Outdoor, Point } from '@/types/entities';

import { MAX_BALCONY_DEPTH_M } from '../../design/constants';
import { getFloorLayout } from '../../design/floorLayout';
import { snapToGrid } from '../../design/grid';
import { createOutdoorPolygon, getOutdoorAttachment } from '../../design/outdoors/attachment';
import {
  getFreeWallRange,
  MIN_OUTDOOR_SIZE_M,
  type OutdoorDimensions,
  resizeOutdoor,
} from '../../design/outdoors/outdoorCommands';
import type { FloorWalls } from '../../design/walls/floorWalls';
import { clampToRange } from '../../geometry/axisRange';
import { getMidpoint } from '../../geometry/point';
import { getEdge } from '../../geometry/polygon';
import { getOffsetAlongSegment, getSegmentMidpoint } from '../../geometry/segment';
import { createCommandDrag } from '../commandDrag';
import type { Drag, ToolContext } from '../tool';

/** "start" and "end" are the sides towards the ends of the wall. */
export type OutdoorPart = 'start' | 'end' | 'front' | 'body';

export interface OutdoorHandle {
  readonly part: OutdoorPart;
  readonly point: Point;
}

export function listOutdoorHandles(walls: FloorWalls, outdoor: Outdoor): OutdoorHandle[] {
  const polygon = createOutdoorPolygon(walls, getOutdoorAttachment(walls, outdoor));
  const getEdgeMidpoint = (index: number) => getSegmentMidpoint(getEdge(polygon, index));
  return [
    { part: 'end', point: getEdgeMidpoint(1) },
    { part: 'front', point: getEdgeMidpoint(2) },
    { part: 'start', point: getEdgeMidpoint(3) },
    { part: 'body', point: getMidpoint(getEdgeMidpoint(0), getEdgeMidpoint(2)) },
  ];
}

/** Slides `outdoor` along its wall, or moves one of its free sides. */
export function startOutdoorDrag(context: ToolContext, outdoor: Outdoor, part: OutdoorPart, startPoint: Point): Drag {
  const { design, floor } = context;
  const layout = getFloorLayout(design, floor);
  const attachment = getOutdoorAttachment(layout, outdoor);
  const { offsetM, widthM, depthM } = attachment;
  const endM = offsetM + widthM;
  const { min: minM, max: maxM } = getFreeWallRange(design, outdoor.id, attachment);
  const maxDepthM = outdoor.kind === 'balcony' ? MAX_BALCONY_DEPTH_M : Infinity;
  const dragAxis = getEdge(createOutdoorPolygon(layout, attachment), part === 'front' ? 1 : 0);

  function getChanges(point: Point): Partial<OutdoorDimensions> {
    const shiftM = getOffsetAlongSegment(point, dragAxis) - getOffsetAlongSegment(startPoint, dragAxis);
    const shiftValue = (valueM: number, min: number, max: number) =>
      clampToRange(snapToGrid(valueM + shiftM), { min, max });
    switch (part) {
      case 'body':
        return { offsetM: shiftValue(offsetM, minM, maxM - widthM) };
      case 'front':
        return { depthM: shiftValue(depthM, MIN_OUTDOOR_SIZE_M, maxDepthM) };
      case 'end':
        return { offsetM, widthM: shiftValue(endM, offsetM + MIN_OUTDOOR_SIZE_M, maxM) - offsetM };
      case 'start': {
        const startM = shiftValue(offsetM, minM, endM - MIN_OUTDOOR_SIZE_M);
        return { offsetM: startM, widthM: endM - startM };
      }
    }
  }

  const drag = createCommandDrag(context, (point) => ({
    result: resizeOutdoor(design, outdoor.id, getChanges(point)),
  }));
  return { ...drag, selection: { kind: 'outdoor', id: outdoor.id } };
}
