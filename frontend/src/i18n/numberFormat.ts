import { roundHalfUp } from '@/domain/rounding';

/** Keeps `text` left-to-right inside Arabic, so that "20 × 25" and "−412" keep their order. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Latin digits with thousands separators and exactly `decimalCount` decimals, in both languages: "1,050.00". */
export function formatFixed(value: number, decimalCount = 2): string {
  const rounded = roundHalfUp(value, decimalCount);
  const digits = Math.abs(rounded)
    .toFixed(decimalCount)
    .replace(/^\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','));
  return rounded < 0 ? isolateLeftToRight(`−${digits}`) : digits;
}

/** `formatFixed` without trailing zeros: "37.2". */
export function formatNumber(value: number, maxDecimalCount = 2): string {
  return formatFixed(value, maxDecimalCount).replace(/\.\d+/, (decimals) => decimals.replace(/\.?0+$/, ''));
}

/** The decimals that show `price` exactly: none for a whole number, and otherwise two to four. */
export function countPriceDecimals(price: number): number {
  return [0, 2, 3].find((decimalCount) => roundHalfUp(price, decimalCount) === price) ?? 4;
}

/** A unit price in a calculation, with every decimal that the result depends on: "4.75" or "0.125". */
export function formatRate(unitPrice: number): string {
  return formatFixed(unitPrice, Math.max(2, countPriceDecimals(unitPrice)));
}

/** A difference with its sign: "+412", "−1,246" or "0". */
export function formatSigned(value: number, decimalCount = 0): string {
  const text = formatFixed(value, decimalCount);
  return roundHalfUp(value, decimalCount) > 0 ? isolateLeftToRight(`+${text}`) : text;
}

export function formatPercent(ratio: number): string {
  return isolateLeftToRight(`${formatNumber(ratio * 100, 1)}%`);
}
