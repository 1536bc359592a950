import type { Opening, Wall } from '@/types/entities';

import { TOLERANCE_M } from '../../geometry/point';
import { type CommandFailure, rejectEdit } from '../commandResult';
import { OPENING_MARGIN_M } from '../constants';
import { getWallOpenings } from '../layoutQueries';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { getWallLength } from '../selectors';
import { getLayoutWall, type FloorWalls } from '../walls/floorWalls';
import { getWallFreeIntervals, type WallInterval } from '../walls/wallSolid';

/** The ranges of `wall` in which an opening may lie, with the margin deducted. Other openings are ignored. */
export function getOpeningIntervals(walls: FloorWalls, wall: Wall): WallInterval[] {
  return getWallFreeIntervals(walls, wall, OPENING_MARGIN_M);
}

function isWithin({ offsetM, widthM }: Opening, { startM, endM }: WallInterval): boolean {
  return offsetM >= startM - JUNCTION_TOLERANCE_M && offsetM + widthM <= endM + JUNCTION_TOLERANCE_M;
}

function doOpeningsOverlap(a: Opening, b: Opening): boolean {
  return a.offsetM + a.widthM > b.offsetM + TOLERANCE_M && b.offsetM + b.widthM > a.offsetM + TOLERANCE_M;
}

function validatePosition(opening: Opening, wall: Wall, intervals: readonly WallInterval[]): CommandFailure | null {
  if (intervals.some((interval) => isWithin(opening, interval))) return null;
  const isOnWall = isWithin(opening, { startM: OPENING_MARGIN_M, endM: getWallLength(wall) - OPENING_MARGIN_M });
  return rejectEdit(isOnWall ? 'openingAtJunction' : 'openingOutsideWall');
}

/** Checks a new or changed opening. An opening of `walls` with the same id is taken to be its previous state. */
export function validateOpening(walls: FloorWalls, opening: Opening, wallHeightM: number): CommandFailure | null {
  const wall = getLayoutWall(walls, opening.wallId);
  if (opening.kind === 'mainEntrance' && (wall.kind !== 'exterior' || wall.floor !== 1)) {
    return rejectEdit('entranceNeedsGroundExteriorWall');
  }
  if ((opening.sillHeightM ?? 0) + opening.heightM > wallHeightM + TOLERANCE_M) {
    return rejectEdit('openingTooTall', { wallHeightM });
  }
  const isOverlapping = getWallOpenings(walls, wall).some(
    (other) => other.id !== opening.id && doOpeningsOverlap(opening, other),
  );
  return (
    validatePosition(opening, wall, getOpeningIntervals(walls, wall)) ??
    (isOverlapping ? rejectEdit('openingsOverlap') : null)
  );
}

/** Checks the position of every opening of a floor, after its walls have changed. */
export function validateOpeningPositions(walls: FloorWalls): CommandFailure | null {
  for (const wall of [...walls.exteriorWalls, ...walls.interiorWalls]) {
    const openings = getWallOpenings(walls, wall);
    if (openings.length === 0) continue;
    const intervals = getOpeningIntervals(walls, wall);
    let previous: Opening | undefined;
    for (const opening of openings) {
      const failure = validatePosition(opening, wall, intervals);
      if (failure) return failure;
      if (previous && doOpeningsOverlap(previous, opening)) return rejectEdit('openingsOverlap');
      previous = opening;
    }
  }
  return null;
}
