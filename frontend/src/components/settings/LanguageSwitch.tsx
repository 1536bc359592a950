import type { StyleProp, ViewStyle } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/types/entities';

import { SegmentedControl } from '../ui/SegmentedControl';

// Each language is named in itself, so that a customer can find theirs from the other.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
] as const;

interface LanguageSwitchProps {
  onChange: (locale: Locale) => void;
  style?: StyleProp<ViewStyle>;
}

export function LanguageSwitch(props: LanguageSwitchProps) {
  return <SegmentedControl options={LANGUAGE_OPTIONS} value={useLocale().locale} {...props} />;
}
