import { LIGHT_COLORS } from '@/theme/colors';

import { PAGE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH, ROW_HEIGHT, TALL_ROW_HEIGHT, TITLE_HEIGHT } from './pageLayout';

/** TrueType files as base64. */
export interface PdfFonts {
  readonly regular: string;
  readonly semibold: string;
}

const { text, supportingText, divider, inset, card, accent, accentTint } = LIGHT_COLORS;

const RULES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 12px/1.5 Plex, sans-serif; color: ${text}; }
h1, h2, b, strong, th { font-weight: 600; }
svg, small, strong { display: block; }
small { font-size: 11px; color: ${supportingText}; }

.page { position: relative; width: ${PAGE_WIDTH}px; height: ${PAGE_HEIGHT}px; padding: 40px ${PAGE_MARGIN}px; overflow: hidden; }
.page + .page { page-break-before: always; }
header, footer { display: flex; align-items: center; gap: 8px; color: ${supportingText}; white-space: nowrap; }
header { height: 40px; padding-bottom: 12px; border-bottom: 1px solid ${divider}; }
header b { flex: 1; font-size: 15px; color: ${text}; }
footer { position: absolute; left: ${PAGE_MARGIN}px; right: ${PAGE_MARGIN}px; bottom: 28px; font-size: 10px; gap: 24px; }
footer p:first-child { flex: 1; overflow: hidden; text-overflow: ellipsis; }
h1 { margin-top: 20px; font-size: 26px; line-height: 32px; overflow-wrap: anywhere; }
h2 { height: ${TITLE_HEIGHT}px; padding-top: 20px; font-size: 16px; line-height: 24px; }

.subtitle { font-size: 13px; color: ${supportingText}; }
.statistics, .cards { display: flex; gap: 12px; margin: 12px 0 8px; }
.statistics div { flex: 1; padding: 8px 16px; border-radius: 10px; background: ${inset}; }
.statistics b { font-size: 16px; }
.card { flex: 1; padding: 14px 16px; border: 1px solid ${divider}; border-radius: 12px; }
.card strong { font-size: 24px; line-height: 34px; }
.card.accent { border-color: ${accentTint}; background: ${accentTint}55; }
.card.accent strong { color: ${accent}; }
.card.accent ul { margin: 10px 0; }
.chart { display: flex; gap: 2px; height: 8px; margin: 8px 0; border-radius: 4px; overflow: hidden; }
li { display: flex; justify-content: space-between; line-height: 21px; }
li i { display: inline-block; width: 8px; height: 8px; margin-inline-end: 8px; border-radius: 4px; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { height: ${ROW_HEIGHT}px; padding: 0 8px; border-bottom: 1px solid ${divider}; text-align: start; }
th { border-bottom-color: ${text}; font-size: 10px; color: ${supportingText}; white-space: nowrap; }
td p { max-height: ${ROW_HEIGHT - 2}px; font-size: 11.5px; line-height: 13px; overflow-wrap: anywhere; }
.tall td { height: ${TALL_ROW_HEIGHT}px; }
.tall td p { max-height: ${TALL_ROW_HEIGHT - 2}px; line-height: 17px; }
.tall td:first-child, .group, .total { font-weight: 600; }
.number { text-align: right; white-space: nowrap; }
.group { background: ${inset}; }
.total { background: ${text}; color: ${card}; }

.drawing { position: relative; direction: ltr; }
.dimension, .label { position: absolute; padding: 0 3px; border-radius: 3px; font-size: 9px; line-height: 12px; }
.dimension { background: ${card}; white-space: nowrap; }
.label { width: max-content; transform: translate(-50%, -50%); background: ${card}D9; text-align: center; }
.label b { font-size: 10px; line-height: 14px; overflow-wrap: anywhere; }
.label bdi { display: block; }
.label b, .tall td p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.caption, .scale-bar, .north { display: flex; align-items: center; }
.caption { gap: 16px; font-size: 10px; }
.caption p { flex: 1; color: ${supportingText}; }
.scale-bar { direction: ltr; }
.scale-bar bdi { margin: 0 4px; }
.scale-bar i { height: 6px; border: 1px solid ${text}; }
.scale-bar i:nth-of-type(odd) { background: ${text}; }
.north { gap: 6px; }
`;

export function createStyleSheet({ regular, semibold }: PdfFonts): string {
  const createFontFace = (weight: number, base64: string) =>
    `@font-face { font-family: Plex; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
  return createFontFace(400, regular) + createFontFace(600, semibold) + RULES;
}
