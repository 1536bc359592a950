import { MIN_ROOM_AREA_M2 } from '@/domain/design/constants';
import { needsFinish } from '@/domain/design/finishes/surfaceQueries';
import { getLabelBox, getOutdoorLabelBox, wrapLabelText } from '@/domain/drawing/labelBox';
import { listSurfaces } from '@/domain/estimate/measureDesign';
import type { OutdoorSurface, RegionSurface } from '@/domain/estimate/measurements';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { useCatalogStore } from '@/stores/catalogStore';
import { createStyleHook, LIGHT_THEME, ThemeContext } from '@/theme/theme';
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
  return surface.kind === 'outdoor' ? getOutdoorLabelBox(surface.outdoor) : getLabelBox(surface.region);
}

function fitName(name: string, maxWidth: number, maxHeight: number): string | undefined {
  const maxLineCount = Math.min(MAX_LINE_COUNT, maxHeight / TYPOGRAPHY.microStrong.lineHeight);
  const maxLineLength = (maxWidth - 2 * SPACING.xs) / AVERAGE_CHARACTER_WIDTH;
  return wrapLabelText(name, maxLineLength, maxLineCount);
}

function SurfaceLabel({ surface, name }: { surface: RegionSurface | OutdoorSurface; name: string }) {
  const styles = useStyles();
  const { pointsPerMeter } = useCanvas();
  const isMarked = useCatalogStore((state) => needsFinish(surface, state.catalog));
  const { center, widthM, heightM } = getSurfaceLabelBox(surface);
  const maxNameWidth = widthM * pointsPerMeter - (isMarked ? ICON_SIZE : 0);
  const text = fitName(name, maxNameWidth, heightM * pointsPerMeter);
  if (text === undefined && !isMarked) return null;

  return (
    <PlanAnchor point={center}>
      <Row gap="none" style={[styles.label, isMarked && styles.markedLabel]}>
        {isMarked && <Icon name={surface.ownerId ? 'alert-circle' : 'help-circle'} size={ICON_SIZE} color="warning" />}
        {text !== undefined && (
          <Text
            variant="microStrong"
            color={isMarked ? 'warning' : 'text'}
            allowFontScaling={false}
            isCentered
            style={styles.name}
          >
            {text}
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
  const labels = listSurfaces(design)
    .filter((surface) => surface.kind !== 'facade')
    .filter(({ kind, floor }) => kind === target.kind && floor === target.floor)
    .filter((surface) => surface.kind === 'outdoor' || surface.region.areaM2 >= MIN_ROOM_AREA_M2)
    .map((surface, index) => (
      <SurfaceLabel key={surface.ownerId ?? index} surface={surface} name={getPartName(surface.ownerId)} />
    ));
  // Floor finishes keep their true colours in the dark theme, so their labels stay light.
  return <ThemeContext value={LIGHT_THEME}>{labels}</ThemeContext>;
}

const useStyles = createStyleHook((colors) => ({
  label: { paddingHorizontal: 1, borderRadius: RADII.sm, backgroundColor: colors.card, opacity: 0.92 },
  markedLabel: { backgroundColor: colors.warningTint, opacity: 1 },
  name: { paddingHorizontal: SPACING.xs },
}));
