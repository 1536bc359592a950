import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import type { Bounds } from '@/domain/geometry/bounds';
import { MOTION } from '@/theme/tokens';

import { fitViewport, revealBounds, type Viewport } from './viewportMath';

/** A fitted plan that is fully visible stays still until it could be this much larger. */
const REFIT_ZOOM_RATIO = 1.15;

export interface Framing {
  /** The part of the canvas that no panel or control covers, in points. */
  readonly screenArea: Bounds;
  readonly contentBounds: Bounds;
  readonly focusBounds?: Bounds | null;
}

function isSameViewport(a: Viewport, b: Viewport): boolean {
  return Math.abs(a.left - b.left) < 0.5 && Math.abs(a.top - b.top) < 0.5 && a.pointsPerMeter === b.pointsPerMeter;
}

function keepContentFitted(viewport: Viewport, { contentBounds, focusBounds, screenArea }: Framing): Viewport {
  const fittedViewport = fitViewport(contentBounds, screenArea);
  const zoomRatio = fittedViewport.pointsPerMeter / viewport.pointsPerMeter;
  const pannedViewport = revealBounds(viewport, contentBounds, screenArea);
  if (zoomRatio >= 1) return zoomRatio < REFIT_ZOOM_RATIO ? pannedViewport : fittedViewport;

  // The taller panel of a selection may cover the rest of the plan, so that selecting does not change the zoom.
  const doesWidthFit =
    (contentBounds.maxX - contentBounds.minX) * viewport.pointsPerMeter <= screenArea.maxX - screenArea.minX + 1;
  if (!doesWidthFit || !focusBounds) return fittedViewport;

  // A selection that no longer fits zooms out only until it does.
  const focusedViewport = fitViewport(focusBounds, screenArea);
  return focusedViewport.pointsPerMeter >= viewport.pointsPerMeter
    ? revealBounds(pannedViewport, focusBounds, screenArea)
    : revealBounds(focusedViewport, contentBounds, screenArea);
}

/**
 * Owns the viewport. It keeps the content fitted until the customer pans or zooms, and from then on only keeps the
 * focus visible. It never moves the plan under a finger.
 */
export function useViewport(framing: Framing) {
  const [settledViewport, setSettledViewport] = useState(() => fitViewport(framing.contentBounds, framing.screenArea));
  const [hasNavigated, setHasNavigated] = useState(false);
  const liveViewport = useSharedValue({ ...settledViewport });
  const status = useRef({
    framing,
    viewport: settledViewport,
    isFitted: true,
    isTouching: false,
    isFramingStale: false,
  });

  const settleAt = useCallback((viewport: Viewport) => {
    if (isSameViewport(viewport, status.current.viewport)) return;
    status.current.viewport = viewport;
    setSettledViewport(viewport);
  }, []);

  const animateTo = useCallback(
    (viewport: Viewport) => {
      settleAt(viewport);
      liveViewport.set(withTiming({ ...viewport }, { duration: MOTION.shortDurationMs }));
    },
    [liveViewport, settleAt],
  );

  const getFramedViewport = useCallback(() => {
    const { framing, viewport, isFitted, isFramingStale } = status.current;
    status.current.isFramingStale = false;
    if (isFitted) return keepContentFitted(viewport, framing);
    return isFramingStale && framing.focusBounds
      ? revealBounds(viewport, framing.focusBounds, framing.screenArea)
      : viewport;
  }, []);

  useEffect(() => {
    // Callers derive the bounds on every render, so they are compared by value.
    if (JSON.stringify(framing) === JSON.stringify(status.current.framing)) return;
    status.current.framing = framing;
    status.current.isFramingStale = true;
    if (!status.current.isTouching) animateTo(getFramedViewport());
  }, [animateTo, framing, getFramedViewport]);

  const handleTouchStart = useCallback(() => {
    status.current.isTouching = true;
  }, []);

  const handleTouchEnd = useCallback(
    (wasNavigation: boolean) => {
      status.current.isTouching = false;
      if (wasNavigation) {
        status.current.isFitted = false;
        setHasNavigated(true);
        settleAt({ ...liveViewport.get() });
      } else {
        animateTo(getFramedViewport());
      }
    },
    [animateTo, getFramedViewport, liveViewport, settleAt],
  );

  const fitToScreen = useCallback(() => {
    status.current.isFitted = true;
    setHasNavigated(false);
    animateTo(fitViewport(status.current.framing.contentBounds, status.current.framing.screenArea));
  }, [animateTo]);

  return { liveViewport, settledViewport, hasNavigated, handleTouchStart, handleTouchEnd, fitToScreen };
}
