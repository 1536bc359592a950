import { INTERIOR_WALL_THICKNESS_M } from '@/domain/design/constants';
import { drawDimensionLine } from '@/domain/drawing/drawDimensionLine';
import { tracePolygon, traceSegments } from '@/domain/drawing/path';
import { createPath } from '@/domain/drawing/shape';
import { useEditorStore } from '@/stores/editorStore';
import { useTheme } from '@/theme/theme';

import { useCanvas } from '../canvas/canvasContext';
import { CanvasShapes } from '../canvas/CanvasShapes';
import { DimensionList } from '../canvas/DimensionList';
import { SnapDrawing, SnapLabel } from '../canvas/SnapMarker';

/** A pill sits on its line, or beside it when another pill is in the way. */
const PILL_OFFSETS = [0, 26, -26];

export function DragDrawing() {
  const { colors } = useTheme();
  const { pointsPerMeter } = useCanvas();
  const preview = useEditorStore((state) => state.preview);
  if (!preview) return null;

  const { measurements = [], draftSegment, outline, snap, error } = preview;
  const shapes = measurements.map((segment) => drawDimensionLine(segment, colors.accent, pointsPerMeter));
  if (outline) {
    const color = error ? colors.dangerFill : colors.selection;
    shapes.push(
      createPath(tracePolygon(outline), { fill: color, fillOpacity: 0.12, stroke: color, strokeWidthPt: 2.5 }),
    );
  }
  if (draftSegment) {
    shapes.push(
      createPath(traceSegments([draftSegment]), { stroke: colors.dangerFill, strokeWidthM: INTERIOR_WALL_THICKNESS_M }),
    );
  }
  return (
    <>
      <CanvasShapes shapes={shapes} />
      {snap && <SnapDrawing snap={snap} />}
    </>
  );
}

export function DragAnnotations() {
  const preview = useEditorStore((state) => state.preview);
  if (!preview) return null;
  const { measurements = [] } = preview;
  const variant = preview.error ? 'danger' : 'accent';
  return (
    <>
      <DimensionList
        items={measurements.map((segment, index) => ({ id: String(index), segment, offsets: PILL_OFFSETS, variant }))}
      />
      {preview.snap && <SnapLabel snap={preview.snap} />}
    </>
  );
}
