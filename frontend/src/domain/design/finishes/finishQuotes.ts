import type { Catalog, CatalogItem, Design, FinishPackage, Surface } from '@/types/entities';

import { applyPackage } from './applyFinishes';
import { listFinishableSurfaces, sumNetAreas } from './finishScopes';
import { findCatalogItem, listActiveItems } from '../../catalog/lookup';
import { groupBy, sumBy } from '../../collections';
import { calculateEstimate } from '../../estimate/calculateEstimate';
import { priceFinish } from '../../estimate/factors';
import type { MeasuredSurface } from '../../estimate/measurements';
import { createFinishLines, sumLineCosts } from '../../estimate/quantityLines';
import { getTotalChange } from '../../estimate/totalChange';
import { roundHalfUp } from '../../rounding';

/** What one finish would cost on a set of surfaces. */
export interface FinishQuote {
  readonly item: CatalogItem;
  readonly pricePerM2: number;
  readonly areaM2: number;
  /** In `item.unit`, with waste or coats. Unrounded, as is `cost`. */
  readonly quantity: number;
  readonly cost: number;
  /** The design's total with the finish applied. */
  readonly total: number;
  readonly totalChange: number;
  /** True when every surface has this finish already. */
  readonly isApplied: boolean;
}

export interface PackageQuote {
  readonly finishPackage: FinishPackage;
  /** The design with the package applied. It is the quoted design itself when the package changes nothing. */
  readonly design: Design;
  /** The cost of all finishes of `design`. */
  readonly cost: number;
  readonly totalChange: number;
}

/** The list price before waste. For paint it covers all coats, to two decimals. Null when the unit does not suit an area. */
export function getPricePerM2(kind: Surface, item: CatalogItem): number | null {
  if (item.unit === 'm2') return item.unitPrice;
  const price = priceFinish(kind, 1, item);
  return price && roundHalfUp(price.cost, 2);
}

/**
 * Quotes every active finish of `kind` on `surfaces`, from one estimate and constant work for each finish.
 * A finish whose unit cannot be derived from an area is not offered.
 */
export function quoteFinishes(
  design: Design,
  catalog: Catalog,
  kind: Surface,
  surfaces: readonly MeasuredSurface[],
): FinishQuote[] {
  const estimate = calculateEstimate(design, catalog);
  const surfacesByFinishId = groupBy(surfaces, (surface) => surface.finishId);
  const currentCost = sumBy([...surfacesByFinishId], ([finishId, finishedSurfaces]) => {
    const item = findCatalogItem(catalog, finishId);
    return (item && priceFinish(kind, sumNetAreas(finishedSurfaces), item)?.cost) ?? 0;
  });
  const areaM2 = sumNetAreas(surfaces);

  return listActiveItems(catalog, 'finish', kind).flatMap((item) => {
    const price = priceFinish(kind, areaM2, item);
    const pricePerM2 = getPricePerM2(kind, item);
    if (!price || pricePerM2 === null) return [];
    const total = roundHalfUp(estimate.unroundedTotal - currentCost + price.cost, 2);
    const isApplied = surfacesByFinishId.size === 1 && surfacesByFinishId.has(item.id);
    return { item, pricePerM2, areaM2, ...price, total, totalChange: getTotalChange(estimate.total, total), isApplied };
  });
}

/** `surfaces` defaults to the whole house. */
export function quotePackages(design: Design, catalog: Catalog, surfaces?: MeasuredSurface[]): PackageQuote[] {
  const previousTotal = calculateEstimate(design, catalog).total;
  return (catalog.finishPackages ?? []).map((finishPackage) => {
    const finishedDesign = applyPackage(design, finishPackage, surfaces).design;
    return {
      finishPackage,
      design: finishedDesign,
      cost: sumLineCosts(createFinishLines(listFinishableSurfaces(finishedDesign), catalog)),
      totalChange: getTotalChange(previousTotal, calculateEstimate(finishedDesign, catalog).total),
    };
  });
}
