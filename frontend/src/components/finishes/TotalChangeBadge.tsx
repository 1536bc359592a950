import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { formatTotalChange } from './finishLabels';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';

/** Its plain background keeps the figure legible over any material. */
export function TotalChangeBadge({ totalChange, isApplied }: { totalChange: number; isApplied: boolean }) {
  const styles = useStyles();
  const formatters = useLocale();
  const changeColor = totalChange > 0 ? 'warning' : 'success';
  return (
    <View style={styles.badge}>
      <Text
        variant="captionStrong"
        color={isApplied ? 'accent' : changeColor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {isApplied ? formatters.t('finishes.selected') : formatTotalChange(totalChange, formatters)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 1, borderRadius: RADII.pill, backgroundColor: colors.card },
}));
