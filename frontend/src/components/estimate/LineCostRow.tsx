import type { QuantityLine } from '@/domain/estimate/quantityLines';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { formatFixed, formatRate } from '@/i18n/numberFormat';
import { formatLineQuantity, PRICED_DECIMAL_COUNT } from '@/i18n/quantityFormat';
import type { Design } from '@/types/entities';

import { AmountRow } from './AmountRow';

interface LineCostRowProps {
  design: Design;
  line: QuantityLine;
  /** Replaces the item's name, and is emphasised. */
  title?: string;
  onPress?: () => void;
}

export function LineCostRow({ design, line, title, onPress }: LineCostRowProps) {
  const formatters = useLocale();
  const { t } = formatters;
  const { getLineName, getLineWarning } = getEstimateLabels(design, formatters);
  const quantityText = formatLineQuantity(line.quantity, line.unit, formatters, PRICED_DECIMAL_COUNT);
  return (
    <AmountRow
      title={title ?? getLineName(line)}
      detail={line.unitPrice === null ? quantityText : `${quantityText} × ${formatRate(line.unitPrice)}`}
      warning={getLineWarning(line)}
      amountText={line.lineCost === null ? t('estimate.noPrice') : formatFixed(line.lineCost)}
      isStrong={title !== undefined}
      onPress={onPress}
    />
  );
}
