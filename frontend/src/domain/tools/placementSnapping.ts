import type { CatalogItem } from '@/types/entities';

import type { Snap } from './tool';
import { findNearest } from '../collections';
import { snapToGrid } from '../design/grid';
import { getPlacementBounds } from '../design/placements/placementQueries';
import { listObstacleRanges, listWallRanges, type PlacementSpace } from '../design/placements/placementSpace';
import { getRingBounds } from '../design/regions/region';
import { type Axis, type AxisRange, getAxisRange } from '../geometry/axisRange';
import { type Bounds, doBoundsIntersect, expandBounds } from '../geometry/bounds';
import { roundToMillimeter } from '../geometry/point';
import type { Pose } from '../geometry/pose';

interface AxisSnap {
  readonly kind: Snap['kind'];
  /** The coordinate that an edge or the centre of the item moves to. */
  readonly targetM: number;
  readonly shiftM: number;
}

const REACH_RATIO = 0.35;
const MAX_REACH_M = 0.3;
/** An item lines up with the neighbours that are within this distance. */
const ALIGNMENT_DISTANCE_M = 1;

function createAxisSnap(kind: Snap['kind'], sourceM: number, targetM: number): AxisSnap {
  return { kind, targetM, shiftM: targetM - sourceM };
}

function listFlushSnaps(kind: Snap['kind'], range: AxisRange, others: readonly AxisRange[]): AxisSnap[] {
  return others.flatMap(({ min, max }) => [createAxisSnap(kind, range.min, max), createAxisSnap(kind, range.max, min)]);
}

function listAlignmentSnaps(range: AxisRange, { min, max }: AxisRange): AxisSnap[] {
  return [
    createAxisSnap('guide', (range.min + range.max) / 2, (min + max) / 2),
    createAxisSnap('guide', range.min, min),
    createAxisSnap('guide', range.max, max),
  ];
}

function snapAxis({ region, wallFaces, obstacles }: PlacementSpace, bounds: Bounds, axis: Axis, reachM: number) {
  const range = getAxisRange(bounds, axis);
  const surroundings = expandBounds(bounds, ALIGNMENT_DISTANCE_M);
  const neighbors = obstacles.filter((obstacle) => doBoundsIntersect(obstacle, surroundings));
  const flushSnaps = [
    ...listFlushSnaps('wall', range, listWallRanges(wallFaces, bounds, axis)),
    ...listFlushSnaps('guide', range, listObstacleRanges(neighbors, bounds, axis)),
  ];
  const alignmentSnaps = neighbors.flatMap((neighbor) => listAlignmentSnaps(range, getAxisRange(neighbor, axis)));
  const getShiftDistance = ({ shiftM }: AxisSnap) => Math.abs(shiftM);
  const gridOriginM = getAxisRange(getRingBounds(region.polygon), axis).min;
  return (
    findNearest(flushSnaps, getShiftDistance, reachM) ??
    findNearest(alignmentSnaps, getShiftDistance, reachM / 3) ??
    createAxisSnap('grid', range.min, snapToGrid(range.min, gridOriginM))
  );
}

/** Snaps each axis to the first of these within reach: flush with a wall or neighbour, in line with one, the grid. */
export function snapPose(
  space: PlacementSpace,
  item: CatalogItem | undefined,
  pose: Pose,
  hitRadiusM: number,
): { pose: Pose; snap?: Snap } {
  const reachM = Math.min(MAX_REACH_M, hitRadiusM * REACH_RATIO);
  const xSnap = snapAxis(space, getPlacementBounds(pose, item), 'x', reachM);
  const x = roundToMillimeter(pose.x + xSnap.shiftM);
  // y is snapped from the new x, so that an item that has reached a slanted wall stays against it.
  const ySnap = snapAxis(space, getPlacementBounds({ ...pose, x }, item), 'y', reachM);
  const y = roundToMillimeter(pose.y + ySnap.shiftM);

  const kinds = [xSnap.kind, ySnap.kind];
  const snappedPose = { x, y, rotation: pose.rotation };
  if (kinds.every((kind) => kind === 'grid')) return { pose: snappedPose };
  const point = { x: xSnap.kind === 'grid' ? x : xSnap.targetM, y: ySnap.kind === 'grid' ? y : ySnap.targetM };
  if (kinds.every((kind) => kind === 'wall')) return { pose: snappedPose, snap: { kind: 'corner', point } };
  return { pose: snappedPose, snap: { kind: kinds.includes('wall') ? 'wall' : 'guide', point } };
}
