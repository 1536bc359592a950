import { MathUtils } from 'three/src/math/MathUtils.js';

import type { Point } from '@/types/entities';

import type { Vector } from '../mesh/sceneMesh';

/** Looks at `target` from `distanceM` away. Inside a room the distance is 0, so that it turns on the spot. */
export interface SceneCamera {
  readonly target: Vector;
  /** The bearing of the eye from `target`: 0 is the bottom of the plan, and π / 2 is its right. */
  readonly yawRad: number;
  /** Positive when looking down. */
  readonly pitchRad: number;
  readonly distanceM: number;
  /** The vertical field of view. */
  readonly fovRad: number;
}

export interface ViewSize {
  readonly width: number;
  readonly height: number;
}

export function getYaw(directionToEye: Point): number {
  return Math.atan2(directionToEye.x, directionToEye.y);
}

export function getEyePosition({ target: [x, y, z], yawRad, pitchRad, distanceM }: SceneCamera): Vector {
  const radiusM = distanceM * Math.cos(pitchRad);
  return [x + radiusM * Math.sin(yawRad), y + distanceM * Math.sin(pitchRad), z + radiusM * Math.cos(yawRad)];
}

/** The offset of `position` from the eye, along the camera's own axes. */
export function getViewOffset({ target, yawRad, pitchRad, distanceM }: SceneCamera, position: Vector) {
  const [x, y, z] = [position[0] - target[0], position[1] - target[1], position[2] - target[2]];
  const towardsEyeM = x * Math.sin(yawRad) + z * Math.cos(yawRad);
  return {
    rightM: x * Math.cos(yawRad) - z * Math.sin(yawRad),
    upM: y * Math.cos(pitchRad) - towardsEyeM * Math.sin(pitchRad),
    depthM: distanceM - y * Math.sin(pitchRad) - towardsEyeM * Math.cos(pitchRad),
  };
}

/** The screen points that one metre covers at a depth of one metre. */
export function getFocalLength({ fovRad }: SceneCamera, { height }: ViewSize): number {
  return height / 2 / Math.tan(fovRad / 2);
}

/** `pointsPerMeter` is negative for a position behind the camera. */
export function projectPosition(camera: SceneCamera, size: ViewSize, position: Vector) {
  const { rightM, upM, depthM } = getViewOffset(camera, position);
  const pointsPerMeter = getFocalLength(camera, size) / depthM;
  return {
    left: size.width / 2 + rightM * pointsPerMeter,
    top: size.height / 2 - upM * pointsPerMeter,
    pointsPerMeter,
  };
}

/** Turns the shorter way round. */
export function interpolateCameras(from: SceneCamera, to: SceneCamera, ratio: number): SceneCamera {
  const interpolate = (start: number, end: number) => MathUtils.lerp(start, end, ratio);
  const interpolateAxis = (axis: 0 | 1 | 2) => interpolate(from.target[axis], to.target[axis]);
  const turnRad = MathUtils.euclideanModulo(to.yawRad - from.yawRad + Math.PI, 2 * Math.PI) - Math.PI;
  return {
    target: [interpolateAxis(0), interpolateAxis(1), interpolateAxis(2)],
    yawRad: interpolate(to.yawRad - turnRad, to.yawRad),
    pitchRad: interpolate(from.pitchRad, to.pitchRad),
    distanceM: interpolate(from.distanceM, to.distanceM),
    fovRad: interpolate(from.fovRad, to.fovRad),
  };
}
