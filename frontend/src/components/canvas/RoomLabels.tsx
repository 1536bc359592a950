import { memo, useMemo } from 'react';

import { GRID_STEP_M, MIN_ROOM_AREA_M2 } from '@/domain/design/constants';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { findRegionAt } from '@/domain/design/layoutQueries';
import { getOccupiedBounds } from '@/domain/design/placements/placementQueries';
import type { FloorRegion } from '@/domain/design/regions/attachRooms';
import { isDarkColor } from '@/domain/drawing/color';
import { getLabelBox } from '@/domain/drawing/labelBox';
import { getRegionColor } from '@/domain/drawing/plan/drawRegion';
import type { FloorStyle } from '@/domain/drawing/plan/planStyle';
import type { Bounds } from '@/domain/geometry/bounds';
import { useLocale } from '@/hooks/useLocale';
import { usePlanPalette } from '@/hooks/usePlanPalette';
import { useCatalogStore } from '@/stores/catalogStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/tokens';
import type { Design, Point } from '@/types/entities';

import { useCanvas } from './canvasContext';
import { PlanAnchor } from './PlanAnchor';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const LINE_HEIGHT = TYPOGRAPHY.micro.lineHeight;
const MIN_NAME_WIDTH = 26;
const MIN_AREA_WIDTH = 50;
const ICON_SIZE = 20;
/** A dimension pill whose centre is within these distances of a label's centre covers it. */
const PILL_REACH = { x: 54, y: 28 };
const PILL_AVOIDANCE_OFFSET = 21;

interface LabelOptions {
  /** Marks each region that can be given a type. */
  isTapInvited?: boolean;
  floorStyle?: FloorStyle;
}

interface RoomLabelProps extends LabelOptions {
  region: FloorRegion;
  name: string;
  stairBounds: readonly Bounds[];
  pillPoint?: Point;
}

const RoomLabel = memo(function RoomLabel({
  region,
  name,
  stairBounds,
  pillPoint,
  isTapInvited,
  floorStyle = 'roomType',
}: RoomLabelProps) {
  const { formatFixedArea } = useLocale();
  const { pointsPerMeter } = useCanvas();
  const palette = usePlanPalette();
  const catalog = useCatalogStore((state) => state.catalog);
  const { center, widthM, heightM } = useMemo(() => getLabelBox(region, stairBounds), [region, stairBounds]);

  const width = widthM * pointsPerMeter - 2;
  const lineCount = Math.floor((heightM * pointsPerMeter + 2) / LINE_HEIGHT);
  // Under a pill, the label shortens to its area and moves to the side of the pill that has more floor.
  const isUnderPill =
    pillPoint &&
    (['x', 'y'] as const).every((axis) => Math.abs(pillPoint[axis] - center[axis]) * pointsPerMeter < PILL_REACH[axis]);
  if (width < MIN_NAME_WIDTH || lineCount < (isUnderPill ? 3 : 1)) return null;

  const { room, areaM2 } = region;
  const hasIcon = !room && isTapInvited && areaM2 >= MIN_ROOM_AREA_M2 && !isUnderPill;
  const hasArea = width >= MIN_AREA_WIDTH && lineCount >= (room || hasIcon ? 2 : 1);
  // A single word would break in the middle.
  const canNameWrap = name.includes(' ') && lineCount > (hasArea ? 2 : 1);
  const floorTheme = isDarkColor(getRegionColor(region, { catalog, palette, floorStyle })) ? DARK_THEME : LIGHT_THEME;
  return (
    <PlanAnchor
      point={isUnderPill ? { x: center.x, y: pillPoint.y } : center}
      offsetY={isUnderPill ? (pillPoint.y - center.y > GRID_STEP_M ? -1 : 1) * PILL_AVOIDANCE_OFFSET : 0}
    >
      <ThemeContext value={floorTheme}>
        <Column align="center" style={{ maxWidth: width }}>
          {hasIcon && <Icon name="add-circle" size={ICON_SIZE} color="accent" />}
          {room && !isUnderPill && (
            <Text
              variant="microStrong"
              allowFontScaling={false}
              isCentered
              numberOfLines={canNameWrap ? 2 : 1}
              style={layoutStyles.inlineUserText}
            >
              {name}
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

interface RoomLabelsProps extends LabelOptions {
  design: Design;
  floor: number;
  /** The centres of the dimension pills that labels must avoid. */
  pillPoints?: readonly Point[];
  /** Defaults to every region of `floor`. */
  regions?: readonly FloorRegion[];
}

/** The name and area of each region. A label shortens, then hides, as its room gets smaller on screen. */
export function RoomLabels({ design, floor, pillPoints = [], regions, ...options }: RoomLabelsProps) {
  const { getRoomName } = useLocale();
  const catalog = useCatalogStore((state) => state.catalog);
  const layout = getFloorLayout(design, floor);
  const pillPointByRegion = new Map(pillPoints.map((point) => [findRegionAt(layout, point), point]));
  const stairBounds = useMemo(
    () =>
      design.stairs
        .filter((stair) => stair.floor === floor || stair.floor === floor - 1)
        .map((stair) => getOccupiedBounds(stair, catalog)),
    [design.stairs, floor, catalog],
  );
  return (regions ?? layout.regions).map((region, index) => (
    <RoomLabel
      key={region.room?.id ?? index}
      region={region}
      name={getRoomName(design, region.room?.id)}
      stairBounds={stairBounds}
      pillPoint={pillPointByRegion.get(region)}
      {...options}
    />
  ));
}
