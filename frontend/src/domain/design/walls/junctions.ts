import { type FloorWalls, getWallLine } from './floorWalls';
import { findFreeEnds, type FreeEnd, isEndFree } from './joinWalls';
import { areParallel } from './limits';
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
