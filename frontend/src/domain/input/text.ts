const BIDI_AND_ZERO_WIDTH_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const EASTERN_DIGITS = /[٠-٩۰-۹]/g;
const DIACRITICS_AND_TATWEEL = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640/g;

/** Removes invisible marks, collapses white space and trims. */
export function normalizeName(text: string): string {
  return text.replace(BIDI_AND_ZERO_WIDTH_MARKS, '').replace(/\s+/g, ' ').trim();
}

/** `normalizeName`, with Arabic-Indic and Persian digits converted to Latin digits. */
export function normalizeDigits(text: string): string {
  // Both digit ranges start at a multiple of 16 (U+0660 and U+06F0).
  return normalizeName(text).replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Folds case, diacritics, and the alef, ya and ta marbuta forms. NFD splits a hamza from its alef. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFD')
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ى/g, 'ي')
    .replace(/ة/g, 'ه')
    .toLowerCase();
}
