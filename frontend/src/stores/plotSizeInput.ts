import { parseDecimalInput } from '@/domain/input/numbers';
import { getCurrentFormatters } from '@/i18n/formatters';

import { type SizeInput, tryDraftEdit, usePlotStore } from './plotStore';

/** Long enough that the "2" of "20" is not drawn, and short enough that the area follows the typing. */
const SUBMIT_DELAY_MS = 500;

let submitTimeout: ReturnType<typeof setTimeout> | undefined;

/** Returns the error message, or null when the size was committed. */
function applyText({ text, applySize }: SizeInput): string | null {
  const { t, formatError } = getCurrentFormatters();
  const parsed = parseDecimalInput(text);
  if (!parsed.ok) return t(`common.numberErrors.${parsed.code}`);
  const result = tryDraftEdit((draft) => applySize(draft, parsed.value));
  return result.ok ? null : formatError(result.error);
}

function submitSizeInput(): void {
  clearTimeout(submitTimeout);
  const { sizeInput } = usePlotStore.getState();
  if (sizeInput) usePlotStore.setState({ sizeInput: { ...sizeInput, error: applyText(sizeInput) } });
}

export function typeSize(input: Omit<SizeInput, 'error'>): void {
  usePlotStore.setState({ sizeInput: { ...input, error: null } });
  clearTimeout(submitTimeout);
  if (input.text !== '') submitTimeout = setTimeout(submitSizeInput, SUBMIT_DELAY_MS);
}

/** Commits any typed size now. Returns false, and keeps the text with its error, if it is refused. */
export function finishSizeInput(): boolean {
  submitSizeInput();
  if (usePlotStore.getState().sizeInput?.error) return false;
  usePlotStore.setState({ sizeInput: null });
  return true;
}
