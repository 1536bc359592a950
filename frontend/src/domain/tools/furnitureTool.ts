import { createPlacementTool } from './placementTool';
import type { Tool } from './tool';
import { getFloorLayout } from '../design/floorLayout';
import { findRegionAt } from '../design/layoutQueries';

const placementTool = createPlacementTool('furniture');

/** Selects and drags furniture. A tap on free floor selects the region that the next item goes in. */
export const furnitureTool: Tool = {
  tap(context, point) {
    const outcome = placementTool.tap(context, point);
    if (outcome.selection) return outcome;
    const region = findRegionAt(getFloorLayout(context.design, context.floor), point);
    return { selection: region && { kind: 'region', point } };
  },
  startDrag: placementTool.startDrag,
};
