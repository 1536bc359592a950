import { tracePolygon, traceRectangle } from '@/domain/drawing/path';
import { createPath } from '@/domain/drawing/shape';
import { expandBounds, getBounds } from '@/domain/geometry/bounds';
import { getSelectionOutline } from '@/domain/selection/selectionOutline';
import { useEditorView } from '@/hooks/useEditorView';
import { useCatalogStore } from '@/stores/catalogStore';
import { useTheme } from '@/theme/theme';
import type { Polygon } from '@/types/entities';

import { useCanvas } from '../canvas/canvasContext';
import { CanvasShapes } from '../canvas/CanvasShapes';

const FRAME_MARGIN = 2.5;

function traceFrame(outline: Polygon, marginM: number): string {
  const { minX, minY, maxX, maxY } = expandBounds(getBounds(outline), marginM);
  return traceRectangle(minX, minY, maxX - minX, maxY - minY, 2 * marginM);
}

/** Outlines the selected object. Furniture and stairs get a rounded frame that leaves their own edges visible. */
export function SelectionOutline({ isInvalid }: { isInvalid: boolean }) {
  const { colors } = useTheme();
  const { pointsPerMeter } = useCanvas();
  const { design, layout, selection } = useEditorView();
  const catalog = useCatalogStore((state) => state.catalog);
  const outline = getSelectionOutline(design, layout, catalog, selection);
  if (!outline) return null;

  const isFramed = selection?.kind === 'furniture' || selection?.kind === 'stair';
  const pathData = isFramed ? traceFrame(outline, FRAME_MARGIN / pointsPerMeter) : tracePolygon(outline);
  const stroke = isInvalid ? colors.dangerFill : colors.selection;
  return <CanvasShapes shapes={[createPath(pathData, { stroke, strokeWidthPt: 2.5, lineCap: 'round' })]} />;
}
