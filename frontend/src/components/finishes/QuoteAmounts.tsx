import type { FinishQuote } from '@/domain/design/finishes/finishQuotes';
import { getFinishFactors } from '@/domain/estimate/factors';
import { useLocale } from '@/hooks/useLocale';
import { formatNumber } from '@/i18n/numberFormat';
import { PRICED_DECIMAL_COUNT } from '@/i18n/quantityFormat';
import type { Surface } from '@/types/entities';

import { formatTotalChange, formatUnitPrice } from './finishLabels';
import { AmountRow } from '../estimate/AmountRow';
import { describeFactors } from '../estimate/describeWorkingRow';
import { Divider } from '../ui/Card';
import { Column } from '../ui/Stack';

/** From the area to the quantity, its cost and the new total. */
export function QuoteAmounts({ quote, kind }: { quote: FinishQuote; kind: Surface }) {
  const formatters = useLocale();
  const { t, formatFixedArea, formatQuantity, formatMoney } = formatters;
  const { item, areaM2, quantity, cost, total, totalChange, isApplied } = quote;
  const factors = getFinishFactors(kind, item);
  const unitPriceText = formatUnitPrice(item.unitPrice, item.unit, item.currency, formatters);
  return (
    <Column>
      <AmountRow
        title={t('finishes.details.quantity')}
        detail={factors.length > 0 ? formatFixedArea(areaM2) + describeFactors(factors, formatters) : undefined}
        amountText={formatQuantity(quantity, item.unit)}
      />
      <Divider />
      <AmountRow
        title={t('finishes.details.cost')}
        detail={`${formatNumber(quantity, PRICED_DECIMAL_COUNT)} × ${unitPriceText}`}
        amountText={formatMoney(cost, item.currency, 2)}
      />
      {!isApplied && (
        <>
          <Divider />
          <AmountRow
            isStrong
            title={t('finishes.details.totalChange')}
            detail={t('finishes.details.newTotal', { total: formatMoney(total, item.currency) })}
            amountText={formatTotalChange(totalChange, formatters)}
          />
        </>
      )}
    </Column>
  );
}
