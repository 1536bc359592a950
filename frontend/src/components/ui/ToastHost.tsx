import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '@/stores/toastStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;

/** Shows the current toast over the header. Touches pass through it, so it never blocks the undo button. */
export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, kind, action } = toast;
  return (
    <View style={[layoutStyles.overlay, styles.host, { paddingTop: top + SPACING.xs }]}>
      <FadeIn key={message} style={styles.toast}>
        <Row style={styles.content}>
          {kind === 'error' ? (
            <Icon name="alert-circle" color="increaseOnInverse" />
          ) : (
            <Icon name="checkmark-circle" color="decreaseOnInverse" />
          )}
          <Text role="alert" variant="detail" color="onInverse" style={layoutStyles.shrink}>
            {message}
          </Text>
        </Row>
        {action && (
          <Button
            label={action.label}
            isCompact
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </FadeIn>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  host: { alignItems: 'center', paddingHorizontal: SPACING.md },
  toast: {
    width: '100%',
    maxWidth: 520,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.inverse,
    boxShadow: SHADOWS.floating,
  },
  content: { flex: 1, pointerEvents: 'none' },
}));
