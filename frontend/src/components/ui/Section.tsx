import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { DividedCard } from './Card';
import { FadeIn } from './FadeIn';
import { Text } from './Text';

/** A heading over a divided card. `index` staggers its entrance. */
export function Section({ title, index, children }: { title: string; index?: number; children: ReactNode }) {
  return (
    <FadeIn index={index} style={styles.section}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <DividedCard>{children}</DividedCard>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  title: { paddingHorizontal: SPACING.xs },
});
