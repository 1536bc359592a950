import type { CatalogItem, Design, Opening } from '@/types/entities';

import { getOpeningProduct } from './openingItem';
import { findNearestOffset, getOpeningSpan } from './openingPosition';
import { validateOpening } from './validation';
import { getById } from '../../collections';
import { roundToMillimeter } from '../../geometry/point';
import { acceptEdit, type CommandFailure, type CommandResult, rejectEdit } from '../commandResult';
import { DESIGN_LIMITS } from '../constants';
import { createId } from '../createId';
import { getWallLayout, type FloorLayout } from '../floorLayout';
import { getOpeningRegions } from '../layoutQueries';
import type { FloorRegion } from '../regions/attachRooms';

/** One for guests and one for the family. */
const MAX_ENTRANCE_COUNT = 2;
/** The farthest that the edge of a new opening may lie from the requested point. */
const MAX_MISS_DISTANCE_M = 0.8;
const DUPLICATE_SPACING_M = 0.4;

function createOpening(item: CatalogItem, wallId: string, offsetM: number): Opening {
  return { id: createId(), wallId, offsetM: roundToMillimeter(offsetM), ...getOpeningProduct(item) };
}

/** A door opens into the side with the lowest value: the smaller room, else circulation, and never the outside. */
function getSwingCost(region: FloorRegion | null): number {
  if (!region) return Infinity;
  return region.room && region.room.type !== 'corridor' ? region.areaM2 : Number.MAX_VALUE;
}

/** Hinges a door beside the nearer corner, so that its leaf opens against the adjoining wall. */
function orientDoor(layout: FloorLayout, opening: Opening): Opening {
  if (opening.kind === 'window') return opening;
  const { left, right } = getOpeningRegions(layout, opening);
  const { startM, endM } = getOpeningSpan(layout, opening);
  return {
    hingeSide: opening.offsetM + opening.widthM / 2 <= (startM + endM) / 2 ? 'start' : 'end',
    swingSide: getSwingCost(left) < getSwingCost(right) ? 'left' : 'right',
    ...opening,
  };
}

function validateCount({ openings }: Design, { kind }: Opening): CommandFailure | null {
  const maxCount = DESIGN_LIMITS.openingCount;
  if (openings.length >= maxCount) return rejectEdit('objectLimitReached', { maxCount });
  const hasEveryEntrance =
    kind === 'mainEntrance' && openings.filter((other) => other.kind === kind).length >= MAX_ENTRANCE_COUNT;
  return hasEveryEntrance ? rejectEdit('tooManyEntrances') : null;
}

function insertOpening(design: Design, opening: Opening): CommandResult {
  const layout = getWallLayout(design, opening.wallId);
  return (
    validateOpening(layout, opening, design.wallHeightM) ??
    validateCount(design, opening) ??
    acceptEdit({ ...design, openings: [...design.openings, orientDoor(layout, opening)] }, opening.id)
  );
}

function insertAtNearestOffset(design: Design, opening: Opening, maxShiftM: number): CommandResult {
  const offsetM = findNearestOffset(getWallLayout(design, opening.wallId), opening);
  if (offsetM === undefined || Math.abs(offsetM - opening.offsetM) > maxShiftM) {
    return rejectEdit('openingDoesNotFit', { widthM: opening.widthM });
  }
  return insertOpening(design, { ...opening, offsetM });
}

/** Adds a door, window or main entrance with its near edge exactly at `offsetM`. */
export function addOpening(design: Design, item: CatalogItem, wallId: string, offsetM: number): CommandResult {
  return insertOpening(design, createOpening(item, wallId, offsetM));
}

/** Adds an opening centred on `centerOffsetM`, or at the nearest valid position if that is close. */
export function addOpeningNear(
  design: Design,
  item: CatalogItem,
  wallId: string,
  centerOffsetM: number,
): CommandResult {
  const halfWidthM = getOpeningProduct(item).widthM / 2;
  const opening = createOpening(item, wallId, centerOffsetM - halfWidthM);
  return insertAtNearestOffset(design, opening, halfWidthM + MAX_MISS_DISTANCE_M);
}

/** Adds a copy on the same wall, as near to the original as it fits. */
export function duplicateOpening(design: Design, openingId: string): CommandResult {
  const original = getById(design.openings, openingId);
  const offsetM = original.offsetM + original.widthM + DUPLICATE_SPACING_M;
  return insertAtNearestOffset(design, { ...original, id: createId(), offsetM }, Infinity);
}
