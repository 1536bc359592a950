import { FORMATTERS } from '@/i18n/formatters';
import { formatFixed, formatNumber, formatRate, formatSigned } from '@/i18n/numberFormat';

test('formatFixed rounds half up on the decimal value', () => {
  expect(formatFixed(1.005)).toBe('1.01');
});

test.each([
  [600, '600'],
  [37.2, '37.2'],
  [1650, '1,650'],
  [0.5, '0.5'],
])('formatNumber shows %d as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test('formatSigned gives no sign to a difference that rounds to zero', () => {
  expect(formatSigned(-0.2)).toBe('0');
});

test('Arabic dates are Gregorian with Latin digits', () => {
  expect(FORMATTERS.ar.formatDate('2027-01-01')).toBe('1 يناير 2027');
});

test('Arabic counts use the dual form', () => {
  expect(FORMATTERS.ar.t('common.floorCount', { count: 2 })).toBe('دوران');
});

test('a typed name is isolated from the number after it', () => {
  expect(FORMATTERS.en.t('walls.deleteResult', { name: 'مجلس', area: '20 m²' })).toBe(
    'The result: \u2068مجلس\u2069, 20 m².',
  );
});

test('a percentage in an Arabic sentence stays left-to-right', () => {
  expect(FORMATTERS.ar.t('review.findings.coverage', { measured: 72.5, advised: 60 })).toContain('\u206672.5%\u2069');
});

test.each([
  [
    ['', '', ''],
    ['Bedroom 1', 'Bedroom 2', 'Bedroom 3'],
  ],
  [
    ['Parents', ''],
    ['Parents', 'Bedroom'],
  ],
  [
    ['', 'Bedroom 1', ''],
    ['Bedroom 2', 'Bedroom 1', 'Bedroom 3'],
  ],
])('bedrooms named %j are shown as %j', (names, expectedNames) => {
  const rooms = names.map((name, index) => ({ id: `room-${index}`, floor: 1, type: 'bedroom', name }));

  expect(rooms.map(({ id }) => FORMATTERS.en.getRoomName({ rooms }, id))).toEqual(expectedNames);
});

test.each([
  [1000, '1,000.00'],
  [7.5, '7.50'],
  [4.755, '4.755'],
])('formatRate shows the unit price %d as %s', (unitPrice, expectedText) => {
  expect(formatRate(unitPrice)).toBe(expectedText);
});
