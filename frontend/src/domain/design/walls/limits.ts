import type { Point } from '@/types/entities';

import { getCrossProduct } from '../../geometry/point';
import { rejectEdit, type CommandFailure } from '../commandResult';
import { DESIGN_LIMITS, MIN_WALL_LENGTH_M } from '../constants';

/** Walls at less than 10° to one another count as parallel. */
export const MIN_WALL_ANGLE_SINE = 0.17;

/** The narrowest clear gap between walls that can be seen on the plan. */
export const MIN_WALL_GAP_M = 0.1;

const MAX_LENGTH_M = 500;

export function areParallel(directionA: Point, directionB: Point): boolean {
  return Math.abs(getCrossProduct(directionA, directionB)) < MIN_WALL_ANGLE_SINE;
}

/** False also for NaN. */
export function isWithinCoordinateLimit({ x, y }: Point): boolean {
  return Math.abs(x) <= DESIGN_LIMITS.coordinateM && Math.abs(y) <= DESIGN_LIMITS.coordinateM;
}

export function validateLength(lengthM: number, minM = MIN_WALL_LENGTH_M, maxM = MAX_LENGTH_M): CommandFailure | null {
  return lengthM >= minM && lengthM <= maxM ? null : rejectEdit('lengthOutOfRange', { minM, maxM });
}
