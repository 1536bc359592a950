import type { Bounds } from './bounds';
import { TOLERANCE_M } from './point';
import type { Segment } from './segment';

export type Axis = 'x' | 'y';

export interface AxisRange {
  readonly min: number;
  readonly max: number;
}

export const AXES: readonly Axis[] = ['x', 'y'];
export const CROSS_AXIS = { x: 'y', y: 'x' } as const;

export function getAxisRange({ minX, minY, maxX, maxY }: Bounds, axis: Axis): AxisRange {
  return axis === 'x' ? { min: minX, max: maxX } : { min: minY, max: maxY };
}

export function clampToRange(value: number, { min, max }: AxisRange): number {
  return Math.max(min, Math.min(max, value));
}

/** Ranges that only touch do not overlap. */
export function doRangesOverlap(a: AxisRange, b: AxisRange): boolean {
  return a.max > b.min + TOLERANCE_M && b.max > a.min + TOLERANCE_M;
}

/** Sliding along `axis`, `bounds` sweeps a band. Returns the range of that band which `segment` blocks, if any. */
export function getBlockedRange({ start, end }: Segment, bounds: Bounds, axis: Axis): AxisRange | null {
  const crossAxis = CROSS_AXIS[axis];
  const band = getAxisRange(bounds, crossAxis);
  const span = { min: Math.min(start[crossAxis], end[crossAxis]), max: Math.max(start[crossAxis], end[crossAxis]) };
  if (!doRangesOverlap(span, band)) return null;
  if (span.min === span.max) return { min: Math.min(start[axis], end[axis]), max: Math.max(start[axis], end[axis]) };

  const slope = (end[axis] - start[axis]) / (end[crossAxis] - start[crossAxis]);
  const entry = start[axis] + slope * (clampToRange(band.min + TOLERANCE_M, span) - start[crossAxis]);
  const exit = start[axis] + slope * (clampToRange(band.max - TOLERANCE_M, span) - start[crossAxis]);
  return { min: Math.min(entry, exit), max: Math.max(entry, exit) };
}

/** A segment that only touches `bounds` does not cross it. */
export function doesSegmentCrossBounds(segment: Segment, bounds: Bounds): boolean {
  const blockedRange = getBlockedRange(segment, bounds, 'x');
  return blockedRange !== null && doRangesOverlap(blockedRange, getAxisRange(bounds, 'x'));
}

/** Bounds that only touch do not overlap. */
export function doBoundsOverlap(a: Bounds, b: Bounds): boolean {
  return (
    a.maxX > b.minX + TOLERANCE_M &&
    b.maxX > a.minX + TOLERANCE_M &&
    a.maxY > b.minY + TOLERANCE_M &&
    b.maxY > a.minY + TOLERANCE_M
  );
}
