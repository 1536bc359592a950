import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { ColorName } from '@/theme/colors';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

interface ScreenHeaderProps extends HeaderProps {
  subtitleColor?: ColorName;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** The header of a stack screen. */
export function ScreenHeader({
  title,
  subtitle,
  subtitleColor = 'supportingText',
  onBack,
  children,
}: ScreenHeaderProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Row style={styles.screenHeader}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? (() => navigation.goBack())} />
      <Column flex={1} style={styles.titles}>
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={layoutStyles.userText}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor} numberOfLines={1} adjustsFontSizeToFit>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

/** The large title at the top of a tab's scrolling content. */
export function LargeHeader({ title, subtitle, children }: HeaderProps) {
  return (
    <Row align="flex-end" style={styles.largeHeader}>
      <Column flex={1}>
        <Text variant="detail" color="supportingText" numberOfLines={1}>
          {subtitle}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  screenHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titles: { marginStart: 2 },
  largeHeader: { paddingTop: SPACING.md },
});
