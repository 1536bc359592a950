import type { Point } from '@/types/entities';

import { findNearest } from '../../collections';
import { EXTERIOR_WALL_THICKNESS_M, INTERIOR_WALL_THICKNESS_M } from '../../design/constants';
import type { FloorLayout } from '../../design/floorLayout';
import { snapToGrid } from '../../design/grid';
import { getWallSegment } from '../../design/selectors';
import { convertToRadians, getUnitVector, getVectorAngle } from '../../geometry/angle';
import { getBounds } from '../../geometry/bounds';
import { offsetPolygon } from '../../geometry/clipping';
import { createLocalFrame } from '../../geometry/localFrame';
import {
  addPoints,
  getDirection,
  getDistance,
  getDotProduct,
  getRightNormal,
  offsetPoint,
  roundPoint,
  roundToMillimeter,
  subtractPoints,
  TOLERANCE_M,
} from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import { getDistanceToSegment, getSignedDistanceToLine, intersectLines, type Segment } from '../../geometry/segment';
import { memoizeByIdentity } from '../../memoize';
import { SNAP_REACH, snapPoint } from '../snapping';
import type { Snap } from '../tool';

// Wall faces lie on the grid, so centre lines lie half a thickness off it.
const CENTER_LINE_OFFSET_M = INTERIOR_WALL_THICKNESS_M / 2;
const RIGHT_ANGLE_REACH_RAD = convertToRadians(12);
const DIAGONAL_REACH_RAD = convertToRadians(5);
const AXIS_COSINE = 0.9999;

/** The snap targets of a floor, in a frame that follows the house, so a turned house snaps like an upright one. */
const getLocalTargets = memoizeByIdentity(({ footprint, interiorWalls }: FloorLayout) => {
  const { convertToLocal, convertToPlan } = createLocalFrame(footprint);
  // The grid starts at the house's corner, so clear sizes are round also when a typed setback is not.
  const { minX, minY } = getBounds(footprint.map(convertToLocal));
  const origin = { x: minX, y: minY };
  const toLocal = (point: Point) => subtractPoints(convertToLocal(point), origin);
  const toPlan = (point: Point) => convertToPlan(addPoints(point, origin));
  const toLocalSegment = ({ start, end }: Segment) => ({ start: toLocal(start), end: toLocal(end) });
  const centerLines = interiorWalls.map(getWallSegment).map(toLocalSegment);
  const innerFaces = offsetPolygon(footprint, -EXTERIOR_WALL_THICKNESS_M).flatMap(getEdges).map(toLocalSegment);
  const corners = centerLines.flatMap(({ start, end }) => [start, end]);
  const toPlanSnap = ({ kind, point, guides }: Snap): Snap => ({
    kind,
    point: roundPoint(toPlan(point)),
    guides: guides?.map(({ start, end }) => ({ start: toPlan(start), end: toPlan(end) })),
  });
  return { toLocal, toPlanSnap, corners, walls: [...centerLines, ...innerFaces] };
});

export function snapWallStart(layout: FloorLayout, point: Point, hitRadiusM: number): Snap {
  const { toLocal, toPlanSnap, corners, walls } = getLocalTargets(layout);
  const gridOrigin = { x: CENTER_LINE_OFFSET_M, y: CENTER_LINE_OFFSET_M };
  return toPlanSnap(snapPoint(toLocal(point), { corners, walls, guidePoints: corners, gridOrigin }, hitRadiusM));
}

/** Prefers the house's axes and the perpendicular of a wall under `anchor`, then the diagonals. */
function snapDirection(anchor: Point, point: Point, walls: readonly Segment[]): Point | null {
  const angle = getVectorAngle(subtractPoints(point, anchor));
  const roundAngle = (origin: number, step: number) => origin + Math.round((angle - origin) / step) * step;
  const getDeviation = (candidate: number) => Math.abs(candidate - angle);

  const perpendicularAngles = walls
    .filter((wall) => getDistanceToSegment(anchor, wall) <= 2 * TOLERANCE_M)
    .map(({ start, end }) => getRightNormal(getDirection(start, end)))
    .filter((normal) => !isAlongAxis(normal))
    .map((normal) => roundAngle(getVectorAngle(normal), Math.PI));
  const snappedAngle =
    findNearest([roundAngle(0, Math.PI / 2), ...perpendicularAngles], getDeviation, RIGHT_ANGLE_REACH_RAD) ??
    findNearest([roundAngle(0, Math.PI / 4)], getDeviation, DIAGONAL_REACH_RAD);
  return snappedAngle === undefined ? null : getUnitVector(snappedAngle);
}

