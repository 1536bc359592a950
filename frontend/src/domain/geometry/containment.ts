import type { Point, Polygon } from '@/types/entities';

import { doBoundsIntersect, expandBounds, getBounds, getSegmentBounds } from './bounds';
import { TOLERANCE_M } from './point';
import { getEdges, isPointInPolygon } from './polygon';
import {
  getDistanceToSegment,
  getOffsetAlongSegment,
  getPointAtOffset,
  getSegmentLength,
  intersectSegments,
  type Segment,
} from './segment';
import { findMaxBy } from '../collections';

type Location = 'inside' | 'boundary' | 'outside';

export interface SegmentPart extends Segment {
  readonly location: Location;
}

function locatePoint(point: Point, polygon: Polygon, edges: readonly Segment[]): Location {
  if (edges.some((edge) => getDistanceToSegment(point, edge) <= TOLERANCE_M)) return 'boundary';
  return isPointInPolygon(point, polygon) ? 'inside' : 'outside';
}

/** Cuts `segment` wherever it crosses, joins or leaves the boundary of `polygon`, and returns the parts in order. */
export function splitSegmentByPolygon(segment: Segment, polygon: Polygon): SegmentPart[] {
  const bounds = expandBounds(getSegmentBounds(segment.start, segment.end), TOLERANCE_M);
  const edges = getEdges(polygon).filter(({ start, end }) => doBoundsIntersect(bounds, getSegmentBounds(start, end)));
  const offsetsM = [getSegmentLength(segment)];
  for (const edge of edges) {
    const crossing = intersectSegments(segment, edge);
    if (crossing) offsetsM.push(getOffsetAlongSegment(crossing, segment));
    if (getDistanceToSegment(edge.start, segment) <= TOLERANCE_M)
      offsetsM.push(getOffsetAlongSegment(edge.start, segment));
  }

  const parts: SegmentPart[] = [];
  let startM = 0;
  for (const endM of offsetsM.sort((a, b) => a - b)) {
    if (endM - startM <= TOLERANCE_M) continue;
    const location = locatePoint(getPointAtOffset(segment, (startM + endM) / 2), polygon, edges);
    const continuedPart = parts.at(-1)?.location === location ? parts.pop() : undefined;
    parts.push({
      start: continuedPart?.start ?? getPointAtOffset(segment, startM),
      end: getPointAtOffset(segment, endM),
      location,
    });
    startM = endM;
  }
  return parts;
}

/** Returns the longest part of `segment` that is inside `polygon`. */
export function findLongestChord(segment: Segment, polygon: Polygon): Segment | undefined {
  const chords = splitSegmentByPolygon(segment, polygon).filter((part) => part.location === 'inside');
  return findMaxBy(chords, (chord) => getSegmentLength(chord));
}

function locateBoundary(subject: Polygon, polygon: Polygon): Location[] {
  return getEdges(subject).flatMap((edge) => splitSegmentByPolygon(edge, polygon).map((part) => part.location));
}

/** `inner` may touch the boundary of `outer`. Edges are tested too, because one can cross a concave notch. */
export function isPolygonInside(inner: Polygon, outer: Polygon): boolean {
  const outerEdges = getEdges(outer);
  return (
    inner.every((vertex) => locatePoint(vertex, outer, outerEdges) !== 'outside') &&
    !locateBoundary(inner, outer).includes('outside')
  );
}

/** Polygons that only touch do not overlap. */
export function doPolygonsOverlap(a: Polygon, b: Polygon): boolean {
  if (!doBoundsIntersect(expandBounds(getBounds(a), -TOLERANCE_M), getBounds(b))) return false;
  const locations = locateBoundary(a, b);
  const areIdentical = locations.every((location) => location === 'boundary');
  return areIdentical || locations.includes('inside') || locateBoundary(b, a).includes('inside');
}
