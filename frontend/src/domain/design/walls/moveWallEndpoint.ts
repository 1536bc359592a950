import type { Design, Point } from '@/types/entities';

import { commitWalls } from './commitWalls';
import { findLinesNear, type FloorWalls, getLayoutWall, getWallSpans, type WallEnd } from './floorWalls';
import { clipToInterior, JOIN_DISTANCE_M, joinDrawnWall } from './joinWalls';
import { createEndMoves, findDetachedEnds, getCornerEdges } from './junctions';
import { isWithinCoordinateLimit } from './limits';
import { validateWallExtents } from './validateWalls';
import { type EndMove, moveWallEnds } from './wallEdits';
import { findMinBy, getById } from '../../collections';
import { getDistance } from '../../geometry/point';
import { getNearestPointOnSegment, intersectLines } from '../../geometry/segment';
import { type CommandResult, rejectEdit } from '../commandResult';
import { getFloorLayout } from '../floorLayout';
import type { HalfEdge } from '../regions/wallGraph';
import { getWallSegment } from '../selectors';

function snapCornerToWall(walls: FloorWalls, cornerEdges: readonly HalfEdge[], point: Point): Point {
  const candidates = findLinesNear(walls, [point], JOIN_DISTANCE_M)
    .filter((line) => cornerEdges.every((edge) => edge.line !== line))
    .map((line) => getNearestPointOnSegment(point, line))
    .filter((candidate) => getDistance(candidate, point) <= JOIN_DISTANCE_M);
  return findMinBy(candidates, (candidate) => getDistance(candidate, point)) ?? point;
}

/** Returns the moves that keep the walls ending on the side of a wall, in `before`, on its line in `after`. */
function getJunctionMoves(before: FloorWalls, after: FloorWalls, wallId: string): EndMove[] {
  const segment = getWallSegment(getLayoutWall(after, wallId));
  return getWallSpans(before, wallId)
    .slice(1)
    .flatMap((span) => span.origin.edges.filter((edge) => edge.line !== span.line))
    .flatMap((edge) => createEndMoves(before, edge, intersectLines(edge.line, segment)));
}

/** Commits `draft`, in which `moves` have been made. Only the moved ends may have left the walls that they met. */
export function commitEndMoves(design: Design, draft: FloorWalls, moves: readonly EndMove[]): CommandResult {
  const layout = getFloorLayout(design, draft.floor);
  const walls = moveWallEnds(
    draft,
    moves.flatMap(({ wallId }) => getJunctionMoves(layout, draft, wallId)),
  );
  const extentFailure = validateWallExtents(walls);
  if (extentFailure) return extentFailure;
  const isJoined = findDetachedEnds(layout, walls).every(({ wallId, end }) =>
    moves.some((move) => move.wallId === wallId && move.end === end),
  );
  return isJoined ? commitWalls(design, walls, { canMergeRooms: true }) : rejectEdit('wallDetached');
}

/** Moves one end of an interior wall, with the walls that share that corner, to `point` or onto a wall near it. */
export function moveWallEndpoint(design: Design, wallId: string, end: WallEnd, point: Point): CommandResult {
  const wall = getById(design.walls, wallId);
  if (wall.kind === 'exterior') return rejectEdit('wallIsExterior');
  if (!isWithinCoordinateLimit(point)) return rejectEdit('wallOutsideFootprint');

  const layout = getFloorLayout(design, wall.floor);
  const cornerEdges = getCornerEdges(layout, wallId, end);
  const isCorner = cornerEdges.length > 1;
  const target = isCorner
    ? snapCornerToWall(layout, cornerEdges, point)
    : (clipToInterior(layout, { ...getWallSegment(wall), [end]: point })?.[end] ?? point);
  const moves = cornerEdges.flatMap((edge) => createEndMoves(layout, edge, target));
  const walls = moveWallEnds(layout, moves);
  return validateWallExtents(walls) ?? commitEndMoves(design, isCorner ? walls : joinDrawnWall(walls, wallId), moves);
}
