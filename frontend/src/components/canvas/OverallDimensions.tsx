import { drawDimensionLine } from '@/domain/drawing/drawDimensionLine';
import { getBounds } from '@/domain/geometry/bounds';
import type { Segment } from '@/domain/geometry/segment';
import { useTheme } from '@/theme/theme';
import type { Polygon } from '@/types/entities';

import { useCanvas } from './canvasContext';
import { CanvasShapes } from './CanvasShapes';
import { Dimension } from './Dimension';

const OFFSET = 26;

/** The top and the left of the outline's bounds, each directed so that the outside is on its right. */
function getOverallSegments(outline: Polygon): Segment[] {
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const corner = { x: minX, y: minY };
  return [
    { start: { x: maxX, y: minY }, end: corner },
    { start: corner, end: { x: minX, y: maxY } },
  ];
}

export function OverallDimensionLines({ outline }: { outline: Polygon }) {
  const { colors } = useTheme();
  const { pointsPerMeter } = useCanvas();
  return (
    <CanvasShapes
      shapes={getOverallSegments(outline).map((segment) =>
        drawDimensionLine(segment, colors.supportingText, pointsPerMeter, OFFSET),
      )}
    />
  );
}

export function OverallDimensions({ outline }: { outline: Polygon }) {
  return getOverallSegments(outline).map((segment, index) => (
    <Dimension key={index} segment={segment} offset={OFFSET} />
  ));
}
