import { extractDigits, parseDecimalInput } from '@/domain/input/numbers';

describe('parseDecimalInput', () => {
  test.each(['12.5', '12,5', '١٢٫٥', '۱۲٫۵', '١٢،٥', ' 12.50 ', '\u200F12.5\u200E', '12.5 m', '١٢٫٥ م', '12.500'])(
    'reads the length %j as 12.5',
    (text) => {
      expect(parseDecimalInput(text)).toEqual({ ok: true, value: 12.5 });
    },
  );

  test.each([
    '500000',
    '500,000',
    '500 000',
    '500\u202F000',
    '٥٠٠٬٠٠٠',
    '500,000.00',
    '500.000,00',
    'SAR 500,000',
    '500000 ريال',
  ])('reads the amount %j as 500000', (text) => {
    expect(parseDecimalInput(text, 'money')).toEqual({ ok: true, value: 500000 });
  });

  test.each([
    ['', 'measure', 'empty'],
    ['.', 'measure', 'notANumber'],
    ['1e3', 'measure', 'notANumber'],
    ['1.2.3', 'measure', 'notANumber'],
    ['-4', 'measure', 'negative'],
    ['4.125', 'measure', 'tooManyDecimals'],
    ['1,250', 'measure', 'ambiguousSeparator'],
    ['500.000', 'money', 'ambiguousSeparator'],
    ['1500,000', 'money', 'ambiguousSeparator'],
    ['1500.000', 'money', 'ambiguousSeparator'],
    ['١٥٠٠،٠٠٠', 'money', 'ambiguousSeparator'],
    ['150,0000', 'money', 'ambiguousSeparator'],
    ['50,00,0', 'money', 'notANumber'],
  ])('rejects %j as a %s with %s', (text, kind, code) => {
    expect(parseDecimalInput(text, kind)).toEqual({ ok: false, code });
  });
});

test('extractDigits reads a pasted code with Arabic digits, spaces and bidi marks', () => {
  expect(extractDigits('\u200F ٠١٢ ٣٤٥ ')).toBe('012345');
});
