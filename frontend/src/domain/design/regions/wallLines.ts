import type { Point, Polygon, Wall } from '@/types/entities';

import { getCyclicItem } from '../../collections';
import { type Bounds, getSegmentBounds } from '../../geometry/bounds';
import { addPoints, getDirection, getDistance, getDotProduct, getRightNormal, offsetPoint } from '../../geometry/point';
import { isClockwise } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';
import { EXTERIOR_WALL_THICKNESS_M } from '../constants';

/**
 * Walls this close are joined. It exceeds the error of oblique walls rounded to the millimetre, and is under half of
 * the smallest step that can be typed. It is not a whole millimetre, so floating-point error never decides a junction.
 */
export const JUNCTION_TOLERANCE_M = 0.0045;

/** The line on which other walls end: the centre line of an interior wall, or the inner face of an exterior wall. */
export interface WallLine extends Segment {
  /** Exterior walls come first, in edge order, and then the interior walls. */
  readonly index: number;
  readonly direction: Point;
  readonly lengthM: number;
  readonly bounds: Bounds;
  /** The distance from the line to the floor beside it. */
  readonly faceOffsetM: number;
  /** The side that is not floor. It is null for an interior wall. */
  readonly outerSide: 'left' | 'right' | null;
}

/** Returns the mitred inner corner of the exterior walls at each vertex of `footprint`. */
export function getInnerCorners(footprint: Polygon): Polygon {
  const thicknessM = isClockwise(footprint) ? EXTERIOR_WALL_THICKNESS_M : -EXTERIOR_WALL_THICKNESS_M;
  const normals = footprint.map((vertex, index) =>
    getRightNormal(getDirection(vertex, getCyclicItem(footprint, index + 1))),
  );
  return footprint.map((vertex, index) => {
    const before = getCyclicItem(normals, index - 1);
    const after = getCyclicItem(normals, index);
    return offsetPoint(vertex, addPoints(before, after), thicknessM / (1 + getDotProduct(before, after)));
  });
}

function createLine(
  index: number,
  start: Point,
  end: Point,
  faceOffsetM: number,
  outerSide: WallLine['outerSide'],
): WallLine {
  const lengthM = getDistance(start, end);
  const direction = { x: (end.x - start.x) / lengthM, y: (end.y - start.y) / lengthM };
  return { index, start, end, direction, lengthM, bounds: getSegmentBounds(start, end), faceOffsetM, outerSide };
}

export function createWallLines(footprint: Polygon, interiorWalls: readonly Wall[]): WallLine[] {
  const corners = getInnerCorners(footprint);
  const outerSide = isClockwise(footprint) ? 'left' : 'right';
  const lines = corners.map((corner, index) =>
    createLine(index, corner, getCyclicItem(corners, index + 1), 0, outerSide),
  );
  for (const { x1, y1, x2, y2, thicknessM } of interiorWalls) {
    lines.push(createLine(lines.length, { x: x1, y: y1 }, { x: x2, y: y2 }, thicknessM / 2, null));
  }
  return lines;
}

/** Returns the signed distance along `line` from its start to the projection of `point`. */
export function getLineOffset({ start, direction }: WallLine, point: Point): number {
  return (point.x - start.x) * direction.x + (point.y - start.y) * direction.y;
}

/** Returns the distance from `line` to `point`, positive on its right. */
export function getLineDistance({ start, direction }: WallLine, point: Point): number {
  return (point.y - start.y) * direction.x - (point.x - start.x) * direction.y;
}
