import type { Opening, Wall } from '@/types/entities';

import { getOpeningIntervals } from './validation';
import { findMinBy } from '../../collections';
import { type AxisRange, clampToRange } from '../../geometry/axisRange';
import { roundToMillimeter } from '../../geometry/point';
import { snapToGrid } from '../grid';
import { getWallOpenings } from '../layoutQueries';
import { getWallLength } from '../selectors';
import { getLayoutWall, type FloorWalls } from '../walls/floorWalls';
import { getWallFreeIntervals, type WallInterval } from '../walls/wallSolid';

/** The values that `opening.offsetM` can take on `wall`. */
function listOffsetRanges(walls: FloorWalls, wall: Wall, { id, widthM }: Opening): AxisRange[] {
  const others = getWallOpenings(walls, wall).filter((other) => other.id !== id);
  return getOpeningIntervals(walls, wall).flatMap(({ startM, endM }) => {
    const neighbors = others.filter((other) => other.offsetM + other.widthM > startM && other.offsetM < endM);
    return [startM, ...neighbors.map((other) => roundToMillimeter(other.offsetM + other.widthM))]
      .map((min, index) => ({ min, max: roundToMillimeter((neighbors[index]?.offsetM ?? endM) - widthM) }))
      .filter(({ min, max }) => min <= max);
  });
}

/** The part of its wall that holds `opening`, from the face of one adjoining wall to the face of the next. */
export function getOpeningSpan(walls: FloorWalls, { wallId, offsetM, widthM }: Opening): WallInterval {
  const wall = getLayoutWall(walls, wallId);
  const centerM = offsetM + widthM / 2;
  const span = findMinBy(getWallFreeIntervals(walls, wall), ({ startM, endM }) =>
    Math.max(startM - centerM, centerM - endM),
  );
  return span ?? { startM: 0, endM: getWallLength(wall) };
}

/** The valid offset nearest to `opening.offsetM`, a whole number of grid steps from the room's corner if possible. */
export function findNearestOffset(walls: FloorWalls, opening: Opening): number | undefined {
  const { startM } = getOpeningSpan(walls, opening);
  const snappedM = snapToGrid(opening.offsetM, startM);
  const ranges = listOffsetRanges(walls, getLayoutWall(walls, opening.wallId), opening);
  return findMinBy(
    ranges.map((range) => clampToRange(snappedM, range)),
    (offsetM) => Math.abs(offsetM - opening.offsetM),
  );
}
