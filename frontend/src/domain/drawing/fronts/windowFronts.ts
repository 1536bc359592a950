import { drawPanels, drawPanes, getDiamond, insetPanel, type Panel, splitColumns, splitRows } from './frontPrimitives';
import { createRange } from '../../collections';
import { shadeColor } from '../color';
import { tracePolygons } from '../path';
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

/** Divides `panel` into sashes and their panes. `frames` are the bars around each sash and around each pane of a grid. */
export function layOutSashes(key: string | undefined, panel: Panel) {
  const sashes = splitSashes(key, panel);
  const sashFrames = sashes.map((outer) => ({ outer, inner: insetPanel(outer, SASH_WIDTH_M) }));
  const splitLights = (cellSizeM: number) => sashFrames.flatMap(({ inner }) => splitGrid(inner, cellSizeM));
  const gridFrames =
    key === 'gridWindow' ? splitLights(0.38).map((outer) => ({ outer, inner: insetPanel(outer, 0.014) })) : [];
  return {
    sashes,
    frames: [...sashFrames, ...gridFrames],
    panes: (key === 'gridWindow' ? gridFrames : sashFrames).map(({ inner }) => inner),
    latticeCells: key === 'latticeWindow' ? splitLights(LATTICE_CELL_M) : [],
  };
}

function drawLattice(cells: readonly Panel[], color: string): Shape {
  return createPath(tracePolygons(cells.map(getDiamond)), { stroke: color, strokeWidthM: 0.036 });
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
  const { sashes, panes, latticeCells } = layOutSashes(key, panel);
  const shapes = [drawPanels(sashes, color), ...drawPanes(panes)];
  if (key === 'latticeWindow') shapes.push(drawLattice(latticeCells, color));
  if (key === 'slidingDoor') shapes.push(drawPulls(panel, color));
  return shapes;
}
