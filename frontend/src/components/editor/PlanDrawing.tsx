import { tracePolygon } from '@/domain/drawing/path';
import { drawFloorPlan } from '@/domain/drawing/plan/drawFloorPlan';
import { createPath } from '@/domain/drawing/shape';
import { getSelectionOutline } from '@/domain/tools/selectionOutline';
import { useEditorView } from '@/hooks/useEditorView';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';
import { useTheme } from '@/theme/theme';

import type { ModeDefinition } from './modeDefinition';
import { CanvasShapes } from '../canvas/CanvasShapes';

/** The current floor, with an outline around the selected object. */
export function PlanDrawing({ floorStyle }: Pick<ModeDefinition, 'floorStyle'>) {
  const { colors } = useTheme();
  const palette = usePlanPalette();
  const { design, floor, layout, selection } = useEditorView();
  const catalog = useCatalogStore((state) => state.catalog);
  const collidingId = useEditorStore((state) => state.preview?.collidingId);

  const invalidIds = new Set(collidingId ? [collidingId] : []);
  const outline = getSelectionOutline(design, layout, catalog, selection);
  const outlineStyle = {
    stroke: collidingId ? colors.dangerFill : colors.selection,
    strokeWidthPt: 2.5,
    lineCap: 'round',
  } as const;
  return (
    <>
      <CanvasShapes shapes={drawFloorPlan({ design, floor, catalog, palette, floorStyle, invalidIds })} />
      {outline && <CanvasShapes shapes={[createPath(tracePolygon(outline), outlineStyle)]} />}
    </>
  );
}
