import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column } from './Stack';
import { Text } from './Text';

interface FieldProps {
  label?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a label above a control and its error below. */
export function Field({ label, error, style, children }: FieldProps) {
  return (
    <Column gap="xs" style={style}>
      {label ? (
        <Text variant="caption" color="supportingText">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}
