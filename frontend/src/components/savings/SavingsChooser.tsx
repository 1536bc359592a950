import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { compareBudget } from '@/domain/estimate/compareBudget';
import { applySavings } from '@/domain/savings/applySavings';
import type { Saving } from '@/domain/savings/listSavings';
import { previewSavings, type SavingsPlan } from '@/domain/savings/planSavings';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit } from '@/stores/editorStore';
import { showToast } from '@/stores/toastStore';
import type { Catalog, Design } from '@/types/entities';

import { SavingSection } from './SavingSection';
import { UnreachableBudget } from './UnreachableBudget';
import { BudgetBadge } from '../estimate/BudgetBadge';
import { BudgetBar } from '../estimate/BudgetBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ScreenScrollView } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SavingsChooserProps {
  design: Design;
  plan: SavingsPlan;
  catalog: Catalog;
  budget: number;
}

export function SavingsChooser({
  design,
  plan: { moveInCost, savings, suggestedSavings, excessAreaM2 },
  catalog,
  budget,
}: SavingsChooserProps) {
  const { t, formatMoney } = useLocale();
  const navigation = useNavigation();
  const isLandscapePhone = useIsLandscapePhone();
  const [selectedIds, setSelectedIds] = useState(() => new Set(suggestedSavings.map(({ id }) => id)));
  const { currency } = catalog.priceList;
  const selectedSavings = savings.filter(({ id }) => selectedIds.has(id));
  const { amount, savedAmount } = previewSavings(moveInCost, selectedSavings);
  const comparison = compareBudget(budget, { ...moveInCost, amount });
  const savedText = formatMoney(savedAmount, currency, 2);

  const toggleSaving = useCallback(({ id }: Saving) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  const applySelection = () => {
    if (!applyEdit((openDesign) => applySavings(openDesign, catalog, selectedSavings)).ok) return;
    showToast({ kind: 'success', message: t('savings.applied', { amount: savedText }) });
    navigation.goBack();
  };

  const Stack = isLandscapePhone ? Row : Column;
  const sectionProps = { design, selectedIds, currency, onToggle: toggleSaving };
  return (
    <>
      <ScreenScrollView>
        <Card>
          <Column gap="sm">
            <Column>
              <Text variant="detail" color="supportingText">
                {t('savings.newCost')}
              </Text>
              <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
                {formatMoney(amount, currency, 2)}
              </Text>
            </Column>
            <BudgetBar budget={budget} comparison={comparison} />
            <Row justify="space-between" isWrapping>
              <Text variant="detail" color="supportingText">
                {t('savings.currentCost')}
              </Text>
              <Text variant="label">{formatMoney(moveInCost.amount, currency, 2)}</Text>
            </Row>
          </Column>
        </Card>
        {excessAreaM2 > 0 && <UnreachableBudget catalog={catalog} budget={budget} excessAreaM2={excessAreaM2} />}
        <SavingSection title={t('savings.suggested')} savings={suggestedSavings} {...sectionProps} />
        <SavingSection
          title={t('savings.others')}
          savings={savings.filter((saving) => !suggestedSavings.includes(saving))}
          {...sectionProps}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Stack gap="md">
          <Row aria-live="polite" flex={isLandscapePhone ? 1 : undefined} justify="space-between" isWrapping>
            <Text variant="bodyStrong">{t('savings.save', { amount: savedText })}</Text>
            <BudgetBadge comparison={comparison} />
          </Row>
          <Button
            label={
              selectedSavings.length > 0
                ? t('savings.apply', { count: selectedSavings.length })
                : t('savings.chooseSome')
            }
            isDisabled={selectedSavings.length === 0}
            onPress={applySelection}
          />
        </Stack>
      </ScreenFooter>
    </>
  );
}
