import { StyleSheet } from 'react-native';

import { type Estimate, listCategories } from '@/domain/estimate/calculateEstimate';
import { getOrderQuantity, type QuantityLine } from '@/domain/estimate/quantityLines';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { formatNumber } from '@/i18n/numberFormat';
import { formatLineQuantity } from '@/i18n/quantityFormat';
import { SPACING } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { CatalogItemPicture } from '../catalog/CatalogItemPicture';
import { Badge } from '../ui/Badge';
import { DividedCard } from '../ui/Card';
import { FadeIn } from '../ui/FadeIn';
import { Hint } from '../ui/Hint';
import { PressableScale } from '../ui/PressableScale';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const PICTURE_SIZE = 44;

function QuantityRow({ design, line, onPress }: { design: Design; line: QuantityLine; onPress: () => void }) {
  const formatters = useLocale();
  const { t } = formatters;
  const { getLineName, getLineWarning } = getEstimateLabels(design, formatters);
  const warning = getLineWarning(line);
  const orderQuantity = getOrderQuantity(line);
  return (
    <PressableScale pressedScale={0.98} onPress={onPress} style={styles.row}>
      <CatalogItemPicture item={line.item ?? undefined} width={PICTURE_SIZE} />
      <Column flex={1}>
        <Text>{getLineName(line)}</Text>
        {warning ? (
          <Text variant="captionStrong" color="warning">
            {warning}
          </Text>
        ) : null}
      </Column>
      <Column align="flex-end">
        <Text variant="bodyStrong">{formatLineQuantity(line.quantity, line.unit, formatters)}</Text>
        {orderQuantity !== null && (
          <Badge tone="accent" label={t('estimate.quantities.order', { quantity: formatNumber(orderQuantity) })} />
        )}
      </Column>
    </PressableScale>
  );
}

interface QuantitiesTabProps {
  design: Design;
  estimate: Estimate;
  onSelectLine: (line: QuantityLine) => void;
}

export function QuantitiesTab({ design, estimate, onSelectLine }: QuantitiesTabProps) {
  const { t } = useLocale();
  return (
    <>
      <Hint message={t('estimate.quantities.hint')} />
      {listCategories(estimate).map(({ category, lines }, index) => (
        <FadeIn key={category} index={index} style={styles.category}>
          <Text role="heading" variant="heading" style={styles.heading}>
            {t(`estimate.categories.${category}`)}
          </Text>
          <DividedCard>
            {lines.map((line) => (
              <QuantityRow key={line.materialId} design={design} line={line} onPress={() => onSelectLine(line)} />
            ))}
            {lines.length === 0 && (
              <Text color="supportingText" style={styles.emptyText}>
                {t('estimate.emptyCategory')}
              </Text>
            )}
          </DividedCard>
        </FadeIn>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  category: { gap: SPACING.sm },
  heading: { paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 9 },
  emptyText: { paddingVertical: SPACING.md },
});
