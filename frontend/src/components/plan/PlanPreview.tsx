import { memo, useMemo } from 'react';

import type { PlanPalette } from '@/domain/drawing/palette';
import { drawFloorPlan } from '@/domain/drawing/plan/drawFloorPlan';
import { getPlanBounds } from '@/domain/drawing/plan/planBounds';
import type { FloorStyle } from '@/domain/drawing/plan/planStyle';
import type { Shape } from '@/domain/drawing/shape';
import type { Bounds } from '@/domain/geometry/bounds';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { useCatalogStore } from '@/stores/catalogStore';
import type { Design } from '@/types/entities';

import { PictureView, type PictureViewProps } from './PictureView';

interface PlanPreviewProps extends Omit<PictureViewProps, 'picture'> {
  design: Design;
  floor?: number;
  floorStyle?: FloorStyle;
  /** The part of the plan to show. Equal sizes of bounds give two previews the same scale. */
  bounds?: Bounds;
  /** Replaces the current theme's palette. */
  palette?: PlanPalette;
  /** Drawn over the plan, such as a highlighted room. */
  overlayShapes?: readonly Shape[];
}

/** A static plan of one floor, on a transparent background. */
export const PlanPreview = memo(function PlanPreview({
  design,
  floor = 1,
  floorStyle = 'finish',
  bounds,
  palette,
  overlayShapes = [],
  ...viewProps
}: PlanPreviewProps) {
  const catalog = useCatalogStore((state) => state.catalog);
  const themePalette = usePlanPalette();
  const planShapes = useMemo(
    () => drawFloorPlan({ design, floor, catalog, palette: palette ?? themePalette, floorStyle }),
    [design, floor, catalog, palette, themePalette, floorStyle],
  );
  const picture = { shapes: [...planShapes, ...overlayShapes], bounds: bounds ?? getPlanBounds(design, floor) };
  return <PictureView picture={picture} {...viewProps} />;
});
