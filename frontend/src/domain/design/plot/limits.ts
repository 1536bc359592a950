import { type CommandFailure, rejectEdit } from '../commandResult';
import { MIN_WALL_LENGTH_M } from '../constants';

export const MIN_CORNER_COUNT = 3;
export const MAX_PLOT_CORNER_COUNT = 20;
export const MIN_PLOT_AREA_M2 = 100;
export const MAX_PLOT_AREA_M2 = 5000;
export const MIN_PLOT_SIDE_M = 0.1;

const MAX_LENGTH_M = 500;

export function validateLength(lengthM: number, minM = MIN_WALL_LENGTH_M, maxM = MAX_LENGTH_M): CommandFailure | null {
  return lengthM >= minM && lengthM <= maxM ? null : rejectEdit('lengthOutOfRange', { minM, maxM });
}
