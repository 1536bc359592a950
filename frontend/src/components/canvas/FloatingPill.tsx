import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { PressableScale, type PressableScaleProps } from '../ui/PressableScale';

/** A button that floats over a canvas. */
export function FloatingPill({
  isInverse,
  ...pressableProps
}: Omit<PressableScaleProps, 'style'> & { isInverse?: boolean }) {
  const styles = useStyles();
  return <PressableScale {...pressableProps} style={[styles.pill, isInverse && styles.inversePill]} />;
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.floating,
    boxShadow: SHADOWS.floating,
  },
  inversePill: { flexShrink: 1, backgroundColor: colors.inverse },
}));
