// Pointer logic shared by the Plot screen and Structure mode.
import type { Point, Polygon } from '@/types/entities';

import { SNAP_REACH, snapPoint } from './snapping';
import type { Snap } from './tool';
import { createRange, findNearest, getCyclicItem } from '../collections';
import { snapToGrid } from '../design/grid';
import {
  isRightAngle,
  moveCorner,
  moveSide,
  moveSquareCorner,
  type OutlinePart,
} from '../design/structure/outlineEdits';
import {
  addPoints,
  getDistance,
  getDotProduct,
  getMidpoint,
  getDirection,
  offsetPoint,
  roundPoint,
  roundToMillimeter,
  subtractPoints,
} from '../geometry/point';
import { getEdge, getEdges, getInwardNormal } from '../geometry/polygon';
import { getDistanceToSegment, getNearestPointOnSegment } from '../geometry/segment';

export interface OutlineContext {
  readonly outline: Polygon;
  /** Other outlines to snap to, such as the plot, its setback line or the floor below. */
  readonly guideOutlines: readonly Polygon[];
  readonly hitRadiusM: number;
  readonly shouldKeepRightAngles: boolean;
}

export interface OutlineStep {
  readonly vertices: Polygon;
  readonly snap: Snap;
}

/** A corner within `hitRadiusM` wins over a side within `sideRadiusM`. */
export function findOutlinePart(
  outline: Polygon,
  point: Point,
  hitRadiusM: number,
  sideRadiusM = hitRadiusM,
): OutlinePart | null {
  const indexes = createRange(outline.length);
  const cornerIndex = findNearest(indexes, (index) => getDistance(point, getCyclicItem(outline, index)), hitRadiusM);
  if (cornerIndex !== undefined) return { kind: 'corner', index: cornerIndex };
  const sideIndex = findNearest(indexes, (index) => getDistanceToSegment(point, getEdge(outline, index)), sideRadiusM);
  return sideIndex === undefined ? null : { kind: 'side', index: sideIndex };
}

/** By Thales's theorem a corner is square on the circle whose diameter joins its neighbours. */
function snapToRightAngle({ outline, hitRadiusM }: OutlineContext, index: number, target: Point): Snap | null {
  const previous = getCyclicItem(outline, index - 1);
  const next = getCyclicItem(outline, index + 1);
  const center = getMidpoint(previous, next);
  const point = roundPoint(offsetPoint(center, getDirection(center, target), getDistance(center, next)));
  if (getDistance(point, target) > hitRadiusM * SNAP_REACH.guide) return null;
  return { kind: 'rightAngle', point, guides: [previous, next].map((start) => ({ start, end: point })) };
}

function dragCorner(context: OutlineContext, index: number, offset: Point): OutlineStep {
  const { outline, guideOutlines, hitRadiusM } = context;
  const corner = getCyclicItem(outline, index);
  const target = addPoints(corner, offset);
  const isSquare = context.shouldKeepRightAngles && isRightAngle(outline, index);
  const targets = {
    corners: guideOutlines.flat(),
    walls: guideOutlines.flatMap(getEdges),
    guidePoints: outline.filter((other) => other !== corner),
    // Measured from the opposite corner, so that the sides get round lengths wherever the outline lies.
    gridOrigin: getCyclicItem(outline, index + 2),
  };
  const snap = snapPoint(target, targets, hitRadiusM);
  if (isSquare) return { snap, vertices: moveSquareCorner(outline, index, snap.point) };
  const freeSnap = (snap.kind === 'grid' ? snapToRightAngle(context, index, target) : null) ?? snap;
  return { snap: freeSnap, vertices: moveCorner(outline, index, freeSnap.point) };
}

function dragSide(
  { outline, guideOutlines, hitRadiusM }: OutlineContext,
  index: number,
  startPoint: Point,
  offset: Point,
): OutlineStep {
  const side = getEdge(outline, index);
  const normal = getInwardNormal(outline, index);
  const getOutwardDistance = (point: Point) => -getDotProduct(subtractPoints(point, side.start), normal);
  const targetM = -getDotProduct(offset, normal);
  const guidePoint = findNearest(
    [...outline, ...guideOutlines.flat()].filter((point) => point !== side.start && point !== side.end),
    (point) => Math.abs(getOutwardDistance(point) - targetM),
    hitRadiusM * SNAP_REACH.guide,
  );
  const distanceM = guidePoint ? roundToMillimeter(getOutwardDistance(guidePoint)) : snapToGrid(targetM);
  const point = offsetPoint(getNearestPointOnSegment(startPoint, side), normal, -distanceM);
  return {
    vertices: moveSide(outline, index, distanceM),
    snap: guidePoint ? { kind: 'guide', point, guides: [{ start: guidePoint, end: point }] } : { kind: 'grid', point },
  };
}

/** Returns the outline after `part` has been dragged from `startPoint` to `point`. */
export function dragOutlinePart(
  context: OutlineContext,
  part: OutlinePart,
  startPoint: Point,
  point: Point,
): OutlineStep {
  const offset = subtractPoints(point, startPoint);
  return part.kind === 'corner'
    ? dragCorner(context, part.index, offset)
    : dragSide(context, part.index, startPoint, offset);
}
