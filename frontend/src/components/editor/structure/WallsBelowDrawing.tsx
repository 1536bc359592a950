import { getFloorLayout } from '@/domain/design/floorLayout';
import { getWallSegment } from '@/domain/design/selectors';
import { traceSegments } from '@/domain/drawing/path';
import { createPath } from '@/domain/drawing/shape';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { useEditorStore } from '@/stores/editorStore';

import { CanvasShapes } from '../../canvas/CanvasShapes';

/** The interior walls of the floor below, as a faint guide. The plan itself draws that floor's outline. */
export function WallsBelowDrawing() {
  const { hatch } = usePlanPalette();
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  if (floor === 1) return null;
  const segments = getFloorLayout(design, floor - 1).interiorWalls.map(getWallSegment);
  const style = { stroke: hatch, strokeOpacity: 0.4, strokeWidthPt: 1.5, dashPt: [4, 3] };
  return <CanvasShapes shapes={[createPath(traceSegments(segments), style)]} />;
}
