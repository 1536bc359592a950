import { createCommandDrag } from './commandDrag';
import { dragOutlinePart, findOutlinePart } from './outlineTool';
import { createPlacementTool } from './placementTool';
import type { Tool } from './tool';
import { getCyclicItem } from '../collections';
import { type FloorLayout, getFloorLayout } from '../design/floorLayout';
import { getFloorBoundary, getFootprint } from '../design/selectors';
import type { OutlinePart } from '../design/structure/outlineEdits';
import { reshapeFootprint } from '../design/structure/reshapeFootprint';
import type { Selection } from '../selection/selection';

const stairTool = createPlacementTool('stair');

export function getPartSelection({ exteriorWalls }: FloorLayout, part: OutlinePart | null): Selection | null {
  return part && { kind: part.kind === 'side' ? 'wall' : 'corner', id: getCyclicItem(exteriorWalls, part.index).id };
}

export function findSelectedPart({ exteriorWalls }: FloorLayout, selection: Selection | null): OutlinePart | null {
  if (selection?.kind !== 'wall' && selection?.kind !== 'corner') return null;
  const index = exteriorWalls.findIndex((wall) => wall.id === selection.id);
  return index < 0 ? null : { kind: selection.kind === 'wall' ? 'side' : 'corner', index };
}

/** Selects and drags the stairs of a floor, and the corners and sides of its outline. */
export function createStructureTool(shouldKeepRightAngles: boolean): Tool {
  return {
    tap(context, point) {
      const layout = getFloorLayout(context.design, context.floor);
      const part = findOutlinePart(layout.footprint, point, context.hitRadiusM);
      return { selection: stairTool.tap(context, point).selection ?? getPartSelection(layout, part) };
    },
    startDrag(context, startPoint) {
      const { design, floor, hitRadiusM } = context;
      const outline = getFootprint(design, floor);
      const stairDrag = stairTool.startDrag(context, startPoint);
      const part = findOutlinePart(outline, startPoint, hitRadiusM);
      if (stairDrag || !part) return stairDrag;

      const boundary = getFloorBoundary(design, floor);
      const outlineContext = { outline, guideOutlines: [boundary], hitRadiusM, shouldKeepRightAngles };
      return createCommandDrag(context, (point) => {
        const { vertices, snap } = dragOutlinePart(outlineContext, part, startPoint, point);
        return { result: reshapeFootprint(design, floor, vertices), snap };
      });
    },
  };
}
