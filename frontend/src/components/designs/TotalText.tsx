import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';

import { Row } from '../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';

/** A design's total as the editor shows it: marked when a line has no price, and unavailable without a catalogue. */
export function TotalText({ total }: { total: { amount: number; isComplete: boolean } | null }) {
  const { t, formatMoney } = useLocale();
  const currency = useCatalogStore((state) => state.catalog?.priceList.currency);
  if (!total || !currency) {
    return (
      <Text variant="label" color="supportingText">
        {t('common.costUnavailable')}
      </Text>
    );
  }
  return (
    <Row gap="xs" align="baseline" isWrapping>
      <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatMoney(total.amount, currency)}
      </Text>
      {!total.isComplete && (
        <Text variant="captionStrong" color="warning">
          {t('editor.incompleteTotal')}
        </Text>
      )}
    </Row>
  );
}
