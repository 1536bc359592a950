import type { Allowance, Catalog, Design } from '@/types/entities';

import { calculateBuiltArea } from './calculateAreas';
import { calculateEstimate } from './calculateEstimate';
import { findStandardPackage, getPackageFinishId } from './finishPackages';
import { listSurfaces } from './measureDesign';
import { createFinishLines, type QuantityLine, sumLineCosts } from './quantityLines';
import { sumBy } from '../collections';
import { roundHalfUp } from '../rounding';

/** A part of the move-in cost that the catalogue has no price for. */
type MoveInOmission = 'unpricedLines' | 'allowances' | 'standardFinishes';

export interface MoveInCost {
  /** The design's total + `allowanceCost` + `standardFinishCost`, rounded half up to two decimals. */
  readonly amount: number;
  readonly unroundedAmount: number;
  readonly allowances: readonly { readonly allowance: Allowance; readonly cost: number }[];
  readonly allowanceCost: number;
  /** The surfaces that have no finish yet, priced at the standard package. */
  readonly standardFinishLines: readonly QuantityLine[];
  readonly standardFinishCost: number;
  /** When there is any, `amount` is only a lower bound. */
  readonly omissions: readonly MoveInOmission[];
}

export function calculateMoveInCost(design: Design, catalog: Catalog): MoveInCost {
  const estimate = calculateEstimate(design, catalog);

  const builtAreaM2 = calculateBuiltArea(design);
  const allowances = (catalog.allowances ?? []).map((allowance) => ({
    allowance,
    cost: builtAreaM2 * allowance.ratePerM2,
  }));
  const allowanceCost = sumBy(allowances, ({ cost }) => cost);

  const standardPackage = findStandardPackage(catalog);
  const standardSurfaces = listSurfaces(design)
    .filter((surface) => surface.finishId === null)
    .map((surface) => ({
      ...surface,
      finishId: standardPackage ? getPackageFinishId(standardPackage, surface) : null,
    }));
  const standardFinishLines = createFinishLines(standardSurfaces, catalog);
  const standardFinishCost = sumLineCosts(standardFinishLines);

  const omissions: MoveInOmission[] = [];
  if (!estimate.isComplete) omissions.push('unpricedLines');
  if (allowances.length === 0) omissions.push('allowances');
  if (
    standardSurfaces.some(({ finishId }) => !finishId) ||
    standardFinishLines.some(({ lineCost }) => lineCost === null)
  ) {
    omissions.push('standardFinishes');
  }

  const unroundedAmount = estimate.unroundedTotal + allowanceCost + standardFinishCost;
  const amount = roundHalfUp(unroundedAmount, 2);
  return { amount, unroundedAmount, allowances, allowanceCost, standardFinishLines, standardFinishCost, omissions };
}
