import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLocale } from '@/hooks/useLocale';
import { usePlotStore } from '@/stores/plotStore';
import { useTheme } from '@/theme/theme';

import { FloatingPill } from '../canvas/FloatingPill';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';

const COMPASS_SIZE = 38;

/** Shows the plot's north on a compass rose. */
export function OrientationButton({ hasText, onPress }: { hasText: boolean; onPress: () => void }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const angleDeg = usePlotStore((state) => state.draft.plot.northAngleDeg ?? 0);
  return (
    <FloatingPill aria-label={t('plot.actions.orientation')} onPress={onPress}>
      <View style={styles.compass}>
        <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${angleDeg}deg` }] }]}>
          <Svg width={COMPASS_SIZE} height={COMPASS_SIZE} viewBox="-20 -20 40 40">
            <Circle r={13} fill="none" stroke={colors.disabledText} strokeWidth={1.5} />
            <Path d="M0 -20L5 -10H-5Z" fill={colors.dangerFill} />
          </Svg>
        </View>
        <Text variant="captionStrong" allowFontScaling={false}>
          {t('plot.north.initial')}
        </Text>
      </View>
      {hasText && (
        <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text}>
          {t('plot.streets')}
        </Text>
      )}
    </FloatingPill>
  );
}

// The compass reaches into the pill's padding, so that alone it makes the pill a circle.
const styles = StyleSheet.create({
  compass: {
    width: COMPASS_SIZE,
    height: COMPASS_SIZE,
    marginHorizontal: -11,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { marginStart: 8 },
});
