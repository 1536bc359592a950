import {
  drawPanels,
  drawPanes,
  insetPanel,
  LINE_WIDTH_M,
  type Panel,
  splitColumns,
  splitRows,
  traceDiamond,
  traceInPanel,
  tracePanels,
} from './frontPrimitives';
import { shadeColor } from '../color';
import { NAMED_COLORS } from '../colorNames';
import { formatPathPoint, toDrawingUnits } from '../path';
import { createPath, type Shape } from '../shape';

const FROSTED_GLASS_COLOR = '#B9D5E4';
const STILE_WIDTH_M = 0.07;

function drawCarving(field: Panel, color: string): Shape[] {
  const rows = splitRows(field, [1, 4, 1, 4, 1, 4, 1]);
  const squares = rows.filter((_, index) => index % 2 === 1).map((row) => insetPanel(row, 0.04));
  const bandCells = rows.filter((_, index) => index % 2 === 0).flatMap((row) => splitColumns(row, [1, 1, 1, 1, 1]));
  const drawDiamonds = (insetM: number, fill: string) =>
    createPath(squares.map((square) => traceDiamond(insetPanel(square, insetM))).join(''), { fill });
  return [
    drawPanels(squares, shadeColor(color, -0.2)),
    drawDiamonds(0.03, NAMED_COLORS.gold),
    drawDiamonds(0.07, NAMED_COLORS.teal),
    drawDiamonds(0.17, NAMED_COLORS.burgundy),
    createPath(bandCells.map((cell) => traceInPanel(cell, [0, 0.5, 1], [0.9, 0.1, 0.9])).join(''), {
      fill: NAMED_COLORS.beige,
    }),
  ];
}

function drawLeafFace(key: string | undefined, leaf: Panel, color: string): Shape[] {
  const field = insetPanel(leaf, STILE_WIDTH_M);
  switch (key) {
    case 'panelDoor': {
      const recesses = splitRows(field, [3, 2]).map((row) => insetPanel(row, 0.06));
      return [
        drawPanels(recesses, shadeColor(color, -0.14)),
        drawPanels(
          recesses.map((recess) => insetPanel(recess, 0.05)),
          shadeColor(color, 0.07),
        ),
      ];
    }
    case 'groovedDoor':
      return [drawPanels(splitRows(leaf, [1, 1, 1, 1, 1, 1, 1]), color)];
    case 'glazedDoor':
      return drawPanes(
        splitRows(field, [1, 1, 1, 1])
          .slice(0, 3)
          .map((row) => insetPanel(row, 0.035)),
        FROSTED_GLASS_COLOR,
      );
    case 'carvedDoor':
      return drawCarving(field, color);
    default:
      return [];
  }
}

/** A long pull on an entrance, and a lever on any other door. */
function createHandle({ x, y, widthM, heightM }: Panel, isOnRight: boolean, isEntrance: boolean): Panel {
  const size = isEntrance ? { widthM: 0.035, heightM: 0.55 } : { widthM: 0.14, heightM: 0.035 };
  return {
    ...size,
    x: isOnRight ? x + widthM - 0.045 - size.widthM : x + 0.045,
    y: y + heightM * 0.54 - size.heightM / 2,
  };
}

export function drawDoorLeaves(
  key: string | undefined,
  leaves: readonly Panel[],
  color: string,
  isEntrance: boolean,
): Shape[] {
  const handles = leaves.map((leaf, index) => createHandle(leaf, index === 0, isEntrance));
  const handleColor = isEntrance ? shadeColor(NAMED_COLORS.gold, 0.25) : NAMED_COLORS.silver;
  return [
    drawPanels(leaves, color),
    ...leaves.flatMap((leaf) => drawLeafFace(key, leaf, color)),
    createPath(tracePanels(handles, 0.02), {
      fill: handleColor,
      stroke: shadeColor(handleColor, -0.5),
      strokeWidthM: 0.008,
    }),
  ];
}

/** A plaster surround with the shaded room behind it. */
export function drawArchway(panel: Panel, color: string): Shape[] {
  const drawArch = (insetM: number, fill: string) => {
    const { x, y, widthM } = insetPanel(panel, insetM);
    const springY = Math.min(y + widthM / 2, panel.heightM);
    const arc = `A${toDrawingUnits(widthM / 2)} ${toDrawingUnits(springY - y)} 0 0 1 ${formatPathPoint({ x: x + widthM, y: springY })}`;
    const pathData = `M${formatPathPoint({ x, y: panel.heightM })}V${toDrawingUnits(springY)}${arc}V${toDrawingUnits(panel.heightM)}Z`;
    return createPath(pathData, { fill, stroke: shadeColor(color, -0.3), strokeWidthM: LINE_WIDTH_M });
  };
  return [
    drawPanels([panel], color),
    drawArch(0.04, shadeColor(color, 0.6)),
    drawArch(0.12, shadeColor(color, -0.2)),
    drawArch(0.18, shadeColor(color, -0.42)),
  ];
}
