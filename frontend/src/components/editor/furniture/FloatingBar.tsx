import { Children, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Bounds } from '@/domain/geometry/bounds';
import { useLocale } from '@/hooks/useLocale';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { useCanvas } from '../../canvas/canvasContext';

/** Clears the controls that float over the top of the canvas. */
const MIN_TOP = 104;

interface FloatingBarProps {
  bounds: Bounds;
  /** Icon buttons as direct children, because their count gives the width. */
  children: ReactNode;
}

function PositionedBar({
  bounds: { minX, minY, maxX, maxY },
  canvasWidth,
  children,
}: FloatingBarProps & { canvasWidth: number }) {
  const styles = useStyles();
  const { isRtl } = useLocale();
  const { liveViewport, ignoreTap } = useCanvas();
  const barWidth = Children.toArray(children).length * TOUCH_TARGET_SIZE + 2 * SPACING.xs;

  const positionStyle = useAnimatedStyle(() => {
    const { left, top, pointsPerMeter } = liveViewport.get();
    const centeredLeft = left + ((minX + maxX) / 2) * pointsPerMeter - barWidth / 2;
    const topAbove = top + minY * pointsPerMeter - SPACING.md - TOUCH_TARGET_SIZE;
    const topBelow = top + maxY * pointsPerMeter + SPACING.md;
    return {
      transform: [
        { translateX: Math.max(SPACING.sm, Math.min(canvasWidth - barWidth - SPACING.sm, centeredLeft)) },
        { translateY: topAbove >= MIN_TOP ? topAbove : Math.max(MIN_TOP, topBelow) },
      ],
    };
  });

  return (
    <Animated.View
      role="toolbar"
      onTouchStart={ignoreTap}
      style={[styles.bar, isRtl && styles.reversed, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A pill of buttons above `bounds`, or below when there is no room. It follows pan and zoom and stays on screen. */
export function FloatingBar(props: FloatingBarProps) {
  const [canvasWidth, setCanvasWidth] = useState(useWindowDimensions().width);
  return (
    <View style={layoutStyles.overlay} onLayout={({ nativeEvent }) => setCanvasWidth(nativeEvent.layout.width)}>
      <PositionedBar {...props} canvasWidth={canvasWidth} />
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
