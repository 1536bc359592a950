import type { Design, Point, Room, RoomType } from '@/types/entities';

import { getById, removeById, replaceById } from '../../collections';
import { normalizeName } from '../../input/text';
import { applyFloorLayout } from '../applyFloorLayout';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { DESIGN_LIMITS, MIN_ROOM_AREA_M2 } from '../constants';
import { createId } from '../createId';
import { validateNameLength } from '../designProperties';
import { type FloorLayout, getFloorLayout } from '../floorLayout';
import { findRegionAt } from '../layoutQueries';
import { attachRooms } from '../regions/attachRooms';

function setFloorRooms(design: Design, layout: FloorLayout, rooms: readonly Room[]): Design {
  return applyFloorLayout(design, layout, { ...layout, rooms, regions: attachRooms(layout.regions, rooms) });
}

function replaceRoom(design: Design, room: Room): Design {
  return { ...design, rooms: replaceById(design.rooms, room) };
}

/** Makes the region at `point` a room of `type`. `createdId` is the room's id, also when it was a room already. */
export function setRoomType(design: Design, floor: number, point: Point, type: RoomType): CommandResult {
  const layout = getFloorLayout(design, floor);
  const region = findRegionAt(layout, point);
  if (!region) return rejectEdit('roomNeedsFloor');
  if (region.room?.type === type) return acceptEdit(design, region.room.id);
  if (region.room) return acceptEdit(replaceRoom(design, { ...region.room, type }), region.room.id);

  const { polygon, areaM2 } = region;
  if (areaM2 < MIN_ROOM_AREA_M2) return rejectEdit('roomTooSmall');
  if (design.rooms.length >= DESIGN_LIMITS.roomCount || polygon.length > DESIGN_LIMITS.polygonVertexCount) {
    return rejectEdit('designTooComplex');
  }
  const room = {
    id: createId(),
    floor,
    type,
    name: '',
    polygon,
    areaM2,
    floorFinishId: null,
    wallFinishId: null,
    ceilingFinishId: null,
  };
  return acceptEdit(setFloorRooms(design, layout, [...layout.rooms, room]), room.id);
}

/** Turns a room back into circulation. Its walls and furniture stay. */
export function clearRoomType(design: Design, roomId: string): CommandResult {
  const layout = getFloorLayout(design, getById(design.rooms, roomId).floor);
  return acceptEdit(setFloorRooms(design, layout, removeById(layout.rooms, roomId)));
}

/** A room with an empty name shows the name of its type. */
export function renameRoom(design: Design, roomId: string, typedName: string): CommandResult {
  const name = normalizeName(typedName);

  const room = getById(design.rooms, roomId);
  return validateNameLength(name) ?? acceptEdit(room.name === name ? design : replaceRoom(design, { ...room, name }));
}
