import { tracePolygons } from '@/domain/drawing/path';
import { createPath } from '@/domain/drawing/shape';
import { useTheme } from '@/theme/theme';
import type { Polygon } from '@/types/entities';

import { CanvasShapes } from '../../canvas/CanvasShapes';

/** Outlines the surfaces that a swatch would change. */
export function ScopeOutline({ polygons }: { polygons: readonly Polygon[] }) {
  const { colors } = useTheme();
  const outline = createPath(tracePolygons(polygons), { stroke: colors.selection, strokeWidthPt: 3, lineCap: 'round' });
  return <CanvasShapes shapes={[outline]} />;
}
