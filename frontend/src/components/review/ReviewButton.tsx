import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';

import { reviewDesign } from '@/domain/checks/reviewDesign';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';

/** A quiet count of the review's findings. `design` is the committed one, so the review never runs during a drag. */
export function ReviewButton({ design }: { design: Design }) {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useNavigation();
  const catalog = useCatalogStore((state) => state.catalog);
  // The plan draws first, on opening and after an edit, and its review follows.
  const reviewedDesign = useDeferredValue<Design | null>(design, null);
  const review = useMemo(() => reviewedDesign && reviewDesign(reviewedDesign, catalog), [reviewedDesign, catalog]);
  if (!review) return null;

  const { totalCount } = review;
  return (
    <PressableScale
      aria-label={t('review.title')}
      aria-valuetext={t('review.findingCount', { count: totalCount })}
      hitSlop={SPACING.sm}
      onPress={() => navigation.navigate('Review')}
      style={styles.button}
    >
      {totalCount > 0 || !catalog?.planningRules ? (
        <Icon name="mdi:clipboard-text-outline" size={16} color="supportingText" />
      ) : (
        <Icon name="mdi:clipboard-check-outline" size={16} color="success" />
      )}
      {totalCount > 0 && (
        <Text variant="captionStrong" color="supportingText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {totalCount}
        </Text>
      )}
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE - 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.floating,
    boxShadow: SHADOWS.floating,
  },
}));
