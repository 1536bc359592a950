import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ height, width = '100%', borderRadius = RADII.sm }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ width, height, borderRadius, backgroundColor: colors.track }, pulseStyle]} />;
}
