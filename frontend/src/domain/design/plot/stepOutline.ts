// Edits of the outline that the current step shows: the plot, or the footprint.
import type { Polygon } from '@/types/entities';

import { MIN_CORNER_COUNT } from './limits';
import { acceptDraft, type DraftResult, type PlotDraft } from './plotDraft';
import { replacePlotOutline, setPlotSideLength, setPlotVertices } from './plotEdits';
import { rejectEdit } from '../commandResult';
import { setSideLength } from '../structure/outlineEdits';
import { validateLength } from '../walls/limits';

export function setStepOutline(draft: PlotDraft, vertices: Polygon): PlotDraft {
  return draft.step === 'plot' ? setPlotVertices(draft, vertices) : { ...draft, footprint: vertices };
}

export function setStepSideLength(draft: PlotDraft, index: number, lengthM: number): DraftResult {
  if (draft.step === 'plot') return setPlotSideLength(draft, index, lengthM);
  return (
    validateLength(lengthM) ?? acceptDraft({ ...draft, footprint: setSideLength(draft.footprint, index, lengthM) })
  );
}

export function closeSketch(draft: PlotDraft): DraftResult {
  const { sketch, step, plot } = draft;
  if (!sketch || sketch.length < MIN_CORNER_COUNT) return rejectEdit('tooFewCorners');
  const change = step === 'plot' ? { plot: replacePlotOutline(plot, sketch) } : { footprint: sketch };
  return acceptDraft({ ...draft, ...change, sketch: null });
}
