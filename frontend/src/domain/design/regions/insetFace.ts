import type { Point, Polygon } from '@/types/entities';

import { getFaceCorner, getFacePoint } from './faceCorner';
import type { Cycle, Face } from './traceFaces';
import type { HalfEdge } from './wallGraph';
import { JUNCTION_TOLERANCE_M } from './wallLines';
import { getCyclicItem } from '../../collections';
import { getBounds } from '../../geometry/bounds';
import { splitAtNarrowParts, subtractPolygons } from '../../geometry/clipping';
import { forEachNearbyPair } from '../../geometry/nearbyPairs';
import { getCrossProduct, getDotProduct, TOLERANCE_M } from '../../geometry/point';
import { intersectSegments } from '../../geometry/segment';
import { simplifyRing } from '../../geometry/simplifyRing';

/** True when the wall face of `edge` runs straight on into the next one. */
function isStraightRun({ line, direction, next, twin }: HalfEdge): boolean {
  if (next === twin || next.line.faceOffsetM !== line.faceOffsetM) return false;
  return next.line === line || getCrossProduct(direction, next.direction) === 0;
}

/** Moves `cycle` onto the wall faces. Returns null when that reverses an edge, because other walls cover it. */
function offsetCycle(cycle: Cycle): Polygon | null {
  const edges = cycle.edges.filter((edge) => !isStraightRun(edge));
  const corners = edges.map(getFaceCorner);
  const ring: Point[] = [];
  let start = corners.at(-1)?.at(-1);
  for (const [index, { direction }] of edges.entries()) {
    const corner = getCyclicItem(corners, index);
    const end = corner[0];
    if (!start || !end || (end.x - start.x) * direction.x + (end.y - start.y) * direction.y < -TOLERANCE_M) return null;
    ring.push(...corner);
    start = corner.at(-1);
  }
  return simplifyRing(ring);
}

function isConvex({ edges }: Cycle): boolean {
  return edges.every((edge) => edge.next !== edge.twin && getCrossProduct(edge.direction, edge.next.direction) >= 0);
}

function doRingsTouch(rings: readonly Polygon[]): boolean {
  const edges = rings.flatMap((ring) =>
    ring.map((start, index) => {
      const end = getCyclicItem(ring, index + 1);
      return { start, end, bounds: getBounds([start, end]) };
    }),
  );
  let isTouching = false;
  forEachNearbyPair(edges, TOLERANCE_M, (a, b) => {
    const areAdjacent = a.end === b.start || b.end === a.start;
    isTouching ||= !areAdjacent && intersectSegments(a, b) !== null;
  });
  return isTouching;
}

/** The solid of the span of `edge`, and the wedge that mitres it to the next span. */
function getEdgeSolids(edge: HalfEdge): Polygon[] {
  const { start, twin, next } = edge;
  const faceEnd = getFacePoint(edge, twin.start, 0);
  const span = [getFacePoint(edge, start, 0), faceEnd, getFacePoint(twin, twin.start, 0), getFacePoint(twin, start, 0)];
  const isAcuteInsideCorner =
    getCrossProduct(edge.direction, next.direction) > 0 && getDotProduct(edge.direction, next.direction) < 0;
  if (isAcuteInsideCorner) return [span];
  return [span, [twin.start, faceEnd, ...getFaceCorner(edge), getFacePoint(next, next.start, 0)]];
}

/**
 * Returns the pieces of floor that remain of `face` between the wall faces, each as its outer ring and then its holes.
 * Where wall solids touch away from a junction, the offset rings cross, and clipping resolves them.
 */
export function insetFace({ boundary, islands }: Face): Polygon[][] {
  const cycles = [boundary, ...islands];
  const rings = cycles.map(offsetCycle);
  const canTouch = islands.length > 0 || !isConvex(boundary);
  if (rings.every((ring) => ring !== null) && !(canTouch && doRingsTouch(rings))) return [rings];

  const solids = cycles.flatMap((cycle) => cycle.edges.flatMap(getEdgeSolids));
  const floor = subtractPolygons([boundary.polygon], [...islands.map((island) => island.polygon), ...solids]);
  return splitAtNarrowParts(floor, JUNCTION_TOLERANCE_M).map((piece) => piece.map(simplifyRing));
}
