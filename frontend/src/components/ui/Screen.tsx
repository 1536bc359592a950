import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

/** The page background, clear of the status bar and side cut-outs. What sits at the bottom adds the bottom inset. */
export function Screen({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: top, paddingHorizontal: Math.max(left, right), backgroundColor: colors.page }}>
      {children}
    </View>
  );
}

/** The scrolling body of a screen, with gutters and room for the home bar. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ComponentProps<typeof ScrollView>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        layoutStyles.pageContent,
        { flexGrow: 1, paddingBottom: bottom + SPACING.xl },
        contentContainerStyle,
      ]}
    />
  );
}
