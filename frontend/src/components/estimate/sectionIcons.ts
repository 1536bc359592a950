import { ROOM_TYPE_COLORS } from '@/domain/drawing/palette';
import { SECTION_COLORS } from '@/theme/estimateColors';
import type { RoomType } from '@/types/entities';

import type { IconName } from '../ui/Icon';
import { ROOM_TYPE_ICONS } from '../ui/roomTypeIcons';

export interface SectionIcon {
  readonly icon: IconName;
  readonly colorValue: string;
}

export const SECTION_ICONS = {
  circulation: { icon: 'mdi:shoe-print', colorValue: SECTION_COLORS.circulation },
  walls: { icon: 'mdi:wall', colorValue: SECTION_COLORS.walls },
  facade: { icon: 'mdi:home-city-outline', colorValue: SECTION_COLORS.walls },
  terrace: { icon: 'mdi:umbrella-beach-outline', colorValue: SECTION_COLORS.outdoor },
  balcony: { icon: 'mdi:balcony', colorValue: SECTION_COLORS.outdoor },
  sharedWorks: { icon: 'home-outline', colorValue: SECTION_COLORS.sharedWorks },
} satisfies Record<string, SectionIcon>;

export function getRoomIcon(type: RoomType): SectionIcon {
  return { icon: ROOM_TYPE_ICONS[type], colorValue: ROOM_TYPE_COLORS[type] };
}
