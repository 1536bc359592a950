import { isDarkColor, mixColors, resolveColor, shadeColor } from '@/domain/drawing/color';
import { getColorName } from '@/domain/drawing/colorNames';

test('mixes each channel', () => {
  expect(mixColors('#000000', '#10ff80', 0.5)).toBe('#088040');
});

test.each([
  [-0.5, '#404040'],
  [0, '#808080'],
  [1, '#FFFFFF'],
])('shades grey by %d to %s', (amount, expected) => {
  expect(shadeColor('#808080', amount)).toBe(expected);
});

test.each([undefined, '', 'red', '#FFF', '#12345G'])('replaces the colour %p with the fallback', (color) => {
  expect(resolveColor(color, '#112233')).toBe('#112233');
});

test.each([
  ['#3F4248', true],
  ['#F2E8D5', false],
])('isDarkColor(%s) is %s', (color, expected) => {
  expect(isDarkColor(color)).toBe(expected);
});

test.each([
  ['#7C93B2', 'slateBlue'],
  ['#ff0000', 'red'],
  ['#000000', 'black'],
  ['not a colour', 'grey'],
])('names %s %s', (color, expected) => {
  expect(getColorName(color)).toBe(expected);
});
