import { useMemo, useState } from 'react';

import { BudgetSheet } from '@/components/estimate/BudgetSheet';
import { NoPricesState } from '@/components/estimate/NoPricesState';
import { SavingsChooser } from '@/components/savings/SavingsChooser';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { planSavings } from '@/domain/savings/planSavings';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import type { ScreenProps } from '@/navigation/routes';
import { useCatalogStore } from '@/stores/catalogStore';

export function FitToBudgetScreen({ navigation }: ScreenProps<'FitToBudget'>) {
  const { t, formatMoney } = useLocale();
  const design = useCommittedDesign();
  const catalog = useCatalogStore((state) => state.catalog);
  const [isBudgetOpen, setIsBudgetOpen] = useState(false);
  const { budget } = design;
  const plan = useMemo(
    () => (catalog && budget ? planSavings(design, catalog, budget) : null),
    [design, catalog, budget],
  );
  const currency = catalog?.priceList.currency ?? '';

  function renderBody() {
    if (!catalog) return <NoPricesState />;
    if (!budget || !plan) {
      return (
        <EmptyState icon="wallet-outline" title={t('estimate.budget.label')} message={t('estimate.budget.note')}>
          <Button label={t('estimate.budget.set')} onPress={() => setIsBudgetOpen(true)} />
        </EmptyState>
      );
    }
    if (plan.moveInCost.amount <= budget && plan.moveInCost.omissions.length === 0) {
      return (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('savings.withinTitle')}
          message={t('savings.withinMessage')}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    return <SavingsChooser design={design} key={budget} plan={plan} catalog={catalog} budget={budget} />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('estimate.budget.fit')}
        subtitle={
          budget && catalog ? t('estimate.budget.amount', { amount: formatMoney(budget, currency) }) : design.name
        }
      >
        {catalog && (
          <IconButton icon="wallet-outline" label={t('estimate.budget.change')} onPress={() => setIsBudgetOpen(true)} />
        )}
      </ScreenHeader>
      {renderBody()}
      <BudgetSheet isOpen={isBudgetOpen} currency={currency} onClose={() => setIsBudgetOpen(false)} />
    </Screen>
  );
}
