import { type ReactNode, useState } from 'react';

import type { CommandFailure } from '@/domain/design/commandResult';
import { type NumberKind, parseDecimalInput } from '@/domain/input/numbers';
import { roundHalfUp } from '@/domain/rounding';
import { useLocale } from '@/hooks/useLocale';

import { Button } from './Button';
import { InputSheet } from './InputSheet';

/** Applies a value. Any `CommandResult` is a valid result. */
export type SubmitNumber = (value: number) => CommandFailure | { readonly ok: true };

interface NumberSheetProps {
  isOpen: boolean;
  label: string;
  value: number | null;
  onSubmit: SubmitNumber;
  onClose: () => void;
  kind?: NumberKind;
  /** Defaults to metres. */
  unit?: string;
  children?: ReactNode;
}

/** When a refusal names the nearest size that fits, one tap applies that size. */
export function NumberSheet({ value, onSubmit, onClose, kind, unit, children, ...sheetProps }: NumberSheetProps) {
  const { t, formatError, formatLength } = useLocale();
  const [suggestedSizeM, setSuggestedSizeM] = useState<number | null>(null);

  const closeSheet = () => {
    setSuggestedSizeM(null);
    onClose();
  };

  const submitSuggestion = (sizeM: number) => {
    if (onSubmit(sizeM).ok) closeSheet();
  };

  const submitText = (text: string) => {
    const parsed = parseDecimalInput(text, kind);
    if (!parsed.ok) return t(`common.numberErrors.${parsed.code}`);
    const result = onSubmit(parsed.value);
    if (result.ok) return null;
    const sizeM = result.error.values?.sizeM;
    setSuggestedSizeM(typeof sizeM === 'number' ? sizeM : null);
    return formatError(result.error);
  };

  return (
    <InputSheet
      {...sheetProps}
      initialText={value === null ? '' : String(roundHalfUp(value, 2))}
      inputMode="decimal"
      unit={unit ?? t('common.units.m')}
      onSubmit={submitText}
      onClose={closeSheet}
    >
      {children}
      {suggestedSizeM !== null && (
        <Button
          label={t('common.useSize', { size: formatLength(suggestedSizeM) })}
          variant="tinted"
          isCompact
          onPress={() => submitSuggestion(suggestedSizeM)}
        />
      )}
    </InputSheet>
  );
}
