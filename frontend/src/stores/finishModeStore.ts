import { create } from 'zustand';

import { findMinBy } from '@/domain/collections';
import { type FinishScope, type FinishTarget, isRoomSurfaceKind } from '@/domain/design/finishes/finishScopes';
import { findAdjacentSurface, findSurfaceToFinish } from '@/domain/design/finishes/surfaceQueries';
import type { ElevationSide } from '@/domain/drawing/elevation/elevationSides';
import { findWallSide, listWallAreas } from '@/domain/drawing/elevation/wallAreas';
import type { Selection } from '@/domain/selection/selection';
import type { Surface, Wall } from '@/types/entities';

import { useCatalogStore } from './catalogStore';
import { focusEditor, getOpenDesign, setSelection, useEditorStore } from './editorStore';

interface FinishModeState {
  /** The active tab. */
  readonly surfaceKind: Surface;
  /** Null until the customer picks a scope for the current selection. */
  readonly chosenScope: FinishScope | null;
  readonly facadeView: 'elevation' | 'plan';
  readonly side: ElevationSide;
}

export const useFinishModeStore = create<FinishModeState>(() => ({
  surfaceKind: 'facade',
  chosenScope: null,
  facadeView: 'elevation',
  side: 'front',
}));

const { getState, setState, getInitialState } = useFinishModeStore;

function getViewOfSelection(selection: Selection | null): Partial<FinishModeState> {
  switch (selection?.kind) {
    case 'wall':
      return { surfaceKind: 'facade', side: findWallSide(getOpenDesign(), selection.id) ?? getState().side };
    case 'room': {
      const surfaceToFinish = findSurfaceToFinish(getOpenDesign(), useCatalogStore.getState().catalog, selection.id);
      return { surfaceKind: selection.surface ?? surfaceToFinish?.kind ?? 'floor' };
    }
    case 'region':
      return isRoomSurfaceKind(getState().surfaceKind) ? {} : { surfaceKind: 'floor' };
    case 'outdoor':
      return { surfaceKind: 'outdoor' };
    default:
      return {};
  }
}

/** Keeps the tab and the elevation on the editor's selection. The returned function stops that and resets the mode. */
export function startFinishMode(): () => void {
  const showSelection = (selection: Selection | null) =>
    setState({ ...getViewOfSelection(selection), chosenScope: null });
  showSelection(useEditorStore.getState().selection);
  const unsubscribe = useEditorStore.subscribe(({ design, selection }, previousState) => {
    if (selection !== previousState.selection) showSelection(selection);
    // An undo can remove the last outdoor area, and its tab with it.
    if (getState().surfaceKind === 'outdoor' && design?.outdoors.length === 0) setState({ surfaceKind: 'floor' });
  });
  return () => {
    unsubscribe();
    setState(getInitialState());
  };
}

function getTargetSelection({ kind, ownerId }: FinishTarget): Selection | null {
  if (ownerId === null) return null;
  if (kind === 'facade') return { kind: 'wall', id: ownerId };
  return kind === 'outdoor' ? { kind, id: ownerId } : { kind: 'room', id: ownerId, surface: kind };
}

function selectTarget(target: FinishTarget): void {
  focusEditor({ floor: target.floor, mode: 'finishes', selection: getTargetSelection(target) });
}

export function selectAdjacentSurface(target: FinishTarget, step: 1 | -1): void {
  selectTarget(findAdjacentSurface(getOpenDesign(), target, step) ?? target);
}

/** A selected room stays selected across its three tabs. The outdoor tab selects an area, on any floor that has one. */
export function showSurfaceKind(kind: Surface): void {
  if (kind === getState().surfaceKind) return;
  const { floor, selection } = useEditorStore.getState();
  const ownerId = selection?.kind === 'room' && isRoomSurfaceKind(kind) ? selection.id : null;
  setState({ surfaceKind: kind, chosenScope: null });
  if (kind === 'outdoor') selectAdjacentSurface({ kind, ownerId, floor }, 1);
  else selectTarget({ kind, ownerId, floor });
}

/** Shows `side` even when another side shows more of `wall`. */
export function selectElevationWall(side: ElevationSide, wall: Wall | null): void {
  if (wall) selectTarget({ kind: 'facade', ownerId: wall.id, floor: wall.floor });
  else setSelection(null);
  setState({ side });
}

/** A selection moves to the largest wall of `side` on the same floor, so that no swatch edits a wall out of view. */
export function showSide(side: ElevationSide): void {
  const { floor, selection } = useEditorStore.getState();
  const areas = listWallAreas(getOpenDesign()).filter((area) => area.side === side && area.wall.floor === floor);
  const largestWall = findMinBy(areas, (area) => -area.visibleAreaM2)?.wall ?? null;
  selectElevationWall(side, selection && largestWall);
}

/** Drops a selected wall that no elevation shows, since it would keep the plan in view. */
export function showElevation(): void {
  const { selection } = useEditorStore.getState();
  if (selection?.kind === 'wall' && !findWallSide(getOpenDesign(), selection.id)) setSelection(null);
  setState({ facadeView: 'elevation' });
}

export function showFacadePlan(): void {
  setState({ facadeView: 'plan' });
}

export function chooseScope(chosenScope: FinishScope): void {
  setState({ chosenScope });
}
