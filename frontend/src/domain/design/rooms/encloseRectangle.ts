import type { Polygon } from '@/types/entities';

import { splitSegmentByPolygon } from '../../geometry/containment';
import { getEdges } from '../../geometry/polygon';
import {
  getOffsetAlongSegment,
  getPointAtOffset,
  getSegmentDirection,
  getSegmentLength,
  type Segment,
} from '../../geometry/segment';
import { INTERIOR_WALL_THICKNESS_M } from '../constants';
import { getInnerCorners, getLineDistance } from '../regions/wallLines';
import { createWall } from '../walls/createWall';
import { findLinesNear, type FloorWalls } from '../walls/floorWalls';
import { areParallel } from '../walls/limits';
import { appendWall, mergeCollinearWalls } from '../walls/wallEdits';
import type { WallInterval } from '../walls/wallSolid';

const COLLINEAR_TOLERANCE_M = 0.009;

/** Returns the intervals of `segment` along which an interior wall already runs, in order. */
function findWalledIntervals(walls: FloorWalls, segment: Segment): WallInterval[] {
  const direction = getSegmentDirection(segment);
  return findLinesNear(walls, [segment.start, segment.end], INTERIOR_WALL_THICKNESS_M)
    .filter((line) => !line.outerSide && areParallel(line.direction, direction))
    .flatMap((line) => {
      const offsetsM = [line.start, line.end].map((point) => getOffsetAlongSegment(point, segment));
      const startM = Math.max(0, Math.min(...offsetsM));
      const endM = Math.min(getSegmentLength(segment), Math.max(...offsetsM));
      const isCollinear = [startM, endM].every(
        (offsetM) => Math.abs(getLineDistance(line, getPointAtOffset(segment, offsetM))) <= COLLINEAR_TOLERANCE_M,
      );
      return isCollinear && endM > startM ? { startM, endM } : [];
    })
    .sort((a, b) => a.startM - b.startM);
}

function findOpenParts(walls: FloorWalls, segment: Segment): Segment[] {
  const intervals = findWalledIntervals(walls, segment);
  return [0, ...intervals.map(({ endM }) => endM)].flatMap((startM, index) => {
    const endM = intervals[index]?.startM ?? getSegmentLength(segment);
    return endM - startM > COLLINEAR_TOLERANCE_M
      ? { start: getPointAtOffset(segment, startM), end: getPointAtOffset(segment, endM) }
      : [];
  });
}

/** Adds or extends walls along `centerLines`, wherever no interior or exterior wall runs already. */
export function encloseRectangle(walls: FloorWalls, centerLines: Polygon): FloorWalls {
  const interior = getInnerCorners(walls.footprint);
  return getEdges(centerLines)
    .flatMap((edge) => splitSegmentByPolygon(edge, interior))
    .filter((part) => part.location === 'inside')
    .flatMap((part) => findOpenParts(walls, part))
    .map((segment) => createWall(walls.floor, 'interior', segment))
    .reduce((draft, wall) => mergeCollinearWalls(appendWall(draft, wall), wall.id), walls);
}
