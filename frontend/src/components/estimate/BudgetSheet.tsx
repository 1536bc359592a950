import { setBudget } from '@/domain/design/designProperties';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit, tryEdit, useEditorStore } from '@/stores/editorStore';

import { Button } from '../ui/Button';
import { NumberSheet } from '../ui/NumberSheet';
import { Text } from '../ui/Text';

interface BudgetSheetProps {
  isOpen: boolean;
  currency: string;
  onClose: () => void;
}

/** Sets or removes the budget of the open design. */
export function BudgetSheet({ isOpen, currency, onClose }: BudgetSheetProps) {
  const { t, getCurrencyName } = useLocale();
  const budget = useEditorStore((state) => state.design?.budget ?? null);

  const removeBudget = () => {
    applyEdit((design) => setBudget(design, null));
    onClose();
  };

  return (
    <NumberSheet
      isOpen={isOpen}
      label={t('estimate.budget.label')}
      kind="money"
      unit={getCurrencyName(currency)}
      value={budget}
      onSubmit={(value) => tryEdit((design) => setBudget(design, value))}
      onClose={onClose}
    >
      <Text variant="caption" color="supportingText">
        {t('estimate.budget.note')}
      </Text>
      {budget !== null && (
        <Button label={t('estimate.budget.remove')} variant="plain" isCompact onPress={removeBudget} />
      )}
    </NumberSheet>
  );
}
