import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_MARK_PATH, BRAND_MARK_STROKE_WIDTH } from '@/theme/brand';
import { LIGHT_COLORS } from '@/theme/colors';

function writeMark(fileName: string, viewBox: string, background?: string): void {
  const color = LIGHT_COLORS.onFill;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">` +
    `<path d="${BRAND_MARK_PATH}" fill="${color}" stroke="${color}" stroke-width="${BRAND_MARK_STROKE_WIDTH}" stroke-linejoin="round"/></svg>`;
  writeFileSync(`frontend/assets/${fileName}`, new Resvg(svg, { background }).render().asPng());
}

writeMark('icon.png', '0 0 100 100', LIGHT_COLORS.accentFill);
// Android crops an adaptive icon and the splash image to their middle two thirds.
writeMark('mark.png', '-20 -20 140 140');
