import { createFinishTool } from '@/domain/tools/finishTool';
import { useFinishModeStore } from '@/stores/finishModeStore';

import { FinishesCover } from './FinishesCover';
import { FinishesPanel } from './FinishesPanel';
import { ScopeDrawing } from './ScopeDrawing';
import { SurfaceLabels } from './SurfaceLabels';
import type { ModeDefinition } from '../modeDefinition';

export const finishesMode: ModeDefinition = {
  floorStyle: 'finish',
  getTool: () => createFinishTool(useFinishModeStore.getState().surfaceKind),
  Panel: FinishesPanel,
  Drawing: ScopeDrawing,
  Annotations: SurfaceLabels,
  Cover: FinishesCover,
};
