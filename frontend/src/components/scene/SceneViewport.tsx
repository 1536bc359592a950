import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeasuredSurface } from '@/domain/estimate/measurements';
import { buildSurfaceOutline } from '@/domain/scene/buildSurfaceOutline';
import type { CameraContext } from '@/domain/scene/camera/moveCamera';
import { createSceneBuilder } from '@/domain/scene/createSceneBuilder';
import { useCatalogStore } from '@/stores/catalogStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SCENE_COLORS } from '@/theme/sceneColors';
import { useTheme } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import type { SurfaceHits } from './renderer/SceneRenderer';
import { RoomTags } from './RoomTags';
import { SceneCanvas } from './SceneCanvas';
import { SceneToolbar } from './SceneToolbar';
import { useSceneCamera } from './useSceneCamera';

interface SceneViewportProps extends CameraContext {
  label: string;
  hasTotal: boolean;
  selectedSurface: MeasuredSurface | null;
  onTap: (hits: SurfaceHits) => void;
  /** Floats at the bottom of the picture. */
  children: ReactNode;
}

/** The picture of one view, with its camera and the controls that float over it. */
export function SceneViewport({
  design,
  view,
  size,
  label,
  hasTotal,
  selectedSurface,
  onTap,
  children,
}: SceneViewportProps) {
  const { isDark, colors } = useTheme();
  const catalog = useCatalogStore((state) => state.catalog);
  const [buildScene] = useState(createSceneBuilder);
  const model = useMemo(() => buildScene(design, catalog, view), [buildScene, design, catalog, view]);
  const outlineMeshes = useMemo(
    () => (selectedSurface ? buildSurfaceOutline(design, view, selectedSurface, colors.selection) : []),
    [design, view, selectedSurface, colors.selection],
  );
  const context = useMemo(() => ({ design, view, size }), [design, view, size]);
  const { cameraStore, dragCamera, stepCamera, resetCamera } = useSceneCamera(context, catalog);

  return (
    <>
      {/* expo-gl reports the size of the drawing buffer only when it creates a context. */}
      <SceneCanvas
        key={`${size.width}/${size.height}/${isDark}`}
        size={size}
        colors={SCENE_COLORS[isDark ? 'dark' : 'light']}
        model={model}
        outlineMeshes={outlineMeshes}
        cameraStore={cameraStore}
        label={label}
        isCutaway={view.mode === 'cutaway'}
        onMove={dragCamera}
        onTap={onTap}
      />
      {view.mode === 'cutaway' && <RoomTags context={context} cameraStore={cameraStore} />}
      <View style={[layoutStyles.overlay, styles.controls]}>
        <SceneToolbar hasTotal={hasTotal} onMove={stepCamera} onReset={resetCamera} />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: RADII.card + SPACING.sm,
  },
});
