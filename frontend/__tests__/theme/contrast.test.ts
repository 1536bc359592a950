import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

const TONES = ['accent', 'success', 'warning', 'danger', 'violet', 'neutral'];

const TEXT_PAIRS = [
  ...['text', 'supportingText', ...TONES].flatMap((text) =>
    ['page', 'card', 'inset'].map((background) => [text, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['text', 'thumb'],
  ['supportingText', 'track'],
  ['onFill', 'accentFill'],
  ['onFill', 'dangerFill'],
  ['onInverse', 'inverse'],
  ['increaseOnInverse', 'inverse'],
  ['decreaseOnInverse', 'inverse'],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text pair of the %s theme has a contrast of at least 4.5:1', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
