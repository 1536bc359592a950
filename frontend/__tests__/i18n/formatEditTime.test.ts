import { formatEditTime } from '@/i18n/formatEditTime';
import { FORMATTERS } from '@/i18n/formatters';

const nowMs = Date.parse('2027-01-09T15:00:00');

test.each([
  ['2027-01-09T15:04:00', 'Just now', 'الآن'],
  ['2027-01-09T14:59:30', 'Just now', 'الآن'],
  ['2027-01-09T14:58:00', '2 min ago', 'قبل دقيقتين'],
  ['2027-01-09T14:55:00', '5 min ago', 'قبل 5 دقائق'],
  ['2027-01-09T13:00:00', '2 hours ago', 'قبل ساعتين'],
  ['2027-01-08T23:00:00', 'Yesterday', 'أمس'],
  ['2027-01-03T09:00:00', '3 Jan', '3 يناير'],
  ['2026-12-30T09:00:00', '30 Dec 2026', '30 ديسمبر 2026'],
])('%s is "%s"', (time, expectedEnglish, expectedArabic) => {
  expect(formatEditTime(FORMATTERS.en, time, nowMs)).toBe(expectedEnglish);
  expect(formatEditTime(FORMATTERS.ar, time, nowMs)).toBe(expectedArabic);
});
