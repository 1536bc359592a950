import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { getFloorLayout } from '@/domain/design/floorLayout';
import { getPlanBounds } from '@/domain/drawing/plan/planBounds';
import { getBounds } from '@/domain/geometry/bounds';
import { getSelectionOutline } from '@/domain/tools/selectionOutline';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { useEditorStore } from '@/stores/editorStore';
import { createToolRunner } from '@/stores/toolRunner';

import { DragAnnotations, DragDrawing } from './DragFeedback';
import type { ModeDefinition } from './modeDefinition';
import { PlanDrawing } from './PlanDrawing';
import { PlanCanvas } from '../canvas/PlanCanvas';

// The top clears the floating controls. Modes that show finishes have no dimensions beside the house.
const PADDINGS = {
  roomType: { top: 96, horizontal: 52, bottom: 44 },
  finish: { top: 84, horizontal: 12, bottom: 12 },
};
const SHORT_WINDOW_HEIGHT = 700;
const SHORT_WINDOW_PADDING = { top: 64, bottom: 16 };

export function EditorCanvas({
  mode: { floorStyle, canvasPadding, isIndoorOnly, getTool, Drawing, Annotations },
}: {
  mode: ModeDefinition;
}) {
  const { t, getFloorName } = useLocale();
  const design = useCommittedDesign();
  const floor = useEditorStore((state) => state.floor);
  const selection = useEditorStore((state) => state.selection);
  const catalog = useCatalogStore((state) => state.catalog);
  const pointerHandler = useMemo(() => createToolRunner(getTool), [getTool]);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const layout = getFloorLayout(design, floor);
  const outline = getSelectionOutline(design, layout, catalog, selection);

  return (
    <PlanCanvas
      label={t('editor.planLabel', { floorName: getFloorName(floor) })}
      contentBounds={isIndoorOnly ? getBounds(layout.footprint) : getPlanBounds(design, floor)}
      focusBounds={outline && getBounds(outline)}
      padding={{ ...PADDINGS[floorStyle], ...canvasPadding, ...(isShortWindow && SHORT_WINDOW_PADDING) }}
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
