import type { Catalog, Design, FurniturePlacement, Stair } from '@/types/entities';

import { type FloorMeasurements, measureFloor, measureOutdoors } from './measureDesign';
import {
  createBlockLine,
  createConcreteLine,
  createFinishLines,
  createPieceLines,
  mergeLines,
  QUANTITY_CATEGORIES,
  type QuantityCategory,
  type QuantityLine,
  sumLineCosts,
} from './quantityLines';
import { groupBy, sumBy } from '../collections';
import { listFloorLayouts } from '../design/floorLayout';
import { memoizeRecent } from '../memoize';
import { roundHalfUp } from '../rounding';

export interface Estimate {
  /** One line for each catalogue item. */
  readonly lines: readonly QuantityLine[];
  /** The sum of the priced lines, rounded half up to two decimals. */
  readonly total: number;
  readonly unroundedTotal: number;
  /** False when a line has no price. `total` is then only a lower bound, and must be shown as incomplete. */
  readonly isComplete: boolean;
}

export interface LineGroup {
  /** Most expensive first. */
  readonly lines: readonly QuantityLine[];
  /** Unrounded. */
  readonly subtotal: number;
  readonly isComplete: boolean;
}

export interface CategoryCost extends LineGroup {
  readonly category: QuantityCategory;
}

const isPriced = (line: QuantityLine) => line.lineCost !== null;

// Each part is cached by identity, so an edit prices again only the floor or the collection that it changed.
const createFloorLines = memoizeRecent((floor: FloorMeasurements, catalog: Catalog | null) => [
  createConcreteLine(floor.concrete, catalog),
  createBlockLine(floor.exteriorMasonry, catalog, 'exteriorBlock'),
  createBlockLine(floor.interiorMasonry, catalog, 'interiorBlock'),
  ...createFinishLines(floor.surfaces, catalog),
  ...createPieceLines(floor.openings, catalog, 'openings'),
]);

const createOutdoorLines = memoizeRecent(createFinishLines);

const createStairLines = memoizeRecent((stairs: readonly Stair[], catalog: Catalog | null) =>
  createPieceLines(
    stairs.map((piece) => ({ kind: 'stair', floor: piece.floor, piece })),
    catalog,
    'structure',
  ),
);

const createFurnitureLines = memoizeRecent((furniture: readonly FurniturePlacement[], catalog: Catalog | null) =>
  createPieceLines(
    furniture.map((piece) => ({ kind: 'furniture', piece })),
    catalog,
    'furniture',
  ),
);

/** With a null `catalog` the lines have quantities but no prices. */
export const calculateEstimate = memoizeRecent((design: Design, catalog: Catalog | null): Estimate => {
  const lines = mergeLines([
    ...listFloorLayouts(design).flatMap((layout) =>
      createFloorLines(measureFloor(layout, design.wallHeightM), catalog),
    ),
    ...createOutdoorLines(measureOutdoors(design.outdoors), catalog),
    ...createStairLines(design.stairs, catalog),
    ...createFurnitureLines(design.furniture, catalog),
  ]);
  const unroundedTotal = sumLineCosts(lines);
  return { lines, total: roundHalfUp(unroundedTotal, 2), unroundedTotal, isComplete: lines.every(isPriced) };
});

export function createLineGroup(lines: readonly QuantityLine[]): LineGroup {
  return {
    lines: [...lines].sort((a, b) => (b.lineCost ?? 0) - (a.lineCost ?? 0)),
    subtotal: sumLineCosts(lines),
    isComplete: lines.every(isPriced),
  };
}

/** All five categories in their fixed order, including empty ones. */
export function listCategories({ lines }: Estimate): CategoryCost[] {
  const linesByCategory = groupBy(lines, (line) => line.category);
  return QUANTITY_CATEGORIES.map((category) => ({ category, ...createLineGroup(linesByCategory.get(category) ?? []) }));
}

/** What `total` has beyond the sum of `parts` when each is displayed with two decimals. */
export function getRoundingDifference(total: number, parts: readonly number[]): number {
  return roundHalfUp(roundHalfUp(total, 2) - sumBy(parts, (part) => roundHalfUp(part, 2)), 2);
}
