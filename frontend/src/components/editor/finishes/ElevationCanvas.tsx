import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawElevation } from '@/domain/drawing/elevation/drawElevation';
import { findElevationWall } from '@/domain/drawing/elevation/wallAreas';
import { getBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useLocale } from '@/hooks/useLocale';
import { useCatalogStore } from '@/stores/catalogStore';
import { selectElevationWall } from '@/stores/finishModeStore';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { ElevationScenery } from './ElevationScenery';
import { ScopeOutline } from './ScopeOutline';
import { useFinishMode } from './useFinishMode';
import { CanvasShapes } from '../../canvas/CanvasShapes';
import { PlanAnchor } from '../../canvas/PlanAnchor';
import { PlanCanvas } from '../../canvas/PlanCanvas';
import type { PointerHandler } from '../../canvas/pointerSession';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';

// Clears the total above, the previous and next buttons at the sides, and the side switch below.
const PADDING = { top: 64, horizontal: 46, bottom: 68 };

/** One side of the house, which pans and zooms like the plan. A tap selects a wall. */
export function ElevationCanvas() {
  const styles = useStyles();
  const { t, formatFixedArea } = useLocale();
  const isLandscapePhone = useIsLandscapePhone();
  const catalog = useCatalogStore((state) => state.catalog);
  const { design, side, selectedSurface, outlinedSurfaces } = useFinishMode();
  const { shapes, bounds, wallAreas } = useMemo(() => drawElevation(design, catalog, side), [design, catalog, side]);
  const pointerHandler = useMemo(
    (): PointerHandler => ({
      tap: (point, hitRadiusM) => selectElevationWall(side, findElevationWall(wallAreas, point, hitRadiusM)),
      startDrag: () => null,
    }),
    [side, wallAreas],
  );

  const getWallPolygons = (wallId?: string | null) => wallAreas.find(({ wall }) => wall.id === wallId)?.polygons ?? [];
  const selectedVertices = getWallPolygons(selectedSurface?.ownerId).flat();
  const selectedBounds = selectedVertices.length > 0 ? getBounds(selectedVertices) : null;

  return (
    <View style={StyleSheet.absoluteFill}>
      <PlanCanvas
        label={t('finishes.elevationLabel', { side: t(`finishes.sides.${side}`) })}
        contentBounds={bounds}
        focusBounds={selectedBounds}
        padding={isLandscapePhone ? { ...PADDING, top: SPACING.lg } : PADDING}
        pointerHandler={pointerHandler}
        drawing={
          <>
            <ElevationScenery />
            <CanvasShapes shapes={shapes} />
            <ScopeOutline polygons={outlinedSurfaces.flatMap(({ ownerId }) => getWallPolygons(ownerId))} />
          </>
        }
      >
        {selectedSurface && selectedBounds && (
          <PlanAnchor point={{ x: getBoundsCenter(selectedBounds).x, y: selectedBounds.maxY }} offsetY={SPACING.xs}>
            <View style={styles.areaPill}>
              <Text variant="captionStrong" color="onFill" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {formatFixedArea(selectedSurface.netAreaM2)}
              </Text>
            </View>
          </PlanAnchor>
        )}
      </PlanCanvas>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  areaPill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.sm,
    backgroundColor: colors.accentFill,
  },
}));
