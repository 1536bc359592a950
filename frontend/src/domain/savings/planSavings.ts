import type { Catalog, Design } from '@/types/entities';

import { listSavings, type Saving } from './listSavings';
import { sumBy } from '../collections';
import { calculateBuiltArea } from '../estimate/calculateAreas';
import { calculateMoveInCost, type MoveInCost } from '../estimate/calculateMoveInCost';
import { roundHalfUp } from '../rounding';

export interface SavingsPlan {
  readonly moveInCost: MoveInCost;
  readonly savings: readonly Saving[];
  /** The fewest savings that reach the budget, or all of them when none do. */
  readonly suggestedSavings: readonly Saving[];
  /** The built area that would still have to go after every saving, at the design's average rate. Otherwise 0. */
  readonly excessAreaM2: number;
}

/** The move-in cost after `savings`, and what they take off it, both to two decimals. */
export function previewSavings(moveInCost: MoveInCost, savings: readonly Saving[]) {
  const amount = roundHalfUp(moveInCost.unroundedAmount - sumBy(savings, (saving) => saving.amount), 2);
  return { amount, savedAmount: roundHalfUp(moveInCost.amount - amount, 2) };
}

/** Takes the largest of `savings` in turn, and last the smallest one that still covers the rest of `excess`. */
function suggestSavings(savings: readonly Saving[], excess: number): readonly Saving[] {
  if (excess <= 0) return [];
  let remainingExcess = excess;
  for (const [index, saving] of savings.entries()) {
    if (saving.amount >= remainingExcess) {
      const sufficientSavings = savings.slice(index).filter(({ amount }) => amount >= remainingExcess);
      return [...savings.slice(0, index), ...sufficientSavings.slice(-1)];
    }
    remainingExcess -= saving.amount;
  }
  return savings;
}

export function planSavings(design: Design, catalog: Catalog, budget: number): SavingsPlan {
  const moveInCost = calculateMoveInCost(design, catalog);
  const moderateSavings = listSavings(design, catalog, 'moderate');
  const savings =
    previewSavings(moveInCost, moderateSavings).amount <= budget
      ? moderateSavings
      : listSavings(design, catalog, 'maximum');
  const lowestAmount = previewSavings(moveInCost, savings).amount;
  return {
    moveInCost,
    savings,
    suggestedSavings: suggestSavings(savings, roundHalfUp(moveInCost.amount - budget, 2)),
    excessAreaM2: lowestAmount > budget ? Math.ceil(calculateBuiltArea(design) * (1 - budget / lowestAmount)) : 0,
  };
}
