import { furnitureTool } from '@/domain/tools/furnitureTool';

import { FurnitureAnnotations } from './FurnitureAnnotations';
import { FurniturePanel } from './FurniturePanel';
import type { ModeDefinition } from '../modeDefinition';

export const furnitureMode: ModeDefinition = {
  floorStyle: 'finish',
  getTool: () => furnitureTool,
  Panel: FurniturePanel,
  Annotations: FurnitureAnnotations,
};
