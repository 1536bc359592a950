import { getChainPoint } from '@/domain/tools/walls/drawWallTool';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useEditorStore } from '@/stores/editorStore';
import { useWallModeStore } from '@/stores/wallModeStore';
import type { Point } from '@/types/entities';

/** The corner from which the next tap draws a wall. */
export function useChainPoint(): Point | null {
  const chain = useWallModeStore((state) => state.chain);
  const floor = useEditorStore((state) => state.floor);
  return getChainPoint(chain, useCommittedDesign(), floor);
}
