import type { BudgetComparison } from '@/domain/estimate/compareBudget';
import { useLocale } from '@/hooks/useLocale';

import { Badge } from '../ui/Badge';

const STATUS_TONES = { within: 'success', over: 'danger', uncertain: 'warning' } as const;

/** What is spare or over when the move-in cost is paid from the budget. */
export function BudgetBadge({ comparison: { status, difference } }: { comparison: BudgetComparison }) {
  const { t } = useLocale();
  return <Badge label={t(`estimate.budget.${status}`, { difference })} tone={STATUS_TONES[status]} />;
}
