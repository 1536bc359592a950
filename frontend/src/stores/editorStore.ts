import { temporal } from 'zundo';
import { create } from 'zustand';

import type { CommandResult } from '@/domain/design/commandResult';
import { isSelectionInDesign, type EditorFocus, type EditorMode, type Selection } from '@/domain/selection/selection';
import type { DragPreview } from '@/domain/tools/tool';
import type { Design } from '@/types/entities';

import { showCommandError } from './toastStore';

export const UNDO_STEP_LIMIT = 100;

interface EditorState extends EditorFocus {
  /** The open design as last committed. */
  readonly design: Design | null;
  /** The design before the last edit, undo or redo. */
  readonly previousDesign: Design | null;
  readonly preview: DragPreview | null;
  /** Rises on each edit, undo and redo, and not when a design is opened. Autosave watches it. */
  readonly editCount: number;
}

/** `floor` is the one that was showing during the edit. Undo and redo return to it, so that their effect is visible. */
type HistoryEntry = Pick<EditorState, 'design' | 'floor'>;

const CLOSED_STATE = {
  design: null,
  previousDesign: null,
  preview: null,
  floor: 1,
  mode: 'rooms',
  selection: null,
} as const;

export const useEditorStore = create<EditorState>()(
  temporal((): EditorState => ({ ...CLOSED_STATE, editCount: 0 }), {
    limit: UNDO_STEP_LIMIT,
    partialize: ({ design, floor }): HistoryEntry => ({ design, floor }),
    equality: (past, current) => past.design === current.design,
  }),
);

const { getState, setState, temporal: historyStore } = useEditorStore;

export function getOpenDesign(): Design {
  const { design } = getState();
  if (!design) throw new Error('The editor has no open design');
  return design;
}

/** Shows `design` in the editor with an empty undo history. Reopening the open design keeps its mode and floor. */
export function openDesign(design: Design): void {
  const state = getState();
  const focus: Partial<EditorFocus> =
    state.design?.id === design.id
      ? { mode: state.mode, floor: Math.min(state.floor, design.floors) }
      : { mode: design.walls.some((wall) => wall.kind === 'interior') ? 'rooms' : 'walls' };
  setState({ ...CLOSED_STATE, ...focus, design });
  historyStore.getState().clear();
}

export function closeDesign(): void {
  setState(CLOSED_STATE);
  historyStore.getState().clear();
}

/** Returns the current floor and selection, reduced to what exists in `design`. */
function getFocusWithin(design: Design): Pick<EditorState, 'floor' | 'selection' | 'preview'> {
  const { floor, selection } = getState();
  const isSelectionValid = selection !== null && floor <= design.floors && isSelectionInDesign(selection, design);
  return { floor: Math.min(floor, design.floors), selection: isSelectionValid ? selection : null, preview: null };
}

/** Makes `design` the open design, as one undo step. */
export function commitDesign(design: Design): void {
  const { design: previousDesign, editCount } = getState();
  if (design !== previousDesign)
    setState({ ...getFocusWithin(design), design, previousDesign, editCount: editCount + 1 });
}

/** Runs `command` on the open design and commits the result. The caller shows a refusal, such as beside a field. */
export function tryEdit(command: (design: Design) => CommandResult): CommandResult {
  const result = command(getOpenDesign());
  if (result.ok) commitDesign(result.design);
  return result;
}

/** `tryEdit`, with a refusal shown as a toast. */
export function applyEdit(command: (design: Design) => CommandResult): CommandResult {
  const result = tryEdit(command);
  if (!result.ok) showCommandError(result.error);
  return result;
}

function restoreFromHistory({ design, floor = 1 }: Partial<HistoryEntry> = {}, moveInHistory: () => void): void {
  if (!design) return;
  if (floor !== getState().floor) setFloor(Math.min(floor, getOpenDesign().floors));
  // The focus changes first, so that no subscriber sees a floor or selection that the restored design lacks.
  setState({ ...getFocusWithin(design), previousDesign: getState().design });
  moveInHistory();
  setState({ editCount: getState().editCount + 1 });
}

export function undoEdit(): void {
  const { pastStates, undo } = historyStore.getState();
  restoreFromHistory(pastStates.at(-1), undo);
}

export function redoEdit(): void {
  const { futureStates, redo } = historyStore.getState();
  restoreFromHistory(futureStates.at(-1), redo);
}

export function focusEditor({ floor, mode, selection }: EditorFocus): void {
  setState({ floor, mode, selection, preview: null });
}

export function setMode(mode: EditorMode): void {
  focusEditor({ floor: getState().floor, mode, selection: null });
}

export function setFloor(floor: number): void {
  focusEditor({ floor, mode: getState().mode, selection: null });
}

export function setSelection(selection: Selection | null): void {
  setState({ selection });
}

export function setPreview(preview: DragPreview | null): void {
  setState({ preview });
}
