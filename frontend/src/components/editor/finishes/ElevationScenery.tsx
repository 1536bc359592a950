import { useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { toDrawingUnits } from '@/domain/drawing/path';
import { ELEVATION_COLORS } from '@/theme/elevationColors';
import { useTheme } from '@/theme/theme';

const EXTENT = toDrawingUnits(1000);
const SKY_GRADIENT_HEIGHT = toDrawingUnits(11);
const GROUND_LINE_HEIGHT = toDrawingUnits(0.06);

/** The sky and the ground, which meet at y = 0. */
export function ElevationScenery() {
  const { colors, isDark } = useTheme();
  const { horizon, ground, groundLine } = ELEVATION_COLORS[isDark ? 'dark' : 'light'];
  const gradientId = `sky${useId()}`;
  const span = { x: -EXTENT, width: 2 * EXTENT };
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={-SKY_GRADIENT_HEIGHT} x2={0} y2={0}>
          <Stop offset={0} stopColor={colors.sky} />
          <Stop offset={1} stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Rect {...span} y={-EXTENT} height={EXTENT} fill={`url(#${gradientId})`} />
      <Rect {...span} y={0} height={EXTENT} fill={ground} />
      <Rect {...span} y={0} height={GROUND_LINE_HEIGHT} fill={groundLine} />
    </>
  );
}
