import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFloorLayout } from '@/domain/design/floorLayout';
import type { FloorRegion } from '@/domain/design/regions/attachRooms';
import { getFloorNumbers } from '@/domain/design/selectors';
import { createInsideRequest, SCENE_MODES, type SceneView, type ViewRequest } from '@/domain/scene/sceneView';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { Design } from '@/types/entities';

import { FloorSwitcher } from '../canvas/FloorSwitcher';
import { Chip } from '../ui/Chip';
import { ROOM_TYPE_ICONS } from '../ui/roomTypeIcons';
import { ScrollRow } from '../ui/ScrollRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ViewPanelProps {
  design: Design;
  view: SceneView;
  onChange: (request: ViewRequest) => void;
}

function FloorChips({ design, view, onChange }: ViewPanelProps) {
  const { getFloorName } = useLocale();
  return getFloorNumbers(design).map((floor) => (
    <Chip
      key={floor}
      label={getFloorName(floor)}
      isSelected={floor === view.floor}
      onPress={() => onChange({ mode: 'cutaway', floor })}
    />
  ));
}

function RoomChips({ design, view, onChange }: ViewPanelProps) {
  const { getPartName } = getEstimateLabels(design, useLocale());
  // The room that the row opens with comes first, where it needs no scrolling to be seen.
  const [firstPolygon] = useState(view.mode === 'inside' ? view.region.polygon : null);
  const getRank = ({ polygon, areaM2 }: FloorRegion) => (polygon === firstPolygon ? Number.MAX_VALUE : areaM2);
  const regions = [...getFloorLayout(design, view.floor).regions].sort((a, b) => getRank(b) - getRank(a));
  return regions.map((region, index) => (
    <Chip
      key={region.room?.id ?? index}
      label={getPartName(region.room?.id)}
      icon={ROOM_TYPE_ICONS[region.room?.type ?? 'corridor']}
      isSelected={view.mode === 'inside' && region.polygon === view.region.polygon}
      onPress={() => onChange(createInsideRequest(view.floor, region))}
    />
  ));
}

/** Chooses the view, and its floor or room. Its height is the same in every view, so that the GL view never resizes. */
export function ViewPanel(props: ViewPanelProps) {
  const { design, view, onChange } = props;
  const styles = useStyles();
  const { t } = useLocale();
  const isWide = useIsWideLayout();
  const hasFloorSwitcher = view.mode === 'inside' && design.floors > 1;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <View style={[styles.panel, isWide && styles.widePanel, { paddingBottom }]}>
      <SegmentedControl
        options={SCENE_MODES.map((value) => ({ value, label: t(`scene.modes.${value}`) }))}
        value={view.mode}
        onChange={(mode) => onChange({ mode, floor: view.floor })}
        style={isWide && styles.wideModes}
      />
      <Row gap="none" style={[styles.options, isWide && layoutStyles.fill]}>
        {hasFloorSwitcher && (
          <FloorSwitcher design={design} floor={view.floor} onChange={(floor) => onChange({ mode: 'inside', floor })} />
        )}
        {view.mode === 'outside' ? (
          <Text
            variant="caption"
            color="supportingText"
            isCentered
            numberOfLines={2}
            adjustsFontSizeToFit
            style={layoutStyles.fill}
          >
            {t('scene.sceneryNote')}
          </Text>
        ) : (
          <View style={[styles.chips, hasFloorSwitcher && styles.chipsAfterSwitcher]}>
            <ScrollRow key={`${view.mode}/${view.floor}`}>
              {view.mode === 'cutaway' ? <FloorChips {...props} /> : <RoomChips {...props} />}
            </ScrollRow>
          </View>
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    marginTop: -RADII.card,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.panel,
  },
  widePanel: { flexDirection: 'row', gap: SPACING.xl, paddingTop: SPACING.md },
  wideModes: { width: 280 },
  options: { height: TOUCH_TARGET_SIZE },
  chips: { flex: 1 },
  chipsAfterSwitcher: { marginStart: SPACING.lg },
}));
