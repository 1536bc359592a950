import { ar } from '@/i18n/ar';
import { en } from '@/i18n/en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(translations) {
  return [...new Set(listKeys(translations).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

test('Arabic and English have the same keys', () => {
  expect(listBaseKeys(ar)).toEqual(listBaseKeys(en));
});

test.each([
  ['en', en],
  ['ar', ar],
])('each plural key of %s has every plural form of the language', (locale, translations) => {
  const keys = listKeys(translations);
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
