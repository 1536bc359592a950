import type { Snap, Tool, ToolContext, ToolOutcome } from '@/domain/tools/tool';
import { playSnapHaptic } from '@/services/haptics';
import type { Point } from '@/types/entities';

import { useCatalogStore } from './catalogStore';
import { commitDesign, getOpenDesign, setPreview, setSelection, useEditorStore } from './editorStore';
import { showCommandError } from './toastStore';

function getToolContext(hitRadiusM: number): ToolContext {
  const { floor, selection } = useEditorStore.getState();
  return { design: getOpenDesign(), catalog: useCatalogStore.getState().catalog, floor, selection, hitRadiusM };
}

function applyOutcome({ design, selection, error }: ToolOutcome): void {
  if (design) commitDesign(design);
  if (selection !== undefined) setSelection(selection);
  if (error) showCommandError(error);
}

function isNewSnap(snap: Snap | undefined): boolean {
  return snap !== undefined && snap.kind !== 'grid' && snap.kind !== useEditorStore.getState().preview?.snap?.kind;
}

/** Connects the canvas's pointer input to a tool, and the tool's results to the editor store. */
export function createToolRunner(getTool: () => Tool) {
  return {
    tap(point: Point, hitRadiusM: number) {
      applyOutcome(getTool().tap(getToolContext(hitRadiusM), point));
    },
    startDrag(startPoint: Point, hitRadiusM: number) {
      const context = getToolContext(hitRadiusM);
      const drag = getTool().startDrag(context, startPoint);
      if (!drag) return null;

      // Another finger on a control, or a sync, can change the editor under the drag. The drag is then dropped.
      const { mode } = useEditorStore.getState();
      const isCurrent = () => {
        const state = useEditorStore.getState();
        return state.design === context.design && state.floor === context.floor && state.mode === mode;
      };

      return {
        move(point: Point) {
          if (!isCurrent()) return;
          const preview = drag.move(point);
          if (isNewSnap(preview.snap)) playSnapHaptic();
          if (drag.selection !== undefined) setSelection(drag.selection);
          setPreview(preview);
        },
        end() {
          if (isCurrent()) applyOutcome(drag.end());
          setPreview(null);
        },
        cancel: () => setPreview(null),
      };
    },
  };
}
