import type { Point } from '@/types/entities';

import type { Drag, DragPreview, ToolContext } from './tool';
import type { CommandResult } from '../design/commandResult';

export type DragStep = Omit<DragPreview, 'design' | 'error'> & { readonly result: CommandResult };

/** A drag that runs a command on each step. It stops at the last valid position, and commits that on release. */
export function createCommandDrag(context: ToolContext, getStep: (point: Point) => DragStep): Drag {
  let preview: DragPreview = { design: context.design };
  return {
    move(point) {
      const { result, ...details } = getStep(point);
      preview = result.ok ? { design: result.design, ...details } : { ...preview, error: result.error };
      return preview;
    },
    end: () => ({ design: preview.design, error: preview.error }),
  };
}
