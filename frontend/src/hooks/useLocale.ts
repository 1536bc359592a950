import { useTranslation } from 'react-i18next';

import { FORMATTERS, type Formatters } from '@/i18n/formatters';
import { getCurrentLocale } from '@/i18n/instance';

/** Returns the translator and formatters of the current language, and re-renders when it changes. */
export function useLocale(): Formatters {
  useTranslation();
  return FORMATTERS[getCurrentLocale()];
}
