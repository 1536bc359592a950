import { useState } from 'react';

import { ROOM_TYPES } from '@/domain/design/constants';
import { getRegionLabel } from '@/domain/design/layoutQueries';
import type { FloorRegion } from '@/domain/design/regions/attachRooms';
import { setRoomType } from '@/domain/design/rooms/roomProperties';
import { useLocale } from '@/hooks/useLocale';
import { applyEdit, setSelection, useEditorStore } from '@/stores/editorStore';
import type { RoomType } from '@/types/entities';

import { Chip } from '../../ui/Chip';

export function RoomTypeChips({ region }: { region: FloorRegion }) {
  const { t } = useLocale();
  const floor = useEditorStore((state) => state.floor);
  const currentType = region.room?.type;
  // The type that the room had when it was selected comes first, so it shows without scrolling.
  const [types] = useState(() => [...ROOM_TYPES].sort((a, b) => Number(b === currentType) - Number(a === currentType)));

  const chooseType = (type: RoomType) => {
    const result = applyEdit((design) => setRoomType(design, floor, getRegionLabel(region).point, type));
    if (result.ok && result.createdId) setSelection({ kind: 'room', id: result.createdId });
  };
  return types.map((type) => (
    <Chip
      key={type}
      label={t(`common.roomTypes.${type}`)}
      isSelected={type === currentType}
      onPress={() => chooseType(type)}
    />
  ));
}
