import { useEffect } from 'react';

import { unwrapDesign } from '@/domain/design/commandResult';
import { deletePlacement } from '@/domain/design/placements/editPlacement';
import { findFlaggedPlacementIds } from '@/domain/design/placements/flags';
import { findPlacement } from '@/domain/design/placements/placementQueries';
import { drawFloorPlan } from '@/domain/drawing/plan/drawFloorPlan';
import { drawPlacement } from '@/domain/drawing/plan/drawPlacement';
import { drawStairObstacles } from '@/domain/drawing/plan/drawStairObstacles';
import { IDENTITY_POSE } from '@/domain/geometry/pose';
import { useCommittedDesign, useEditorView, useHasPreview } from '@/hooks/useEditorView';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';
import { useSpringBackStore, watchRejectedDrops } from '@/stores/springBackStore';
import { useTheme } from '@/theme/theme';

import type { ModeDefinition } from './modeDefinition';
import { SpringBack } from './placements/SpringBack';
import { SelectionOutline } from './SelectionOutline';
import { CanvasShapes } from '../canvas/CanvasShapes';

/** The ids of the furniture and stairs to draw in red. */
function useInvalidIds(selectedPlacementId: string | null): ReadonlySet<string> {
  const committedDesign = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  const preview = useEditorStore((state) => state.preview);
  const catalog = useCatalogStore((state) => state.catalog);
  if (!preview || !selectedPlacementId)
    return findFlaggedPlacementIds(preview?.design ?? committedDesign, floor, catalog);

  // Only the dragged item changes colour, and not the items that it passes over.
  const invalidIds = new Set(findFlaggedPlacementIds(committedDesign, floor, catalog));
  invalidIds.delete(selectedPlacementId);
  return preview.collidingId ? invalidIds.add(preview.collidingId) : invalidIds;
}

/** The current floor, with invalid items in red and an outline around the selected object. */
export function PlanDrawing({ floorStyle }: Pick<ModeDefinition, 'floorStyle'>) {
  const { colors } = useTheme();
  const palette = usePlanPalette();
  const { design, floor, selection } = useEditorView();
  const catalog = useCatalogStore((state) => state.catalog);
  const isDragging = useHasPreview();
  const rejectedPlacement = useSpringBackStore((state) => state.rejectedPlacement);
  const placementId = selection?.kind === 'furniture' || selection?.kind === 'stair' ? selection.id : null;
  const invalidIds = useInvalidIds(placementId);
  useEffect(watchRejectedDrops, []);

  const style = { catalog, palette, floorStyle };
  const returningPlacement = rejectedPlacement && findPlacement(design, rejectedPlacement.id);
  const staticDesign = returningPlacement ? unwrapDesign(deletePlacement(design, returningPlacement.id)) : design;
  const draggedStair = isDragging && design.stairs.find(({ id }) => id === placementId);
  const shapes = drawFloorPlan({ ...style, design: staticDesign, floor, invalidIds });
  if (draggedStair && draggedStair.floor < design.floors) {
    const otherFloor = draggedStair.floor === floor ? floor + 1 : draggedStair.floor;
    shapes.push(drawStairObstacles(design, otherFloor, catalog, colors.violet));
  }

  return (
    <>
      <CanvasShapes shapes={shapes} />
      <SelectionOutline isInvalid={placementId !== null && invalidIds.has(placementId)} />
      {returningPlacement && (
        <SpringBack
          shape={drawPlacement({ ...returningPlacement, ...IDENTITY_POSE }, floor, true, style)}
          from={rejectedPlacement}
          to={returningPlacement}
        />
      )}
    </>
  );
}
