import { StyleSheet } from 'react-native';

import { calculateBuiltArea } from '@/domain/estimate/calculateAreas';
import { calculateMoveInCost } from '@/domain/estimate/calculateMoveInCost';
import { useLocale } from '@/hooks/useLocale';
import { formatFixed, formatRate } from '@/i18n/numberFormat';
import { SPACING } from '@/theme/tokens';
import type { Catalog, Design } from '@/types/entities';

import { AmountRow } from './AmountRow';
import { BudgetControls } from './BudgetControls';
import { Disclosure } from './Disclosure';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface MoveInCardProps {
  design: Design;
  catalog: Catalog;
  total: number;
  isEditable: boolean;
}

export function MoveInCard({ design, catalog, total, isEditable }: MoveInCardProps) {
  const { t, formatArea, formatMoney, getName } = useLocale();
  const { currency } = catalog.priceList;
  const moveInCost = calculateMoveInCost(design, catalog);
  const { amount, allowances, standardFinishCost, omissions } = moveInCost;
  const builtArea = formatArea(calculateBuiltArea(design));

  const header = (
    <Column flex={1}>
      <Text variant="detail" color="supportingText">
        {t(omissions.length > 0 ? 'estimate.moveIn.atLeast' : 'estimate.moveIn.about')}
      </Text>
      <Text variant="title">{formatMoney(amount, currency)}</Text>
      {allowances.length > 0 && (
        <Text variant="caption" color="supportingText">
          {t('estimate.moveIn.note')}
        </Text>
      )}
    </Column>
  );

  return (
    <Card style={styles.card}>
      <Disclosure header={header}>
        <AmountRow title={t('estimate.cost.total')} amountText={formatFixed(total)} />
        {allowances.map(({ allowance, cost }) => (
          <AmountRow
            key={allowance.id}
            title={getName(allowance)}
            detail={`${builtArea} × ${formatRate(allowance.ratePerM2)}`}
            amountText={formatFixed(cost)}
          />
        ))}
        {standardFinishCost > 0 && (
          <AmountRow
            title={t('estimate.moveIn.standardFinishes')}
            detail={t('estimate.moveIn.standardFinishesNote')}
            amountText={formatFixed(standardFinishCost)}
          />
        )}
      </Disclosure>
      {omissions.map((omission) => (
        <Notice key={omission} tone="warning" message={t(`estimate.moveIn.omissions.${omission}`)} />
      ))}
      {isEditable && <BudgetControls design={design} moveInCost={moveInCost} currency={currency} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
