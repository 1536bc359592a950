import type { Point, Polygon } from '@/types/entities';

import { getCrossProduct, getDotProduct, getRightNormal, scaleVector } from './point';
import { getEdges } from './polygon';
import { getSegmentDirection, getSegmentLength } from './segment';
import { findMaxBy, findMinBy, sumBy } from '../collections';

/** Coordinates that are rotated about the plan's origin, so that most walls run along their axes. */
export interface LocalFrame {
  readonly convertToLocal: (planPoint: Point) => Point;
  readonly convertToPlan: (localPoint: Point) => Point;
}

/** Directions count as the same up to this sine, which covers rounding on the shortest wall. */
export const ALIGNMENT_SINE_LIMIT = 0.005;

/** Returns the frame, within 45° of the plan's own, along whose axes most of the perimeter of `polygon` runs. */
export function createLocalFrame(polygon: Polygon): LocalFrame {
  const edges = getEdges(polygon)
    .map((edge) => {
      const direction = getSegmentDirection(edge);
      const normal = getRightNormal(direction);
      // The bias upward settles an edge at 45°, where rounding would otherwise choose.
      const axis = findMinBy(
        [direction, normal, scaleVector(direction, -1), scaleVector(normal, -1)],
        ({ x, y }) => y / 100 - x,
      );
      return { axis: axis ?? direction, lengthM: getSegmentLength(edge) };
    })
    .sort((a, b) => b.lengthM - a.lengthM);
  const getAlignedLength = (axis: Point) =>
    sumBy(edges, (edge) => (Math.abs(getCrossProduct(edge.axis, axis)) < ALIGNMENT_SINE_LIMIT ? edge.lengthM : 0));
  const xAxis = findMaxBy(edges, ({ axis }) => getAlignedLength(axis))?.axis ?? { x: 1, y: 0 };
  const yAxis = getRightNormal(xAxis);
  return {
    convertToLocal: (point) => ({ x: getDotProduct(point, xAxis), y: getDotProduct(point, yAxis) }),
    convertToPlan: ({ x, y }) => ({ x: x * xAxis.x + y * yAxis.x, y: x * xAxis.y + y * yAxis.y }),
  };
}
