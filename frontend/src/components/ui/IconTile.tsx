import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

const TINT_ALPHA_HEX = '26';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** Replaces `tone` with a #RRGGBB value from outside the theme. */
  colorValue?: string;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', colorValue, size = TOUCH_TARGET_SIZE }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = colorValue ? colorValue + TINT_ALPHA_HEX : colors[`${tone}Tint`];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color={tone} colorValue={colorValue} />
    </Column>
  );
}
