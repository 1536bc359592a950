import { memo } from 'react';

import { MIN_ROOM_AREA_M2 } from '@/domain/design/constants';
import type { FloorRegion } from '@/domain/design/floorLayout';
import { isDarkColor } from '@/domain/drawing/color';
import { getLabelBox } from '@/domain/drawing/labelBox';
import { getRegionColor } from '@/domain/drawing/plan/drawRegion';
import type { FloorStyle } from '@/domain/drawing/plan/planStyle';
import { useLocale } from '@/hooks/useLocale';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { useCatalogStore } from '@/stores/catalogStore';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/tokens';

import { useCanvas } from './canvasContext';
import { PlanAnchor } from './PlanAnchor';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const LINE_HEIGHT = TYPOGRAPHY.micro.lineHeight;
const MIN_NAME_WIDTH = 26;
const MIN_AREA_WIDTH = 50;
const ICON_SIZE = 20;

interface LabelOptions {
  /** Marks each region that can be given a type. */
  isTapInvited?: boolean;
  floorStyle?: FloorStyle;
}

const RoomLabel = memo(function RoomLabel({
  region,
  isTapInvited,
  floorStyle = 'roomType',
}: LabelOptions & { region: FloorRegion }) {
  const palette = usePlanPalette();
  const catalog = useCatalogStore((state) => state.catalog);
  const { getRoomName, formatFixedArea } = useLocale();
  const { pointsPerMeter } = useCanvas();
  const { center, widthM, heightM } = getLabelBox(region);
  const width = widthM * pointsPerMeter - 2;
  const lineCount = Math.floor((heightM * pointsPerMeter + 2) / LINE_HEIGHT);
  if (width < MIN_NAME_WIDTH || lineCount < 1) return null;

  const { room, areaM2 } = region;
  const hasIcon = !room && isTapInvited && areaM2 >= MIN_ROOM_AREA_M2;
  const hasArea = width >= MIN_AREA_WIDTH && lineCount >= (room || hasIcon ? 2 : 1);
  const floorTheme = isDarkColor(getRegionColor(region, { catalog, palette, floorStyle })) ? DARK_THEME : LIGHT_THEME;
  return (
    <PlanAnchor point={center}>
      <ThemeContext value={floorTheme}>
        <Column align="center" style={{ maxWidth: width }}>
          {hasIcon && <Icon name="add-circle" size={ICON_SIZE} color="accent" />}
          {room && (
            <Text
              variant="microStrong"
              allowFontScaling={false}
              isCentered
              numberOfLines={lineCount > 2 && hasArea ? 2 : 1}
            >
              {getRoomName(room)}
            </Text>
          )}
          {hasArea && (
            <Text
              variant="micro"
              color={floorStyle === 'finish' ? 'text' : 'supportingText'}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {formatFixedArea(areaM2)}
            </Text>
          )}
        </Column>
      </ThemeContext>
    </PlanAnchor>
  );
});

/** The name and area of each region. A label shortens, then hides, as its room gets smaller on screen. */
export function RoomLabels({ regions, ...options }: LabelOptions & { regions: readonly FloorRegion[] }) {
  return regions.map((region, index) => <RoomLabel key={region.room?.id ?? index} region={region} {...options} />);
}
