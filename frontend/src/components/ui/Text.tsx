import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/tokens';

export const MAX_FONT_SCALE = 1.5;
/** For text that cannot wrap or push its neighbours aside, such as a pill's or a tab's. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

/** Truncated text is clipped to its box, and the dots of a final ya lie just below the line. */
const DESCENDER_STYLE = { paddingBottom: 3, marginBottom: -3 };

/** iOS shrinks text to 4 pt when pixel rounding leaves its box a fraction lower than a fixed `lineHeight`. */
const FITTED_STYLE = { lineHeight: undefined, includeFontPadding: false };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered = false, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // A native Text, unlike a View, ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' },
        isRtl && textProps.numberOfLines !== undefined && DESCENDER_STYLE,
        textProps.adjustsFontSizeToFit && FITTED_STYLE,
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
