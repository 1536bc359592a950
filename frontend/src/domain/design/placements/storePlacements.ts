import type { Design, FurniturePlacement } from '@/types/entities';

import { isFurniture, type Placement } from './placementQueries';
import { getFloorLayout } from '../floorLayout';
import { findRegionAt } from '../layoutQueries';
import { getFurnitureFloor } from '../selectors';

function assignRoom(design: Design, placement: FurniturePlacement): FurniturePlacement {
  const floor = getFurnitureFloor(design, placement);
  return { ...placement, floor, roomId: findRegionAt(getFloorLayout(design, floor), placement)?.room?.id ?? null };
}

function upsertById<T extends Placement>(items: readonly T[], changedItems: readonly T[]): readonly T[] {
  if (changedItems.length === 0) return items;
  const pendingItems = new Map(changedItems.map((item) => [item.id, item]));
  const updatedItems = items.map((item) => {
    const changedItem = pendingItems.get(item.id);
    if (changedItem) pendingItems.delete(item.id);
    return changedItem ?? item;
  });
  return [...updatedItems, ...pendingItems.values()];
}

/** Adds or replaces `placements` without validating them. Furniture joins the room under its centre. */
export function storePlacements(design: Design, placements: readonly Placement[]): Design {
  const furniture = placements.filter(isFurniture).map((placement) => assignRoom(design, placement));
  const stairs = placements.flatMap((placement) => (isFurniture(placement) ? [] : placement));
  return { ...design, furniture: upsertById(design.furniture, furniture), stairs: upsertById(design.stairs, stairs) };
}
