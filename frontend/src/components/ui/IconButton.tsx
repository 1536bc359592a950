import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** "card" sits on the page, "inset" on a card, and "floating" over a canvas. */
  variant?: 'card' | 'inset' | 'floating' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'card', color = 'text', isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      pressedScale={0.9}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={isDisabled ? 'disabledText' : color} />
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  card: { backgroundColor: colors.card },
  inset: { backgroundColor: colors.inset },
  floating: { backgroundColor: colors.floating, boxShadow: SHADOWS.floating },
  plain: {},
}));
