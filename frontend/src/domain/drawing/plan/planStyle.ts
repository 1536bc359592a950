import type { Catalog } from '@/types/entities';

import type { PlanPalette } from '../palette';

export type FloorStyle = 'roomType' | 'finish';

/** Everything besides the design that decides how a plan looks. */
export interface PlanStyle {
  readonly catalog: Catalog | null;
  readonly palette: PlanPalette;
  readonly floorStyle: FloorStyle;
}

export function getWallColor({ palette, floorStyle }: PlanStyle): string {
  return floorStyle === 'finish' ? palette.wallOnFinishes : palette.wall;
}
