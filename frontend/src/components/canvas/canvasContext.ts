import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Viewport } from './viewportMath';

interface CanvasState {
  /** Follows a pan or pinch on the UI thread, with no React render. */
  readonly liveViewport: SharedValue<Viewport>;
  /** The zoom when the last gesture ended. */
  readonly pointsPerMeter: number;
  /** Keeps the current touch, which began on a button, from also tapping the plan. */
  readonly ignoreTap: () => void;
}

export const CanvasContext = createContext<CanvasState | null>(null);

export function useCanvas(): CanvasState {
  const canvas = useContext(CanvasContext);
  if (!canvas) throw new Error('useCanvas was called outside a PlanCanvas');
  return canvas;
}
