import { parseColor, resolveColor } from './color';
import { findMinBy } from '../collections';

export const NAMED_COLORS = {
  white: '#F7F7F5',
  ivory: '#EFE6D2',
  beige: '#D9CBB3',
  taupe: '#B9A48A',
  oak: '#C99F6B',
  brown: '#9A6A43',
  walnut: '#6F4E37',
  gold: '#D1A24A',
  terracotta: '#C1714F',
  red: '#B93A35',
  burgundy: '#8C3944',
  rose: '#D9A5A5',
  purple: '#7E6499',
  navy: '#34496E',
  slateBlue: '#7C93B2',
  skyBlue: '#A9CBE3',
  teal: '#6B9B98',
  sage: '#A3B59A',
  green: '#4C8559',
  silver: '#C5CAD0',
  grey: '#8E949C',
  charcoal: '#454B56',
  black: '#24262B',
} as const;

export type NamedColor = keyof typeof NAMED_COLORS;

const COLOR_NAMES = Object.keys(NAMED_COLORS) as NamedColor[];

/** Returns the nearest named colour. Its translation is `colors.<name>`. */
export function getColorName(color: string): NamedColor {
  const [red, green, blue] = parseColor(resolveColor(color, NAMED_COLORS.grey));
  const getColorDistance = (name: NamedColor) => {
    const [namedRed, namedGreen, namedBlue] = parseColor(NAMED_COLORS[name]);
    return Math.hypot(red - namedRed, green - namedGreen, blue - namedBlue);
  };
  return findMinBy(COLOR_NAMES, getColorDistance) ?? 'grey';
}
