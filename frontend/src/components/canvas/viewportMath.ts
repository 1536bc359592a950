import { type Bounds, getBoundsCenter } from '@/domain/geometry/bounds';
import type { Point } from '@/types/entities';

/** A position on the canvas in points, as opposed to a plan `Point` in metres. */
export interface ScreenPoint {
  readonly left: number;
  readonly top: number;
}

/** Maps the plan to the screen: (`left`, `top`) is where the plan's origin lies. */
export interface Viewport extends ScreenPoint {
  readonly pointsPerMeter: number;
}

const MIN_POINTS_PER_METER = 0.5;
const MAX_POINTS_PER_METER = 320;
const MAX_FITTED_POINTS_PER_METER = 80;

export function toPlanPoint({ left, top }: ScreenPoint, viewport: Viewport): Point {
  'worklet';
  return { x: (left - viewport.left) / viewport.pointsPerMeter, y: (top - viewport.top) / viewport.pointsPerMeter };
}

/** Zooms by `zoomFactor` and pans, so that the plan point under `from` ends under `to`. */
export function moveViewport(viewport: Viewport, from: ScreenPoint, to: ScreenPoint, zoomFactor: number): Viewport {
  'worklet';
  const { x, y } = toPlanPoint(from, viewport);
  const pointsPerMeter = Math.min(
    MAX_POINTS_PER_METER,
    Math.max(MIN_POINTS_PER_METER, viewport.pointsPerMeter * zoomFactor),
  );
  return { left: to.left - x * pointsPerMeter, top: to.top - y * pointsPerMeter, pointsPerMeter };
}

/** Centres the plan's `bounds` in `screenArea`, as large as they fit. */
export function fitViewport(bounds: Bounds, screenArea: Bounds): Viewport {
  const widthScale = (screenArea.maxX - screenArea.minX) / Math.max(1, bounds.maxX - bounds.minX);
  const heightScale = (screenArea.maxY - screenArea.minY) / Math.max(1, bounds.maxY - bounds.minY);
  const pointsPerMeter = Math.max(MIN_POINTS_PER_METER, Math.min(widthScale, heightScale, MAX_FITTED_POINTS_PER_METER));
  const planCenter = getBoundsCenter(bounds);
  const screenCenter = getBoundsCenter(screenArea);
  return {
    left: screenCenter.x - planCenter.x * pointsPerMeter,
    top: screenCenter.y - planCenter.y * pointsPerMeter,
    pointsPerMeter,
  };
}

/** The smallest shift that puts the range inside the visible range or, when it is longer, makes it cover that range. */
function getRevealShift(min: number, max: number, visibleMin: number, visibleMax: number): number {
  const shifts = [visibleMin - min, visibleMax - max];
  return Math.min(Math.max(0, Math.min(...shifts)), Math.max(...shifts));
}

/** Pans as little as possible to bring the plan's `bounds` into `screenArea`. */
export function revealBounds(viewport: Viewport, bounds: Bounds, screenArea: Bounds): Viewport {
  const { left, top, pointsPerMeter } = viewport;
  return {
    left:
      left +
      getRevealShift(
        left + bounds.minX * pointsPerMeter,
        left + bounds.maxX * pointsPerMeter,
        screenArea.minX,
        screenArea.maxX,
      ),
    top:
      top +
      getRevealShift(
        top + bounds.minY * pointsPerMeter,
        top + bounds.maxY * pointsPerMeter,
        screenArea.minY,
        screenArea.maxY,
      ),
    pointsPerMeter,
  };
}
