import type { FloorLayout } from '../design/floorLayout';
import { findInscribedCircle } from '../design/layoutQueries';
import type { FloorRegion } from '../design/regions/attachRooms';
import { isPointInRegion } from '../design/regions/region';
import { getRoomRectangle } from '../design/rooms/roomSides';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  offsetPoint,
  scaleVector,
  subtractPoints,
} from '../geometry/point';
import { getEdges, getInwardNormal } from '../geometry/polygon';
import { getNearestPointOnSegment, getSegmentLength, getSegmentMidpoint, type Segment } from '../geometry/segment';

const WIDTH_PRECISION_M = 0.002;
/** A recess that is shallower than this is not part of the way through a corridor. */
const MAX_NICHE_DEPTH_M = 1;
const OPPOSITE_COSINE = -Math.SQRT1_2;

function listFaces({ polygon, holes }: FloorRegion) {
  return [polygon, ...holes].flatMap((ring) =>
    getEdges(ring).map((segment, index) => ({
      segment,
      normal: scaleVector(getInwardNormal(ring, index), ring === polygon ? 1 : -1),
      /** Where the face after the next one starts. */
      oppositeStart: ring[(index + 2) % ring.length],
    })),
  );
}

function listCrossings(from: Segment, to: Segment): Segment[] {
  return [from.start, from.end].map((start) => ({ start, end: getNearestPointOnSegment(start, to) }));
}

/** The shortest way across the floor between two wall faces that look at each other. */
function getNarrowestPassage(region: FloorRegion): number {
  const faces = listFaces(region);
  let widthM = Infinity;
  for (const a of faces) {
    for (const b of faces.filter(({ normal }) => getDotProduct(normal, a.normal) < OPPOSITE_COSINE)) {
      const isDeadEnd = a.oppositeStart === b.segment.start || b.oppositeStart === a.segment.start;
      if (isDeadEnd && Math.min(getSegmentLength(a.segment), getSegmentLength(b.segment)) < MAX_NICHE_DEPTH_M) continue;
      for (const { start, end } of listCrossings(a.segment, b.segment)) {
        // The probe moves slightly along the face, because a crossing at its end runs along another wall.
        const probe = offsetPoint(
          getMidpoint(start, end),
          getDirection(start, getSegmentMidpoint(a.segment)),
          WIDTH_PRECISION_M,
        );
        const isInFront = getDotProduct(subtractPoints(end, start), a.normal) > WIDTH_PRECISION_M;
        if (isInFront && isPointInRegion(probe, region)) widthM = Math.min(widthM, getDistance(start, end));
      }
    }
  }
  return widthM;
}

/** A corridor is as wide as its narrowest point. Any other room is as wide as the largest circle that fits in it. */
export function getRoomWidth(layout: FloorLayout, region: FloorRegion): number {
  const rectangle = getRoomRectangle(layout, region);
  const widthM =
    rectangle && region.holes.length === 0
      ? Math.min(rectangle.widthM, rectangle.depthM)
      : 2 * findInscribedCircle(region, WIDTH_PRECISION_M).clearanceM;
  return region.room?.type === 'corridor' ? Math.min(widthM, getNarrowestPassage(region)) : widthM;
}
