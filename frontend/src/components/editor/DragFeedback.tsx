import { INTERIOR_WALL_THICKNESS_M } from '@/domain/design/constants';
import { traceSegments } from '@/domain/drawing/path';
import { createPath } from '@/domain/drawing/shape';
import { useEditorStore } from '@/stores/editorStore';
import { useTheme } from '@/theme/theme';

import { useCanvas } from '../canvas/canvasContext';
import { CanvasShapes } from '../canvas/CanvasShapes';
import { Dimension } from '../canvas/Dimension';
import { drawDimensionLine } from '@/domain/drawing/drawDimensionLine';
import { SnapDrawing, SnapLabel } from '../canvas/SnapMarker';

export function DragDrawing() {
  const { colors } = useTheme();
  const { pointsPerMeter } = useCanvas();
  const preview = useEditorStore((state) => state.preview);
  if (!preview) return null;

  const { measurements = [], draftSegment, snap } = preview;
  const shapes = measurements.map((segment) => drawDimensionLine(segment, colors.accent, pointsPerMeter));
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
  return (
    <>
      {preview.measurements?.map((segment, index) => (
        <Dimension key={index} segment={segment} variant={preview.error ? 'danger' : 'accent'} />
      ))}
      {preview.snap && <SnapLabel snap={preview.snap} />}
    </>
  );
}
