import type { Shape } from '@/domain/drawing/shape';

import { useCanvas } from './canvasContext';
import { Shapes } from '../plan/Shapes';

/** Draws `shapes` inside a `PlanCanvas`, at its zoom. */
export function CanvasShapes({ shapes }: { shapes: readonly Shape[] }) {
  return <Shapes shapes={shapes} pointsPerMeter={useCanvas().pointsPerMeter} />;
}
