import type { Catalog } from '@/types/entities';

import type { CameraContext } from './moveCamera';
import { getFocalLength, getViewOffset, getYaw, type SceneCamera, type ViewSize } from './sceneCamera';
import { findViewpoint } from './viewpoint';
import { PARAPET_HEIGHT_M } from '../../design/constants';
import { getFloorNumbers, getFloorOutdoors, getFootprint } from '../../design/selectors';
import { getBounds, getBoundsCenter } from '../../geometry/bounds';
import { getDirection } from '../../geometry/point';
import { CUTAWAY_HEIGHT_M, getFloorHeight } from '../house/floorContext';
import { getPlanPoint, liftPoint, type Vector } from '../mesh/sceneMesh';
import { getSceneExtent } from '../sceneExtent';

const ORBIT_DIAGONAL_FOV_RAD = 0.84;
/** A narrower view would show no sky. */
const MIN_ORBIT_FOV_RAD = 0.48;
const OUTSIDE_PITCH_RAD = 0.21;
const CUTAWAY_PITCH_RAD = 1.05;
const CUTAWAY_YAW_RAD = 0.12;
const EYE_HEIGHT_M = 1.55;
const INSIDE_PITCH_RAD = 0.14;
const INSIDE_DIAGONAL_FOV_RAD = 1.8;
/** The parts of the view that the house may fill. The rest is margin and room for the floating controls. */
const FILL_RATIOS = { width: 0.93, height: 0.76 };

function getVerticalFov(diagonalFovRad: number, { width, height }: ViewSize): number {
  return 2 * Math.atan((Math.tan(diagonalFovRad / 2) * height) / Math.hypot(width, height));
}

/** Sets the shortest distance at which every one of `positions` is in view. */
function fitCamera(camera: SceneCamera, size: ViewSize, positions: readonly Vector[]): SceneCamera {
  const focalLength = getFocalLength(camera, size);
  const distancesM = positions.map((position) => {
    const { rightM, upM, depthM } = getViewOffset(camera, position);
    const metersPerPoint = Math.max(
      (2 * Math.abs(rightM)) / (size.width * FILL_RATIOS.width),
      (2 * Math.abs(upM)) / (size.height * FILL_RATIOS.height),
    );
    return camera.distanceM - depthM + metersPerPoint * focalLength;
  });
  return { ...camera, distanceM: Math.max(...distancesM) };
}

/** The corners of a floor's walls up to `heightM` above it, and those of its terraces and balconies. */
function listFloorCorners({ design }: CameraContext, floor: number, heightM: number): Vector[] {
  const floorM = getFloorHeight(design, floor);
  const footprint = getFootprint(design, floor);
  const outdoorCorners = getFloorOutdoors(design, floor).flatMap(({ polygon }) => polygon);
  return [
    ...[...footprint, ...outdoorCorners].map((point) => liftPoint(point, floorM)),
    ...footprint.map((point) => liftPoint(point, floorM + heightM)),
  ];
}

/** The camera that a view opens with, and that the reset button returns to. */
export function getHomeCamera(context: CameraContext, catalog: Catalog | null): SceneCamera {
  const { design, view, size } = context;
  const floorM = getFloorHeight(design, view.floor);
  if (view.mode === 'inside') {
    const { position, focus } = findViewpoint(design, catalog, view.floor, view.region);
    return {
      target: liftPoint(position, floorM + EYE_HEIGHT_M),
      yawRad: getYaw(getDirection(focus, position)),
      pitchRad: INSIDE_PITCH_RAD,
      distanceM: 0,
      fovRad: getVerticalFov(INSIDE_DIAGONAL_FOV_RAD, size),
    };
  }

  const { center, heightM, frontDirection, viewDirection } = getSceneExtent(design);
  const lens = { distanceM: 0, fovRad: Math.max(MIN_ORBIT_FOV_RAD, getVerticalFov(ORBIT_DIAGONAL_FOV_RAD, size)) };
  if (view.mode === 'cutaway') {
    const corners = listFloorCorners(context, view.floor, CUTAWAY_HEIGHT_M);
    const target = liftPoint(getBoundsCenter(getBounds(corners.map(getPlanPoint))), floorM);
    const yawRad = getYaw(frontDirection) + CUTAWAY_YAW_RAD;
    return fitCamera({ ...lens, target, yawRad, pitchRad: CUTAWAY_PITCH_RAD }, size, corners);
  }
  const corners = getFloorNumbers(design).flatMap((floor) =>
    listFloorCorners(context, floor, design.wallHeightM + PARAPET_HEIGHT_M),
  );
  const target = liftPoint(center, heightM / 2);
  return fitCamera({ ...lens, target, yawRad: getYaw(viewDirection), pitchRad: OUTSIDE_PITCH_RAD }, size, corners);
}
