import type { Catalog, CatalogItem, Design, FinishPackage, Surface } from '@/types/entities';

import { applyPackage } from './applyFinishes';
import { listFinishableSurfaces } from './finishScopes';
import { listActiveItems } from '../../catalog/lookup';
import { sumBy } from '../../collections';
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
}

export interface PackageQuote {
  readonly finishPackage: FinishPackage;
  /** The design with the package applied. It is the quoted design itself when the package changes nothing. */
  readonly design: Design;
  /** The cost of all finishes of `design`. */
  readonly cost: number;
  readonly totalChange: number;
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
  const totalWithoutSurfaces = estimate.unroundedTotal - sumLineCosts(createFinishLines(surfaces, catalog));
  const areaM2 = sumBy(surfaces, (surface) => surface.netAreaM2);

  return listActiveItems(catalog, 'finish', kind).flatMap((item) => {
    const price = priceFinish(kind, areaM2, item);
    const pricePerM2 = item.unit === 'm2' ? item.unitPrice : priceFinish(kind, 1, item)?.cost;
    if (!price || pricePerM2 === undefined) return [];
    const total = roundHalfUp(totalWithoutSurfaces + price.cost, 2);
    return { item, pricePerM2, areaM2, ...price, total, totalChange: getTotalChange(estimate.total, total) };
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
