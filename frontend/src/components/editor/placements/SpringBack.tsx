import { useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withSpring } from 'react-native-reanimated';
import { G } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAWING_UNITS_PER_METER, type Shape } from '@/domain/drawing/shape';
import type { Pose } from '@/domain/geometry/pose';
import { endSpringBack } from '@/stores/springBackStore';

import { CanvasShapes } from '../../canvas/CanvasShapes';

const AnimatedGroup = Animated.createAnimatedComponent(G);
const SPRING = { duration: 420, dampingRatio: 0.68 };

interface SpringBackProps {
  /** The item at the origin, unrotated. */
  shape: Shape;
  from: Pose;
  to: Pose;
}

/** Animates an item from a refused pose back to its stored one. */
export function SpringBack({ shape, from, to }: SpringBackProps) {
  const remainingRatio = useSharedValue(1);
  const { x, y, rotation } = to;
  const shiftX = from.x - x;
  const shiftY = from.y - y;
  const turnDeg = (from.rotation - rotation + 360) % 360;

  useEffect(() => {
    remainingRatio.set(
      withSpring(0, SPRING, (isFinished) => {
        if (isFinished) scheduleOnRN(endSpringBack);
      }),
    );
  }, [remainingRatio]);

  const groupProps = useAnimatedProps(() => {
    const ratio = remainingRatio.get();
    const left = (x + shiftX * ratio) * DRAWING_UNITS_PER_METER;
    const top = (y + shiftY * ratio) * DRAWING_UNITS_PER_METER;
    const angleDeg = rotation + turnDeg * ratio;
    const cosine = Math.cos((angleDeg * Math.PI) / 180);
    const sine = Math.sin((angleDeg * Math.PI) / 180);
    // A React render reads `translate` and `rotation`. An update on the UI thread sets the native `matrix` directly.
    return { translate: [left, top], rotation: angleDeg, matrix: [cosine, sine, -sine, cosine, left, top] };
  });

  return (
    <AnimatedGroup testID="spring-back" animatedProps={groupProps}>
      <CanvasShapes shapes={[shape]} />
    </AnimatedGroup>
  );
}
