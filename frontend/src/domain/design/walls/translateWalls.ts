import type { Point } from '@/types/entities';

import {
  findEndAtOrigin,
  type FloorWalls,
  getEndEdge,
  getWallGraph,
  getWallLine,
  getWallLines,
  WALL_ENDS,
} from './floorWalls';
import { createEndMoves, findDetachedEnds, getSiblingEdges, hasContinuation } from './junctions';
import { areParallel, isWithinCoordinateLimit } from './limits';
import { validateWallExtents, validateWalls } from './validateWalls';
import { type EndMove, moveWallEnds, removeWall } from './wallEdits';
import { findMinBy, getCyclicItem } from '../../collections';
import { doBoundsIntersect, getBounds } from '../../geometry/bounds';
import { splitSegmentByPolygon } from '../../geometry/containment';
import { addPoints, getDistance, getDotProduct, offsetPoint, subtractPoints } from '../../geometry/point';
import {
  getDistanceToSegment,
  getOffsetAlongSegment,
  getSegmentDirection,
  intersectLines,
  type Segment,
} from '../../geometry/segment';
import { type CommandFailure, rejectEdit } from '../commandResult';
import { MIN_WALL_LENGTH_M } from '../constants';
import { getWallOpenings } from '../layoutQueries';
import type { GraphNode, HalfEdge } from '../regions/wallGraph';
import { JUNCTION_TOLERANCE_M, type WallLine } from '../regions/wallLines';
import { getWallLength, getWallSegment } from '../selectors';

interface Translation {
  readonly walls: FloorWalls;
  readonly movingLines: ReadonlySet<WallLine>;
  readonly vector: Point;
}

function getLineSpans(walls: FloorWalls, line: WallLine): readonly HalfEdge[] {
  return getCyclicItem(getWallGraph(walls).spansByLine, line.index);
}

function getLineNodes(walls: FloorWalls, line: WallLine): GraphNode[] {
  const spans = getLineSpans(walls, line);
  return [...spans, getEndEdge(spans, 'end')].map((edge) => edge.origin);
}

/** A wall that continues a moving wall, with no third wall at the joint to slide along, moves with it. */
function collectMovingLines(walls: FloorWalls, wallIds: readonly string[]): Set<WallLine> {
  const lines = new Set(wallIds.map((wallId) => getWallLine(walls, wallId)));
  for (const line of lines) {
    for (const end of WALL_ENDS) {
      const [sibling, ...others] = getSiblingEdges(getEndEdge(getLineSpans(walls, line), end));
      if (sibling && others.length === 0 && areParallel(sibling.direction, line.direction)) lines.add(sibling.line);
    }
  }
  return lines;
}

function getTargetSegment({ vector }: Translation, { start, end }: WallLine): Segment {
  return { start: addPoints(start, vector), end: addPoints(end, vector) };
}

function isAhead({ vector }: Translation, edge: HalfEdge): boolean {
  return getDotProduct(edge.direction, vector) > 0;
}

function getTransverseEdges(node: GraphNode, line: WallLine): HalfEdge[] {
  return node.edges.filter((edge) => !areParallel(edge.direction, line.direction));
}

/** Returns the point nearest to `ray.end` at which the ray from `ray.start` meets a wall, at least a wall's length away. */
function findNearestCrossing(walls: FloorWalls, ray: Segment): Point | undefined {
  const direction = getSegmentDirection(ray);
  const crossings = getWallLines(walls).flatMap((line) => {
    const crossing = areParallel(line.direction, direction) ? null : intersectLines(ray, line);
    const isOnWall = crossing && getDistanceToSegment(crossing, line) <= JUNCTION_TOLERANCE_M;
    return isOnWall && getOffsetAlongSegment(crossing, ray) >= MIN_WALL_LENGTH_M ? crossing : [];
  });
  return findMinBy(crossings, (crossing) => getDistance(crossing, ray.end));
}

/** Returns the move that lengthens the straight run of walls from `guide` onward, if `point` lies past its end. */
function getGuideMoves(walls: FloorWalls, guide: HalfEdge, point: Point): EndMove[] {
  const { twin, direction } = guide;
  if (getDotProduct(subtractPoints(point, twin.start), direction) <= 0) return [];
  const continuation = getSiblingEdges(twin).find(
    (edge) => areParallel(edge.direction, direction) && getDotProduct(edge.direction, direction) > 0,
  );
  return continuation ? getGuideMoves(walls, continuation, point) : createEndMoves(walls, twin, point);
}

