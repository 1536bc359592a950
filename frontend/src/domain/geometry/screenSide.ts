import type { Point } from '@/types/entities';

/** The side of the screen that `direction` mostly points to. */
export function getScreenSide({ x, y }: Point): 'left' | 'right' | 'top' | 'bottom' {
  if (Math.abs(x) >= Math.abs(y)) return x < 0 ? 'left' : 'right';
  return y < 0 ? 'top' : 'bottom';
}
