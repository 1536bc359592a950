import { getRoundingDifference } from '@/domain/estimate/calculateEstimate';
import { useLocale } from '@/hooks/useLocale';
import { formatSigned } from '@/i18n/numberFormat';

import { Text } from '../ui/Text';

/** Accounts for the difference between `total` and its displayed `parts`, when there is one. */
export function RoundingNote({ total, parts }: { total: number; parts: readonly number[] }) {
  const { t } = useLocale();
  const difference = getRoundingDifference(total, parts);
  if (difference === 0) return null;
  return (
    <Text variant="caption" color="supportingText" isCentered>
      {t('estimate.cost.roundingNote', { difference: formatSigned(difference, 2) })}
    </Text>
  );
}
