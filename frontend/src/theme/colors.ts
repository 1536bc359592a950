export const LIGHT_COLORS = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  floating: '#FFFFFF',
  inset: '#F1F5F9',
  track: '#E3E7EE',
  thumb: '#FFFFFF',
  divider: '#E2E8F0',
  outline: '#CBD5E1',
  scrim: 'rgba(15, 23, 42, 0.45)',

  text: '#0F172A',
  supportingText: '#526075',
  disabledText: '#94A3B8',

  accentFill: '#2563EB',
  dangerFill: '#DC2626',
  successFill: '#10B981',
  onFill: '#FFFFFF',

  accent: '#1D4ED8',
  accentTint: '#DBEAFE',
  success: '#046C4E',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  violet: '#7E22CE',
  violetTint: '#F3E8FF',
  neutral: '#526075',
  neutralTint: '#F1F5F9',

  inverse: '#0F172A',
  onInverse: '#FFFFFF',
  increaseOnInverse: '#FCD34D',
  decreaseOnInverse: '#6EE7B7',

  canvas: '#F8FAFC',
  grid: '#E2E8F0',
  selection: '#2563EB',
  guide: '#DB2777',
  sky: '#C9DEFB',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

/** A tone is a text colour with a matching `<tone>Tint` background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'violet' | 'neutral';

export const DARK_COLORS: Colors = {
  page: '#111113',
  card: '#1C1C1F',
  floating: '#2A2A2E',
  inset: '#252528',
  track: '#2A2A2E',
  thumb: '#48484A',
  divider: '#38383A',
  outline: '#48484A',
  scrim: 'rgba(0, 0, 0, 0.6)',

  text: '#FFFFFF',
  supportingText: '#A8A8B0',
  disabledText: '#636369',

  accentFill: '#0066CC',
  dangerFill: '#D02B22',
  successFill: '#30D158',
  onFill: '#FFFFFF',

  accent: '#409CFF',
  accentTint: '#1A2A3D',
  success: '#30D158',
  successTint: '#1B3324',
  warning: '#FF9F0A',
  warningTint: '#3A2C18',
  danger: '#FF6961',
  dangerTint: '#3A2224',
  violet: '#CF8BFF',
  violetTint: '#30233D',
  neutral: '#A8A8B0',
  neutralTint: '#2A2A2E',

  inverse: '#34343A',
  onInverse: '#FFFFFF',
  increaseOnInverse: '#FCD34D',
  decreaseOnInverse: '#6EE7B7',

  canvas: '#151518',
  grid: '#26262B',
  selection: '#409CFF',
  guide: '#F472B6',
  sky: '#16294A',
};
