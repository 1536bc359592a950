import { normalizeDigits } from './text';

type NumberInputErrorCode = 'empty' | 'notANumber' | 'negative' | 'ambiguousSeparator' | 'tooManyDecimals';

export type NumberInputResult =
  { readonly ok: true; readonly value: number } | { readonly ok: false; readonly code: NumberInputErrorCode };

/** "measure" is a length, an area or an angle. "money" also takes thousands separators. */
export type NumberKind = 'measure' | 'money';

const UNIT_PATTERNS: Record<NumberKind, RegExp> = {
  measure: / ?(m|م|متر)[2²]?$|°$/gi,
  money: / ?(sar|sr|ريال|ر\.س\.?) ?/gi,
};
const DECIMAL_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([, ٬.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const MAX_DECIMAL_COUNT = 2;

/** Numbers whose only separator can mean thousands or decimals. */
const AMBIGUOUS_NUMBERS: Record<NumberKind, readonly RegExp[]> = {
  // "1,250"
  measure: [/^[1-9]\d{0,2}[,٬]\d{3}$/],
  // "500.000", "1500,000" and "150,0000". Read as decimals, each would be at least a thousand times too small.
  money: [/^[1-9]\d*\.\d{3,}$/, /^\d{4,}[,٬]\d{3}$/, /^\d+[,٬]\d{4,}$/],
};

function joinDigits(integerDigits: string, decimalDigits: string): NumberInputResult {
  if (integerDigits === '' && decimalDigits === '') return { ok: false, code: 'notANumber' };
  if (decimalDigits.replace(/0+$/, '').length > MAX_DECIMAL_COUNT) return { ok: false, code: 'tooManyDecimals' };
  const value = Number(`0${integerDigits}.${decimalDigits}0`);
  return Number.isFinite(value) ? { ok: true, value } : { ok: false, code: 'notANumber' };
}

/** Reads a non-negative number with at most two decimals, as people type it in Arabic or English. */
export function parseDecimalInput(typedText: string, kind: NumberKind = 'measure'): NumberInputResult {
  const text = normalizeDigits(typedText).replace(UNIT_PATTERNS[kind], '').replace(/٫/g, '.').replace(/،/g, ',');
  if (text === '') return { ok: false, code: 'empty' };
  if (/^[-−]/.test(text)) return { ok: false, code: 'negative' };
  if (AMBIGUOUS_NUMBERS[kind].some((pattern) => pattern.test(text))) return { ok: false, code: 'ambiguousSeparator' };

  const [, groupedDigits, , groupedDecimals = ''] = GROUPED_NUMBER.exec(text) ?? [];
  if (kind === 'money' && groupedDigits) return joinDigits(groupedDigits.replace(/\D/g, ''), groupedDecimals);

  const [, integerDigits = '', decimalDigits = ''] = DECIMAL_NUMBER.exec(text) ?? [];
  return joinDigits(integerDigits, decimalDigits);
}

/** Keeps the digits of a typed or pasted sign-in code, as Latin digits. */
export function extractDigits(typedText: string): string {
  return normalizeDigits(typedText).replace(/\D/g, '');
}
