import type { Design } from '@/types/entities';

import { cacheFloorLayout, type FloorLayout } from './floorLayout';
import { findRegionAt } from './layoutQueries';
import { replaceSubset, reuseArray } from '../collections';

/** Gives each placement that is in circulation or in a changed room to the room under its centre. */
function assignFurniture({ furniture }: Design, previous: FloorLayout, layout: FloorLayout): Design['furniture'] {
  const { floor } = layout;
  const rooms = new Set(layout.rooms);
  const changedRoomIds = new Set(previous.rooms.filter((room) => !rooms.has(room)).map((room) => room.id));
  const placements = furniture.map((placement) => {
    const isAffected =
      placement.roomId === null ? (placement.floor ?? 1) === floor : changedRoomIds.has(placement.roomId);
    if (!isAffected) return placement;
    const roomId = findRegionAt(layout, placement)?.room?.id ?? null;
    return roomId === placement.roomId ? placement : { ...placement, roomId, floor };
  });
  return reuseArray(placements, furniture);
}

/** Writes `layout` into `design`, in place of `previous`, which is that floor's current layout. */
export function applyFloorLayout(design: Design, previous: FloorLayout, layout: FloorLayout): Design {
  const { floor, footprint: vertices } = layout;
  const footprints = design.footprints.map((footprint) =>
    footprint.floor === floor && footprint.vertices !== vertices ? { floor, vertices } : footprint,
  );
  const walls = replaceSubset(design.walls, previous.exteriorWalls, layout.exteriorWalls);
  const editedDesign = {
    ...design,
    footprints: reuseArray(footprints, design.footprints),
    walls: replaceSubset(walls, previous.interiorWalls, layout.interiorWalls),
    openings: replaceSubset(design.openings, previous.openings, layout.openings),
    rooms: replaceSubset(design.rooms, previous.rooms, layout.rooms),
    furniture: assignFurniture(design, previous, layout),
  };
  cacheFloorLayout(editedDesign, layout);
  return editedDesign;
}
