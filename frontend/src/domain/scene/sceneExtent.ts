import type { Design, Point } from '@/types/entities';

import { getFloorHeight } from './house/floorContext';
import { PARAPET_HEIGHT_M } from '../design/constants';
import { getFootprint } from '../design/selectors';
import { getViewerDirection } from '../drawing/elevation/elevationSides';
import { getBounds, getBoundsCenter } from '../geometry/bounds';
import { getDistance, ORIGIN, rotatePoint } from '../geometry/point';
import { memoizeByIdentity } from '../memoize';

/** The size and orientation of a scene, which its light, haze and cameras are fitted to. */
export interface SceneExtent {
  /** The centre of the house on the plan. Both radii are measured from it. */
  readonly center: Point;
  readonly heightM: number;
  readonly plotRadiusM: number;
  /** Where the ground has faded into the sky. */
  readonly horizonRadiusM: number;
  /** Unit vectors from the house towards its front, the first camera and the sun. */
  readonly frontDirection: Point;
  readonly viewDirection: Point;
  readonly sunDirection: Point;
}

// The camera and the sun stand on opposite sides of the front, so that one visible facade is lit and one is shaded.
const VIEW_ANGLE_RAD = -0.55;
const SUN_ANGLE_RAD = 0.75;

export const getSceneExtent = memoizeByIdentity((design: Design): SceneExtent => {
  const center = getBoundsCenter(getBounds(getFootprint(design, 1)));
  const plotRadiusM = Math.max(...design.plot.vertices.map((vertex) => getDistance(center, vertex)));
  const frontDirection = getViewerDirection(design, 'front');
  return {
    center,
    heightM: getFloorHeight(design, design.floors + 1) + PARAPET_HEIGHT_M,
    plotRadiusM,
    horizonRadiusM: 3 * plotRadiusM + 30,
    frontDirection,
    viewDirection: rotatePoint(frontDirection, ORIGIN, VIEW_ANGLE_RAD),
    sunDirection: rotatePoint(frontDirection, ORIGIN, SUN_ANGLE_RAD),
  };
});
