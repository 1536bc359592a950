import type { Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createRange } from '@/domain/collections';
import { useLocale } from '@/hooks/useLocale';
import { createStyleHook, useTheme } from '@/theme/theme';
import { LEFT_TO_RIGHT_STYLE, RADII } from '@/theme/tokens';

import { CODE_LENGTH } from './useSignInForm';
import { Field } from '../ui/Field';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChangeText: (text: string) => void;
  ref: Ref<TextInput>;
}

/** One box for each digit, under a single input so that paste and autofill work. */
export function CodeField({ code, error, onChangeText, ref }: CodeFieldProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { t } = useLocale();
  return (
    <Field label={t('auth.code')} error={error}>
      <View style={LEFT_TO_RIGHT_STYLE}>
        <Row aria-hidden>
          {createRange(CODE_LENGTH).map((index) => (
            <View key={index} style={[styles.box, index === code.length && styles.nextBox]}>
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={t('auth.code')}
          value={code}
          onChangeText={onChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  nextBox: { borderColor: colors.accentFill },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.011, color: colors.card },
}));
