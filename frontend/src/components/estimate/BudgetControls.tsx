import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MoveInCost } from '@/domain/estimate/calculateMoveInCost';
import { compareBudget } from '@/domain/estimate/compareBudget';
import { useLocale } from '@/hooks/useLocale';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { BudgetBadge } from './BudgetBadge';
import { BudgetBar } from './BudgetBar';
import { BudgetSheet } from './BudgetSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface BudgetControlsProps {
  design: Design;
  moveInCost: MoveInCost;
  currency: string;
}

export function BudgetControls({ design, moveInCost, currency }: BudgetControlsProps) {
  const { t, formatMoney } = useLocale();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  function renderComparison(budget: number) {
    const comparison = compareBudget(budget, moveInCost);
    return (
      <>
        <PressableScale
          accessibilityHint={t('estimate.budget.change')}
          pressedScale={0.98}
          onPress={openSheet}
          style={styles.meter}
        >
          <BudgetBar budget={budget} comparison={comparison} />
          <Row justify="space-between" isWrapping>
            <Row gap="xs">
              <Text variant="label" color="accent">
                {t('estimate.budget.amount', { amount: formatMoney(budget, currency) })}
              </Text>
              <Icon name="pencil" size={14} color="accent" />
            </Row>
            <BudgetBadge comparison={comparison} />
          </Row>
        </PressableScale>
        {comparison.status === 'over' && (
          <Button
            label={t('estimate.budget.fit')}
            icon="trending-down"
            variant="tinted"
            isCompact
            onPress={() => navigation.navigate('FitToBudget')}
          />
        )}
      </>
    );
  }

  return (
    <>
      {design.budget ? (
        renderComparison(design.budget)
      ) : (
        <Button label={t('estimate.budget.set')} icon="wallet-outline" variant="tinted" isCompact onPress={openSheet} />
      )}
      <BudgetSheet isOpen={isSheetOpen} currency={currency} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  meter: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'flex-end', gap: SPACING.sm },
});
