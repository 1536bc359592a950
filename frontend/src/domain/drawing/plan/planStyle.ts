import type { Catalog } from '@/types/entities';

import type { PlanPalette } from '../palette';

export type FloorStyle = 'roomType' | 'finish';

/** Everything besides the design that decides how a plan looks. */
export interface PlanStyle {
  readonly catalog: Catalog | null;
  readonly palette: PlanPalette;
  readonly floorStyle: FloorStyle;
}

/** Applies the palette's `finishPalette` where finishes are shown. */
export function resolvePlanStyle({ catalog, palette, floorStyle }: PlanStyle): PlanStyle {
  return { catalog, floorStyle, palette: floorStyle === 'finish' ? (palette.finishPalette ?? palette) : palette };
}
