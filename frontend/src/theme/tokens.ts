export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const;
export const RADII = { xs: 6, sm: 10, control: 16, card: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 54;
/** Lists, forms and sheets stop growing at this width on tablets. */
export const MAX_CONTENT_WIDTH = 680;

export const MOTION = { durationMs: 300, shortDurationMs: 200, staggerMs: 50 } as const;

export const SHADOWS = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  floating: '0 2px 10px rgba(15, 23, 42, 0.14)',
  panel: '0 -4px 20px rgba(15, 23, 42, 0.1)',
} as const;

export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} as const;

// Line heights are near 1.5 × the size, the font's own, because Android clips Arabic marks in a tighter line.
export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 48, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 28, lineHeight: 40, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 20, lineHeight: 29, fontFamily: FONT_FAMILIES.bold },
  subheading: { fontSize: 17, lineHeight: 25, fontFamily: FONT_FAMILIES.semibold },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 21, fontFamily: FONT_FAMILIES.semibold },
  detail: { fontSize: 14, lineHeight: 21, fontFamily: FONT_FAMILIES.regular },
  captionStrong: { fontSize: 13, lineHeight: 19, fontFamily: FONT_FAMILIES.semibold },
  caption: { fontSize: 13, lineHeight: 19, fontFamily: FONT_FAMILIES.regular },
  microStrong: { fontSize: 11.5, lineHeight: 17, fontFamily: FONT_FAMILIES.semibold },
  micro: { fontSize: 11.5, lineHeight: 17, fontFamily: FONT_FAMILIES.regular },
} as const;

/** For views that never mirror, such as plans and elevations. */
export const LEFT_TO_RIGHT_STYLE = { direction: 'ltr' } as const;
