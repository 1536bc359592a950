import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook, useTheme } from '@/theme/theme';
import { BUTTON_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const LABEL_COLORS = {
  solid: 'onFill',
  tinted: 'accent',
  outlined: 'text',
  plain: 'accent',
  danger: 'onFill',
  dangerTinted: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A 44 pt pill, for headers and panels. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'supportingText' : LABEL_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <Text variant={isCompact ? 'label' : 'subheading'} color={color} isCentered style={layoutStyles.shrink}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 14, borderRadius: RADII.card },
  solid: { backgroundColor: colors.accentFill },
  tinted: { backgroundColor: colors.accentTint },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  plain: {},
  danger: { backgroundColor: colors.dangerFill },
  dangerTinted: { backgroundColor: colors.dangerTint },
  disabled: { backgroundColor: colors.track },
}));
