import { calculateBuiltArea } from '@/domain/estimate/calculateAreas';
import { type Estimate, listCategories } from '@/domain/estimate/calculateEstimate';
import { useLocale } from '@/hooks/useLocale';
import { formatFixed } from '@/i18n/numberFormat';
import { CATEGORY_COLORS } from '@/theme/estimateColors';
import { layoutStyles } from '@/theme/layoutStyles';
import type { Design } from '@/types/entities';

import { ShareBar } from './ShareBar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function TotalCard({ design, estimate, currency }: { design: Design; estimate: Estimate; currency: string }) {
  const { t, isRtl, formatMoney, getCurrencyName } = useLocale();
  const segments = listCategories(estimate).map(({ category, subtotal }) => ({
    value: subtotal,
    color: CATEGORY_COLORS[category],
  }));
  const currencyName = (
    <Text variant="subheading" color="supportingText">
      {getCurrencyName(currency)}
    </Text>
  );

  return (
    <Card accessible>
      <Row justify="space-between">
        <Text variant="detail" color="supportingText">
          {t('estimate.cost.total')}
        </Text>
        {!estimate.isComplete && <Badge tone="warning" icon="alert-circle" label={t('estimate.cost.incomplete')} />}
      </Row>
      <Column gap="sm">
        <Row align="baseline">
          {!isRtl && currencyName}
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={layoutStyles.shrink}>
            {formatFixed(estimate.total)}
          </Text>
          {isRtl && currencyName}
        </Row>
        <ShareBar segments={segments} />
        <Text variant="caption" color="supportingText">
          {t('estimate.cost.perM2', { amount: formatMoney(estimate.total / calculateBuiltArea(design), currency) })}
        </Text>
      </Column>
    </Card>
  );
}
