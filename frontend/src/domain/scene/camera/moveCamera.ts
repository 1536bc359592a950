import { MathUtils } from 'three/src/math/MathUtils.js';

import type { Design, Point } from '@/types/entities';

import { getEyePosition, getFocalLength, type SceneCamera, type ViewSize } from './sceneCamera';
import { canStandAt } from './viewpoint';
import type { Region } from '../../design/regions/region';
import { getFootprint } from '../../design/selectors';
import { doBoundsIntersect, expandBounds, getBounds } from '../../geometry/bounds';
import { rotatePoint } from '../../geometry/point';
import { CUTAWAY_HEIGHT_M, getFloorHeight } from '../house/floorContext';
import { getPlanPoint, liftPoint } from '../mesh/sceneMesh';
import { getSceneExtent } from '../sceneExtent';
import type { SceneView } from '../sceneView';

/** One step of a gesture. `x` and `y` are the movement of the fingers in screen points. */
export type CameraMove =
  | { readonly kind: 'orbit' | 'pan'; readonly x: number; readonly y: number }
  | { readonly kind: 'zoom'; readonly factor: number };

export interface CameraContext {
  readonly design: Design;
  readonly view: SceneView;
  readonly size: ViewSize;
}

const { clamp } = MathUtils;

const ORBIT_RAD_PER_POINT = 0.008;
/** The target is never below a floor, so a positive pitch keeps the eye above the ground. */
const MIN_ORBIT_PITCH_RAD = 0.03;
const MAX_PITCH_RAD = 1.5;
const MIN_DISTANCE_M = 4;
const MAX_DISTANCE_IN_HORIZON_RADII = 1.5;
const HOUSE_CLEARANCE_M = 1.5;
const RETREAT_STEP_M = 0.05;
const MIN_FOV_RAD = 0.5;
const MAX_FOV_RAD = 1.8;
/** At 1 the room would follow the finger exactly, and a full turn would take many drags. */
const LOOK_SPEED = 1.4;
const WALK_M_PER_POINT = 0.008;

/** The scene follows the fingers, so the target moves against them. */
function getPannedTarget({ target, yawRad }: SceneCamera, drag: Point, metersPerPoint: number): Point {
  const origin = getPlanPoint(target);
  return rotatePoint({ x: origin.x - drag.x * metersPerPoint, y: origin.y - drag.y * metersPerPoint }, origin, -yawRad);
}

function moveInsideCamera(camera: SceneCamera, move: CameraMove, region: Region, size: ViewSize): SceneCamera {
  if (move.kind === 'zoom') return { ...camera, fovRad: clamp(camera.fovRad / move.factor, MIN_FOV_RAD, MAX_FOV_RAD) };
  if (move.kind === 'pan') {
    const point = getPannedTarget(camera, move, WALK_M_PER_POINT);
    return canStandAt(region, point) ? { ...camera, target: liftPoint(point, camera.target[1]) } : camera;
  }
  const radPerPoint = LOOK_SPEED / getFocalLength(camera, size);
  const pitchRad = clamp(camera.pitchRad - move.y * radPerPoint, -MAX_PITCH_RAD, MAX_PITCH_RAD);
  return { ...camera, yawRad: camera.yawRad + move.x * radPerPoint, pitchRad };
}

function moveOrbitCamera(camera: SceneCamera, move: CameraMove, { design, size }: CameraContext): SceneCamera {
  if (move.kind === 'zoom') {
    const maxDistanceM = Math.max(
      camera.distanceM,
      getSceneExtent(design).horizonRadiusM * MAX_DISTANCE_IN_HORIZON_RADII,
    );
    return { ...camera, distanceM: clamp(camera.distanceM / move.factor, MIN_DISTANCE_M, maxDistanceM) };
  }
  if (move.kind === 'pan') {
    const { x, y } = getPannedTarget(camera, move, camera.distanceM / getFocalLength(camera, size));
    const { minX, minY, maxX, maxY } = getBounds(design.plot.vertices);
    return { ...camera, target: [clamp(x, minX, maxX), camera.target[1], clamp(y, minY, maxY)] };
  }
  const pitchRad = clamp(camera.pitchRad + move.y * ORBIT_RAD_PER_POINT, MIN_ORBIT_PITCH_RAD, MAX_PITCH_RAD);
  return { ...camera, yawRad: camera.yawRad - move.x * ORBIT_RAD_PER_POINT, pitchRad };
}

/** Moves the eye back until it is outside the box around the house. */
function retreatFromHouse(camera: SceneCamera, { design, view }: CameraContext): SceneCamera {
  const bounds = expandBounds(getBounds(getFootprint(design, 1)), HOUSE_CLEARANCE_M);
  const topM =
    view.mode === 'cutaway' ? getFloorHeight(design, view.floor) + CUTAWAY_HEIGHT_M : getSceneExtent(design).heightM;
  const isInHouse = (distanceM: number) => {
    const eye = getEyePosition({ ...camera, distanceM });
    return eye[1] < topM + HOUSE_CLEARANCE_M && doBoundsIntersect(bounds, getBounds([getPlanPoint(eye)]));
  };
  let { distanceM } = camera;
  while (isInHouse(distanceM)) distanceM += RETREAT_STEP_M;
  return { ...camera, distanceM };
}

/** From outside, the camera stays above the ground and out of the house. Inside, it stays in the room. */
export function moveCamera(camera: SceneCamera, move: CameraMove, context: CameraContext): SceneCamera {
  const { view, size } = context;
  if (view.mode === 'inside') return moveInsideCamera(camera, move, view.region, size);
  return retreatFromHouse(moveOrbitCamera(camera, move, context), context);
}
