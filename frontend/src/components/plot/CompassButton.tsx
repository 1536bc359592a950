import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLocale } from '@/hooks/useLocale';
import { usePlotStore } from '@/stores/plotStore';
import { useTheme } from '@/theme/theme';
import { RADII, SHADOWS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

/** A compass rose whose red point shows the plot's north. */
export function CompassButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const angleDeg = usePlotStore((state) => state.draft.plot.northAngleDeg ?? 0);
  return (
    <PressableScale aria-label={label} onPress={onPress} style={[styles.button, { backgroundColor: colors.card }]}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${angleDeg}deg` }] }]}>
        <Svg width={TOUCH_TARGET_SIZE} height={TOUCH_TARGET_SIZE} viewBox="-22 -22 44 44">
          <Path d="M0 -20L5 -10H-5Z" fill={colors.dangerFill} />
          <Path d="M14 0H18M-14 0H-18M0 14V18" stroke={colors.disabledText} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <Text variant="captionStrong" allowFontScaling={false}>
        {t('plot.north.initial')}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
