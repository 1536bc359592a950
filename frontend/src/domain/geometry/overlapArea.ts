import type { Polygon } from '@/types/entities';

import { getCyclicItem } from '../collections';

/** The area under one edge, which counts towards its ring with `sign`. */
interface Trapezoid {
  readonly minX: number;
  readonly maxX: number;
  readonly yAtMinX: number;
  readonly slope: number;
  readonly sign: number;
}

function getTrapezoids(rings: readonly Polygon[]): Trapezoid[] {
  const trapezoids: Trapezoid[] = [];
  for (const ring of rings) {
    let start = getCyclicItem(ring, -1);
    for (const end of ring) {
      const slope = (end.y - start.y) / (end.x - start.x);
      if (start.x < end.x) trapezoids.push({ minX: start.x, maxX: end.x, yAtMinX: start.y, slope, sign: -1 });
      if (start.x > end.x) trapezoids.push({ minX: end.x, maxX: start.x, yAtMinX: end.y, slope, sign: 1 });
      start = end;
    }
  }
  return trapezoids;
}

/** Integrates min(a, b) = (a + b - |a - b|) / 2 over the x range that both share. */
function integrateMinimum(a: Trapezoid, b: Trapezoid): number {
  const minX = Math.max(a.minX, b.minX);
  const width = Math.min(a.maxX, b.maxX) - minX;
  if (width <= 0) return 0;
  const startA = a.yAtMinX + a.slope * (minX - a.minX);
  const startB = b.yAtMinX + b.slope * (minX - b.minX);
  const startDelta = startA - startB;
  const endDelta = startDelta + (a.slope - b.slope) * width;
  const meanAbsoluteDelta =
    startDelta * endDelta >= 0
      ? Math.abs(startDelta + endDelta) / 2
      : (startDelta ** 2 + endDelta ** 2) / (2 * Math.abs(startDelta - endDelta));
  const meanSum = startA + startB + ((a.slope + b.slope) * width) / 2;
  return (width * (meanSum - meanAbsoluteDelta)) / 2;
}

/**
 * Returns the area that two shapes share, without constructing their intersection.
 * Each shape is an outer ring and its holes, which must have the opposite winding.
 */
export function getOverlapArea(ringsA: readonly Polygon[], ringsB: readonly Polygon[]): number {
  const trapezoidsB = getTrapezoids(ringsB);
  let area = 0;
  for (const a of getTrapezoids(ringsA)) {
    for (const b of trapezoidsB) area += a.sign * b.sign * integrateMinimum(a, b);
  }
  return Math.abs(area);
}
