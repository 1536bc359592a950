import { ShapeUtils } from 'three/src/extras/ShapeUtils.js';
import { Vector2 } from 'three/src/math/Vector2.js';

import type { Point, Polygon } from '@/types/entities';

import type { MeshBuilder } from './MeshBuilder';
import { DOWN, type EdgeDistances, liftPoint, type Material, UP } from './sceneMesh';
import type { Interval } from '../../geometry/interval';
import { getEdges, groupRings } from '../../geometry/polygon';
import { getSegmentNormal, getStrip, reverseSegment, type Segment } from '../../geometry/segment';

// In every `rings` parameter, outer rings run clockwise on the plan and holes run anticlockwise.

type GetEdgeDistances = (point: Point, heightM: number) => EdgeDistances;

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
  const normal = liftPoint(getSegmentNormal(segment), 0);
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
  for (const face of groupRings(rings)) {
    const contour = convertToContour(face.polygon);
    const holes = face.holes.map(convertToContour);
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
