import type { Design, FurniturePlacement } from '@/types/entities';

import { isFurniture, type Placement } from './placementQueries';
import { upsertById } from '../../collections';
import { getFloorLayout } from '../floorLayout';
import { findRegionAt } from '../layoutQueries';
import { getFurnitureFloor } from '../selectors';

function assignRoom(design: Design, placement: FurniturePlacement): FurniturePlacement {
  const floor = getFurnitureFloor(design, placement);
  return { ...placement, floor, roomId: findRegionAt(getFloorLayout(design, floor), placement)?.room?.id ?? null };
}

/** Adds or replaces `placements` without validating them. Furniture joins the room under its centre. */
export function storePlacements(design: Design, placements: readonly Placement[]): Design {
  const furniture = placements.filter(isFurniture).map((placement) => assignRoom(design, placement));
  const stairs = placements.flatMap((placement) => (isFurniture(placement) ? [] : placement));
  return { ...design, furniture: upsertById(design.furniture, furniture), stairs: upsertById(design.stairs, stairs) };
}
