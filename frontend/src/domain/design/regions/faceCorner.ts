import type { Point } from '@/types/entities';

import type { HalfEdge } from './wallGraph';
import { roundToMillimeter } from '../../geometry/point';

/** A longer mitre is cut flat. Two interior walls reach it at an angle of about 23°. */
const MAX_MITER_LENGTH_M = 0.25;
const PARALLEL_SINE_LIMIT = 1e-9;

/**
 * Returns how far past the end of `edge` its wall face meets that of the next edge. The value is negative in an
 * inside corner. It is null where the faces do not meet: at a free end, along a straight run and past the mitre limit.
 */
export function getMiterExtension(edge: HalfEdge): number | null {
  const { direction, line, next } = edge;
  const sine = direction.x * next.direction.y - direction.y * next.direction.x;
  if (sine < PARALLEL_SINE_LIMIT && sine > -PARALLEL_SINE_LIMIT) return null;
  // An interior wall that starts at the corner of an exterior wall does not extend that wall.
  if (sine < 0 && line.faceOffsetM !== next.line.faceOffsetM) return null;

  const cosine = direction.x * next.direction.x + direction.y * next.direction.y;
  const end = edge.twin.start;
  const junctionErrorM = (end.y - next.start.y) * next.direction.x - (end.x - next.start.x) * next.direction.y;
  const extensionM = (junctionErrorM + line.faceOffsetM * cosine - next.line.faceOffsetM) / sine;
  const isAcuteInsideCorner = sine > 0 && cosine < 0;
  return isAcuteInsideCorner || Math.abs(extensionM) <= MAX_MITER_LENGTH_M ? extensionM : null;
}

/** Returns the point on the wall face of `edge` that lies `extensionM` along the edge from `linePoint`. */
export function getFacePoint({ direction, line }: HalfEdge, linePoint: Point, extensionM: number): Point {
  return {
    x: roundToMillimeter(linePoint.x + direction.x * extensionM - direction.y * line.faceOffsetM),
    y: roundToMillimeter(linePoint.y + direction.y * extensionM + direction.x * line.faceOffsetM),
  };
}

/** Returns the vertices between the wall face of `edge` and the next one: one for a mitre, two for a flat cut. */
export function getFaceCorner(edge: HalfEdge): Point[] {
  const extensionM = getMiterExtension(edge);
  const corner = getFacePoint(edge, edge.twin.start, extensionM ?? 0);
  return extensionM === null ? [corner, getFacePoint(edge.next, edge.next.start, 0)] : [corner];
}
