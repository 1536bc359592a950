import { traceSegments } from './path';
import { createPath, type Shape } from './shape';
import { addPoints, getRightNormal, offsetPoint } from '../geometry/point';
import { getSegmentDirection, type Segment } from '../geometry/segment';

const TICK_HALF_LENGTH = 3.5;

/** A line with a slanted tick at each end. `offset` shifts it to its right, in points. */
export function drawDimensionLine(segment: Segment, color: string, pointsPerMeter: number, offset = 0): Shape {
  const direction = getSegmentDirection(segment);
  const normal = getRightNormal(direction);
  const start = offsetPoint(segment.start, normal, offset / pointsPerMeter);
  const end = offsetPoint(segment.end, normal, offset / pointsPerMeter);
  const diagonal = addPoints(direction, normal);
  const tickM = TICK_HALF_LENGTH / pointsPerMeter;
  const ticks = [start, end].map((point) => ({
    start: offsetPoint(point, diagonal, -tickM),
    end: offsetPoint(point, diagonal, tickM),
  }));
  return createPath(traceSegments([{ start, end }, ...ticks]), { stroke: color });
}
