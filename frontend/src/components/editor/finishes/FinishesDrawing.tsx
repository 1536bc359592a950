import { useMemo } from 'react';

import { type FloorLayout, getFloorLayout } from '@/domain/design/floorLayout';
import { getWallPolygon } from '@/domain/design/walls/wallSolid';
import { drawFinishOverlay } from '@/domain/drawing/drawFinishOverlay';
import type { MeasuredSurface } from '@/domain/estimate/measurements';
import { useCatalogStore } from '@/stores/catalogStore';
import type { Polygon } from '@/types/entities';

import { ScopeOutline } from './ScopeOutline';
import { useFinishMode } from './useFinishMode';
import { CanvasShapes } from '../../canvas/CanvasShapes';

function getSurfacePolygon(layout: FloorLayout, surface: MeasuredSurface): Polygon {
  if (surface.kind === 'facade') return getWallPolygon(layout, surface.wall);
  return surface.kind === 'outdoor' ? surface.outdoor.polygon : surface.region.polygon;
}

/** Shows the active tab's finishes on the plan. */
export function FinishesDrawing() {
  const catalog = useCatalogStore((state) => state.catalog);
  const { design, target, outlinedSurfaces } = useFinishMode();
  const { kind, floor } = target;
  const layout = getFloorLayout(design, floor);
  const overlay = useMemo(() => drawFinishOverlay(layout, catalog, kind), [layout, catalog, kind]);
  const floorSurfaces = outlinedSurfaces.filter((surface) => surface.floor === floor);
  return (
    <>
      <CanvasShapes shapes={overlay} />
      <ScopeOutline polygons={floorSurfaces.map((surface) => getSurfacePolygon(layout, surface))} />
    </>
  );
}
