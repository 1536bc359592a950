import { type ReactNode, type RefObject, useLayoutEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { createStyleHook, useTheme } from '@/theme/theme';
import { BUTTON_HEIGHT, FONT_FAMILIES, RADII, SPACING } from '@/theme/tokens';

import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { MAX_FONT_SCALE } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string | null;
  trailing?: ReactNode;
  ref?: RefObject<TextInput | null>;
}

export function TextField({ label, isLabelHidden, icon, error, trailing, style, ref, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { isRtl } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;

  // iOS applies `selectTextOnFocus` in `focus()` but not for `autoFocus`, so typing would append to the old value.
  useLayoutEffect(() => {
    if (inputProps.autoFocus) inputRef.current?.focus();
  }, [inputProps.autoFocus, inputRef]);

  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <Row style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        {icon && <Icon name={icon} size={20} color="supportingText" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.supportingText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { textAlign: isRtl ? 'right' : 'left' }, style]}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.accentFill },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: 16,
    fontFamily: FONT_FAMILIES.regular,
    color: colors.text,
  },
}));
