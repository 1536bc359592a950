import type { Point } from '@/types/entities';

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** In radians, clockwise from the x axis as seen on the screen. */
export function getVectorAngle({ x, y }: Point): number {
  return Math.atan2(y, x);
}

export function getUnitVector(angleRad: number): Point {
  return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
}
