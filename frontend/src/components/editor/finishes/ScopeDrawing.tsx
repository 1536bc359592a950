import { findCatalogItem } from '@/domain/catalog/lookup';
import { type FloorLayout, getFloorLayout } from '@/domain/design/floorLayout';
import { getWallPolygon } from '@/domain/design/layoutQueries';
import { getWallSegment } from '@/domain/design/selectors';
import { tracePolygons, traceSegments } from '@/domain/drawing/path';
import { getFinishColor } from '@/domain/drawing/patterns/createPatternTile';
import { createPath } from '@/domain/drawing/shape';
import type { MeasuredSurface } from '@/domain/estimate/measurements';
import { getSignedArea } from '@/domain/geometry/polygon';
import { offsetSegment } from '@/domain/geometry/segment';
import { useCatalogStore } from '@/stores/catalogStore';
import { useTheme } from '@/theme/theme';
import type { Polygon } from '@/types/entities';

import { useFinishMode } from './useFinishMode';
import { useCanvas } from '../../canvas/canvasContext';
import { CanvasShapes } from '../../canvas/CanvasShapes';

// In points.
const FACADE_STRIP_WIDTH = 5;
const FACADE_STRIP_OFFSET = 5;

export function ScopeOutline({ polygons }: { polygons: readonly Polygon[] }) {
  const { colors } = useTheme();
  const outline = createPath(tracePolygons(polygons), { stroke: colors.selection, strokeWidthPt: 3, lineCap: 'round' });
  return <CanvasShapes shapes={[outline]} />;
}

/** A strip of its finish's colour outside each exterior wall, or a dashed line where it has none. */
function FacadeStrips({ layout }: { layout: FloorLayout }) {
  const { colors } = useTheme();
  const { pointsPerMeter } = useCanvas();
  const catalog = useCatalogStore((state) => state.catalog);
  const outwardOffsetM = (-Math.sign(getSignedArea(layout.footprint)) * FACADE_STRIP_OFFSET) / pointsPerMeter;
  const strips = layout.exteriorWalls.map((wall) => {
    const finish = findCatalogItem(catalog, wall.finishExteriorId);
    const style = wall.finishExteriorId
      ? { stroke: getFinishColor(finish?.appearance), strokeWidthPt: FACADE_STRIP_WIDTH }
      : { stroke: colors.warning, strokeWidthPt: 1.5, dashPt: [4, 3] };
    return createPath(traceSegments([offsetSegment(getWallSegment(wall), outwardOffsetM)]), style);
  });
  return <CanvasShapes shapes={strips} />;
}

function getSurfacePolygon(layout: FloorLayout, surface: MeasuredSurface): Polygon {
  if (surface.kind === 'facade') return getWallPolygon(layout, surface.wall);
  return surface.kind === 'outdoor' ? surface.outdoor.polygon : surface.region.polygon;
}

/** Outlines on the plan every surface that a swatch would change. */
export function ScopeDrawing() {
  const { design, target, outlinedSurfaces } = useFinishMode();
  const layout = getFloorLayout(design, target.floor);
  const floorSurfaces = outlinedSurfaces.filter((surface) => surface.floor === target.floor);
  return (
    <>
      {target.kind === 'facade' && <FacadeStrips layout={layout} />}
      <ScopeOutline polygons={floorSurfaces.map((surface) => getSurfacePolygon(layout, surface))} />
    </>
  );
}
