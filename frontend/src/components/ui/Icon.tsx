import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { useLocale } from '@/hooks/useLocale';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or "mdi:" and a Material Design name for the building icons that Ionicons lacks. */
export type IconName = IoniconName | `mdi:${MaterialIconName}`;

const MATERIAL_PREFIX = 'mdi:';
const DIRECTIONAL_ICON_NAME = /^(chevron|arrow)-(back|forward|undo|redo)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Replaces `color` with a value from outside the theme, such as a room type's colour. */
  colorValue?: string;
}

export const Icon = memo(function Icon({ name, size = 22, color = 'text', colorValue }: IconProps) {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  const glyphProps = {
    size,
    color: colorValue ?? colors[color],
    style: isRtl && DIRECTIONAL_ICON_NAME.test(name) ? MIRRORED_STYLE : undefined,
    'aria-hidden': true,
  };
  return name.startsWith(MATERIAL_PREFIX) ? (
    <MaterialCommunityIcons name={name.slice(MATERIAL_PREFIX.length) as MaterialIconName} {...glyphProps} />
  ) : (
    <Ionicons name={name as IoniconName} {...glyphProps} />
  );
});
