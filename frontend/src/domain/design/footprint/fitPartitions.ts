import { castRay } from '../../geometry/castRay';
import { splitSegmentByPolygon } from '../../geometry/containment';
import { getDirection, getDistance } from '../../geometry/point';
import { isPointOnBoundary } from '../../geometry/polygon';
import { type CommandFailure, rejectEdit } from '../commandResult';
import { getInnerCorners, JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { getWallSegment } from '../selectors';
import { getEndEdge, getOppositeEnd, getWallSpans, WALL_ENDS, type FloorWalls } from '../walls/floorWalls';
import { moveWallEnds, type EndMove } from '../walls/wallEdits';

const FACE_TOLERANCE_M = JUNCTION_TOLERANCE_M / 2;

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
      if (getDistance(chord[end], segment[end]) >= FACE_TOLERANCE_M) {
        moves.push({ wallId: wall.id, end, point: chord[end] });
      } else if (
        edges.some((edge) => edge.line.outerSide) &&
        !isPointOnBoundary(segment[end], interior, FACE_TOLERANCE_M)
      ) {
        const point = castRay(segment[end], getDirection(segment[getOppositeEnd(end)], segment[end]), [interior]);
        if (point) moves.push({ wallId: wall.id, end, point });
      }
    }
  }
  return moveWallEnds(draft, moves);
}
