// All sizes are CSS pixels, 96 to the inch. The document paginates itself from them, because the print engines of
// iOS and Android differ in page margins, repeated table headers and page counters.

export const PIXELS_PER_METER = 96 / 0.0254;

export const PAGE_WIDTH = 793;
/** Slightly under A4, so that rounding in a print engine cannot add a blank page. */
export const PAGE_HEIGHT = 1112;
export const PAGE_MARGIN = 48;
export const BODY_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const BODY_HEIGHT = 950;

export const TITLE_HEIGHT = 48;
/** Holds two lines of text. */
export const ROW_HEIGHT = 28;
export const TALL_ROW_HEIGHT = 38;
