import type { Polygon } from '@/types/entities';

import { sumNumbers } from '../../collections';
import { shadeColor } from '../color';
import { tracePolygon, traceRectangle } from '../path';
import { createPath, type Shape } from '../shape';

/** A rectangle of a front view, in metres. (`x`, `y`) is its top left corner. */
export interface Panel {
  readonly x: number;
  readonly y: number;
  readonly widthM: number;
  readonly heightM: number;
}

export const LINE_WIDTH_M = 0.012;

const GLASS_COLOR = '#7FAED6';

export function insetPanel({ x, y, widthM, heightM }: Panel, requestedInsetM: number): Panel {
  const insetM = Math.min(requestedInsetM, widthM / 3, heightM / 3);
  return { x: x + insetM, y: y + insetM, widthM: widthM - 2 * insetM, heightM: heightM - 2 * insetM };
}

function splitLength(lengthM: number, weights: readonly number[]) {
  const sumWeights = (count: number) => sumNumbers(weights.slice(0, count));
  const unitM = lengthM / sumWeights(weights.length);
  return weights.map((weight, index) => ({ offsetM: sumWeights(index) * unitM, sizeM: weight * unitM }));
}

export function splitColumns(panel: Panel, weights: readonly number[]): Panel[] {
  return splitLength(panel.widthM, weights).map(({ offsetM, sizeM }) => ({
    ...panel,
    x: panel.x + offsetM,
    widthM: sizeM,
  }));
}

export function splitRows(panel: Panel, weights: readonly number[]): Panel[] {
  return splitLength(panel.heightM, weights).map(({ offsetM, sizeM }) => ({
    ...panel,
    y: panel.y + offsetM,
    heightM: sizeM,
  }));
}

export function tracePanels(panels: readonly Panel[], cornerRadiusM = 0): string {
  return panels.map(({ x, y, widthM, heightM }) => traceRectangle(x, y, widthM, heightM, cornerRadiusM)).join('');
}

/** A polygon whose vertices are ratios of the panel's width and height. */
export function getPanelPolygon(
  { x, y, widthM, heightM }: Panel,
  xRatios: readonly number[],
  yRatios: readonly number[],
): Polygon {
  return xRatios.map((xRatio, index) => ({ x: x + xRatio * widthM, y: y + (yRatios[index] ?? 0) * heightM }));
}

function traceInPanel(panel: Panel, xRatios: readonly number[], yRatios: readonly number[]): string {
  return tracePolygon(getPanelPolygon(panel, xRatios, yRatios));
}

export function getDiamond(panel: Panel): Polygon {
  return getPanelPolygon(panel, [0.5, 1, 0.5, 0], [0, 0.5, 1, 0.5]);
}

export function drawPanels(panels: readonly Panel[], color: string): Shape {
  return createPath(tracePanels(panels), { fill: color, stroke: shadeColor(color, -0.3), strokeWidthM: LINE_WIDTH_M });
}

/** Glass with diagonal reflections. */
export function drawPanes(panes: readonly Panel[], color = GLASS_COLOR): Shape[] {
  const reflections = panes.map(
    (pane) =>
      traceInPanel(pane, [0, 1, 1, 0], [0, 0, 0.12, 0.58]) + traceInPanel(pane, [0, 1, 1, 0], [0.66, 0.2, 0.28, 0.74]),
  );
  return [
    drawPanels(panes, color),
    createPath(reflections.join(''), { fill: shadeColor(color, 0.9), fillOpacity: 0.3 }),
  ];
}
