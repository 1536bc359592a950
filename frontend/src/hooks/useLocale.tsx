import { createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { FORMATTERS, getCurrentFormatters, type Formatters } from '@/i18n/formatters';

const LocaleContext = createContext(FORMATTERS.en);

/** Subscribes to the language once. Every text and icon needs it, and `useTranslation` is too slow to call in each. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  useTranslation();
  return <LocaleContext value={getCurrentFormatters()}>{children}</LocaleContext>;
}

/** Returns the translator and formatters of the current language. */
export function useLocale(): Formatters {
  return useContext(LocaleContext);
}
