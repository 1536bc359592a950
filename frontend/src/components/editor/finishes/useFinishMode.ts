import {
  findTargetSurface,
  type FinishTarget,
  getDefaultScope,
  listScopes,
  listScopeSurfaces,
} from '@/domain/design/finishes/finishScopes';
import { findWallSide } from '@/domain/drawing/elevation/wallAreas';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useEditorStore } from '@/stores/editorStore';
import { useFinishModeStore } from '@/stores/finishModeStore';

/** What Finishes mode shows, derived from the editor's selection and the mode's own store. */
export function useFinishMode() {
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  const selectedId = useEditorStore(({ selection }) => (selection && 'id' in selection ? selection.id : null));
  const { surfaceKind: kind, chosenScope, facadeView, side } = useFinishModeStore();

  const selectedSurface = findTargetSurface(design, { kind, ownerId: selectedId, floor });
  const target: FinishTarget = selectedSurface ?? { kind, ownerId: null, floor };
  const scope = listScopes(design, target).find((candidate) => candidate === chosenScope) ?? getDefaultScope(target);
  // Until the customer picks a surface or a scope, the house shows without outlines.
  const outlinedSurfaces = selectedSurface || chosenScope ? listScopeSurfaces(design, target, scope) : [];
  // A wall that all four sides hide shows on the plan.
  const isElevationShown =
    kind === 'facade' &&
    facadeView === 'elevation' &&
    (target.ownerId === null || findWallSide(design, target.ownerId) !== null);

  return { design, target, selectedSurface, scope, outlinedSurfaces, side, isElevationShown };
}