function isAlongAxis({ x, y }: Point): boolean {
  return Math.max(Math.abs(x), Math.abs(y)) > AXIS_COSINE;
}

/** Snaps the point `distanceM` from `origin` along `direction` level with a corner, or else to the grid. */
function snapDistance(
  origin: Point,
  direction: Point,
  distanceM: number,
  corners: readonly Point[],
  hitRadiusM: number,
): Snap {
  const getOffset = (point: Point) => getDotProduct(subtractPoints(point, origin), direction);
  if (!isAlongAxis(direction)) return { kind: 'grid', point: offsetPoint(origin, direction, snapToGrid(distanceM)) };

  const otherCorners = corners.filter((corner) => Math.abs(getOffset(corner)) > 2 * TOLERANCE_M);
  const corner = findNearest(
    otherCorners,
    (candidate) => Math.abs(getOffset(candidate) - distanceM),
    hitRadiusM * SNAP_REACH.guide,
  );
  if (corner) {
    const point = offsetPoint(origin, direction, getOffset(corner));
    return { kind: 'guide', point, guides: [{ start: corner, end: point }] };
  }
  const gridOffsetM = getOffset({ x: CENTER_LINE_OFFSET_M, y: CENTER_LINE_OFFSET_M });
  return { kind: 'grid', point: offsetPoint(origin, direction, snapToGrid(distanceM, gridOffsetM)) };
}

/** Snaps the moving end of a wall whose other end is `planAnchor`. A snapped angle is never bent to reach a target. */
export function snapWallEnd(layout: FloorLayout, planAnchor: Point, planPoint: Point, hitRadiusM: number): Snap {
  const { toLocal, toPlanSnap, corners, walls } = getLocalTargets(layout);
  const anchor = toLocal(planAnchor);
  const point = toLocal(planPoint);
  const direction = snapDirection(anchor, point, walls);
  if (!direction) return snapWallStart(layout, planPoint, hitRadiusM);

  const distanceM = getDotProduct(subtractPoints(point, anchor), direction);
  const ray = { start: anchor, end: offsetPoint(anchor, direction, distanceM) };
  const findOnRay = (candidates: readonly Point[], reach: number) =>
    findNearest(
      candidates.filter((candidate) => getDistance(candidate, anchor) > CENTER_LINE_OFFSET_M),
      (candidate) => getDistance(candidate, ray.end),
      hitRadiusM * reach,
    );

  const corner = findOnRay(
    corners.filter((candidate) => Math.abs(getSignedDistanceToLine(candidate, ray)) <= 2 * TOLERANCE_M),
    SNAP_REACH.corner,
  );
  if (corner) return toPlanSnap({ kind: 'corner', point: corner });

  const crossings = walls.flatMap((wall) => {
    const crossing = intersectLines(ray, wall);
    return crossing && getDistanceToSegment(crossing, wall) <= TOLERANCE_M ? [crossing] : [];
  });
  const crossing = findOnRay(crossings, SNAP_REACH.wall);
  return toPlanSnap(
    crossing ? { kind: 'wall', point: crossing } : snapDistance(anchor, direction, distanceM, corners, hitRadiusM),
  );
}

/** Snaps a move of a partition by `offsetM` along `normal`. `planOrigin` is a point of its centre line. */
export function snapWallOffset(
  layout: FloorLayout,
  planOrigin: Point,
  normal: Point,
  offsetM: number,
  hitRadiusM: number,
) {
  const { toLocal, toPlanSnap, corners } = getLocalTargets(layout);
  const origin = toLocal(planOrigin);
  const direction = getDirection(origin, toLocal(offsetPoint(planOrigin, normal, 1)));
  const snap = toPlanSnap(snapDistance(origin, direction, offsetM, corners, hitRadiusM));
  return { snap, offsetM: roundToMillimeter(getDotProduct(subtractPoints(snap.point, planOrigin), normal)) };
}
