import { View } from 'react-native';

import { getColorName } from '@/domain/drawing/colorNames';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { PressableScale } from '../../ui/PressableScale';
import { ScrollRow } from '../../ui/ScrollRow';

interface ColorDiscsProps {
  colorCodes: readonly string[];
  value: string;
  onChange: (colorCode: string) => void;
}

export function ColorDiscs({ colorCodes, value, onChange }: ColorDiscsProps) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <ScrollRow
      role="radiogroup"
      aria-label={t('furniture.color')}
      style={layoutStyles.fill}
      contentContainerStyle={null}
    >
      {colorCodes.map((colorCode) => (
        <PressableScale
          key={colorCode}
          role="radio"
          aria-label={t(`colors.${getColorName(colorCode)}`)}
          aria-checked={colorCode === value}
          pressedScale={0.9}
          onPress={() => onChange(colorCode)}
          style={[styles.ring, colorCode === value && styles.selectedRing]}
        >
          <View style={[styles.disc, { backgroundColor: colorCode }]} />
        </PressableScale>
      ))}
    </ScrollRow>
  );
}

const useStyles = createStyleHook((colors) => ({
  ring: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 2.5,
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.selection },
  disc: { flex: 1, borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.outline },
}));
