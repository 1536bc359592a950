import { temporal } from 'zundo';
import { create } from 'zustand';

import { BLANK_DRAFT, type DraftResult, getStepOutline, type PlotDraft } from '@/domain/design/plot/plotDraft';
import type { OutlinePart } from '@/domain/design/structure/outlineEdits';
import type { PlotPreview } from '@/domain/tools/plotDrags';
import type { Design } from '@/types/entities';

import { UNDO_STEP_LIMIT } from './editorStore';
import { showCommandError } from './toastStore';

/** The text in the size field that is being typed in. */
export interface SizeInput {
  readonly label: string;
  readonly text: string;
  readonly error: string | null;
  readonly applySize: (draft: PlotDraft, sizeM: number) => DraftResult;
}

interface PlotState {
  readonly draft: PlotDraft;
  /** The design whose house `draft.house` positions. */
  readonly house: Design | null;
  readonly preview: PlotPreview | null;
  readonly selection: OutlinePart | null;
  /** The deed measure that is being typed. */
  readonly measureIndex: number | null;
  readonly sizeInput: SizeInput | null;
}

const IDLE_STATE = { preview: null, selection: null, measureIndex: null, sizeInput: null };

export const usePlotStore = create<PlotState>()(
  temporal((): PlotState => ({ ...IDLE_STATE, draft: BLANK_DRAFT, house: null }), {
    limit: UNDO_STEP_LIMIT,
    partialize: ({ draft }) => ({ draft }),
    equality: (past, current) => past.draft === current.draft,
  }),
);

const { getState, setState, temporal: historyStore } = usePlotStore;

/** The draft on screen. During a drag it is the preview. */
export function selectVisibleDraft(state: PlotState): PlotDraft {
  return state.preview?.draft ?? state.draft;
}

export function selectIsTypingDeed(state: PlotState): boolean {
  return state.measureIndex !== null;
}

export function openDraft(draft: PlotDraft, house: Design | null): void {
  setState({ ...IDLE_STATE, draft, house });
  historyStore.getState().clear();
}

/** Makes `draft` current, as one undo step unless it equals the current draft. */
export function commitDraft(draft: PlotDraft): void {
  const { draft: previousDraft, selection, measureIndex } = getState();
  const isSameOutline =
    draft.step === previousDraft.step && getStepOutline(draft).length === getStepOutline(previousDraft).length;
  setState({
    ...IDLE_STATE,
    draft: JSON.stringify(draft) === JSON.stringify(previousDraft) ? previousDraft : draft,
    selection: isSameOutline ? selection : null,
    measureIndex: isSameOutline && draft.method === 'deed' ? measureIndex : null,
  });
}

export function updateDraft(update: (draft: PlotDraft) => PlotDraft): void {
  commitDraft(update(getState().draft));
}

/** Runs `edit` and commits the result. The caller shows a refusal, such as beside a field. */
export function tryDraftEdit(edit: (draft: PlotDraft) => DraftResult): DraftResult {
  const result = edit(getState().draft);
  if (result.ok) commitDraft(result.draft);
  return result;
}

/** `tryDraftEdit`, with a refusal shown as a toast. */
export function applyDraftEdit(edit: (draft: PlotDraft) => DraftResult): void {
  const result = tryDraftEdit(edit);
  if (!result.ok) showCommandError(result.error);
}

export function undoDraftEdit(): void {
  setState(IDLE_STATE);
  historyStore.getState().undo();
}

export function redoDraftEdit(): void {
  setState(IDLE_STATE);
  historyStore.getState().redo();
}

export function setSelectedPart(selection: OutlinePart | null): void {
  setState({ selection, measureIndex: selection ? null : getState().measureIndex });
}

export function setMeasureIndex(measureIndex: number | null): void {
  setState({ measureIndex, selection: null });
}
