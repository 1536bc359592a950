import type { Polygon } from '@/types/entities';

import { isSamePoint, TOLERANCE_M } from './point';
import { getEdge, getEdges } from './polygon';
import { getDistanceToSegment, intersectSegments, type Segment } from './segment';

export type PolygonDefect =
  | { readonly kind: 'repeatedVertex'; readonly vertexIndexes: readonly [number, number] }
  | { readonly kind: 'spike'; readonly vertexIndex: number }
  | { readonly kind: 'selfIntersection'; readonly edgeIndexes: readonly [number, number] };

/** A spike is a vertex at which the boundary doubles back along itself. */
function isSpike(incoming: Segment, outgoing: Segment): boolean {
  return (
    getDistanceToSegment(outgoing.end, incoming) <= TOLERANCE_M ||
    getDistanceToSegment(incoming.start, outgoing) <= TOLERANCE_M
  );
}

/** Returns the first reason why `polygon`, of three or more vertices, is not simple, or null when it is. */
export function findPolygonDefect(polygon: Polygon): PolygonDefect | null {
  for (const [index, vertex] of polygon.entries()) {
    const firstIndex = polygon.findIndex((other) => isSamePoint(other, vertex));
    if (firstIndex < index) return { kind: 'repeatedVertex', vertexIndexes: [firstIndex, index] };
  }

  const edges = getEdges(polygon);
  const vertexIndex = edges.findIndex((edge, index) => isSpike(getEdge(polygon, index - 1), edge));
  if (vertexIndex >= 0) return { kind: 'spike', vertexIndex };

  for (const [index, edge] of edges.entries()) {
    const endIndex = index === 0 ? edges.length - 1 : edges.length;
    for (let otherIndex = index + 2; otherIndex < endIndex; otherIndex += 1) {
      if (intersectSegments(edge, getEdge(polygon, otherIndex))) {
        return { kind: 'selfIntersection', edgeIndexes: [index, otherIndex] };
      }
    }
  }
  return null;
}
