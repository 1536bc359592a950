import type { CatalogItem, Design, Opening } from '@/types/entities';

import { getHingeSide, getSillHeight, getSwingSide } from './openingGeometry';
import { getOpeningProduct } from './openingItem';
import { findNearestOffset } from './openingPosition';
import { validateOpening } from './validation';
import { getById, removeById, replaceById } from '../../collections';
import { roundToMillimeter } from '../../geometry/point';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { getFloorLayout, getWallLayout } from '../floorLayout';
import { getWallOpenings } from '../layoutQueries';
import type { FloorWalls } from '../walls/floorWalls';

function storeOpening(design: Design, opening: Opening): CommandResult {
  return acceptEdit({ ...design, openings: replaceById(design.openings, opening) });
}

export function moveOpening(design: Design, openingId: string, offsetM: number): CommandResult {
  const opening = getById(design.openings, openingId);
  const moved = { ...opening, offsetM: roundToMillimeter(offsetM) };
  if (moved.offsetM === opening.offsetM) return acceptEdit(design);
  return (
    validateOpening(getWallLayout(design, opening.wallId), moved, design.wallHeightM) ?? storeOpening(design, moved)
  );
}

export function flipOpeningHinge(design: Design, openingId: string): CommandResult {
  const opening = getById(design.openings, openingId);
  return storeOpening(design, { ...opening, hingeSide: getHingeSide(opening) === 'start' ? 'end' : 'start' });
}

export function flipOpeningSwing(design: Design, openingId: string): CommandResult {
  const opening = getById(design.openings, openingId);
  const swingSide = getSwingSide(getWallLayout(design, opening.wallId), opening);
  return storeOpening(design, { ...opening, swingSide: swingSide === 'left' ? 'right' : 'left' });
}

export function setSillHeight(design: Design, windowId: string, sillHeightM: number): CommandResult {
  const opening = getById(design.openings, windowId);
  if (sillHeightM === getSillHeight(opening)) return acceptEdit(design);
  const maxHeightM = roundToMillimeter(design.wallHeightM - opening.heightM);
  if (sillHeightM < 0 || sillHeightM > maxHeightM) return rejectEdit('sillOutOfRange', { maxHeightM });
  return storeOpening(design, { ...opening, sillHeightM: roundToMillimeter(sillHeightM) });
}

export function deleteOpening(design: Design, openingId: string): CommandResult {
  return acceptEdit({ ...design, openings: removeById(design.openings, openingId) });
}

/** Keeps the centre if possible. Otherwise the new opening shifts, as long as it still covers the old centre. */
function assignItem(walls: FloorWalls, opening: Opening, item: CatalogItem, wallHeightM: number): Opening | null {
  const product = getOpeningProduct(item);
  const maxSillHeightM = Math.max(0, roundToMillimeter(wallHeightM - product.heightM));
  const centered = {
    ...opening,
    ...product,
    ...(opening.sillHeightM === undefined ? {} : { sillHeightM: Math.min(opening.sillHeightM, maxSillHeightM) }),
    offsetM: roundToMillimeter(opening.offsetM + (opening.widthM - product.widthM) / 2),
  };
  if (!validateOpening(walls, centered, wallHeightM)) return centered;
  const offsetM = findNearestOffset(walls, centered);
  const isNear = offsetM !== undefined && Math.abs(offsetM - centered.offsetM) <= product.widthM / 2;
  return isNear ? { ...centered, offsetM } : null;
}

/** Swaps the product of every opening in `openingIds`, or of none. `item` is of the same kind as the openings. */
export function replaceOpeningItem(design: Design, openingIds: readonly string[], item: CatalogItem): CommandResult {
  const ids = new Set(openingIds);
  const replacements = new Map<string, Opening>();
  for (const wall of design.walls) {
    const layout = getFloorLayout(design, wall.floor);
    let openings = getWallOpenings(layout, wall);
    for (const opening of openings.filter(({ id, catalogItemId }) => ids.has(id) && catalogItemId !== item.id)) {
      const walls = { ...layout, openings };
      const replacement = assignItem(walls, opening, item, design.wallHeightM);
      if (!replacement) return rejectEdit('replacementDoesNotFit');
      const failure = validateOpening(walls, replacement, design.wallHeightM);
      if (failure) return failure;
      openings = replaceById(openings, replacement);
      replacements.set(opening.id, replacement);
    }
  }
  if (replacements.size === 0) return acceptEdit(design);
  return acceptEdit({ ...design, openings: design.openings.map((opening) => replacements.get(opening.id) ?? opening) });
}
