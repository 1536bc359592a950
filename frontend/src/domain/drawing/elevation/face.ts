import type { Outdoor, Wall } from '@/types/entities';

import { clampToRange } from '../../geometry/axisRange';
import type { Bounds } from '../../geometry/bounds';

/** A line of the plan in orthographic projection. x starts at the house's left edge; depth grows away from the viewer. */
export interface ProjectedEdge {
  readonly minX: number;
  readonly maxX: number;
  readonly leftDepthM: number;
  readonly rightDepthM: number;
  /** The projected width divided by the true length: 1 when the edge squarely faces the viewer. */
  readonly scaleX: number;
  /** True when the edge starts at `maxX`. */
  readonly isReversed: boolean;
}

/** A vertical rectangle that faces the viewer. y is 0 on the ground and negative above it. */
type FaceGeometry = ProjectedEdge & Bounds;

/** It includes the edge of the slab that it stands on. A parapet takes the finish of the `wall` below it. */
export interface WallFace extends FaceGeometry {
  readonly kind: 'wall' | 'parapet';
  readonly wall: Wall;
}

export interface OutdoorFace extends FaceGeometry {
  readonly kind: 'deck' | 'railing';
  readonly outdoor: Outdoor;
}

export type Face = WallFace | OutdoorFace;

/** Above the rounding error of millimetre vertices, and below anything that a drawing shows. */
export const FACE_TOLERANCE_M = 0.01;

/** `x` is clamped to the edge. */
export function getDepthAt({ minX, maxX, leftDepthM, rightDepthM }: ProjectedEdge, x: number): number {
  const ratio = clampToRange((x - minX) / (maxX - minX), { min: 0, max: 1 });
  return leftDepthM + (rightDepthM - leftDepthM) * ratio;
}

export function isOpaqueFace(face: Face): boolean {
  return face.kind !== 'railing';
}

/** True when `other` covers a part of `face`. A railing in the plane of a parapet stands behind it. */
export function isFaceBehind(face: Face, other: Face): boolean {
  const minX = Math.max(face.minX, other.minX);
  const maxX = Math.min(face.maxX, other.maxX);
  const overlapHeightM = Math.min(face.maxY, other.maxY) - Math.max(face.minY, other.minY);
  if (Math.min(maxX - minX, overlapHeightM) < FACE_TOLERANCE_M) return false;

  const distanceM = getDepthAt(face, (minX + maxX) / 2) - getDepthAt(other, (minX + maxX) / 2);
  return Math.abs(distanceM) < FACE_TOLERANCE_M ? !isOpaqueFace(face) && isOpaqueFace(other) : distanceM > 0;
}

/** A topological sort. Sorting by one depth for each face would misplace a long slanted wall. */
export function sortBackToFront(faces: readonly Face[]): Face[] {
  const visitedFaces = new Set<Face>();
  const sortedFaces: Face[] = [];
  const visitFace = (face: Face) => {
    if (visitedFaces.has(face)) return;
    visitedFaces.add(face);
    faces.filter((other) => isFaceBehind(other, face)).forEach(visitFace);
    sortedFaces.push(face);
  };
  faces.forEach(visitFace);
  return sortedFaces;
}
