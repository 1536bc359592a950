import type { Design } from '@/types/entities';

import { type CommandResult, rejectEdit } from '../commandResult';
import { getRingBounds } from '../regions/region';

const MIN_SEARCH_STEP_CM = 10;
const MAX_SEARCH_STEP_COUNT = 100;

/** Openings make the accepted sizes a union of ranges, so a scan finds the nearest range before bisection finds its limit. */
function findNearestAccepted(refusedCm: number, currentCm: number, isAccepted: (sizeCm: number) => boolean): number {
  const rangeCm = currentCm - refusedCm;
  const stepCm =
    Math.sign(rangeCm) * Math.max(MIN_SEARCH_STEP_CM, Math.ceil(Math.abs(rangeCm) / MAX_SEARCH_STEP_COUNT));
  let lastRefusedCm = refusedCm;
  let acceptedCm = currentCm;
  while (Math.abs(acceptedCm - lastRefusedCm) > 1) {
    const isScanning = Math.abs(acceptedCm - lastRefusedCm) > Math.abs(stepCm);
    const sizeCm = isScanning ? lastRefusedCm + stepCm : Math.round((acceptedCm + lastRefusedCm) / 2);
    if (isAccepted(sizeCm)) acceptedCm = sizeCm;
    else lastRefusedCm = sizeCm;
  }
  return acceptedCm;
}

/** Calls `applySize` with `typedSizeM` rounded to 0.01 m. A refusal names the nearest size towards `currentSizeM` that is accepted. */
export function applyTypedSize(
  { plot }: Design,
  currentSizeM: number,
  typedSizeM: number,
  applySize: (sizeM: number) => CommandResult,
): CommandResult {
  const { minX, minY, maxX, maxY } = getRingBounds(plot.vertices);
  const diagonalM = Math.hypot(maxX - minX, maxY - minY);
  const typedCm = typedSizeM > 0 ? Math.round(Math.min(typedSizeM, diagonalM) * 100) : 0;
  const result = applySize(typedCm / 100);
  if (result.ok || result.error.code === 'designTooComplex') return result;

  const sizeM =
    findNearestAccepted(typedCm, Math.round(currentSizeM * 100), (sizeCm) => applySize(sizeCm / 100).ok) / 100;
  if (result.error.code === 'openingAtJunction' || result.error.code === 'openingOutsideWall')
    return rejectEdit('sizeBlockedByOpening', { sizeM });
  return rejectEdit(typedSizeM > currentSizeM ? 'sizeTooLarge' : 'sizeTooSmall', { sizeM });
}
