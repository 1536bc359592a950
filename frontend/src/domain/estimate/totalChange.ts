import { roundHalfUp } from '../rounding';

/**
 * The change of the editor's running total, which shows whole currency units. Each total is rounded before the
 * subtraction, so that the displayed previous total plus the change equals the displayed new total.
 */
export function getTotalChange(previousTotal: number, total: number): number {
  return roundHalfUp(total, 0) - roundHalfUp(previousTotal, 0);
}
