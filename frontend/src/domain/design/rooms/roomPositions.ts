// Finds positions for a rectangular room within a region. Everything here is in a local frame's coordinates.
import type { Point, Polygon } from '@/types/entities';

import { findMinBy } from '../../collections';
import { CROSS_AXIS, type Axis } from '../../geometry/axisRange';
import { type Bounds, expandBounds, getBoundsPolygon } from '../../geometry/bounds';
import { ALIGNMENT_SINE_LIMIT } from '../../geometry/localFrame';
import { getOverlapArea } from '../../geometry/overlapArea';
import { getDirection, getRightNormal } from '../../geometry/point';
import { getEdges, getSignedArea } from '../../geometry/polygon';
import { GRID_STEP_M, INTERIOR_WALL_THICKNESS_M } from '../constants';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';

/** A wall face at `position` on one axis, which runs from `min` to `max` on the other. */
interface WallFace {
  readonly position: number;
  readonly min: number;
  readonly max: number;
  /** True when the floor lies towards greater positions. */
  readonly isFacingForward: boolean;
}

/** A position for the room's lower edge on one axis. The lowest cost is tried first. */
interface Candidate {
  readonly position: number;
  readonly cost: number;
}

/** A strip of floor narrower than this beside a new room's wall is a sliver. */
const MIN_STRIP_WIDTH_M = 0.3;
export const MIN_SPARE_LENGTH_M = MIN_STRIP_WIDTH_M + INTERIOR_WALL_THICKNESS_M;

const FLUSH_SNAP_DISTANCE_M = 0.95;
const ALIGNMENT_SNAP_DISTANCE_M = 0.3;
/** Lets a room move clear of a slanted wall, which has no face to snap to. */
const FREE_SHIFTS_M = [0, -0.3, 0.3, -0.7, 0.7, -1.2, 1.2];
const AREA_TOLERANCE_M2 = 1e-6;

function findWallFaces(rings: readonly Polygon[], axis: Axis): WallFace[] {
  const crossAxis = CROSS_AXIS[axis];
  return rings.flatMap(getEdges).flatMap(({ start, end }) => {
    const direction = getDirection(start, end);
    if (Math.abs(direction[axis]) > ALIGNMENT_SINE_LIMIT) return [];
    return {
      position: (start[axis] + end[axis]) / 2,
      min: Math.min(start[crossAxis], end[crossAxis]),
      max: Math.max(start[crossAxis], end[crossAxis]),
      isFacingForward: getRightNormal(direction)[axis] > 0,
    };
  });
}

function listCandidates(faces: readonly WallFace[], axis: Axis, center: Point, size: Point): Candidate[] {
  const crossAxis = CROSS_AXIS[axis];
  const droppedPosition = center[axis] - size[axis] / 2;
  const createCandidate = (position: number, snapDistanceM: number) => ({
    position,
    cost: Math.abs(position - droppedPosition) - snapDistanceM,
  });

  const crossRadiusM = size[crossAxis] / 2 + FLUSH_SNAP_DISTANCE_M;
  const snappedCandidates = faces
    .filter(({ min, max }) => max > center[crossAxis] - crossRadiusM && min < center[crossAxis] + crossRadiusM)
    .flatMap(({ position, isFacingForward }) => [
      createCandidate(isFacingForward ? position : position - size[axis], FLUSH_SNAP_DISTANCE_M),
      // On the far side of the wall, so that the room's own wall continues it.
      createCandidate(
        isFacingForward ? position - INTERIOR_WALL_THICKNESS_M - size[axis] : position + INTERIOR_WALL_THICKNESS_M,
        ALIGNMENT_SNAP_DISTANCE_M,
      ),
    ]);

  const gridOrigin = findMinBy(faces, (face) => face.position)?.position ?? 0;
  const gridPosition = gridOrigin + Math.round((droppedPosition - gridOrigin) / GRID_STEP_M) * GRID_STEP_M;
  return [...snappedCandidates, ...FREE_SHIFTS_M.map((shiftM) => createCandidate(gridPosition + shiftM, 0))].filter(
    ({ position }) => Math.abs(position - droppedPosition) <= size[axis] / 2 + FLUSH_SNAP_DISTANCE_M,
  );
}

function leavesSliver(faces: readonly WallFace[], axis: Axis, corner: Point, size: Point): boolean {
  const crossAxis = CROSS_AXIS[axis];
  return faces.some(({ position, min, max, isFacingForward }) => {
    const sharedLengthM = Math.min(max, corner[crossAxis] + size[crossAxis]) - Math.max(min, corner[crossAxis]);
    const gapM = isFacingForward ? corner[axis] - position : position - corner[axis] - size[axis];
    return (
      sharedLengthM > JUNCTION_TOLERANCE_M &&
      gapM > JUNCTION_TOLERANCE_M &&
      gapM < MIN_SPARE_LENGTH_M - JUNCTION_TOLERANCE_M
    );
  });
}

function isInsideRings(bounds: Bounds, rings: readonly Polygon[]): boolean {
  const polygon = getBoundsPolygon(expandBounds(bounds, -JUNCTION_TOLERANCE_M));
  return getOverlapArea([polygon], rings) > getSignedArea(polygon) - AREA_TOLERANCE_M2;
}

/** Yields the clear bounds of a room of `size` near `center`, best first. Each is inside `rings` and leaves no sliver. */
export function* generateRoomPositions(rings: readonly Polygon[], center: Point, size: Point): Generator<Bounds> {
  const xFaces = findWallFaces(rings, 'x');
  const yFaces = findWallFaces(rings, 'y');
  const yCandidates = listCandidates(yFaces, 'y', center, size);
  const corners = listCandidates(xFaces, 'x', center, size)
    .flatMap((x) => yCandidates.map((y) => ({ x: x.position, y: y.position, cost: x.cost + y.cost })))
    .sort((a, b) => a.cost - b.cost);
  for (const corner of corners) {
    const bounds = { minX: corner.x, minY: corner.y, maxX: corner.x + size.x, maxY: corner.y + size.y };
    const hasSliver = leavesSliver(xFaces, 'x', corner, size) || leavesSliver(yFaces, 'y', corner, size);
    if (!hasSliver && isInsideRings(bounds, rings)) yield bounds;
  }
}
