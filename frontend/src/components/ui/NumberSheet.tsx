import type { ReactNode } from 'react';

import type { CommandFailure } from '@/domain/design/commandResult';
import { type NumberKind, parseDecimalInput } from '@/domain/input/numbers';
import { roundHalfUp } from '@/domain/rounding';
import { useLocale } from '@/hooks/useLocale';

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

export function NumberSheet({ value, onSubmit, kind, unit, ...sheetProps }: NumberSheetProps) {
  const { t, formatError } = useLocale();

  const submitText = (text: string) => {
    const parsed = parseDecimalInput(text, kind);
    if (!parsed.ok) return t(`common.numberErrors.${parsed.code}`);
    const result = onSubmit(parsed.value);
    return result.ok ? null : formatError(result.error);
  };

  return (
    <InputSheet
      {...sheetProps}
      initialText={value === null ? '' : String(roundHalfUp(value, 2))}
      inputMode="decimal"
      unit={unit ?? t('common.units.m')}
      onSubmit={submitText}
    />
  );
}
