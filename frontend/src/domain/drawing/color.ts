export type Rgb = readonly [red: number, green: number, blue: number];

export function isHexColor(text: string | undefined): text is string {
  return text !== undefined && /^#[0-9a-f]{6}$/i.test(text);
}

/** `color` is "#RRGGBB". Each channel runs from 0 to 255. */
export function parseColor(color: string): Rgb {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

/** A `ratio` of 0 gives `fromColor` and 1 gives `toColor`. */
export function mixColors(fromColor: string, toColor: string, ratio: number): string {
  const from = parseColor(fromColor);
  const to = parseColor(toColor);
  const mixChannel = (index: 0 | 1 | 2) => Math.round(from[index] + (to[index] - from[index]) * ratio);
  const value = (mixChannel(0) << 16) | (mixChannel(1) << 8) | mixChannel(2);
  return `#${value.toString(16).padStart(6, '0').toUpperCase()}`;
}

/** `amount` runs from -1 (black) through 0 (unchanged) to 1 (white). */
export function shadeColor(color: string, amount: number): string {
  return mixColors(color, amount < 0 ? '#000000' : '#FFFFFF', Math.abs(amount));
}

/** Catalogue editors type colours by hand, so a missing or malformed one falls back to `fallbackColor`. */
export function resolveColor(color: string | undefined, fallbackColor: string): string {
  return isHexColor(color) ? color : fallbackColor;
}

/** True when white marks show better on `color` than black ones. */
export function isDarkColor(color: string): boolean {
  const [red, green, blue] = parseColor(color);
  return 0.299 * red + 0.587 * green + 0.114 * blue < 120;
}
