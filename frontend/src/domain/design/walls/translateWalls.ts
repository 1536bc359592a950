import type { Point } from '@/types/entities';

import {
  findEndAtOrigin,
  findLinesNear,
  type FloorWalls,
  getEndEdge,
  getLineWall,
  getWallGraph,
  getWallLine,
  getWallLines,
  WALL_ENDS,
} from './floorWalls';
import { findDetachedEnds, getSiblingEdges, hasContinuation } from './junctions';
import { areParallel, isWithinCoordinateLimit } from './limits';
import { validateWallExtents } from './validateWalls';
import { type EndMove, moveWallEnds, removeWall } from './wallEdits';
import { findMinBy, getCyclicItem } from '../../collections';
import { doBoundsIntersect, getBounds } from '../../geometry/bounds';
import { splitSegmentByPolygon } from '../../geometry/containment';
import { addPoints, getDistance, getDotProduct, subtractPoints } from '../../geometry/point';
import { getDistanceToSegment, intersectLines, type Segment } from '../../geometry/segment';
import { type CommandFailure, rejectEdit } from '../commandResult';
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

/** Returns the new position of the moving wall's end that `edge` leaves. It slides along the wall that it meets. */
function getSlidingEnd(translation: Translation, edge: HalfEdge): Point {
  const transverseEdges = getTransverseEdges(edge.origin, edge.line);
  const edgesAhead = transverseEdges.filter((other) => isAhead(translation, other));
  const guide = findMinBy(
    edgesAhead.length > 0 ? edgesAhead : transverseEdges,
    (other) => -getDotProduct(other.direction, edge.direction),
  );
  const target = getTargetSegment(translation, edge.line);
  const point = (guide && intersectLines(target, guide.line)) ?? addPoints(edge.start, translation.vector);
  if (!guide?.line.outerSide || getDistanceToSegment(point, guide.line) <= JUNCTION_TOLERANCE_M) return point;

  // Past a corner of the footprint, the end moves on to the nearest wall across its line.
  const crossings = getWallLines(translation.walls).flatMap((line) => {
    const crossing = areParallel(line.direction, edge.direction) ? null : intersectLines(target, line);
    return crossing && getDistanceToSegment(crossing, line) <= JUNCTION_TOLERANCE_M ? crossing : [];
  });
  return findMinBy(crossings, (crossing) => getDistance(crossing, point)) ?? point;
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
    const end = findEndAtOrigin(graph, edge);
    const point = intersectLines(getTargetSegment(translation, line), edge.line);
    if (!end || !point || edge.line.outerSide) return [];
    // A wall shortens only as far as its next junction, where another wall still needs it.
    const { twin } = edge;
    const isPastJunction =
      getDotProduct(subtractPoints(point, twin.start), edge.direction) > 0 && !findEndAtOrigin(graph, twin);
    const isLimited = isPastJunction && !hasContinuation(edge, transverseEdges);
    return { wallId: getLineWall(walls, edge.line).id, end, point: isLimited ? twin.start : point };
  });
}

/** True when `line` would pass over another interior wall on its way to `target`. */
function isPathBlocked({ walls, movingLines }: Translation, line: WallLine, target: Segment): boolean {
  const path = [line.start, line.end, target.end, target.start];
  const bounds = getBounds(path);
  const attachedLines = new Set(getLineNodes(walls, line).flatMap((node) => node.edges.map((edge) => edge.line)));
  return findLinesNear(walls, path, 0).some((other) => {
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
function removeCollapsedWalls(before: FloorWalls, after: FloorWalls): FloorWalls {
  return after.interiorWalls
    .filter((wall) => getWallLength(wall) <= JUNCTION_TOLERANCE_M && getWallOpenings(before, wall).length === 0)
    .filter((wall) => getLineNodes(before, getWallLine(before, wall.id)).every((node) => node.edges.length > 1))
    .reduce((walls, wall) => removeWall(walls, wall.id), after);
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
    ...WALL_ENDS.map((end) => ({
      wallId: getLineWall(walls, line).id,
      end,
      point: getSlidingEnd(translation, getEndEdge(getLineSpans(walls, line), end)),
    })),
    ...getLineNodes(walls, line).flatMap((node) => getAttachedMoves(translation, line, node)),
  ]);
  const movedWalls = removeCollapsedWalls(walls, moveWallEnds(walls, moves));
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
  return findDetachedEnds(walls, movedWalls).length > 0 ? rejectEdit('wallDetached') : movedWalls;
}
