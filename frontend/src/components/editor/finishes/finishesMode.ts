import { createFinishTool } from '@/domain/tools/finishTool';
import { useFinishModeStore } from '@/stores/finishModeStore';

import { FinishesCover } from './FinishesCover';
import { FinishesDrawing } from './FinishesDrawing';
import { FinishesPanel } from './FinishesPanel';
import { SurfaceLabels } from './SurfaceLabels';
import type { ModeDefinition } from '../modeDefinition';

export const finishesMode: ModeDefinition = {
  floorStyle: 'finish',
  // Clears the previous and next buttons.
  canvasPadding: { horizontal: 52 },
  getTool: () => createFinishTool(useFinishModeStore.getState().surfaceKind),
  Panel: FinishesPanel,
  Drawing: FinishesDrawing,
  Annotations: SurfaceLabels,
  Cover: FinishesCover,
};
