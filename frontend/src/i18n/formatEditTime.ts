import dayjs from 'dayjs';

import type { Formatters } from './formatters';

/** "Just now", "5 min ago", "3 hours ago", "Yesterday", "3 Jan" or "3 Jan 2026". A time ahead of `nowMs` is "Just now". */
export function formatEditTime({ t, locale }: Formatters, isoTime: string, nowMs: number): string {
  const now = dayjs(nowMs);
  const time = dayjs(isoTime).locale(locale);
  const minuteCount = now.diff(time, 'minute');
  if (minuteCount < 1) return t('designs.editTime.now');
  if (minuteCount < 60) return t('designs.editTime.minutes', { count: minuteCount });
  if (time.isSame(now, 'day')) return t('designs.editTime.hours', { count: now.diff(time, 'hour') });
  if (time.isSame(now.subtract(1, 'day'), 'day')) return t('designs.editTime.yesterday');
  return time.format(time.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "3 Jan · 14:05". The 12-hour clock of dayjs labels the hour after noon as morning in Arabic. */
export function formatExactTime({ locale }: Formatters, isoTime: string): string {
  return dayjs(isoTime).locale(locale).format('D MMM · HH:mm');
}
