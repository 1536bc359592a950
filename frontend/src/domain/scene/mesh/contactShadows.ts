import type { Point, Polygon } from '@/types/entities';

import type { MeshBuilder } from './MeshBuilder';
import { type EdgeDistances, type Material, UP, type Vector } from './sceneMesh';
import { addHorizontalFace } from './solids';
import { mixColors } from '../../drawing/color';
import { doBoundsIntersect, getBounds } from '../../geometry/bounds';
import { intersectPolygons, subtractPolygons } from '../../geometry/clipping';
import { addPoints, getCrossProduct, getDirection, offsetPoint, ORIGIN } from '../../geometry/point';
import { getEdge, getEdges, isPointInPolygon, isPointOnBoundary, reverseRing } from '../../geometry/polygon';
import { getDistanceToSegment, getSegmentNormal, getStrip, type Segment } from '../../geometry/segment';

interface ShadowOptions {
  /** The height of the face that the shadow lies on. */
  readonly heightM: number;
  readonly widthM: number;
  readonly opacity: number;
  readonly normal?: Vector;
  /** The shadow stays inside `boundary` and outside `voids`. */
  readonly boundary?: Polygon;
  readonly voids?: readonly Polygon[];
}

const FACE_GAP_M = 0.004;

/** In a contact shadow, the grey level is the opacity and the first edge distance is the ratio by which it has faded. */
function addShadowFace(
  builder: MeshBuilder,
  polygon: Polygon,
  { heightM, opacity, normal = UP, boundary, voids = [] }: ShadowOptions,
  getFadeRatio: (point: Point) => number,
): void {
  let rings = [polygon];
  if (boundary && !polygon.every((point) => isPointInPolygon(point, boundary) || isPointOnBoundary(point, boundary))) {
    rings = intersectPolygons(rings, [boundary]);
  }
  if (voids.some((hole) => doBoundsIntersect(getBounds(hole), getBounds(polygon)))) {
    rings = subtractPolygons(rings, voids);
  }
  const material: Material = { shading: 'contactShadow', color: mixColors('#000000', '#FFFFFF', opacity) };
  const getEdgeDistances = (point: Point): EdgeDistances => [getFadeRatio(point), 0, 0, 0];
  addHorizontalFace(builder, material, rings, heightM + normal[1] * FACE_GAP_M, normal, getEdgeDistances);
}

/** Fills the gap that the strips of two edges leave at a corner that turns left. */
function getCornerWedge(edge: Segment, nextEdge: Segment, widthM: number): Polygon | null {
  const normal = getSegmentNormal(edge);
  const nextNormal = getSegmentNormal(nextEdge);
  if (getCrossProduct(normal, nextNormal) >= 0) return null;
  const bisector = getDirection(ORIGIN, addPoints(normal, nextNormal));
  return [edge.end, ...[nextNormal, bisector, normal].map((direction) => offsetPoint(edge.end, direction, widthM))];
}

/** A soft shadow that fades out to the right of each edge of `ring`. */
export function addEdgeShadow(builder: MeshBuilder, ring: Polygon, options: ShadowOptions): void {
  getEdges(ring).forEach((edge, index) => {
    const getFadeRatio = (point: Point) => getDistanceToSegment(point, edge) / options.widthM;
    addShadowFace(builder, getStrip(edge, [0, options.widthM]), options, getFadeRatio);
    const wedge = getCornerWedge(edge, getEdge(ring, index + 1), options.widthM);
    if (wedge) addShadowFace(builder, wedge, options, getFadeRatio);
  });
}

/** A shadow under the clockwise `polygon` that fades out around it. */
export function addDropShadow(builder: MeshBuilder, polygon: Polygon, options: ShadowOptions): void {
  addShadowFace(builder, polygon, options, () => 0);
  addEdgeShadow(builder, reverseRing(polygon), options);
}