/** Returns the moves for the moving wall's end that `edge` leaves. The end slides along the wall that it meets. */
function getSlidingMoves(translation: Translation, edge: HalfEdge): EndMove[] {
  const { walls, vector } = translation;
  const transverseEdges = getTransverseEdges(edge.origin, edge.line);
  const edgesAhead = transverseEdges.filter((other) => isAhead(translation, other));
  const guide = findMinBy(
    edgesAhead.length > 0 ? edgesAhead : transverseEdges,
    (other) => -getDotProduct(other.direction, edge.direction),
  );
  const target = getTargetSegment(translation, edge.line);
  const point = guide && intersectLines(target, guide.line);
  if (!point) return createEndMoves(walls, edge, addPoints(edge.start, vector));

  // Past a corner of the footprint, the end moves on to the nearest wall across its line.
  if (guide.line.outerSide && getDistanceToSegment(point, guide.line) > JUNCTION_TOLERANCE_M) {
    const ray = { start: offsetPoint(point, edge.direction, edge.line.lengthM), end: point };
    return createEndMoves(walls, edge, findNearestCrossing(walls, ray) ?? point);
  }
  return [...createEndMoves(walls, edge, point), ...(edgesAhead.length > 0 ? getGuideMoves(walls, guide, point) : [])];
}

/** Returns the moves that keep the walls ending at `node` joined to the moving `line`, and to the walls that stay. */
function getAttachedMoves(translation: Translation, line: WallLine, node: GraphNode): EndMove[] {
  const { walls, movingLines } = translation;
  const graph = getWallGraph(walls);
  const transverseEdges = getTransverseEdges(node, line);
  const isFixed = (edge: HalfEdge) =>
    !movingLines.has(edge.line) &&
    (edge.line.outerSide !== null || !transverseEdges.includes(edge) || !findEndAtOrigin(graph, edge));
  if (node.edges.some(isFixed) && transverseEdges.some((edge) => isAhead(translation, edge))) return [];

  return transverseEdges.flatMap((edge) => {
    const point = intersectLines(getTargetSegment(translation, line), edge.line);
    if (!point) return [];
    // A wall shortens only as far as its next junction, where another wall still needs it.
    const { twin } = edge;
    const isPastJunction =
      getDotProduct(subtractPoints(point, twin.start), edge.direction) > 0 && !findEndAtOrigin(graph, twin);
    const isLimited = isPastJunction && !hasContinuation(edge, transverseEdges);
    return createEndMoves(walls, edge, isLimited ? twin.start : point);
  });
}

/** True when `line` would pass over another interior wall on its way to `target`. */
function isPathBlocked({ walls, movingLines }: Translation, line: WallLine, target: Segment): boolean {
  const path = [line.start, line.end, target.end, target.start];
  const bounds = getBounds(path);
  const attachedLines = new Set(getLineNodes(walls, line).flatMap((node) => node.edges.map((edge) => edge.line)));
  return getWallLines(walls).some((other) => {
    if (
      other.outerSide ||
      movingLines.has(other) ||
      attachedLines.has(other) ||
      !doBoundsIntersect(bounds, other.bounds)
    )
      return false;
    const locations = splitSegmentByPolygon(other, path).map((part) => part.location);
    return (
      locations.includes('inside') && (areParallel(other.direction, line.direction) || !locations.includes('outside'))
    );
  });
}

/** Removes each step between two parallel walls that the move has closed, unless it holds an opening. */
function removeCollapsedWalls({ walls, movingLines }: Translation, movedWalls: FloorWalls): FloorWalls {
  const isStep = (line: WallLine) =>
    !movingLines.has(line) && getLineNodes(walls, line).every((node) => node.edges.length > 1);
  return movedWalls.interiorWalls
    .filter((wall) => getWallLength(wall) <= JUNCTION_TOLERANCE_M && getWallOpenings(walls, wall).length === 0)
    .filter((wall) => isStep(getWallLine(walls, wall.id)))
    .reduce((draft, wall) => removeWall(draft, wall.id), movedWalls);
}

/** Moves collinear interior walls sideways by `vector`, and stretches the walls attached to them. */
export function translateWalls(
  walls: FloorWalls,
  wallIds: readonly string[],
  vector: Point,
): FloorWalls | CommandFailure {
  if (!isWithinCoordinateLimit(vector)) return rejectEdit('wallOutsideFootprint');
  const movingLines = collectMovingLines(walls, wallIds);
  const translation = { walls, movingLines, vector };
  const moves = [...movingLines].flatMap((line) => [
    ...WALL_ENDS.flatMap((end) => getSlidingMoves(translation, getEndEdge(getLineSpans(walls, line), end))),
    ...getLineNodes(walls, line).flatMap((node) => getAttachedMoves(translation, line, node)),
  ]);
  const movedWalls = removeCollapsedWalls(translation, moveWallEnds(walls, moves));
  const extentFailure = validateWallExtents(movedWalls);
  if (extentFailure) return extentFailure;

  const movedWallIds = new Set(moves.map((move) => move.wallId));
  for (const wall of movedWalls.interiorWalls.filter(({ id }) => movedWallIds.has(id))) {
    const line = getWallLine(walls, wall.id);
    const segment = getWallSegment(wall);
    const isReversed = getDotProduct(subtractPoints(segment.end, segment.start), line.direction) < 0;
    if (isReversed || (movingLines.has(line) && isPathBlocked(translation, line, segment)))
      return rejectEdit('wallBlocked');
  }
  if (findDetachedEnds(walls, movedWalls).length === 0) return movedWalls;
  return validateWalls(movedWalls, movedWallIds) ?? rejectEdit('wallDetached');
}
