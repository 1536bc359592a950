import { createDrawWallTool } from '@/domain/tools/walls/drawWallTool';
import { moveWallTool } from '@/domain/tools/walls/moveWallTool';
import { setWallChain, useWallModeStore } from '@/stores/wallModeStore';

import { WallAnnotations, WallDrawing } from './WallOverlay';
import { WallsPanel } from './WallsPanel';
import type { ModeDefinition } from '../modeDefinition';

export const wallsMode: ModeDefinition = {
  floorStyle: 'roomType',
  hasOuterDimensions: true,
  isIndoorOnly: true,
  getTool() {
    const { toolName, chain } = useWallModeStore.getState();
    return toolName === 'draw' ? createDrawWallTool(chain, setWallChain) : moveWallTool;
  },
  Panel: WallsPanel,
  Drawing: WallDrawing,
  Annotations: WallAnnotations,
};
