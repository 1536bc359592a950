import type { Point } from '@/types/entities';

export type ScreenSide = 'left' | 'right' | 'top' | 'bottom';

/** The side of the screen that `direction` mostly points to. */
export function getScreenSide({ x, y }: Point): ScreenSide {
  if (Math.abs(x) >= Math.abs(y)) return x < 0 ? 'left' : 'right';
  return y < 0 ? 'top' : 'bottom';
}
