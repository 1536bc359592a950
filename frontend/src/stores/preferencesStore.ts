import { getLocales } from 'expo-localization';
import * as v from 'valibot';
import { create } from 'zustand';

import { i18n } from '@/i18n/instance';
import { createDeviceValue } from '@/services/storage/deviceStorage';
import type { Locale } from '@/types/entities';

import { showStorageError } from './storageErrors';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = v.object({
  locale: v.picklist(['ar', 'en']),
  appearance: v.picklist(APPEARANCES),
});

type Preferences = v.InferOutput<typeof preferencesSchema>;

const storedPreferences = createDeviceValue('preferences', preferencesSchema);

export const usePreferencesStore = create<Preferences>(() => ({ locale: 'en', appearance: 'system' }));

usePreferencesStore.subscribe(({ locale }, previous) => {
  if (locale !== previous.locale) void i18n.changeLanguage(locale);
});

function getDeviceLocale(): Locale {
  return getLocales()[0].languageCode === 'ar' ? 'ar' : 'en';
}

export async function restorePreferences(): Promise<void> {
  usePreferencesStore.setState((await storedPreferences.read()) ?? { locale: getDeviceLocale() });
}

/** Applies `changes` at once and stores them on this phone. */
export function setPreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
  storedPreferences.write(usePreferencesStore.getState()).catch(showStorageError);
}
