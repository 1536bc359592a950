import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';
import { type BudgetComparison, compareBudget } from '@/domain/estimate/compareBudget';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import type { Design } from '@/types/entities';

import { Badge } from '../ui/Badge';

const STATUS_TONES = { within: 'success', over: 'danger', uncertain: 'warning' } as const;

/** What is spare or over when the move-in cost is paid from the budget. Empty without a budget or prices. */
export function BudgetBadge({ design }: { design: Design }) {
  const catalog = useCatalogStore((state) => state.catalog);
  if (!design.budget || !catalog) return null;

  return <BudgetStatusBadge comparison={compareBudget(design.budget, calculateMoveInCost(design, catalog))} />;
}

export function BudgetStatusBadge({ comparison: { status, difference } }: { comparison: BudgetComparison }) {
  const { t } = useLocale();
  return <Badge label={t(`estimate.budget.${status}`, { difference })} tone={STATUS_TONES[status]} />;
}
