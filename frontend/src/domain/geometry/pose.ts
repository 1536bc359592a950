import type { Point, Polygon, Rotation } from '@/types/entities';

import { convertToRadians } from './angle';
import { addPoints, ORIGIN, rotatePoint, roundPoint, subtractPoints } from './point';
import { getCyclicItem } from '../collections';

/** Mirrors x if `isMirrored`, rotates clockwise about the origin, then moves the origin to (`x`, `y`). */
export interface Pose extends Point {
  readonly rotation: Rotation;
  readonly isMirrored?: boolean;
}

export const ROTATIONS: readonly Rotation[] = [0, 90, 180, 270];

export const IDENTITY_POSE: Pose = { ...ORIGIN, rotation: 0 };

export function isIdentityPose({ x, y, rotation, isMirrored }: Pose): boolean {
  return x === 0 && y === 0 && rotation === 0 && !isMirrored;
}

export function getNearestRotation(angleDeg: number): Rotation {
  return getCyclicItem(ROTATIONS, Math.round(angleDeg / 90));
}

export function transformPoint({ x, y }: Point, pose: Pose): Point {
  const rotatedPoint = rotatePoint({ x: pose.isMirrored ? -x : x, y }, ORIGIN, convertToRadians(pose.rotation));
  return roundPoint(addPoints(rotatedPoint, pose));
}

export function transformPolygon(polygon: Polygon, pose: Pose): Polygon {
  return polygon.map((vertex) => transformPoint(vertex, pose));
}

/** Returns the pose that applies `first` and then `second`. */
export function composePoses(first: Pose, second: Pose): Pose {
  return {
    ...transformPoint(first, second),
    rotation: getNearestRotation(second.rotation + (second.isMirrored ? -first.rotation : first.rotation)),
    isMirrored: Boolean(first.isMirrored) !== Boolean(second.isMirrored),
  };
}

export function createTranslation({ x, y }: Point): Pose {
  return { x, y, rotation: 0 };
}

/** Rotates about `center`, and then moves `center` to `destination`. */
export function createRotation(center: Point, rotation: Rotation, destination = center): Pose {
  return { ...subtractPoints(destination, transformPoint(center, { ...ORIGIN, rotation })), rotation };
}

/** Mirrors across the vertical line at `axisX`. */
export function createReflection(axisX: number): Pose {
  return { x: 2 * axisX, y: 0, rotation: 0, isMirrored: true };
}
