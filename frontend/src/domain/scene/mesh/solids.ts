import { ShapeUtils, Vector2 } from 'three';

import type { Point, Polygon } from '@/types/entities';

import type { MeshBuilder } from './MeshBuilder';
import { DOWN, type EdgeDistances, liftPoint, type Material, UP } from './sceneMesh';
import { findMinBy, getCyclicItem, groupBy } from '../../collections';
import type { Interval } from '../../drawing/items/parts';
import { getDirection, getRightNormal } from '../../geometry/point';
import { getEdges, getSignedArea, isPointInPolygon } from '../../geometry/polygon';
import { getPointAtOffset, offsetSegment, type Segment } from '../../geometry/segment';

// In every `rings` parameter, outer rings run clockwise on the plan and holes run anticlockwise.

type GetEdgeDistances = (point: Point, heightM: number) => EdgeDistances;

export function reverseSegment({ start, end }: Segment): Segment {
  return { start: end, end: start };
}

export function sliceSegment(segment: Segment, [startM, endM]: Interval): Segment {
  return { start: getPointAtOffset(segment, startM), end: getPointAtOffset(segment, endM) };
}

export function reverseRing<T>(ring: readonly T[]): T[] {
  return [...ring].reverse();
}

export function orientClockwise(polygon: Polygon): Polygon {
  return getSignedArea(polygon) < 0 ? reverseRing(polygon) : polygon;
}

export function getFaceNormal({ start, end }: Segment): Point {
  return getRightNormal(getDirection(start, end));
}

/** The clockwise rectangle between two distances to the right of `segment`. */
export function getStrip(segment: Segment, [nearM, farM]: Interval): Polygon {
  const near = offsetSegment(segment, nearM);
  const far = offsetSegment(segment, farM);
  return [near.start, near.end, far.end, far.start];
}

/** Its front is on the right of `segment`. */
export function addVerticalFace(
  builder: MeshBuilder,
  material: Material,
  segment: Segment,
  heights: Interval,
  getEdgeDistances?: GetEdgeDistances,
): void {
  const bottomM = heights[0];
  const topM = Math.min(heights[1], builder.cutM);
  if (topM <= bottomM) return;
  const normal = liftPoint(getFaceNormal(segment), 0);
  const createVertex = (point: Point, heightM: number) => ({
    position: liftPoint(point, heightM),
    normal,
    edgeDistances: getEdgeDistances?.(point, heightM),
  });
  builder.addConvexFace(material, [
    createVertex(segment.start, bottomM),
    createVertex(segment.end, bottomM),
    createVertex(segment.end, topM),
    createVertex(segment.start, topM),
  ]);
}

function convertToContour(ring: Polygon): Vector2[] {
  return ring.map(({ x, y }) => new Vector2(x, y));
}

export function addHorizontalFace(
  builder: MeshBuilder,
  material: Material,
  rings: readonly Polygon[],
  heightM: number,
  normal = UP,
  getEdgeDistances?: GetEdgeDistances,
): void {
  if (heightM > builder.cutM) return;
  const outerRings = rings.filter((ring) => getSignedArea(ring) > 0);
  const findOuterRing = (hole: Polygon) =>
    findMinBy(
      outerRings.filter((ring) => isPointInPolygon(getCyclicItem(hole, 0), ring)),
      getSignedArea,
    );
  const holesByRing = groupBy(
    rings.filter((ring) => getSignedArea(ring) < 0),
    findOuterRing,
  );
  for (const ring of outerRings) {
    const contour = convertToContour(ring);
    const holes = (holesByRing.get(ring) ?? []).map(convertToContour);
    const indexes = ShapeUtils.triangulateShape(contour, holes).flat();
    const vertices = contour.concat(...holes).map((point) => ({
      position: liftPoint(point, heightM),
      normal,
      edgeDistances: getEdgeDistances?.(point, heightM),
    }));
    builder.addTriangles(material, vertices, normal === UP ? indexes.reverse() : indexes);
  }
}

export function addSides(builder: MeshBuilder, material: Material, rings: readonly Polygon[], heights: Interval): void {
  for (const edge of rings.flatMap(getEdges)) addVerticalFace(builder, material, reverseSegment(edge), heights);
}

export function addPrism(builder: MeshBuilder, material: Material, rings: readonly Polygon[], heights: Interval): void {
  addSides(builder, material, rings, heights);
  addHorizontalFace(builder, material, rings, heights[0], DOWN);
  addHorizontalFace(builder, material, rings, heights[1], UP);
}

/** A box along `segment`, between the distances `depths` to its right. Unlike a prism, it needs no triangulation. */
export function addBox(
  builder: MeshBuilder,
  material: Material,
  segment: Segment,
  depths: Interval,
  heights: Interval,
): void {
  const topM = Math.min(heights[1], builder.cutM);
  if (topM <= heights[0]) return;
  const ring = getStrip(segment, depths);
  const bottomFace = ring.map((point) => ({ position: liftPoint(point, heights[0]), normal: DOWN }));
  const topFace = ring.map((point) => ({ position: liftPoint(point, topM), normal: UP })).reverse();
  addSides(builder, material, [ring], heights);
  builder.addConvexFace(material, bottomFace);
  builder.addConvexFace(material, topFace);
}
