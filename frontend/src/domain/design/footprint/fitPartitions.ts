import type { Point, Polygon } from '@/types/entities';

import { castRay } from '../../geometry/castRay';
import { splitSegmentByPolygon } from '../../geometry/containment';
import { getDirection, getDistance } from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import { getDistanceToSegment } from '../../geometry/segment';
import { type CommandFailure, rejectEdit } from '../commandResult';
import { getInnerCorners, JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { getWallSegment } from '../selectors';
import { type FloorWalls, getEndEdge, getWallSpans, WALL_ENDS } from '../walls/floorWalls';
import { type EndMove, getOppositeEnd, moveWallEnds } from '../walls/wallEdits';

function isOnFace(point: Point, interior: Polygon): boolean {
  return getEdges(interior).some((face) => getDistanceToSegment(point, face) < JUNCTION_TOLERANCE_M / 2);
}

/**
 * Fits the interior walls of `draft` to its new footprint. A wall that now crosses an exterior wall is trimmed,
 * and one that ended on an exterior wall in `previous` is extended to reach it again.
 */
export function fitPartitions(previous: FloorWalls, draft: FloorWalls): FloorWalls | CommandFailure {
  const interior = getInnerCorners(draft.footprint);
  const moves: EndMove[] = [];
  for (const wall of draft.interiorWalls) {
    const segment = getWallSegment(wall);
    const [chord, ...otherChords] = splitSegmentByPolygon(segment, interior).filter(
      (part) => part.location === 'inside',
    );
    if (!chord || otherChords.length > 0) return rejectEdit('wallStranded');

    for (const end of WALL_ENDS) {
      const { edges } = getEndEdge(getWallSpans(previous, wall.id), end).origin;
      if (getDistance(chord[end], segment[end]) >= JUNCTION_TOLERANCE_M / 2) {
        moves.push({ wallId: wall.id, end, point: chord[end] });
      } else if (edges.some((edge) => edge.line.outerSide) && !isOnFace(segment[end], interior)) {
        const point = castRay(segment[end], getDirection(segment[getOppositeEnd(end)], segment[end]), [interior]);
        if (point) moves.push({ wallId: wall.id, end, point });
      }
    }
  }
  return moveWallEnds(draft, moves);
}
