import type { Polygon } from '@/types/entities';

import type { HalfEdge, WallGraph } from './wallGraph';
import { findMinBy, getCyclicItem } from '../../collections';
import { getBounds } from '../../geometry/bounds';
import { getSignedArea, isPointInPolygon } from '../../geometry/polygon';
import { createSpatialIndex } from '../../geometry/spatialIndex';

export interface Cycle {
  readonly edges: readonly HalfEdge[];
  /** The origin of each edge. */
  readonly polygon: Polygon;
  readonly signedAreaM2: number;
}

/** A face of the wall graph: floor, with the halves of the interior walls around it. */
export interface Face {
  readonly boundary: Cycle;
  /** The cycles around groups of walls that are not connected to the boundary. */
  readonly islands: Cycle[];
}

/** The cycle around a tree of walls has no area, apart from floating-point error. */
const MIN_FACE_AREA_M2 = 1e-6;

function traceCycle(firstEdge: HalfEdge, visitedEdges: Set<HalfEdge>): Cycle {
  const edges: HalfEdge[] = [];
  let edge = firstEdge;
  do {
    visitedEdges.add(edge);
    edges.push(edge);
    edge = edge.next;
  } while (edge !== firstEdge);
  // One point for each node, so that the two sides of a wall cancel exactly.
  const polygon = edges.map(({ origin, start }) => origin.edges[0]?.start ?? start);
  return { edges, polygon, signedAreaM2: getSignedArea(polygon) };
}

function assignIslands(faces: readonly Face[], islands: readonly Cycle[]): void {
  const index = createSpatialIndex(faces, (face) => getBounds(face.boundary.polygon));
  for (const island of islands) {
    const point = getCyclicItem(island.polygon, 0);
    // The area test excludes the faces inside the island, on whose boundary `point` can lie.
    const enclosingFaces = index
      .findAtPoint(point)
      .filter(
        ({ boundary }) =>
          boundary.signedAreaM2 + island.signedAreaM2 > MIN_FACE_AREA_M2 && isPointInPolygon(point, boundary.polygon),
      );
    findMinBy(enclosingFaces, (face) => face.boundary.signedAreaM2)?.islands.push(island);
  }
}

/** Returns the faces of `graph` that lie inside the exterior walls. */
export function traceFaces(graph: WallGraph): Face[] {
  const visitedEdges = new Set<HalfEdge>();
  const faces: Face[] = [];
  const islands: Cycle[] = [];
  const visitEdge = (edge: HalfEdge) => {
    if (edge.isOutside || visitedEdges.has(edge)) return;
    const cycle = traceCycle(edge, visitedEdges);
    if (cycle.edges.some(({ isOutside }) => isOutside)) return;
    if (cycle.signedAreaM2 > MIN_FACE_AREA_M2) faces.push({ boundary: cycle, islands: [] });
    else islands.push(cycle);
  };
  for (const spans of graph.spansByLine) {
    for (const span of spans) {
      visitEdge(span);
      visitEdge(span.twin);
    }
  }
  if (islands.length > 0) assignIslands(faces, islands);
  return faces;
}
