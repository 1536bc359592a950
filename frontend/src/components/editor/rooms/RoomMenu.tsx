import { useState } from 'react';

import type { CommandResult } from '@/domain/design/commandResult';
import { deleteRoom } from '@/domain/design/rooms/deleteRoom';
import { clearRoomType } from '@/domain/design/rooms/roomProperties';
import { splitRoom } from '@/domain/design/rooms/splitRoom';
import { useCommittedDesign } from '@/hooks/useEditorView';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit } from '@/stores/editorStore';
import type { Design, Room } from '@/types/entities';

import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';

export function RoomMenu({ room }: { room: Room }) {
  const { t, getRoomName } = useLocale();
  const roomName = getRoomName(useCommittedDesign(), room.id);
  const [isOpen, setIsOpen] = useState(false);
  const runCommand = (command: (design: Design, roomId: string) => CommandResult) => {
    setIsOpen(false);
    applyEdit((design) => command(design, room.id));
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('rooms.moreActions')}
        variant="inset"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={roomName} onClose={() => setIsOpen(false)}>
        <Column>
          <ListRow
            icon="mdi:arrow-split-vertical"
            title={t('rooms.split')}
            subtitle={t('rooms.splitDescription')}
            trailing={null}
            onPress={() => runCommand(splitRoom)}
          />
          <ListRow
            icon="mdi:eraser"
            title={t('rooms.removeType')}
            subtitle={t('rooms.removeTypeDescription')}
            trailing={null}
            onPress={() => runCommand(clearRoomType)}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('rooms.delete')}
            subtitle={t('rooms.deleteDescription')}
            trailing={null}
            onPress={() => runCommand(deleteRoom)}
          />
        </Column>
      </Sheet>
    </>
  );
}
