import { useState } from 'react';
import { TextInput } from 'react-native';

import { roundHalfUp } from '@/domain/rounding';
import { useLocale } from '@/hooks/useLocale';
import { formatFixed } from '@/i18n/numberFormat';
import { finishSizeInput, typeSize } from '@/stores/plotSizeInput';
import { applyDraftEdit, type SizeInput, usePlotStore } from '@/stores/plotStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook, useTheme } from '@/theme/theme';
import { FONT_FAMILIES, RADII, TYPOGRAPHY } from '@/theme/tokens';

import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

const STEP_M = 0.5;

interface SizeFieldProps extends Pick<SizeInput, 'label' | 'applySize'> {
  valueM: number;
}

/** A stepper that is typed in place, with no sheet to open and close, so that a size takes one tap. */
export function SizeField({ label, valueM, applySize }: SizeFieldProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const input = usePlotStore(({ sizeInput }) => (sizeInput?.label === label ? sizeInput : null));

  const renderStepButton = (action: 'decrease' | 'increase', deltaM: number) => (
    <IconButton
      icon={deltaM < 0 ? 'remove' : 'add'}
      label={t(`common.${action}`, { label })}
      variant="plain"
      color="accent"
      onPress={() => applyDraftEdit((draft) => applySize(draft, roundHalfUp(valueM + deltaM, 2)))}
    />
  );

  return (
    <Field label={t('plot.inMeters', { label })} style={layoutStyles.fill}>
      <Row gap="none" style={[styles.box, isFocused && styles.focusedBox, Boolean(input?.error) && styles.invalidBox]}>
        {renderStepButton('decrease', -STEP_M)}
        <TextInput
          aria-label={label}
          value={input?.text ?? formatFixed(valueM)}
          onChangeText={(text) => typeSize({ label, text, applySize })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            finishSizeInput();
          }}
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.2}
          style={styles.input}
        />
        {renderStepButton('increase', STEP_M)}
      </Row>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: { borderRadius: RADII.control, borderWidth: 1.5, borderColor: colors.inset, backgroundColor: colors.inset },
  focusedBox: { borderColor: colors.accentFill },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: 'center',
    fontSize: TYPOGRAPHY.subheading.fontSize,
    fontFamily: FONT_FAMILIES.semibold,
    color: colors.text,
  },
}));
