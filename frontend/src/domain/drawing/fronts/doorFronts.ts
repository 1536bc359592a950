import type { Polygon } from '@/types/entities';

import {
  drawPanels,
  drawPanes,
  getDiamond,
  getPanelPolygon,
  insetPanel,
  LINE_WIDTH_M,
  type Panel,
  splitColumns,
  splitRows,
  tracePanels,
} from './frontPrimitives';
import { shadeColor } from '../color';
import { NAMED_COLORS } from '../colorNames';
import { formatPathPoint, toDrawingUnits, tracePolygons } from '../path';
import { createPath, type Shape } from '../shape';

/** One layer of the ornament on a door leaf. */
type LeafLayer =
  | { readonly kind: 'panel' | 'pane'; readonly color: string; readonly panels: readonly Panel[] }
  | { readonly kind: 'inlay'; readonly color: string; readonly polygons: readonly Polygon[] };

const FROSTED_GLASS_COLOR = '#B9D5E4';
const STILE_WIDTH_M = 0.07;

function listCarvingLayers(field: Panel, color: string): LeafLayer[] {
  const rows = splitRows(field, [1, 4, 1, 4, 1, 4, 1]);
  const squares = rows.filter((_, index) => index % 2 === 1).map((row) => insetPanel(row, 0.04));
  const bandCells = rows.filter((_, index) => index % 2 === 0).flatMap((row) => splitColumns(row, [1, 1, 1, 1, 1]));
  const createDiamonds = (insetM: number, inlayColor: string): LeafLayer => ({
    kind: 'inlay',
    color: inlayColor,
    polygons: squares.map((square) => getDiamond(insetPanel(square, insetM))),
  });
  const triangles = bandCells.map((cell) => getPanelPolygon(cell, [0, 0.5, 1], [0.9, 0.1, 0.9]));
  return [
    { kind: 'panel', color: shadeColor(color, -0.2), panels: squares },
    createDiamonds(0.03, NAMED_COLORS.gold),
    createDiamonds(0.07, NAMED_COLORS.teal),
    createDiamonds(0.17, NAMED_COLORS.burgundy),
    { kind: 'inlay', color: NAMED_COLORS.beige, polygons: triangles },
  ];
}

/** From the face of the leaf outward. The front view and the 3D view are both built from them. */
export function listLeafLayers(key: string | undefined, leaf: Panel, color: string): LeafLayer[] {
  const field = insetPanel(leaf, STILE_WIDTH_M);
  switch (key) {
    case 'panelDoor': {
      const recesses = splitRows(field, [3, 2]).map((row) => insetPanel(row, 0.06));
      return [
        { kind: 'panel', color: shadeColor(color, -0.14), panels: recesses },
        { kind: 'panel', color: shadeColor(color, 0.07), panels: recesses.map((recess) => insetPanel(recess, 0.05)) },
      ];
    }
    case 'groovedDoor':
      return [{ kind: 'panel', color, panels: splitRows(leaf, [1, 1, 1, 1, 1, 1, 1]) }];
    case 'glazedDoor': {
      const rows = splitRows(field, [1, 1, 1, 1]).slice(0, 3);
      return [{ kind: 'pane', color: FROSTED_GLASS_COLOR, panels: rows.map((row) => insetPanel(row, 0.035)) }];
    }
    case 'carvedDoor':
      return listCarvingLayers(field, color);
    default:
      return [];
  }
}

function drawLeafLayer(layer: LeafLayer): Shape[] {
  if (layer.kind === 'inlay') return [createPath(tracePolygons(layer.polygons), { fill: layer.color })];
  return layer.kind === 'pane' ? drawPanes(layer.panels, layer.color) : [drawPanels(layer.panels, layer.color)];
}

export function getHandleColor(isEntrance: boolean): string {
  return isEntrance ? shadeColor(NAMED_COLORS.gold, 0.25) : NAMED_COLORS.silver;
}

/** A long pull on an entrance, and a lever on any other door. */
export function createHandle({ x, y, widthM, heightM }: Panel, isOnRight: boolean, isEntrance: boolean): Panel {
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
  const handleColor = getHandleColor(isEntrance);
  return [
    drawPanels(leaves, color),
    ...leaves.flatMap((leaf) => listLeafLayers(key, leaf, color)).flatMap(drawLeafLayer),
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
