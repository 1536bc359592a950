import { useLocale } from '@/hooks/useLocale';
import { isolateLeftToRight } from '@/i18n/numberFormat';
import type { SignedInUser } from '@/stores/authStore';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const ZERO_WIDTH_NON_JOINER = '\u200C';

/** The first letters of the first and last word. Arabic ones skip the article "ال" and do not join each other. */
function getInitials(displayName: string): string {
  const words = displayName.split(' ');
  return words
    .filter((word, index) => index === 0 || index === words.length - 1)
    .map((word) => [...word.replace(/^ال(?=..)/, '')][0])
    .join(ZERO_WIDTH_NON_JOINER)
    .toUpperCase();
}

export function ProfileHeader({ user: { displayName, email } }: { user: SignedInUser }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Column align="center" style={styles.header}>
      <Column aria-hidden align="center" justify="center" style={styles.disc}>
        {displayName ? (
          <Text variant="title" color="onFill" maxFontSizeMultiplier={1}>
            {getInitials(displayName)}
          </Text>
        ) : (
          <Icon name="person" size={36} color="onFill" />
        )}
      </Column>
      <Text variant="heading" isCentered>
        {displayName || t('settings.noName')}
      </Text>
      <Text variant="detail" color="supportingText" isCentered>
        {isolateLeftToRight(email)}
      </Text>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { paddingBottom: SPACING.xs },
  disc: {
    width: 88,
    height: 88,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.accentTint,
    backgroundColor: colors.accentFill,
  },
}));
