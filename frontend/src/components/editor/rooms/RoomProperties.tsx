import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { FloorRegion } from '@/domain/design/regions/attachRooms';
import { renameRoom } from '@/domain/design/rooms/roomProperties';
import { useCommittedDesign, useCommittedLayout } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { tryEdit } from '@/stores/editorStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { Room } from '@/types/entities';

import { AddRoomButton } from './AddRoom';
import { ResizeEffects } from './ResizeEffects';
import { RoomMenu } from './RoomMenu';
import { RoomSizeField } from './RoomSizeField';
import { RoomTypeChips } from './RoomTypeChips';
import { useRoomDimensions } from './useRoomDimensions';
import { Hint } from '../../ui/Hint';
import { Icon } from '../../ui/Icon';
import { InputSheet } from '../../ui/InputSheet';
import { PressableScale } from '../../ui/PressableScale';
import { ScrollRow } from '../../ui/ScrollRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function RoomNameButton({ room }: { room: Room }) {
  const { t, getRoomName, formatError } = useLocale();
  const roomName = getRoomName(useCommittedDesign(), room.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const submitName = (name: string) => {
    const result = tryEdit((design) => renameRoom(design, room.id, name));
    return result.ok ? null : formatError(result.error);
  };
  return (
    <>
      <PressableScale
        aria-label={t('rooms.rename')}
        aria-valuetext={roomName}
        onPress={() => setIsRenaming(true)}
        style={styles.nameButton}
      >
        <Text variant="heading" numberOfLines={1} style={layoutStyles.inlineUserText}>
          {roomName}
        </Text>
        <Icon name="pencil" size={16} color="supportingText" />
      </PressableScale>
      <InputSheet
        isOpen={isRenaming}
        label={t('rooms.name')}
        initialText={room.name}
        placeholder={t(`common.roomTypes.${room.type}`)}
        onSubmit={submitName}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

export function RoomProperties({ region, room }: { region: FloorRegion; room: Room }) {
  const { t, formatFixedArea } = useLocale();
  const { dimensions, isRectangle } = useRoomDimensions(useCommittedLayout());
  return (
    <>
      {/* The panel grows upward, so a row that appears here leaves the steppers under the finger. */}
      <ResizeEffects roomId={room.id} />
      <Row>
        <RoomNameButton room={room} />
        <Text variant="subheading">{formatFixedArea(region.areaM2)}</Text>
        <RoomMenu room={room} />
        <AddRoomButton isIconOnly />
      </Row>
      <ScrollRow>
        <RoomTypeChips region={region} />
      </ScrollRow>
      {isRectangle ? (
        <Row gap="md" align="flex-start">
          {dimensions.map((dimension) => (
            <RoomSizeField key={dimension.label} dimension={dimension} />
          ))}
        </Row>
      ) : (
        <Hint message={t('rooms.irregularHint')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nameButton: { flex: 1, minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
