import type { Polygon } from '@/types/entities';

import { createRange, findMaxBy, getCyclicItem, sumNumbers } from '../../collections';
import { roundToMillimeter } from '../../geometry/point';
import type { Segment } from '../../geometry/segment';
import type { CommandError } from '../commandResult';

/** The figures of a title deed. */
export interface Deed {
  readonly sideCount: number;
  /** The sides clockwise from corner 0, then the diagonals from corner 0. Null where nothing is typed. */
  readonly lengthsM: readonly (number | null)[];
  readonly lastTypedIndex: number | null;
  readonly areaM2: number | null;
}

export interface DeedMeasure {
  /** In `Deed.lengthsM`. For a side it is also the edge index. */
  readonly index: number;
  readonly kind: 'side' | 'diagonal';
  readonly startCornerIndex: number;
  readonly endCornerIndex: number;
  readonly lengthM: number | null;
}

export interface DeedConflict {
  readonly error: CommandError;
  /** The measure that `error` names. */
  readonly measureIndex: number;
  /** The sides that `error` names. */
  readonly sideIndexes: readonly number[];
}

/** Typed lengths are whole centimetres, so a polygon that closes has at least this much to spare. */
const CLOSING_MARGIN_M = 0.01;

export function createDeed(sideCount: number): Deed {
  return { sideCount, lengthsM: createRange(2 * sideCount - 3).map(() => null), lastTypedIndex: null, areaM2: null };
}

export function listDeedMeasures({ sideCount, lengthsM }: Deed): DeedMeasure[] {
  return lengthsM.map((lengthM, index) =>
    index < sideCount
      ? { index, kind: 'side', startCornerIndex: index, endCornerIndex: (index + 1) % sideCount, lengthM }
      : { index, kind: 'diagonal', startCornerIndex: 0, endCornerIndex: index - sideCount + 2, lengthM },
  );
}

export function getMeasureSegment(vertices: Polygon, measure: DeedMeasure): Segment {
  return {
    start: getCyclicItem(vertices, measure.startCornerIndex),
    end: getCyclicItem(vertices, measure.endCornerIndex),
  };
}

/** Keeps the typed sides and diagonals that a plot with `sideCount` sides still has. */
export function resizeDeed(deed: Deed, sideCount: number): Deed {
  const sidesM = deed.lengthsM.slice(0, deed.sideCount);
  const diagonalsM = deed.lengthsM.slice(deed.sideCount);
  const lengthsM = [
    ...createRange(sideCount).map((index) => sidesM[index] ?? null),
    ...createRange(sideCount - 3).map((index) => diagonalsM[index] ?? null),
  ];
  return { ...deed, sideCount, lengthsM, lastTypedIndex: null };
}

export function hasAllSides({ sideCount, lengthsM }: Deed): boolean {
  return !lengthsM.slice(0, sideCount).includes(null);
}

/** True when every side is typed, and a missing diagonal leaves the shape undetermined. */
export function isDeedApproximate(deed: Deed): boolean {
  return hasAllSides(deed) && deed.lengthsM.includes(null);
}

/** Cuts the plot along its typed diagonals. The measures of each sector start and end at corner 0. */
export function listDeedSectors(deed: Deed): DeedMeasure[][] {
  const measures = listDeedMeasures(deed);
  const diagonals = measures.filter(({ kind, lengthM }) => kind === 'diagonal' && lengthM !== null);
  const sectors: DeedMeasure[][] = [];
  let sector: DeedMeasure[] = [];
  for (const side of measures.slice(0, deed.sideCount)) {
    sector.push(side);
    const diagonal = diagonals.find(({ endCornerIndex }) => endCornerIndex === side.endCornerIndex);
    if (diagonal) {
      sectors.push([...sector, diagonal]);
      sector = [diagonal];
    }
  }
  return [...sectors, sector];
}

/** Checks that `measure` closes a polygon with the other measures of `ring`. */
function findConflict(measure: DeedMeasure, ring: DeedMeasure[], code: CommandError['code']): DeedConflict | null {
  const otherLengthsM = ring.filter((other) => other !== measure).map(({ lengthM }) => lengthM ?? 0);
  const totalM = sumNumbers(otherLengthsM);
  const minM = Math.max(0, 2 * Math.max(...otherLengthsM) - totalM) + CLOSING_MARGIN_M;
  const maxM = totalM - CLOSING_MARGIN_M;
  const lengthM = measure.lengthM ?? 0;
  if (lengthM > minM - CLOSING_MARGIN_M / 2 && lengthM < maxM + CLOSING_MARGIN_M / 2) return null;
  const sides = measure.kind === 'side' ? [measure] : ring.filter(({ kind }) => kind === 'side');
  const values = {
    from: measure.startCornerIndex + 1,
    to: measure.endCornerIndex + 1,
    sidesFrom: getCyclicItem(sides, 0).startCornerIndex + 1,
    sidesTo: getCyclicItem(sides, -1).endCornerIndex + 1,
    minM: roundToMillimeter(minM),
    maxM: roundToMillimeter(maxM),
  };
  return { error: { code, values }, measureIndex: measure.index, sideIndexes: sides.map(({ index }) => index) };
}

/** Returns why the typed lengths cannot form a plot. A deed with a missing side has no conflict yet. */
export function findDeedConflict(deed: Deed): DeedConflict | null {
  if (!hasAllSides(deed)) return null;
  const sides = listDeedMeasures(deed).slice(0, deed.sideCount);
  const longestSide = findMaxBy(sides, ({ lengthM }) => lengthM ?? 0);
  const sideConflict = longestSide && findConflict(longestSide, sides, 'deedSideTooLong');
  if (sideConflict) return sideConflict;

  for (const sector of listDeedSectors(deed)) {
    // Any measure of a sector that does not close could be wrong. The last one typed is the most likely.
    const measure =
      sector.find(({ index }) => index === deed.lastTypedIndex) ?? sector.find(({ kind }) => kind === 'diagonal');
    const conflict =
      measure && findConflict(measure, sector, measure.kind === 'side' ? 'deedSideMismatch' : 'deedDiagonalMismatch');
    if (conflict) return conflict;
  }
  return null;
}
