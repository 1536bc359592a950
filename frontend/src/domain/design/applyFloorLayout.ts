import type { Design } from '@/types/entities';

import { cacheFloorLayout, type FloorLayout } from './floorLayout';
import { findRegionAt } from './layoutQueries';
import { reuseArray } from '../reuseArray';

/** Swaps the members of `subset` in `items` for `replacements`. Surviving ids keep their order, and new ones go last. */
export function replaceSubset<T extends { readonly id: string }>(
  items: readonly T[],
  subset: readonly T[],
  replacements: readonly T[],
): readonly T[] {
  if (reuseArray(replacements, subset) === subset) return items;
  const replacedItems = new Set(subset);
  const replacementById = new Map<string, T>();
  for (const replacement of replacements) {
    if (!replacedItems.delete(replacement)) replacementById.set(replacement.id, replacement);
  }
  if (replacedItems.size === 0 && replacementById.size === 0) return items;

  const result: T[] = [];
  items.forEach((item) => {
    if (!replacedItems.has(item)) {
      result.push(item);
      return;
    }
    const replacement = replacementById.get(item.id);
    if (replacement) result.push(replacement);
    replacementById.delete(item.id);
  });
  return result.concat([...replacementById.values()]);
}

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
