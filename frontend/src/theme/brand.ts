/** A house of laid blocks, in a 100 × 100 view box. The app icon and the splash image are rendered from it too. */
export const BRAND_MARK_PATH =
  'M50 24L77 44H23Z M28 51H47V58H28Z M53 51H72V58H53Z M28 65H35V72H28Z M41 65H59V72H41Z M65 65H72V72H65Z';
export const BRAND_MARK_STROKE_WIDTH = 3;
