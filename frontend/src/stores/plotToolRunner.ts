import { type PlotToolContext, startPlotDrag, tapPlot } from '@/domain/tools/plotTool';
import { playSnapHaptic } from '@/services/haptics';
import type { Point } from '@/types/entities';

import { useCatalogStore } from './catalogStore';
import { useOutlineOptionsStore } from './outlineOptionsStore';
import { applyDraftEdit, commitDraft, setSelectedPart, usePlotStore } from './plotStore';

const { getState, setState } = usePlotStore;

function getToolContext(hitRadiusM: number): PlotToolContext {
  const rules = useCatalogStore.getState().catalog?.planningRules;
  return { ...useOutlineOptionsStore.getState(), draft: getState().draft, rules, hitRadiusM };
}

/** Connects the canvas's pointer input to the plot tool, and the tool's results to the plot store. */
export const plotToolRunner = {
  tap(point: Point, hitRadiusM: number) {
    const { result, selection } = tapPlot(getToolContext(hitRadiusM), point);
    applyDraftEdit(() => result);
    setSelectedPart(selection);
  },
  startDrag(startPoint: Point, hitRadiusM: number) {
    const context = getToolContext(hitRadiusM);
    const drag = startPlotDrag(context, startPoint);
    if (!drag) return null;
    return {
      move(point: Point) {
        // Another finger on a control can change the draft under the drag. The drag is then dropped.
        const preview = getState().draft === context.draft ? drag.move(point) : null;
        if (!preview) return;
        const snapKind = preview.snap?.kind ?? 'grid';
        if (snapKind !== 'grid' && snapKind !== getState().preview?.snap?.kind) playSnapHaptic();
        setState({ preview });
      },
      end() {
        const draft = getState().preview?.draft;
        if (draft) commitDraft(drag.finish?.(draft) ?? draft);
      },
      cancel: () => setState({ preview: null }),
    };
  },
};
