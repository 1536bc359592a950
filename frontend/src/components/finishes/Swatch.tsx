import { StyleSheet, View } from 'react-native';

import type { FinishQuote } from '@/domain/design/finishes/finishQuotes';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADII, SPACING } from '@/theme/tokens';

import { formatUnitPrice } from './finishLabels';
import { TotalChangeBadge } from './TotalChangeBadge';
import type { FinishPicker } from './useFinishPicker';
import { CatalogItemPicture } from '../catalog/CatalogItemPicture';
import { CHOICE_RING_WIDTH, ChoiceCard } from '../ui/ChoiceCard';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SwatchProps {
  picker: FinishPicker;
  quote: FinishQuote;
  width: number;
  pictureHeight: number;
  titleLineCount?: number;
}

/** A finish's look, name and price, with the change that choosing it makes to the total. */
export function Swatch({ picker, quote, width, pictureHeight, titleLineCount }: SwatchProps) {
  const formatters = useLocale();
  const { item, pricePerM2, totalChange, isApplied } = quote;
  return (
    <ChoiceCard
      title={formatters.getName(item)}
      titleLineCount={titleLineCount}
      width={width}
      isSelected={isApplied}
      onPress={() => picker.chooseFinish(quote)}
      picture={
        <>
          <CatalogItemPicture
            item={item}
            width={width - 2 * CHOICE_RING_WIDTH}
            height={pictureHeight}
            borderRadius={RADII.control}
          />
          <View style={styles.badge}>
            <TotalChangeBadge totalChange={totalChange} isApplied={isApplied} />
          </View>
        </>
      }
    >
      <Row gap="xs">
        <Text variant="micro" color="supportingText" style={layoutStyles.shrink}>
          {formatUnitPrice(pricePerM2, 'm2', item.currency, formatters)}
        </Text>
        {picker.isForWetRooms && item.isWaterResistant && (
          <View role="img" aria-label={formatters.t('finishes.waterResistant')}>
            <Icon name="water" size={12} color="accent" />
          </View>
        )}
      </Row>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', bottom: SPACING.xs, start: SPACING.xs },
});
