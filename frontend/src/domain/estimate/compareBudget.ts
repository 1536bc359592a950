import type { MoveInCost } from './calculateMoveInCost';
import { roundHalfUp } from '../rounding';

export interface BudgetComparison {
  /** "uncertain" means that the known costs fit, but the move-in cost has omissions. */
  readonly status: 'within' | 'over' | 'uncertain';
  /** What is spare or over, in whole currency units. An excess rounds up and a spare amount rounds down. */
  readonly difference: number;
}

export function compareBudget(budget: number, { amount, omissions }: MoveInCost): BudgetComparison {
  const spareAmount = roundHalfUp(budget - amount, 2);
  const difference = Math.abs(Math.floor(spareAmount));
  if (spareAmount < 0) return { status: 'over', difference };
  return { status: omissions.length > 0 ? 'uncertain' : 'within', difference };
}
