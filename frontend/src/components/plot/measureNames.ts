import type { DeedMeasure } from '@/domain/design/plot/deed';
import type { Formatters } from '@/i18n/formatters';
import type { Polygon } from '@/types/entities';

/** "Side 1–2" or "Diagonal 1–3", after the corner numbers on the drawing. */
export function getMeasureName(t: Formatters['t'], { kind, startCornerIndex, endCornerIndex }: DeedMeasure): string {
  return t(`plot.${kind}`, { from: startCornerIndex + 1, to: endCornerIndex + 1 });
}

export function getSideCorners(vertices: Polygon, index: number): { from: number; to: number } {
  return { from: index + 1, to: ((index + 1) % vertices.length) + 1 };
}

export function getSideName(t: Formatters['t'], vertices: Polygon, index: number): string {
  return t('plot.side', getSideCorners(vertices, index));
}
