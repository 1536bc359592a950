import type { Point, Wall } from '@/types/entities';

import { type FloorWalls, getWallSpans } from './floorWalls';
import { getWallFreeIntervals } from './wallSolid';
import { findMinBy } from '../../collections';
import { castRay } from '../../geometry/castRay';
import { offsetPoint, roundPoint, scaleVector } from '../../geometry/point';
import {
  getDistanceToSegment,
  getNearestPointOnSegment,
  getPointAtOffset,
  getSegmentLength,
  getSegmentMidpoint,
  getSegmentNormal,
  type Segment,
} from '../../geometry/segment';
import type { FloorLayout } from '../floorLayout';
import { findRegionAt, getWallCenterLine } from '../layoutQueries';
import { getRegionRings } from '../regions/region';
import { getWallSegment } from '../selectors';

export type WallSide = 'left' | 'right';

const FACE_PROBE_DISTANCE_M = 0.005;
const JUNCTION_MARGIN_M = 0.1;

/** Returns the part of an interior wall between the junctions on both sides of `point`. An exterior wall is one span. */
export function getWallSpan(walls: FloorWalls, wall: Wall, point: Point): Segment {
  const spans = wall.kind === 'exterior' ? [] : getWallSpans(walls, wall.id);
  const segments = spans.map(({ start, twin }) => ({ start: roundPoint(start), end: roundPoint(twin.start) }));
  return findMinBy(segments, (segment) => getDistanceToSegment(point, segment)) ?? getWallSegment(wall);
}

/** Returns the point of the centre line that is nearest to `point` and clear of junctions, by default mid-way along the longest span. */
function getMeasurementPoint(layout: FloorLayout, wall: Wall, point?: Point): Point {
  const centerLine = getWallCenterLine(layout, wall);
  const segments = getWallFreeIntervals(layout, wall, JUNCTION_MARGIN_M).map(({ startM, endM }) => ({
    start: getPointAtOffset(centerLine, startM),
    end: getPointAtOffset(centerLine, endM),
  }));
  const segment =
    findMinBy(segments, (candidate) =>
      point ? getDistanceToSegment(point, candidate) : -getSegmentLength(candidate),
    ) ?? centerLine;
  return point ? getNearestPointOnSegment(point, segment) : getSegmentMidpoint(segment);
}

/**
 * Returns the perpendicular from each face of `wall` to the next wall face, measured beside `point`.
 * Sides are as seen facing from (x1, y1) to (x2, y2). The outside of an exterior wall is null.
 */
export function getWallClearances(layout: FloorLayout, wall: Wall, point?: Point): Record<WallSide, Segment | null> {
  const center = getMeasurementPoint(layout, wall, point);
  const measureClearance = (normal: Point) => {
    const facePoint = offsetPoint(center, normal, wall.thicknessM / 2);
    const probe = offsetPoint(facePoint, normal, FACE_PROBE_DISTANCE_M);
    const region = findRegionAt(layout, probe);
    const hit = region && castRay(probe, normal, getRegionRings(region));
    return hit && { start: roundPoint(facePoint), end: roundPoint(hit) };
  };
  const rightNormal = getSegmentNormal(getWallSegment(wall));
  return { left: measureClearance(scaleVector(rightNormal, -1)), right: measureClearance(rightNormal) };
}
