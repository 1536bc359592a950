import { createStructureTool } from '@/domain/tools/structureTool';
import { useOutlineOptionsStore } from '@/stores/outlineOptionsStore';

import { StructureAnnotations } from './StructureAnnotations';
import { StructurePanel } from './StructurePanel';
import { WallsBelowDrawing } from './WallsBelowDrawing';
import type { ModeDefinition } from '../modeDefinition';

export const structureMode: ModeDefinition = {
  floorStyle: 'roomType',
  hasOuterDimensions: true,
  isIndoorOnly: true,
  getTool: () => createStructureTool(useOutlineOptionsStore.getState().shouldKeepRightAngles),
  Panel: StructurePanel,
  Drawing: WallsBelowDrawing,
  Annotations: StructureAnnotations,
};
