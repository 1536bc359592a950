import type { Design, Point } from '@/types/entities';

import { findMaxBy } from '../../collections';
import { getFloorLayout } from '../../design/floorLayout';
import { getFootprint } from '../../design/selectors';
import { createLocalFrame } from '../../geometry/localFrame';
import { getDotProduct, getRightNormal, offsetPoint, scaleVector } from '../../geometry/point';
import { getOutwardNormal } from '../../geometry/polygon';

/** Right and left are those of someone who faces the front from outside. */
export const ELEVATION_SIDES = ['front', 'right', 'back', 'left'] as const;
export type ElevationSide = (typeof ELEVATION_SIDES)[number];

const PLAN_BOTTOM_DIRECTION = { x: 0, y: 1 };
/** Decides only between two sides that face the entrance equally, as at a corner cut at 45°. */
const STREET_TIE_BREAK_WEIGHT = 0.01;

function getSideNormals(front: Point): Record<ElevationSide, Point> {
  const left = getRightNormal(front);
  return { front, right: scaleVector(left, -1), back: scaleVector(front, -1), left };
}

/** The direction that the main entrance faces, else that of the street, else the bottom of the plan. */
function getApproachDirection(design: Design): Point {
  const streetIndex = design.plot.streetEdgeIndexes?.[0];
  const streetDirection =
    streetIndex === undefined ? PLAN_BOTTOM_DIRECTION : getOutwardNormal(design.plot.vertices, streetIndex);

  const { footprint, exteriorWalls, openings } = getFloorLayout(design, 1);
  const entrance = openings.find((opening) => opening.kind === 'mainEntrance');
  const edgeIndex = exteriorWalls.findIndex((wall) => wall.id === entrance?.wallId);
  if (edgeIndex === -1) return streetDirection;
  return offsetPoint(getOutwardNormal(footprint, edgeIndex), streetDirection, STREET_TIE_BREAK_WEIGHT);
}

/** The unit vector on the plan from the house to the viewer of `side`. Sides follow the house's own axes. */
export function getViewerDirection(design: Design, side: ElevationSide): Point {
  const approachDirection = getApproachDirection(design);
  const mainAxis = createLocalFrame(getFootprint(design, 1)).convertToPlan(PLAN_BOTTOM_DIRECTION);
  const front = findMaxBy(Object.values(getSideNormals(mainAxis)), (axis) => getDotProduct(axis, approachDirection));
  return getSideNormals(front ?? mainAxis)[side];
}
