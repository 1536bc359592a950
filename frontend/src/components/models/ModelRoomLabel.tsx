import { View } from 'react-native';

import type { RoomRegion } from '@/domain/design/regions/attachRooms';
import { getLabelBox, wrapLabelText } from '@/domain/drawing/labelBox';
import { useLocale } from '@/hooks/useLocale';
import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING, TYPOGRAPHY } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { formatRoomSize } from './formatRoomSize';
import { useCanvas } from '../canvas/canvasContext';
import { PlanAnchor } from '../canvas/PlanAnchor';
import { Text } from '../ui/Text';

const AVERAGE_CHARACTER_WIDTH_PT = 6;

/** The name of a room, on a backing that keeps it legible over furniture. It hides while the room is too small for it. */
export function ModelRoomLabel({ design, region }: { design: Design; region: RoomRegion }) {
  const styles = useStyles();
  const name = useLocale().getRoomName(design, region.room.id);
  const { pointsPerMeter } = useCanvas();
  const { center, widthM, heightM } = getLabelBox(region);
  const maxLineLength = (widthM * pointsPerMeter - SPACING.xs) / AVERAGE_CHARACTER_WIDTH_PT;
  const text = wrapLabelText(name, maxLineLength, (heightM * pointsPerMeter) / TYPOGRAPHY.microStrong.lineHeight);
  if (text === undefined) return null;
  return (
    <PlanAnchor point={center}>
      <View style={styles.label}>
        <Text variant="microStrong" allowFontScaling={false} isCentered>
          {text}
        </Text>
      </View>
    </PlanAnchor>
  );
}

export function SelectedRoomLabel({ design, region }: { design: Design; region: RoomRegion }) {
  const styles = useStyles();
  const formatters = useLocale();
  const details = [formatRoomSize(design, region, formatters), formatters.formatFixedArea(region.areaM2)];
  return (
    <PlanAnchor point={getLabelBox(region).center}>
      <View aria-live="polite" style={styles.selectedLabel}>
        <Text variant="captionStrong" color="onFill" isCentered>
          {formatters.getRoomName(design, region.room.id)}
        </Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="micro" color="onFill" isCentered>
            {detail}
          </Text>
        ))}
      </View>
    </PlanAnchor>
  );
}

const useStyles = createStyleHook((colors) => ({
  label: { paddingHorizontal: SPACING.xs, borderRadius: RADII.xs, backgroundColor: colors.card, opacity: 0.92 },
  selectedLabel: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: colors.accentFill,
    boxShadow: SHADOWS.floating,
  },
}));
