// Hermes has no Intl.PluralRules, without which i18next picks wrong Arabic plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ar } from './ar';
import { en } from './en';
import { formatFixed, formatNumber, formatPercent } from './numberFormat';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: 'en',
  initAsync: false,
  // React Native renders strings as text. HTML exports escape whole strings themselves.
  interpolation: { escapeValue: false },
});

// In a translation, "{{lengthM, fixed}}" gives "4.00" and "{{budget, amount}}" gives "500,000".
i18n.services.formatter?.add('fixed', (value: number) => formatFixed(value));
i18n.services.formatter?.add('amount', (value: number) => formatNumber(value));
i18n.services.formatter?.add('percent', (percent: number) => formatPercent(percent / 100));
// A typed name can be in either script. "{{name, isolate}}" keeps it from reordering the text around it.
i18n.services.formatter?.add('isolate', (text: string) => `\u2068${text}\u2069`);
