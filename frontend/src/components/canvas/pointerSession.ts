import { TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { Point } from '@/types/entities';

import { type ScreenPoint, toPlanPoint, type Viewport } from './viewportMath';

interface PointerDrag {
  move(point: Point): void;
  end(): void;
  cancel(): void;
}

/** Receives one finger's input in plan coordinates. */
export interface PointerHandler {
  tap(point: Point, hitRadiusM: number): void;
  /** Called on every touch, before it is known to be a drag, so it has no side effects. Null lets the finger pan. */
  startDrag(point: Point, hitRadiusM: number): PointerDrag | null;
}

function getHitRadius(viewport: Viewport): number {
  return TOUCH_TARGET_SIZE / 2 / viewport.pointsPerMeter;
}

/** The JavaScript-thread half of the canvas gesture. It converts points to metres and runs one move a frame. */
export function createPointerSession(handler: PointerHandler | undefined) {
  let drag: PointerDrag | null = null;
  let pendingPoint: Point | null = null;
  let isTapIgnored = false;

  const flushMove = () => {
    if (pendingPoint) drag?.move(pendingPoint);
    pendingPoint = null;
  };

  return {
    /** Returns whether the handler takes a drag that starts at `position`. */
    press(position: ScreenPoint, viewport: Viewport): boolean {
      drag = handler?.startDrag(toPlanPoint(position, viewport), getHitRadius(viewport)) ?? null;
      return drag !== null;
    },
    tap(position: ScreenPoint, viewport: Viewport) {
      if (!isTapIgnored) handler?.tap(toPlanPoint(position, viewport), getHitRadius(viewport));
    },
    ignoreTap() {
      isTapIgnored = true;
    },
    moveDrag(position: ScreenPoint, viewport: Viewport) {
      if (!pendingPoint) requestAnimationFrame(flushMove);
      pendingPoint = toPlanPoint(position, viewport);
    },
    endDrag() {
      flushMove();
      drag?.end();
    },
    cancelDrag() {
      drag?.cancel();
      drag = null;
    },
    release() {
      drag = null;
      isTapIgnored = false;
    },
  };
}
