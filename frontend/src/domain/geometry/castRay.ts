import type { Point, Polygon } from '@/types/entities';

import { getCrossProduct, offsetPoint, subtractPoints } from './point';
import { getEdges } from './polygon';

/** Returns the first point at which the ray from `origin` along the unit vector `direction` meets one of `rings`. */
export function castRay(origin: Point, direction: Point, rings: readonly Polygon[]): Point | null {
  let minDistanceM = Infinity;
  for (const { start, end } of rings.flatMap(getEdges)) {
    const edgeVector = subtractPoints(end, start);
    const startVector = subtractPoints(start, origin);
    const denominator = getCrossProduct(direction, edgeVector);
    const distanceM = getCrossProduct(startVector, edgeVector) / denominator;
    const edgeRatio = getCrossProduct(startVector, direction) / denominator;
    if (distanceM > 0 && edgeRatio >= 0 && edgeRatio <= 1) minDistanceM = Math.min(minDistanceM, distanceM);
  }
  return minDistanceM === Infinity ? null : offsetPoint(origin, direction, minDistanceM);
}
