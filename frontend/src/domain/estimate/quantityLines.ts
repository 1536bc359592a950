import type { Catalog, CatalogItem } from '@/types/entities';

import {
  applyFactors,
  BLOCK_FACTOR,
  type Factor,
  FOUNDATION_FACTOR,
  getFinishFactors,
  getFinishUnit,
  SLAB_FACTOR,
} from './factors';
import type {
  MeasuredFoundation,
  MeasuredMasonry,
  MeasuredPiece,
  MeasuredSlab,
  MeasuredSurface,
  Measurement,
} from './measurements';
import { findCatalogItem } from '../catalog/lookup';
import { groupBy, sumBy } from '../collections';
import { memoizeByIdentity } from '../memoize';
import { roundHalfUp } from '../rounding';

export const QUANTITY_CATEGORIES = ['structure', 'masonry', 'finishes', 'openings', 'furniture'] as const;
export type QuantityCategory = (typeof QUANTITY_CATEGORIES)[number];

/** The materials that the provider chooses. A design holds no id for them. */
type BaseMaterial = 'concrete' | 'exteriorBlock' | 'interiorBlock';

export interface WorkingRow {
  readonly measurement: Measurement;
  readonly factors: readonly Factor[];
  readonly quantity: number;
}

/** Nothing in a line is rounded. */
export interface QuantityLine {
  /** The catalogue item's id, or the `BaseMaterial` that the catalogue has no item for. */
  readonly materialId: string;
  readonly item: CatalogItem | null;
  readonly category: QuantityCategory;
  /** The sum of the quantities of `workingRows`. */
  readonly quantity: number;
  readonly unit: CatalogItem['unit'];
  /** Null when the item is not in the catalogue, or is not sold in `unit`. */
  readonly unitPrice: number | null;
  readonly lineCost: number | null;
  readonly workingRows: readonly WorkingRow[];
}

type LineIdentity = Pick<QuantityLine, 'materialId' | 'item' | 'category' | 'unit'>;

export function createLine(
  { materialId, item, category, unit }: LineIdentity,
  workingRows: WorkingRow[],
): QuantityLine {
  const quantity = sumBy(workingRows, (row) => row.quantity);
  const unitPrice = item?.unit === unit ? item.unitPrice : null;
  const lineCost = unitPrice === null ? null : quantity * unitPrice;
  return { materialId, item, category, quantity, unit, unitPrice, lineCost, workingRows };
}

function createRow(measurement: Measurement, amount: number, factors: readonly Factor[]): WorkingRow {
  return { measurement, factors, quantity: applyFactors(amount, factors) };
}

const getMaterialsBySubtype = memoizeByIdentity((catalog: Catalog) =>
  groupBy(
    catalog.items.filter((item) => item.category === 'material'),
    (item) => item.subtype,
  ),
);

/** An active item replaces a discontinued one, which keeps its price until the provider adds a replacement. */
function identifyBaseMaterial(catalog: Catalog | null, subtype: BaseMaterial) {
  const items = (catalog && getMaterialsBySubtype(catalog).get(subtype)) ?? [];
  const item = items.find(({ active }) => active) ?? items[0] ?? null;
  return { materialId: item?.id ?? subtype, item };
}

export function createConcreteLine(
  measurements: readonly (MeasuredSlab | MeasuredFoundation)[],
  catalog: Catalog | null,
): QuantityLine {
  return createLine(
    { ...identifyBaseMaterial(catalog, 'concrete'), category: 'structure', unit: 'm3' },
    measurements.map((measurement) =>
      measurement.kind === 'slab'
        ? createRow(measurement, measurement.netAreaM2, [SLAB_FACTOR])
        : createRow(measurement, measurement.lengthM, [FOUNDATION_FACTOR]),
    ),
  );
}

export function createBlockLine(
  walls: readonly MeasuredMasonry[],
  catalog: Catalog | null,
  subtype: BaseMaterial,
): QuantityLine {
  return createLine(
    { ...identifyBaseMaterial(catalog, subtype), category: 'masonry', unit: 'piece' },
    walls.map((wall) => createRow(wall, wall.netAreaM2, [BLOCK_FACTOR])),
  );
}

/** Surfaces with no finish get no line. A finish that cannot be converted from an area is listed in m², unpriced. */
export function createFinishLines(surfaces: readonly MeasuredSurface[], catalog: Catalog | null): QuantityLine[] {
  const lines: QuantityLine[] = [];
  groupBy(surfaces, (surface) => surface.finishId).forEach((finishedSurfaces, materialId) => {
    if (!materialId) return;
    const item = findCatalogItem(catalog, materialId) ?? null;
    const rows = finishedSurfaces.map((surface) =>
      createRow(surface, surface.netAreaM2, getFinishFactors(surface.kind, item)),
    );
    lines.push(createLine({ materialId, item, category: 'finishes', unit: getFinishUnit(item) }, rows));
  });
  return lines;
}

export function createPieceLines(
  pieces: readonly MeasuredPiece[],
  catalog: Catalog | null,
  category: QuantityCategory,
): QuantityLine[] {
  return Array.from(
    groupBy(pieces, ({ piece }) => piece.catalogItemId),
    ([materialId, itemPieces]) =>
      createLine(
        { materialId, item: findCatalogItem(catalog, materialId) ?? null, category, unit: 'piece' },
        itemPieces.map((piece) => createRow(piece, 1, [])),
      ),
  );
}

/** Joins the lines of each item into one, and drops lines that measure nothing. */
export function mergeLines(lines: readonly QuantityLine[]): QuantityLine[] {
  const linesByKey = new Map<string, QuantityLine>();
  for (const line of lines) {
    if (line.workingRows.length === 0) continue;
    const key = getLineKey(line);
    const previous = linesByKey.get(key);
    linesByKey.set(key, previous ? createLine(line, previous.workingRows.concat(line.workingRows)) : line);
  }
  return [...linesByKey.values()];
}

/** Includes the category, so that areas and pieces are never summed if the provider changes an item's category. */
export function getLineKey({ category, materialId }: QuantityLine): string {
  return `${category}:${materialId}`;
}

/** Sums the priced lines, unrounded. */
export function sumLineCosts(lines: readonly QuantityLine[]): number {
  return sumBy(lines, (line) => line.lineCost ?? 0);
}

/** The whole number of blocks or litres to order. Null for other lines. */
export function getOrderQuantity({ category, unit, quantity }: QuantityLine): number | null {
  // Rounding first removes floating-point error: 0.8 × 3 × 12.5 evaluates to 30.000000000000004.
  return category === 'masonry' || unit === 'litre' ? Math.ceil(roundHalfUp(quantity, 6)) : null;
}
