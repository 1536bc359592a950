import { useMemo } from 'react';
import { Platform } from 'react-native';
import {
  Gesture,
  type GestureStateManager,
  type GestureTouchEvent,
  State,
  type TouchData,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createPointerSession, type PointerHandler } from './pointerSession';
import { moveViewport, type ScreenPoint, type Viewport } from './viewportMath';

const TAP_SLOP = 8;
/**
 * When the system cancels the touches, iOS leaves a manual gesture active, where it blocks every other touch.
 * Android is already ending the gesture at that point, and must not be asked to end it again.
 */
const MUST_END_CANCELLED_GESTURE = Platform.OS === 'ios';

/** The centre of the first two touches, and the distance between them (0 for one touch). */
interface TouchSpan extends ScreenPoint {
  readonly distance: number;
}

interface TouchState {
  readonly phase: 'pressing' | 'dragging' | 'navigating';
  readonly startSpan: TouchSpan;
  readonly startViewport: Viewport;
}

function measureTouches([first, second = first]: readonly TouchData[]): TouchSpan | null {
  'worklet';
  if (!first || !second) return null;
  return {
    left: (first.x + second.x) / 2,
    top: (first.y + second.y) / 2,
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

function getRemainingTouches({ allTouches, changedTouches }: GestureTouchEvent): TouchData[] {
  'worklet';
  return allTouches.filter((touch) => !changedTouches.some(({ id }) => id === touch.id));
}

function endGesture({ state }: GestureTouchEvent, manager: GestureStateManager): void {
  'worklet';
  if (state === State.ACTIVE) manager.end();
  else manager.fail();
}

interface CanvasGestureOptions {
  liveViewport: SharedValue<Viewport>;
  pointerHandler: PointerHandler | undefined;
  onTouchStart: () => void;
  onTouchEnd: (hasNavigated: boolean) => void;
}

/**
 * One finger taps, drags with `pointerHandler`, or pans when the handler declines the drag. Two fingers pan and zoom,
 * and the second finger cancels a drag. Pan and zoom stay on the UI thread.
 */
export function useCanvasGesture({ liveViewport, pointerHandler, onTouchStart, onTouchEnd }: CanvasGestureOptions) {
  const touchState = useSharedValue<TouchState | null>(null);
  const isDragDeclined = useSharedValue(false);

  return useMemo(() => {
    const { press, tap, ignoreTap, release, moveDrag, endDrag, cancelDrag } = createPointerSession(pointerHandler);

    const handlePress = (position: ScreenPoint, viewport: Viewport) => {
      onTouchStart();
      isDragDeclined.set(!press(position, viewport));
    };

    const startPhase = (phase: TouchState['phase'], startSpan: TouchSpan) => {
      'worklet';
      // Assigning a plain value also stops a running fit animation.
      const startViewport = { ...liveViewport.get() };
      liveViewport.set(startViewport);
      touchState.set({ phase, startSpan, startViewport });
    };

    const finishTouch = (isCancelled: boolean) => {
      'worklet';
      const state = touchState.get();
      if (!state) return;
      touchState.set(null);
      if (state.phase === 'dragging') scheduleOnRN(isCancelled ? cancelDrag : endDrag);
      if (state.phase === 'pressing' && !isCancelled) scheduleOnRN(tap, state.startSpan, state.startViewport);
      scheduleOnRN(release);
      scheduleOnRN(onTouchEnd, state.phase === 'navigating');
    };

    const gesture = Gesture.Manual()
      .withTestId('canvas-gesture')
      .onTouchesDown(({ allTouches }) => {
        const span = measureTouches(allTouches);
        if (!span) return;
        const state = touchState.get();
        if (state?.phase === 'dragging') scheduleOnRN(cancelDrag);
        startPhase(allTouches.length > 1 ? 'navigating' : 'pressing', span);
        if (state) return;
        isDragDeclined.set(false);
        scheduleOnRN(handlePress, span, liveViewport.get());
      })
      .onTouchesMove(({ allTouches, state: gestureState }, manager) => {
        const state = touchState.get();
        const span = measureTouches(allTouches);
        if (!state || !span) return;
        const { phase, startSpan, startViewport } = state;
        if (phase === 'pressing' && Math.hypot(span.left - startSpan.left, span.top - startSpan.top) < TAP_SLOP) return;
        // Activation cancels the press of a button on the plan, so a drag or a pinch can start on one.
        if (gestureState !== State.ACTIVE) manager.activate();

        const isNavigating = phase === 'navigating' || isDragDeclined.get();
        touchState.set({ ...state, phase: isNavigating ? 'navigating' : 'dragging' });
        if (isNavigating) {
          const zoomFactor = startSpan.distance > 0 && span.distance > 0 ? span.distance / startSpan.distance : 1;
          liveViewport.set(moveViewport(startViewport, startSpan, span, zoomFactor));
        } else {
          scheduleOnRN(moveDrag, span, startViewport);
        }
      })
      .onTouchesUp((event, manager) => {
        const remainingSpan = measureTouches(getRemainingTouches(event));
        if (remainingSpan) {
          startPhase('navigating', remainingSpan);
        } else {
          finishTouch(false);
          endGesture(event, manager);
        }
      })
      .onTouchesCancelled((event, manager) => {
        finishTouch(true);
        if (MUST_END_CANCELLED_GESTURE) endGesture(event, manager);
      })
      .onFinalize(() => finishTouch(true));
    return { gesture, ignoreTap };
  }, [isDragDeclined, liveViewport, onTouchEnd, onTouchStart, pointerHandler, touchState]);
}
