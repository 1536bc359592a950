import { create } from 'zustand';

import type { WallChain } from '@/domain/tools/walls/drawWallTool';

interface WallModeState {
  readonly toolName: 'draw' | 'move';
  readonly chain: WallChain | null;
}

export const useWallModeStore = create<WallModeState>(() => ({ toolName: 'draw', chain: null }));

export function setWallTool(toolName: WallModeState['toolName']): void {
  useWallModeStore.setState({ toolName, chain: null });
}

export function setWallChain(chain: WallChain | null): void {
  useWallModeStore.setState({ toolName: 'draw', chain });
}
