import type { BudgetComparison } from '@/domain/estimate/compareBudget';
import { useTheme } from '@/theme/theme';

import { ShareBar } from './ShareBar';

/** The part of the budget that is spent, then what is spare or over. */
export function BudgetBar({
  budget,
  comparison: { status, difference },
}: {
  budget: number;
  comparison: BudgetComparison;
}) {
  const { colors } = useTheme();
  const isOver = status === 'over';
  return (
    <ShareBar
      segments={[
        {
          value: isOver ? budget : budget - difference,
          color: status === 'within' ? colors.successFill : colors.disabledText,
        },
        { value: difference, color: isOver ? colors.dangerFill : colors.track },
      ]}
    />
  );
}
