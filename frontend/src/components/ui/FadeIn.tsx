import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { MOTION, SPACING } from '@/theme/tokens';

const MAX_STAGGER_INDEX = 6;

interface FadeInProps {
  /** The position among siblings, which staggers the start. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides content in. Reanimated skips the animation when the system asks for reduced motion. */
export function FadeIn({ index = 0, style, children }: FadeInProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const delayMs = Math.min(index, MAX_STAGGER_INDEX) * MOTION.staggerMs;
    progress.set(withDelay(delayMs, withTiming(1, { duration: MOTION.durationMs })));
  }, [index, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.md }],
  }));
  return (
    <Animated.View pointerEvents="box-none" style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
