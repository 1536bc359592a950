import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING } from '@/theme/tokens';

/** Holds a screen's main action below its scrolling body. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.footer}>
      <View style={[layoutStyles.pageContent, { paddingBottom: Math.max(bottom, SPACING.lg) }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.panel,
  },
}));
