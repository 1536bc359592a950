import type { Point } from '@/types/entities';

import type { Snap } from './tool';
import { findNearest } from '../collections';
import { snapToGrid } from '../design/grid';
import type { Axis } from '../geometry/axisRange';
import { getDistance, roundPoint } from '../geometry/point';
import { getDistanceToSegment, getNearestPointOnSegment, type Segment } from '../geometry/segment';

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

function snapToGuides(point: Point, { guidePoints = [], gridOrigin }: SnapTargets, hitRadiusM: number): Snap {
  const findGuidePoint = (axis: Axis) =>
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
  const wall = findNearest(walls, (segment) => getDistanceToSegment(point, segment), hitRadiusM * SNAP_REACH.wall);
  return wall ? { kind: 'wall', point: roundPoint(getNearestPointOnSegment(guideSnap.point, wall)) } : guideSnap;
}
