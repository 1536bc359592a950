import { useMemo } from 'react';

import { getFloorLayout } from '@/domain/design/floorLayout';
import { getPlanBounds } from '@/domain/drawing/plan/planBounds';
import { getBounds } from '@/domain/geometry/bounds';
import { getSelectionOutline } from '@/domain/selection/selectionOutline';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';
import { createToolRunner } from '@/stores/toolRunner';

import { DragAnnotations, DragDrawing } from './DragFeedback';
import type { ModeDefinition } from './modeDefinition';
import { PlanDrawing } from './PlanDrawing';
import { useSelectionActions } from './useSelectionActions';
import { PlanCanvas } from '../canvas/PlanCanvas';

// The top clears the floating controls. Modes that show finishes have no dimensions beside the house.
const REGULAR_PADDINGS = {
  roomType: { top: 92, horizontal: 52, bottom: 40 },
  finish: { top: 64, horizontal: 12, bottom: 12 },
};
const SHORT_WINDOW_PADDINGS = {
  roomType: { top: 60, horizontal: 52, bottom: 32 },
  finish: { top: 56, horizontal: 12, bottom: 8 },
};
const LANDSCAPE_PHONE_PADDINGS = {
  roomType: { top: 40, horizontal: 52, bottom: 34 },
  finish: { top: 8, horizontal: 12, bottom: 8 },
};

function usePaddings(hasOuterDimensions = false) {
  const isShortWindow = useIsShortWindow();
  if (useIsLandscapePhone()) return LANDSCAPE_PHONE_PADDINGS;
  return isShortWindow && !hasOuterDimensions ? SHORT_WINDOW_PADDINGS : REGULAR_PADDINGS;
}

export function EditorCanvas({
  mode: { floorStyle, canvasPadding, hasOuterDimensions, isIndoorOnly, getTool, Drawing, Annotations },
}: {
  mode: ModeDefinition;
}) {
  const { t, getFloorName } = useLocale();
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  const selection = useEditorStore((state) => state.selection);
  const catalog = useCatalogStore((state) => state.catalog);
  const pointerHandler = useMemo(() => createToolRunner(getTool), [getTool]);
  const selectionActions = useSelectionActions();
  const paddings = usePaddings(hasOuterDimensions);
  const layout = getFloorLayout(design, floor);
  const outline = getSelectionOutline(design, layout, catalog, selection);

  return (
    <PlanCanvas
      label={t('editor.planLabel', { floorName: getFloorName(floor) })}
      accessibilityProps={selectionActions}
      contentBounds={isIndoorOnly ? getBounds(layout.footprint) : getPlanBounds(design, floor)}
      focusBounds={outline && getBounds(outline)}
      padding={{ ...paddings[floorStyle], ...canvasPadding }}
      pointerHandler={pointerHandler}
      drawing={
        <>
          <PlanDrawing floorStyle={floorStyle} />
          {Drawing && <Drawing />}
          <DragDrawing />
        </>
      }
    >
      {Annotations && <Annotations />}
      <DragAnnotations />
    </PlanCanvas>
  );
}
