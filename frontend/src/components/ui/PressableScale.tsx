import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { playPressHaptic } from '@/services/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 180, dampingRatio: 0.8 };

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it springs and gives a light haptic when pressed. */
export function PressableScale({ onPress, pressedScale = 0.96, style, ...pressableProps }: PressableScaleProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        playPressHaptic();
        onPress();
      }}
      style={[style, scaleStyle]}
    />
  );
}
