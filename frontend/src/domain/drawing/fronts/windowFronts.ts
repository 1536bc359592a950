import {
  drawPanels,
  drawPanes,
  insetPanel,
  type Panel,
  splitColumns,
  splitRows,
  traceDiamond,
} from './frontPrimitives';
import { createRange } from '../../collections';
import { shadeColor } from '../color';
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

function drawLattice(lights: readonly Panel[], color: string): Shape {
  const cells = lights.flatMap((light) => splitGrid(light, LATTICE_CELL_M));
  return createPath(cells.map(traceDiamond).join(''), { stroke: color, strokeWidthM: 0.036 });
}

function drawPulls({ x, y, widthM, heightM }: Panel, color: string): Shape {
  const pulls = [-0.14, 0.1].map((offsetM) => ({
    x: x + widthM / 2 + offsetM,
    y: y + heightM * 0.44,
    widthM: 0.04,
    heightM: 0.4,
  }));
  return drawPanels(pulls, shadeColor(color, -0.25));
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
  if (key === 'latticeWindow') shapes.push(drawLattice(lights, color));
  if (key === 'slidingDoor') shapes.push(drawPulls(panel, color));
  return shapes;
}
