import type { Design } from '@/types/entities';

import { setSideLength } from './outlineEdits';
import { reshapeFootprint } from './reshapeFootprint';
import type { CommandResult } from '../commandResult';
import { getFootprint } from '../selectors';
import { validateLength } from '../walls/limits';

/** Moves the end of footprint edge `edgeIndex`, or its start if something is in the way of the end. */
export function setExteriorWallLength(
  design: Design,
  floor: number,
  edgeIndex: number,
  lengthM: number,
): CommandResult {
  const failure = validateLength(lengthM);
  if (failure) return failure;
  const footprint = getFootprint(design, floor);
  const endResult = reshapeFootprint(design, floor, setSideLength(footprint, edgeIndex, lengthM));
  if (endResult.ok) return endResult;

  const reversedIndex = footprint.length - 2 - edgeIndex;
  const startResult = reshapeFootprint(design, floor, setSideLength([...footprint].reverse(), reversedIndex, lengthM));
  return startResult.ok ? startResult : endResult;
}
