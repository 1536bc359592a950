import type { Point } from '@/types/entities';

import type { Snap } from './tool';
import { findMinBy } from '../collections';
import { GRID_STEP_M } from '../design/constants';
import { getDistance, roundPoint, roundToMillimeter } from '../geometry/point';
import { getNearestPointOnSegment, type Segment } from '../geometry/segment';

/** The reach of each kind of target, as a share of the hit radius. */
export const SNAP_REACH = { corner: 0.5, wall: 0.7, guide: 0.25 } as const;

export interface SnapTargets {
  readonly corners?: readonly Point[];
  readonly walls?: readonly Segment[];
  /** Each gives a horizontal and a vertical alignment guide. */
  readonly guidePoints?: readonly Point[];
  /** A point on the 0.1 m grid. Defaults to the plan's origin. */
  readonly gridOrigin?: Point;
}

export function snapToGrid(valueM: number, originM = 0): number {
  return roundToMillimeter(originM + Math.round((valueM - originM) / GRID_STEP_M) * GRID_STEP_M);
}

/** Returns the item with the lowest distance, if that is within `radiusM`. */
export function findNearest<T>(
  items: readonly T[],
  getItemDistance: (item: T) => number,
  radiusM: number,
): T | undefined {
  const item = findMinBy(items, getItemDistance);
  return item !== undefined && getItemDistance(item) <= radiusM ? item : undefined;
}

function snapToGuides(point: Point, { guidePoints = [], gridOrigin }: SnapTargets, hitRadiusM: number): Snap {
  const findGuidePoint = (axis: 'x' | 'y') =>
    findNearest(guidePoints, (guidePoint) => Math.abs(guidePoint[axis] - point[axis]), hitRadiusM * SNAP_REACH.guide);
  const xSource = findGuidePoint('x');
  const ySource = findGuidePoint('y');
  const end = {
    x: xSource?.x ?? snapToGrid(point.x, gridOrigin?.x),
    y: ySource?.y ?? snapToGrid(point.y, gridOrigin?.y),
  };
  const guides = [xSource, ySource].flatMap((start) => (start ? [{ start, end }] : []));
  return { kind: guides.length > 0 ? 'guide' : 'grid', point: end, guides };
}

/** Snaps to the first of these within reach: a corner, a wall, an alignment guide, the grid. */
export function snapPoint(point: Point, targets: SnapTargets, hitRadiusM: number): Snap {
  const { corners = [], walls = [] } = targets;
  const corner = findNearest(corners, (candidate) => getDistance(candidate, point), hitRadiusM * SNAP_REACH.corner);
  if (corner) return { kind: 'corner', point: corner };

  const guideSnap = snapToGuides(point, targets, hitRadiusM);
  const wall = findNearest(
    walls,
    (segment) => getDistance(point, getNearestPointOnSegment(point, segment)),
    hitRadiusM * SNAP_REACH.wall,
  );
  return wall ? { kind: 'wall', point: roundPoint(getNearestPointOnSegment(guideSnap.point, wall)) } : guideSnap;
}
