import type { Point, Polygon } from '@/types/entities';

import { getFaceCorner, getFacePoint, getMiterExtension } from './faceCorner';
import type { Cycle, Face } from './traceFaces';
import type { HalfEdge } from './wallGraph';
import { JUNCTION_TOLERANCE_M } from './wallLines';
import { getCyclicItem } from '../../collections';
import { getSegmentBounds } from '../../geometry/bounds';
import { splitAtNarrowParts, subtractPolygons } from '../../geometry/clipping';
import { forEachNearbyPair } from '../../geometry/nearbyPairs';
import { getCrossProduct, getDotProduct, TOLERANCE_M } from '../../geometry/point';
import { intersectSegments } from '../../geometry/segment';
import { simplifyRing } from '../../geometry/simplifyRing';
import { INTERIOR_WALL_THICKNESS_M } from '../constants';

/** True when the wall face of `edge` runs straight on into the next one. */
function isStraightRun({ line, direction, next, twin }: HalfEdge): boolean {
  if (next === twin || next.line.faceOffsetM !== line.faceOffsetM) return false;
  return next.line === line || getCrossProduct(direction, next.direction) === 0;
}

function isOutsideCorner({ direction, next }: HalfEdge): boolean {
  return getCrossProduct(direction, next.direction) < 0;
}

/** True when the face of `edge`, from `start` to `end`, runs backwards because other walls cover all of it. */
function isFaceCovered(edge: HalfEdge, start: Point, end: Point): boolean {
  const lengthM = (end.x - start.x) * edge.direction.x + (end.y - start.y) * edge.direction.y;
  if (lengthM >= -TOLERANCE_M) return false;
  // Where a wall overhangs an outside corner of the exterior wall, the backward part is that wall's flat end.
  const canBeWallEnd = edge.line.outerSide && (isOutsideCorner(edge) || isOutsideCorner(edge.previous));
  return !canBeWallEnd || lengthM < -INTERIOR_WALL_THICKNESS_M / 2;
}

/** Moves `cycle` onto the wall faces. Returns null when other walls cover one of those faces. */
function offsetCycle(cycle: Cycle): Polygon | null {
  const edges = cycle.edges.filter((edge) => !isStraightRun(edge));
  const ring: Point[] = [];
  for (const edge of edges) {
    const extensionM = getMiterExtension(edge);
    const start = ring.at(-1);
    const end = getFacePoint(edge, edge.twin.start, extensionM ?? 0);
    if (start && isFaceCovered(edge, start, end)) return null;
    ring.push(end);
    if (extensionM === null) ring.push(getFacePoint(edge.next, edge.next.start, 0));
  }
  return isFaceCovered(getCyclicItem(edges, 0), getCyclicItem(ring, -1), getCyclicItem(ring, 0))
    ? null
    : simplifyRing(ring);
}

function isConvex({ edges }: Cycle): boolean {
  return edges.every((edge) => edge.next !== edge.twin && !isOutsideCorner(edge));
}

function doRingsTouch(rings: readonly Polygon[]): boolean {
  const edges = rings.flatMap((ring) =>
    ring.map((start, index) => {
      const end = getCyclicItem(ring, index + 1);
      return { start, end, bounds: getSegmentBounds(start, end) };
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
