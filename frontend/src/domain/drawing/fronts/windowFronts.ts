import {
  drawPanels,
  drawPanes,
  insetPanel,
  type Panel,
  splitColumns,
  splitRows,
  traceInPanel,
} from './frontPrimitives';
import { createRange } from '../../collections';
import { createPath, type Shape } from '../shape';

const SASH_WIDTH_M = 0.035;
const LATTICE_CELL_M = 0.17;

function getEqualWeights(lengthM: number, targetLengthM: number): number[] {
  return createRange(Math.max(1, Math.round(lengthM / targetLengthM))).map(() => 1);
}

function splitGrid(panel: Panel, cellSizeM: number): Panel[] {
  return splitRows(panel, getEqualWeights(panel.heightM, cellSizeM)).flatMap((row) =>
    splitColumns(row, getEqualWeights(panel.widthM, cellSizeM)),
  );
}

function splitSashes(key: string | undefined, panel: Panel): Panel[] {
  switch (key) {
    case 'awningWindow':
      return splitRows(panel, [1, 1]);
    case 'transomWindow':
      return splitRows(panel, [1, 3]);
    case 'pictureWindow':
      return splitColumns(panel, [1, 3, 1]);
    case 'slidingDoor':
      return splitColumns(panel, [1, 1]);
    default:
      return splitColumns(panel, getEqualWeights(panel.widthM, 0.7));
  }
}

/** The sashes of a window or sliding door that fill `panel`. */
export function drawSashes(key: string | undefined, panel: Panel, color: string): Shape[] {
  const sashes = splitSashes(key, panel);
  const lights = sashes.map((sash) => insetPanel(sash, SASH_WIDTH_M));
  const panes =
    key === 'gridWindow'
      ? lights.flatMap((light) => splitGrid(light, 0.38)).map((pane) => insetPanel(pane, 0.014))
      : lights;
  const shapes = [drawPanels(sashes, color), ...drawPanes(panes)];
  if (key !== 'latticeWindow') return shapes;

  const diamonds = lights
    .flatMap((light) => splitGrid(light, LATTICE_CELL_M))
    .map((cell) => traceInPanel(cell, [0.5, 1, 0.5, 0], [0, 0.5, 1, 0.5]));
  return [...shapes, createPath(diamonds.join(''), { stroke: color, strokeWidthM: 0.036 })];
}
