import { traceEllipse, traceSegments } from '@/domain/drawing/path';
import { createPath } from '@/domain/drawing/shape';
import type { Snap } from '@/domain/tools/tool';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/theme/theme';

import { useCanvas } from './canvasContext';
import { CanvasShapes } from './CanvasShapes';
import { PlanAnchor } from './PlanAnchor';
import { Badge } from '../ui/Badge';

// In points. The crosshair and the label reach past the fingertip that covers the point itself.
const CROSSHAIR_RADIUS = 52;
const LABEL_OFFSET = -68;
const DOT_RADIUS = 5;

export function SnapDrawing({ snap: { point, kind, guides = [] } }: { snap: Snap }) {
  const { colors } = useTheme();
  const { pointsPerMeter } = useCanvas();
  const { x, y } = point;
  const radiusM = CROSSHAIR_RADIUS / pointsPerMeter;
  const color = kind === 'grid' ? colors.accent : colors.guide;
  const crosshair = [
    { start: { x: x - radiusM, y }, end: { x: x + radiusM, y } },
    { start: { x, y: y - radiusM }, end: { x, y: y + radiusM } },
  ];
  return (
    <CanvasShapes
      shapes={[
        createPath(traceSegments([...crosshair, ...guides]), { stroke: color, dashPt: [4, 3] }),
        createPath(traceEllipse(point, DOT_RADIUS / pointsPerMeter), {
          fill: color,
          stroke: colors.onFill,
          strokeWidthPt: 2,
        }),
      ]}
    />
  );
}

export function SnapLabel({ snap: { point, kind } }: { snap: Snap }) {
  const { t } = useLocale();
  return (
    <PlanAnchor point={point} offsetY={LABEL_OFFSET}>
      <Badge label={t(`editor.snaps.${kind}`)} tone={kind === 'grid' ? 'neutral' : 'violet'} />
    </PlanAnchor>
  );
}
