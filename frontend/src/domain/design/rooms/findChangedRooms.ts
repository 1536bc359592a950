import type { Design, Room } from '@/types/entities';

export interface RoomChange {
  readonly before: Room;
  readonly after: Room;
}

/** Half of the smallest area step that the app shows. */
const MIN_AREA_CHANGE_M2 = 0.005;

/** Returns the rooms of both designs whose area an edit changed, other than `exceptRoomId`. */
export function findChangedRooms(designBefore: Design, designAfter: Design, exceptRoomId?: string): RoomChange[] {
  const roomsBefore = new Map(designBefore.rooms.map((room) => [room.id, room]));
  return designAfter.rooms.flatMap((after) => {
    const before = roomsBefore.get(after.id);
    return before && after.id !== exceptRoomId && Math.abs(after.areaM2 - before.areaM2) >= MIN_AREA_CHANGE_M2
      ? { before, after }
      : [];
  });
}
