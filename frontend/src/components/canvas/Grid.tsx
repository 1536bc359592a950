import { memo } from 'react';
import { Path } from 'react-native-svg';

import { createRange } from '@/domain/collections';
import { GRID_STEP_M } from '@/domain/design/constants';
import { traceSegments } from '@/domain/drawing/path';
import { DRAWING_UNITS_PER_METER } from '@/domain/drawing/shape';
import { type Bounds, expandBounds, getBounds } from '@/domain/geometry/bounds';
import { useTheme } from '@/theme/theme';

import { toPlanPoint, type Viewport } from './viewportMath';

const MIN_LINE_SPACING = 5;
/** The 0.1 m grid is fully visible at this many points between its lines. */
const FULL_FINE_LINE_SPACING = 14;

function listMultiples(min: number, max: number, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  return createRange(Math.floor(max / step) - firstIndex + 1).map((index) => (firstIndex + index) * step);
}

function traceGrid({ minX, minY, maxX, maxY }: Bounds, stepM: number): string {
  return traceSegments([
    ...listMultiples(minX, maxX, stepM).map((x) => ({ start: { x, y: minY }, end: { x, y: maxY } })),
    ...listMultiples(minY, maxY, stepM).map((y) => ({ start: { x: minX, y }, end: { x: maxX, y } })),
  ]);
}

interface GridProps {
  viewport: Viewport;
  width: number;
  height: number;
}

export const Grid = memo(function Grid({ viewport, width, height }: GridProps) {
  const { colors } = useTheme();
  const { pointsPerMeter } = viewport;
  const visibleBounds = getBounds([
    toPlanPoint({ left: 0, top: 0 }, viewport),
    toPlanPoint({ left: width, top: height }, viewport),
  ]);
  // The grid is not redrawn during a gesture, so it extends past the screen.
  const screenSizeM = Math.max(width, height) / pointsPerMeter;
  const strokeWidth = DRAWING_UNITS_PER_METER / pointsPerMeter;
  const fineOpacity = Math.min(
    1,
    (GRID_STEP_M * pointsPerMeter - MIN_LINE_SPACING) / (FULL_FINE_LINE_SPACING - MIN_LINE_SPACING),
  );
  return (
    <>
      {fineOpacity > 0 && (
        <Path
          d={traceGrid(expandBounds(visibleBounds, screenSizeM / 2), GRID_STEP_M)}
          stroke={colors.grid}
          strokeOpacity={fineOpacity}
          strokeWidth={strokeWidth / 2}
        />
      )}
      <Path
        d={traceGrid(expandBounds(visibleBounds, screenSizeM), pointsPerMeter < MIN_LINE_SPACING ? 10 : 1)}
        stroke={colors.grid}
        strokeWidth={strokeWidth}
      />
    </>
  );
});
