import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getMeasurementFocus } from '@/domain/estimate/measurementFocus';
import type { MeasuredSurface } from '@/domain/estimate/measurements';
import type { ViewSize } from '@/domain/scene/camera/sceneCamera';
import { createInsideRequest, type SceneView } from '@/domain/scene/sceneView';
import { useBackButton } from '@/hooks/useBackButton';
import { useLocale } from '@/hooks/useLocale';
import { useShowInEditor } from '@/hooks/useShowInEditor';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import type { Formatters } from '@/i18n/formatters';
import { playSnapHaptic } from '@/services/haptics';
import { undoEdit, useEditorStore } from '@/stores/editorStore';
import type { Design } from '@/types/entities';

import type { SurfaceHits } from './renderer/SceneRenderer';
import { SceneHint } from './SceneHint';
import { SceneLoading } from './SceneLoading';
import { SceneViewport } from './SceneViewport';
import { SurfaceCard } from './SurfaceCard';
import { SurfaceListButton } from './SurfaceListButton';
import { useSceneSelection } from './useSceneSelection';
import { ViewPanel } from './ViewPanel';
import { FinishPickerSheet } from '../finishes/FinishPickerSheet';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

function getViewName(design: Design, view: SceneView, formatters: Formatters): string {
  if (view.mode === 'inside') {
    const { appendFloor, getPartName } = getEstimateLabels(design, formatters);
    return appendFloor(getPartName(view.region.room?.id), view.floor);
  }
  return view.mode === 'cutaway' ? formatters.getFloorName(view.floor) : formatters.t('scene.modes.outside');
}

/** A new size costs a new GL context, so the size holds while a keyboard shortens the view or a screen hides it. */
function useViewportSize() {
  const [size, setSize] = useState<ViewSize | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const isCovered = width === 0 || (width === size?.width && height <= size.height);
    if (!isCovered) setSize({ width, height });
  }
  return { size, handleLayout };
}

/** `isEditable` is true when `design` is the editor's open design. */
export function SceneWorkspace({ design, isEditable }: { design: Design; isEditable: boolean }) {
  const formatters = useLocale();
  const { t } = formatters;
  const showInEditor = useShowInEditor();
  const editorFloor = useEditorStore((state) => state.floor);
  const canUndo = useStore(useEditorStore.temporal, (history) => history.pastStates.length > 0);
  const { view, showView, selectedSurface, selectSurface } = useSceneSelection(design, isEditable ? editorFloor : 1);
  const { size, handleLayout } = useViewportSize();
  const [pickerTarget, setPickerTarget] = useState<MeasuredSurface | null>(null);
  const viewName = getViewName(design, view, formatters);
  useBackButton(useIsFocused() && view.mode === 'inside', () => showView({ mode: 'cutaway', floor: view.floor }));

  function handleTap(hits: SurfaceHits) {
    // In a cutaway, a tap on a door, a stair or the top of a wall is meant for the room behind it.
    const surface = view.mode === 'cutaway' ? hits.find(Boolean) : hits[0];
    if (!surface) return selectSurface(null);
    playSnapHaptic();
    if ('region' in surface && view.mode !== 'inside') showView(createInsideRequest(surface.floor, surface.region));
    else selectSurface(surface);
  }

  function editSurface(surface: MeasuredSurface) {
    if (surface.ownerId !== null) return setPickerTarget(surface);
    const focus = getMeasurementFocus(design, surface);
    if (focus) showInEditor(focus);
  }

  return (
    <>
      <ScreenHeader title={design.name} subtitle={viewName}>
        {isEditable && (
          <IconButton icon="arrow-undo-outline" label={t('common.undo')} isDisabled={!canUndo} onPress={undoEdit} />
        )}
        <SurfaceListButton design={design} view={view} onSelect={selectSurface} />
      </ScreenHeader>
      <View testID="scene-viewport" style={styles.viewport} onLayout={handleLayout}>
        {!size && <SceneLoading />}
        {size && (
          <SceneViewport
            design={design}
            view={view}
            size={size}
            label={t('scene.pictureLabel', { view: viewName })}
            hasTotal={isEditable}
            selectedSurface={selectedSurface}
            onTap={handleTap}
          >
            {selectedSurface ? (
              <SurfaceCard
                design={design}
                surface={selectedSurface}
                onEdit={isEditable ? () => editSurface(selectedSurface) : undefined}
              />
            ) : (
              <SceneHint message={t(`scene.hints.${view.mode}`)} />
            )}
          </SceneViewport>
        )}
      </View>
      <ViewPanel design={design} view={view} onChange={showView} />
      <FinishPickerSheet target={pickerTarget} onClose={() => setPickerTarget(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
