import type { RoomType } from '@/types/entities';

import type { IconName } from './Icon';

export const ROOM_TYPE_ICONS: Record<RoomType, IconName> = {
  majlis: 'mdi:account-group',
  bedroom: 'mdi:bed-outline',
  living: 'mdi:sofa-outline',
  kitchen: 'mdi:stove',
  bath: 'mdi:bathtub-outline',
  corridor: 'mdi:walk',
  storage: 'mdi:archive-outline',
  other: 'mdi:shape-outline',
};
