import type { Design, Opening } from '@/types/entities';

import { moveOpening } from './editOpening';
import { getOpeningSpan } from './openingPosition';
import { getById } from '../../collections';
import { getPointAtOffset, type Segment } from '../../geometry/segment';
import type { CommandResult } from '../commandResult';
import { getWallLayout } from '../floorLayout';
import { getWallCenterLine } from '../layoutQueries';
import { getLayoutWall, type FloorWalls, type WallEnd } from '../walls/floorWalls';

/** The wall between `opening` and the nearest corner towards `end`: its centre line, in the wall's direction. */
export function getOpeningGap(walls: FloorWalls, opening: Opening, end: WallEnd): Segment {
  const centerLine = getWallCenterLine(walls, getLayoutWall(walls, opening.wallId));
  const span = getOpeningSpan(walls, opening);
  const [startM, endM] =
    end === 'start' ? [span.startM, opening.offsetM] : [opening.offsetM + opening.widthM, span.endM];
  return { start: getPointAtOffset(centerLine, startM), end: getPointAtOffset(centerLine, endM) };
}

/** Moves the opening to `gapM` from the corner that `getOpeningGap` measures to. */
export function setOpeningGap(design: Design, openingId: string, end: WallEnd, gapM: number): CommandResult {
  const opening = getById(design.openings, openingId);
  const { startM, endM } = getOpeningSpan(getWallLayout(design, opening.wallId), opening);
  return moveOpening(design, openingId, end === 'start' ? startM + gapM : endM - gapM - opening.widthM);
}
