import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

/** A row of chips or cards that scrolls sideways, through the 16 pt gutter of its parent. */
export function ScrollRow(props: ComponentProps<typeof ScrollView>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
