import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';
import type { CatalogItem } from '@/types/entities';

import { CatalogItemPicture } from '../../catalog/CatalogItemPicture';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';
import { ProductFacts } from '../products/ProductFacts';

interface OpeningCardProps {
  item: CatalogItem;
  pictureSize: number;
  isSelected: boolean;
  onPress: () => void;
}

/** A choice card with its text beside the picture, which leaves more height for the plan. */
export function OpeningCard({ item, pictureSize, isSelected, onPress }: OpeningCardProps) {
  const styles = useStyles();
  const { getName } = useLocale();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      pressedScale={0.98}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <CatalogItemPicture item={item} width={pictureSize} />
      <View style={styles.caption}>
        <Text variant="captionStrong" numberOfLines={1}>
          {getName(item)}
        </Text>
        <ProductFacts item={item} />
      </View>
      {isSelected && (
        <View style={styles.checkDisc}>
          <Icon name="checkmark-circle" size={20} color="selection" />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  selectedCard: { borderColor: colors.selection },
  caption: { minWidth: 100, maxWidth: 200, paddingHorizontal: SPACING.sm },
  checkDisc: { position: 'absolute', end: SPACING.xs, bottom: SPACING.xs },
}));
