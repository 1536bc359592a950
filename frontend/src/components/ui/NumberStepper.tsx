import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { roundHalfUp } from '@/domain/rounding';
import { useLocale } from '@/hooks/useLocale';
import { formatFixed } from '@/i18n/numberFormat';
import { showCommandError } from '@/stores/toastStore';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Field } from './Field';
import { IconButton } from './IconButton';
import { NumberSheet, type SubmitNumber } from './NumberSheet';
import { PressableScale } from './PressableScale';
import { Row } from './Stack';
import { Text } from './Text';

interface NumberStepperProps {
  label: string;
  value: number;
  onSubmit: SubmitNumber;
  step?: number;
  /** Defaults to metres. */
  unit?: string;
  style?: StyleProp<ViewStyle>;
}

/** A measure with − and + buttons. Tapping the value opens a sheet to type it. */
export function NumberStepper({ label, value, onSubmit, step = 0.1, unit, style }: NumberStepperProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const [isTyping, setIsTyping] = useState(false);
  const unitText = unit ?? t('common.units.m');

  const stepBy = (delta: number) => {
    const result = onSubmit(Math.max(0, roundHalfUp(value + delta, 2)));
    if (!result.ok) showCommandError(result.error);
  };

  return (
    <Field label={label} style={style}>
      <Row gap="none" style={styles.box}>
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          variant="plain"
          color="accent"
          onPress={() => stepBy(-step)}
        />
        <PressableScale
          aria-label={label}
          aria-valuetext={`${formatFixed(value)} ${unitText}`}
          onPress={() => setIsTyping(true)}
          style={styles.value}
        >
          <Text variant="subheading" numberOfLines={1} adjustsFontSizeToFit>
            {formatFixed(value)}
            <Text variant="caption" color="supportingText">
              {` ${unitText}`}
            </Text>
          </Text>
        </PressableScale>
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          variant="plain"
          color="accent"
          onPress={() => stepBy(step)}
        />
      </Row>
      <NumberSheet
        isOpen={isTyping}
        label={label}
        value={value}
        unit={unitText}
        onSubmit={onSubmit}
        onClose={() => setIsTyping(false)}
      />
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: { paddingVertical: SPACING.xs / 2, borderRadius: RADII.control, backgroundColor: colors.inset },
  value: { flex: 1, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
