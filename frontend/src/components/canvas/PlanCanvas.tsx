import { type ReactNode, useMemo, useState } from 'react';
import { type AccessibilityProps, type LayoutRectangle, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import { DRAWING_UNITS_PER_METER } from '@/domain/drawing/shape';
import type { Bounds } from '@/domain/geometry/bounds';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { LEFT_TO_RIGHT_STYLE } from '@/theme/tokens';

import { CanvasContext } from './canvasContext';
import { FitButton } from './FitButton';
import { Grid } from './Grid';
import type { PointerHandler } from './pointerSession';
import { useCanvasGesture } from './useCanvasGesture';
import { useViewport } from './useViewport';
import { usePanelInset } from './Workspace';

const AnimatedGroup = Animated.createAnimatedComponent(G);

/** Leaves room for a dimension pill beside the content. */
const DEFAULT_PADDING = { top: 44, horizontal: 52, bottom: 44 };

interface PlanCanvasProps {
  /** Describes the drawing to screen readers. */
  label: string;
  /** Screen reader actions on the drawing. */
  accessibilityProps?: AccessibilityProps;
  /** What "fit to screen" shows. */
  contentBounds: Bounds;
  /** Kept clear of the panel after the customer has panned or zoomed. */
  focusBounds?: Bounds | null;
  /** Space around the fitted content, in points. */
  padding?: Partial<typeof DEFAULT_PADDING>;
  /** Must keep its identity during a drag. Without it one finger pans. */
  pointerHandler?: PointerHandler;
  /** SVG elements in drawing units, such as `CanvasShapes`. */
  drawing: ReactNode;
  /** Native views over the drawing, positioned with `PlanAnchor`. */
  children?: ReactNode;
}

function MeasuredCanvas({
  label,
  accessibilityProps,
  contentBounds,
  focusBounds,
  padding,
  pointerHandler,
  drawing,
  children,
  width,
  height,
}: PlanCanvasProps & { width: number; height: number }) {
  const { top, horizontal, bottom } = { ...DEFAULT_PADDING, ...padding };
  const screenArea = { minX: horizontal, minY: top, maxX: width - horizontal, maxY: height - bottom - usePanelInset() };
  const { liveViewport, settledViewport, hasNavigated, handleTouchStart, handleTouchEnd, fitToScreen } = useViewport({
    screenArea,
    contentBounds,
    focusBounds,
  });
  const { gesture, ignoreTap } = useCanvasGesture({
    liveViewport,
    pointerHandler,
    onTouchStart: handleTouchStart,
    onTouchEnd: handleTouchEnd,
  });

  const { pointsPerMeter } = settledViewport;
  const canvas = useMemo(
    () => ({ liveViewport, pointsPerMeter, ignoreTap }),
    [liveViewport, pointsPerMeter, ignoreTap],
  );

  // Android paints an Svg as one bitmap, so the Svg stays screen-sized and this group moves inside it.
  const groupProps = useAnimatedProps(() => {
    const viewport = liveViewport.get();
    const scale = viewport.pointsPerMeter / DRAWING_UNITS_PER_METER;
    // A React render reads `translate` and `scale`. An update on the UI thread sets the native `matrix` directly.
    return {
      translate: [viewport.left, viewport.top],
      scale,
      matrix: [scale, 0, 0, scale, viewport.left, viewport.top],
    };
  });

  return (
    <CanvasContext value={canvas}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <View accessible role="img" aria-label={label} {...accessibilityProps}>
            <Svg width={width} height={height} pointerEvents="none">
              <AnimatedGroup testID="plan-viewport" animatedProps={groupProps}>
                <Grid viewport={settledViewport} width={width} height={height} />
                {drawing}
              </AnimatedGroup>
            </Svg>
          </View>
          <View style={layoutStyles.overlay}>{children}</View>
        </View>
      </GestureDetector>
      {hasNavigated && <FitButton onPress={fitToScreen} />}
    </CanvasContext>
  );
}

/** A plan that pans and zooms over a grid. It fills its parent and never mirrors. */
export function PlanCanvas(props: PlanCanvasProps) {
  const styles = useStyles();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      testID="plan-canvas"
      style={[styles.canvas, LEFT_TO_RIGHT_STYLE]}
      onLayout={({ nativeEvent }) => {
        // A screen that another one covers can report an empty layout.
        if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
      }}
    >
      {layout && <MeasuredCanvas {...props} width={layout.width} height={layout.height} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
}));
