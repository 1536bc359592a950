import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/types/entities';

import { useCanvas } from './canvasContext';

const BOX_WIDTH = 240;
const BOX_HEIGHT = 160;

interface PlanAnchorProps {
  point: Point;
  /** A further shift on the screen, in points. */
  offsetX?: number;
  offsetY?: number;
  /** Lets `children` take taps. Drags always reach the canvas. */
  isInteractive?: boolean;
  children: ReactNode;
}

/** Centres native views on a plan point. They follow pan and zoom on the UI thread and keep their screen size. */
export function PlanAnchor({ point: { x, y }, offsetX = 0, offsetY = 0, isInteractive, children }: PlanAnchorProps) {
  const { liveViewport, ignoreTap } = useCanvas();
  const positionStyle = useAnimatedStyle(() => {
    const { left, top, pointsPerMeter } = liveViewport.get();
    return {
      transform: [
        { translateX: left + x * pointsPerMeter + offsetX },
        { translateY: top + y * pointsPerMeter + offsetY },
      ],
    };
  });
  return (
    <Animated.View
      onTouchStart={ignoreTap}
      pointerEvents={isInteractive ? 'box-none' : 'none'}
      style={[styles.box, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    left: -BOX_WIDTH / 2,
    top: -BOX_HEIGHT / 2,
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
