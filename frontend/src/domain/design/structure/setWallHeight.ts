import type { Design } from '@/types/entities';

import { roundToMillimeter } from '../../geometry/point';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { MAX_WALL_HEIGHT_M, MIN_WALL_HEIGHT_M } from '../constants';
import { getSillHeight } from '../openings/openingGeometry';
import { validateLength } from '../walls/limits';

export function setWallHeight(design: Design, wallHeightM: number): CommandResult {
  const failure = validateLength(wallHeightM, MIN_WALL_HEIGHT_M, MAX_WALL_HEIGHT_M);
  if (failure) return failure;
  const minM = roundToMillimeter(
    Math.max(0, ...design.openings.map((opening) => getSillHeight(opening) + opening.heightM)),
  );
  if (wallHeightM < minM) return rejectEdit('wallHeightBelowOpening', { minM });
  return acceptEdit(wallHeightM === design.wallHeightM ? design : { ...design, wallHeightM });
}
