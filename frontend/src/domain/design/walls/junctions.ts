import type { Point } from '@/types/entities';

import {
  findEndAtOrigin,
  type FloorWalls,
  getEndEdge,
  getLineWall,
  getWallGraph,
  getWallLine,
  getWallSpans,
  type WallEnd,
} from './floorWalls';
import { findFreeEnds, type FreeEnd, isEndFree } from './joinWalls';
import { areParallel } from './limits';
import type { EndMove } from './wallEdits';
import type { HalfEdge } from '../regions/wallGraph';

/** Returns the other half-edges that leave the origin of `edge`. */
export function getSiblingEdges(edge: HalfEdge): HalfEdge[] {
  return edge.origin.edges.filter((other) => other !== edge);
}

/** True when one of `edges`, which leave the same node, carries `edge` straight on through that node. */
export function hasContinuation(edge: HalfEdge, edges: readonly HalfEdge[]): boolean {
  return edges.some((other) => other !== edge && areParallel(other.direction, edge.direction));
}

/** Returns the ends that are joined in `before` and free in `after`. Every wall of `after` must be in `before`. */
export function findDetachedEnds(before: FloorWalls, after: FloorWalls): FreeEnd[] {
  return findFreeEnds(after).filter(({ wallId, end }) => !isEndFree(before, getWallLine(before, wallId), end));
}

/** Returns the half-edges of the walls that move with the given end: all that meet in a corner, but not the wall that a T-junction ends on. */
export function getCornerEdges(walls: FloorWalls, wallId: string, end: WallEnd): HalfEdge[] {
  const edge = getEndEdge(getWallSpans(walls, wallId), end);
  const siblings = getSiblingEdges(edge);
  const endsOnWall = siblings.some((sibling) => sibling.line.outerSide || hasContinuation(sibling, siblings));
  return endsOnWall ? [edge] : [edge, ...siblings];
}

/** Returns the move to `point` of the end that `edge` leaves. There is none for an exterior wall or one that passes through. */
export function createEndMoves(walls: FloorWalls, edge: HalfEdge, point: Point | null): EndMove[] {
  const end = findEndAtOrigin(getWallGraph(walls), edge);
  return end && point && !edge.line.outerSide ? [{ wallId: getLineWall(walls, edge.line).id, end, point }] : [];
}
