import { MIN_ROOM_AREA_M2 } from '@/domain/design/constants';
import { needsFinish } from '@/domain/design/finishes/surfaceQueries';
import { getLabelBox } from '@/domain/drawing/labelBox';
import { listSurfaces } from '@/domain/estimate/measureDesign';
import type { OutdoorSurface, RegionSurface } from '@/domain/estimate/measurements';
import { getBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { useCatalogStore } from '@/stores/catalogStore';
import { createStyleHook } from '@/theme/theme';
import { RADII, SPACING, TYPOGRAPHY } from '@/theme/tokens';

import { useFinishMode } from './useFinishMode';
import { useCanvas } from '../../canvas/canvasContext';
import { PlanAnchor } from '../../canvas/PlanAnchor';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const MAX_LINE_COUNT = 2;
// In points.
const ICON_SIZE = 15;
const AVERAGE_CHARACTER_WIDTH = 6.5;

function getSurfaceLabelBox(surface: RegionSurface | OutdoorSurface) {
  if (surface.kind !== 'outdoor') return getLabelBox(surface.region);
  const bounds = getBounds(surface.outdoor.polygon);
  return { center: getBoundsCenter(bounds), widthM: bounds.maxX - bounds.minX, heightM: bounds.maxY - bounds.minY };
}

function SurfaceLabel({ surface, name }: { surface: RegionSurface | OutdoorSurface; name: string }) {
  const styles = useStyles();
  const { pointsPerMeter } = useCanvas();
  const isMarked = useCatalogStore((state) => needsFinish(surface, state.catalog));
  const { center, widthM, heightM } = getSurfaceLabelBox(surface);
  const maxNameWidth = widthM * pointsPerMeter - (isMarked ? ICON_SIZE : 0);
  const lineCount = Math.min(
    MAX_LINE_COUNT,
    Math.floor((heightM * pointsPerMeter) / TYPOGRAPHY.microStrong.lineHeight),
  );
  const longestLineLength =
    lineCount > 1 ? Math.max(name.length / 2, ...name.split(' ').map((word) => word.length)) : name.length;
  const hasName = lineCount > 0 && longestLineLength * AVERAGE_CHARACTER_WIDTH + 2 * SPACING.xs <= maxNameWidth;
  if (!hasName && !isMarked) return null;

  return (
    <PlanAnchor point={center}>
      <Row gap="none" style={[styles.label, isMarked && styles.markedLabel]}>
        {isMarked && <Icon name={surface.ownerId ? 'alert-circle' : 'help-circle'} size={ICON_SIZE} color="warning" />}
        {hasName && (
          <Text
            variant="microStrong"
            color={isMarked ? 'warning' : 'text'}
            allowFontScaling={false}
            numberOfLines={lineCount}
            isCentered
            style={[styles.name, { maxWidth: maxNameWidth }]}
          >
            {name}
          </Text>
        )}
      </Row>
    </PlanAnchor>
  );
}

/** Names the rooms or outdoor areas over their textures, and marks those that need a finish on the active tab. */
export function SurfaceLabels() {
  const { design, target } = useFinishMode();
  const { getPartName } = getEstimateLabels(design, useLocale());
  return listSurfaces(design)
    .filter((surface) => surface.kind !== 'facade')
    .filter(({ kind, floor }) => kind === target.kind && floor === target.floor)
    .filter((surface) => surface.kind === 'outdoor' || surface.region.areaM2 >= MIN_ROOM_AREA_M2)
    .map((surface, index) => (
      <SurfaceLabel key={surface.ownerId ?? index} surface={surface} name={getPartName(surface.ownerId)} />
    ));
}

const useStyles = createStyleHook((colors) => ({
  label: { paddingHorizontal: 1, borderRadius: RADII.sm, backgroundColor: colors.card, opacity: 0.92 },
  markedLabel: { backgroundColor: colors.warningTint, opacity: 1 },
  name: { paddingHorizontal: SPACING.xs },
}));
