import { StyleSheet } from 'react-native';

import { calculateAreas } from '@/domain/estimate/calculateAreas';
import { useLocale } from '@/hooks/useLocale';
import { getEstimateLabels } from '@/i18n/estimateLabels';
import { SPACING } from '@/theme/tokens';
import type { Design, Room } from '@/types/entities';

import { formatRoomSize } from './formatRoomSize';
import { getRoomIcon } from '../estimate/sectionIcons';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The rooms of every floor, largest first. */
export function ModelRoomList({ design, onSelect }: { design: Design; onSelect: (room: Room) => void }) {
  const formatters = useLocale();
  const { getFloorName, formatArea, formatFixedArea } = formatters;
  const { getPartName } = getEstimateLabels(design, formatters);

  return calculateAreas(design).floors.map(({ floor, builtAreaM2, roomRegions }) => (
    <Column key={floor}>
      <Row justify="space-between" style={styles.floorHeader}>
        <Text role="heading" variant="label" color="supportingText">
          {getFloorName(floor)}
        </Text>
        <Text variant="detail" color="supportingText">
          {formatArea(builtAreaM2)}
        </Text>
      </Row>
      {roomRegions.map((region) => (
        <ListRow
          key={region.room.id}
          title={getPartName(region.room.id)}
          subtitle={formatRoomSize(design, region, formatters)}
          leading={<IconTile {...getRoomIcon(region.room.type)} size={40} />}
          trailing={<Text variant="label">{formatFixedArea(region.areaM2)}</Text>}
          onPress={() => onSelect(region.room)}
        />
      ))}
    </Column>
  ));
}

const styles = StyleSheet.create({ floorHeader: { paddingTop: SPACING.sm } });
