// Edits shared by plot and footprint outlines. A result can be an invalid polygon, which the caller validates.
import type { Point, Polygon } from '@/types/entities';

import { getCyclicItem } from '../../collections';
import { getDotProduct, getMidpoint, offsetPoint, roundPoint, subtractPoints } from '../../geometry/point';
import { getEdge, getInwardNormal, offsetEdge } from '../../geometry/polygon';
import { getSegmentDirection, getSegmentLength } from '../../geometry/segment';
import { moveOutlineEdges } from '../footprint/moveOutlineEdges';
import { areParallel } from '../walls/limits';

/** Side `index` runs from corner `index` to the next corner. */
export interface OutlinePart {
  readonly kind: 'corner' | 'side';
  readonly index: number;
}

const RIGHT_ANGLE_COSINE_LIMIT = 0.002;

function getSideDirection(outline: Polygon, index: number): Point {
  return getSegmentDirection(getEdge(outline, index));
}

function areSidesParallel(outline: Polygon, index: number, otherIndex: number): boolean {
  return areParallel(getSideDirection(outline, index), getSideDirection(outline, otherIndex));
}

export function isRightAngle(outline: Polygon, cornerIndex: number): boolean {
  const cosine = getDotProduct(getSideDirection(outline, cornerIndex - 1), getSideDirection(outline, cornerIndex));
  return Math.abs(cosine) < RIGHT_ANGLE_COSINE_LIMIT;
}

/** `index` wraps in both directions. */
export function moveCorner(outline: Polygon, index: number, position: Point): Polygon {
  const cornerIndex = (index + outline.length) % outline.length;
  return outline.map((corner, otherIndex) => (otherIndex === cornerIndex ? roundPoint(position) : corner));
}

/** Moves both sides of a right-angled corner with it. Any other corner moves alone. */
export function moveSquareCorner(outline: Polygon, index: number, position: Point): Polygon {
  if (!isRightAngle(outline, index) || outline.length === 3) return moveCorner(outline, index, position);
  const offset = subtractPoints(position, getCyclicItem(outline, index));
  const getNeighborPosition = (neighborIndex: number, sideIndex: number) => {
    const normal = getInwardNormal(outline, sideIndex);
    return offsetPoint(getCyclicItem(outline, neighborIndex), normal, getDotProduct(offset, normal));
  };
  const withPrevious = moveCorner(outline, index - 1, getNeighborPosition(index - 1, index - 1));
  const withNeighbors = moveCorner(withPrevious, index + 1, getNeighborPosition(index + 1, index));
  return moveCorner(withNeighbors, index, position);
}

/** Moves a side outward by `distanceM`. Its neighbours keep their lines; one that is in line with it gets a step. */
export function moveSide(outline: Polygon, index: number, distanceM: number): Polygon {
  const side = offsetEdge(outline, index, distanceM);
  return moveOutlineEdges(outline, new Map([[index, side]])).map(roundPoint);
}

/** Keeps the side's direction. The adjacent side moves along where that preserves every angle. */
export function setSideLength(outline: Polygon, index: number, lengthM: number): Polygon {
  const direction = getSideDirection(outline, index);
  const growthM = lengthM - getSegmentLength(getEdge(outline, index));
  const shiftCorners = (cornerIndexes: number[], distanceM: number) =>
    cornerIndexes.reduce(
      (corners, cornerIndex) =>
        moveCorner(corners, cornerIndex, offsetPoint(getCyclicItem(outline, cornerIndex), direction, distanceM)),
      outline,
    );

  if (areSidesParallel(outline, index, index + 2)) return shiftCorners([index + 1, index + 2], growthM);
  if (areSidesParallel(outline, index, index + 1)) return shiftCorners([index + 1], growthM);
  if (areSidesParallel(outline, index, index - 2)) return shiftCorners([index, index - 1], -growthM);
  return shiftCorners([index + 1], growthM);
}

/** Adds a corner at the middle of a side. The new corner's index is `sideIndex` + 1. */
export function insertCorner(outline: Polygon, sideIndex: number): Polygon {
  const { start, end } = getEdge(outline, sideIndex);
  return [...outline.slice(0, sideIndex + 1), roundPoint(getMidpoint(start, end)), ...outline.slice(sideIndex + 1)];
}

export function removeCorner(outline: Polygon, index: number): Polygon {
  return outline.filter((_, cornerIndex) => cornerIndex !== index);
}
