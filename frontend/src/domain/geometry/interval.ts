import { createRange } from '../collections';

export type Interval = readonly [startM: number, endM: number];

export function centerInterval(centerM: number, lengthM: number): Interval {
  return [centerM - lengthM / 2, centerM + lengthM / 2];
}

/** The interval from 0 to `lengthM`, less `insetM` at both ends. */
export function insetInterval(lengthM: number, insetM: number): Interval {
  return [insetM, lengthM - insetM];
}

/** `interval` and its mirror image within 0 to `lengthM`. */
export function mirrorInterval(interval: Interval, lengthM: number): Interval[] {
  return [interval, [lengthM - interval[1], lengthM - interval[0]]];
}

/** Divides an interval into equal pieces, as near to `targetLengthM` as a whole number of them allows. */
export function splitInterval([startM, endM]: Interval, targetLengthM: number, gapM = 0): Interval[] {
  const count = Math.max(1, Math.round((endM - startM) / targetLengthM));
  const stepM = (endM - startM + gapM) / count;
  return createRange(count).map((index) => [startM + index * stepM, startM + (index + 1) * stepM - gapM]);
}

export function getIntervalCenter([startM, endM]: Interval): number {
  return (startM + endM) / 2;
}
