import { drawDimensionLine } from '@/domain/drawing/drawDimensionLine';
import { traceSegments } from '@/domain/drawing/path';
import { createPath } from '@/domain/drawing/shape';
import { getSegmentMidpoint } from '@/domain/geometry/segment';
import { useCommittedLayout, useHasPreview } from '@/hooks/useEditorView';
import { useWallModeStore } from '@/stores/wallModeStore';
import { useTheme } from '@/theme/theme';

import { useChainPoint } from './useChainPoint';
import { useSelectedWall } from './useSelectedWall';
import { useCanvas } from '../../canvas/canvasContext';
import { CanvasShapes } from '../../canvas/CanvasShapes';
import { Dimension } from '../../canvas/Dimension';
import { Handle } from '../../canvas/Handle';
import { OverallDimensionLines, OverallDimensions } from '../../canvas/OverallDimensions';
import { LiveRoomLabels } from '../LiveRoomLabels';
import { WallsBelowDrawing } from '../structure/WallsBelowDrawing';

function SelectedWallDrawing() {
  const { colors } = useTheme();
  const { pointsPerMeter } = useCanvas();
  const selectedWall = useSelectedWall();
  if (!selectedWall) return null;
  return (
    <CanvasShapes
      shapes={[
        createPath(traceSegments([selectedWall.span]), {
          stroke: colors.selection,
          strokeOpacity: 0.25,
          strokeWidthPt: 16,
        }),
        ...selectedWall.clearances.map(({ segment }) => drawDimensionLine(segment, colors.accent, pointsPerMeter)),
      ]}
    />
  );
}

function SelectedWallAnnotations() {
  const selectedWall = useSelectedWall();
  const isMovable = useWallModeStore((state) => state.toolName === 'move');
  if (!selectedWall) return null;
  const { length, clearances } = selectedWall;
  return (
    <>
      {isMovable && <Handle point={length.segment.start} />}
      {isMovable && <Handle point={length.segment.end} />}
      {clearances.map(({ segment, label, onSubmit }) => (
        <Dimension key={label} segment={segment} variant="accent" input={{ label, onSubmit }} />
      ))}
    </>
  );
}

export function WallDrawing() {
  const { footprint } = useCommittedLayout();
  const hasPreview = useHasPreview();
  return (
    <>
      <WallsBelowDrawing />
      <OverallDimensionLines outline={footprint} />
      {!hasPreview && <SelectedWallDrawing />}
    </>
  );
}

export function WallAnnotations() {
  const { footprint } = useCommittedLayout();
  const hasPreview = useHasPreview();
  const chainPoint = useChainPoint();
  const pillPoints = useSelectedWall()?.clearances.map(({ segment }) => getSegmentMidpoint(segment));
  return (
    <>
      <LiveRoomLabels pillPoints={hasPreview ? [] : pillPoints} />
      <OverallDimensions outline={footprint} />
      {chainPoint && <Handle point={chainPoint} isActive />}
      {!hasPreview && <SelectedWallAnnotations />}
    </>
  );
}
