import { getFloorLayout } from '@/domain/design/floorLayout';
import type { RoomRegion } from '@/domain/design/regions/attachRooms';
import { getRoomRectangle } from '@/domain/design/rooms/roomSides';
import type { Formatters } from '@/i18n/formatters';
import type { Design } from '@/types/entities';

/** "4.80 × 5.50 m", or undefined for a room that is not a rectangle. */
export function formatRoomSize(design: Design, region: RoomRegion, { formatSize }: Formatters): string | undefined {
  const rectangle = getRoomRectangle(getFloorLayout(design, region.room.floor), region);
  return rectangle ? formatSize(rectangle.widthM, rectangle.depthM) : undefined;
}
