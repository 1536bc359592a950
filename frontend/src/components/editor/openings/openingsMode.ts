import { createOpeningTool } from '@/domain/tools/openings/openingTool';
import { useCatalogStore } from '@/stores/catalogStore';
import { getWallAddition, useOpeningModeStore } from '@/stores/openingModeStore';

import { OpeningGapLines } from './OpeningGaps';
import { OpeningsAnnotations } from './OpeningsAnnotations';
import { OpeningsPanel } from './OpeningsPanel';
import type { ModeDefinition } from '../modeDefinition';

export const openingsMode: ModeDefinition = {
  floorStyle: 'roomType',
  getTool: () => createOpeningTool(getWallAddition(useOpeningModeStore.getState(), useCatalogStore.getState().catalog)),
  Panel: OpeningsPanel,
  Drawing: OpeningGapLines,
  Annotations: OpeningsAnnotations,
};
