import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Bounds } from '@/domain/geometry/bounds';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { useCanvas } from '../../canvas/canvasContext';

/** Clears the floor switcher and the total. */
const MIN_TOP = 58;

/** A pill of buttons above `bounds`, or below when there is no room. It follows pan and zoom and stays on screen. */
export function FloatingBar({ bounds: { minX, minY, maxX, maxY }, children }: { bounds: Bounds; children: ReactNode }) {
  const styles = useStyles();
  const { isRtl } = useLocale();
  const { liveViewport, ignoreTap } = useCanvas();
  const [canvasWidth, setCanvasWidth] = useState(0);
  const [barWidth, setBarWidth] = useState(0);

  const positionStyle = useAnimatedStyle(() => {
    const { left, top, pointsPerMeter } = liveViewport.get();
    const centeredLeft = left + ((minX + maxX) / 2) * pointsPerMeter - barWidth / 2;
    const topAbove = top + minY * pointsPerMeter - SPACING.md - TOUCH_TARGET_SIZE;
    const topBelow = top + maxY * pointsPerMeter + SPACING.md;
    return {
      opacity: canvasWidth > 0 && barWidth > 0 ? 1 : 0,
      transform: [
        { translateX: Math.max(SPACING.sm, Math.min(canvasWidth - barWidth - SPACING.sm, centeredLeft)) },
        { translateY: topAbove >= MIN_TOP ? topAbove : Math.max(MIN_TOP, topBelow) },
      ],
    };
  });

  return (
    <View style={layoutStyles.overlay} onLayout={({ nativeEvent }) => setCanvasWidth(nativeEvent.layout.width)}>
      <Animated.View
        role="toolbar"
        onTouchStart={ignoreTap}
        style={[styles.bar, isRtl && styles.reversed, positionStyle]}
        onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.floating,
    boxShadow: SHADOWS.floating,
  },
  // The canvas never mirrors, so the bar reverses its own buttons.
  reversed: { flexDirection: 'row-reverse' },
}));
