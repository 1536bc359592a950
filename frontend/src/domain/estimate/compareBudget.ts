import type { MoveInCost } from './calculateMoveInCost';
import { roundHalfUp } from '../rounding';

export interface BudgetComparison {
  /** "uncertain" means that the known costs fit, but the move-in cost has omissions. */
  readonly status: 'within' | 'over' | 'uncertain';
  /** What is spare or over, from the move-in cost in whole currency units as it is displayed. An excess is at least 1. */
  readonly difference: number;
}

export function compareBudget(budget: number, { amount, omissions }: MoveInCost): BudgetComparison {
  const difference = Math.abs(roundHalfUp(budget, 0) - roundHalfUp(amount, 0));
  if (amount > budget) return { status: 'over', difference: Math.max(1, difference) };
  return { status: omissions.length > 0 ? 'uncertain' : 'within', difference };
}
