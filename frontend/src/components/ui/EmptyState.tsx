import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

import { FadeIn } from './FadeIn';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  illustration?: ReactNode;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** The empty, error or offline state of a screen. */
export function EmptyState({ title, message, icon, tone, illustration, children }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <FadeIn style={[styles.container, isShortWindow && styles.compactContainer]}>
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={isShortWindow ? 52 : 80} />)}
      <Column gap="xs">
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="supportingText" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  compactContainer: { gap: SPACING.md, paddingVertical: SPACING.xs },
  actions: { alignSelf: 'stretch' },
});
