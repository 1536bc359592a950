import type { Design } from '@/types/entities';

import { splitSegmentByPolygon } from '../../geometry/containment';
import { getMidpoint, roundToMillimeter, TOLERANCE_M } from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import { getDistanceToSegment, getOffsetAlongSegment, getSegmentLength, type Segment } from '../../geometry/segment';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { DESIGN_LIMITS, INTERIOR_WALL_THICKNESS_M, MIN_WALL_LENGTH_M } from '../constants';
import { createId } from '../createId';
import { getFloorLayout } from '../floorLayout';
import { findWallNear } from '../layoutQueries';
import { getOpeningSegment } from '../openings/openingGeometry';
import { validateOpening } from '../openings/validation';
import { getInnerCorners } from '../regions/wallLines';
import { getWallSegment } from '../selectors';
import { commitWalls } from '../walls/commitWalls';
import { createWall } from '../walls/createWall';
import { getLayoutWall } from '../walls/floorWalls';
import { MIN_WALL_GAP_M } from '../walls/limits';

const MIN_FACE_DISTANCE_M = MIN_WALL_GAP_M + INTERIOR_WALL_THICKNESS_M / 2 - TOLERANCE_M;

/** True for an upper floor with no interior walls, above a floor that has some. */
export function canCopyWallsFromBelow(design: Design, floor: number): boolean {
  const hasPartitions = (wallFloor: number) =>
    design.walls.some((wall) => wall.floor === wallFloor && wall.kind === 'interior');
  return !hasPartitions(floor) && hasPartitions(floor - 1);
}

/** Repeats each window and interior door of the floor below where the wall above it has space. */
function copyOpeningsFromBelow(design: Design, floor: number): Design {
  const layout = getFloorLayout(design, floor);
  const lowerLayout = getFloorLayout(design, floor - 1);
  const copies = lowerLayout.openings.flatMap((opening) => {
    const { kind } = getLayoutWall(lowerLayout, opening.wallId);
    const { start, end } = getOpeningSegment(lowerLayout, opening);
    const wall = findWallNear(layout, getMidpoint(start, end), TOLERANCE_M);
    if (wall?.kind !== kind || (kind === 'exterior' && opening.kind !== 'window')) return [];

    const offsetM = Math.min(...[start, end].map((point) => getOffsetAlongSegment(point, getWallSegment(wall))));
    const copy = { ...opening, id: createId(), wallId: wall.id, offsetM: roundToMillimeter(offsetM) };
    return validateOpening(layout, copy, design.wallHeightM) ? [] : copy;
  });
  return { ...design, openings: [...design.openings, ...copies].slice(0, DESIGN_LIMITS.openingCount) };
}

/** Copies the interior walls of the floor below, trimmed to the outline of `floor`, with doors and windows but no rooms. */
export function copyWallsFromBelow(design: Design, floor: number): CommandResult {
  const layout = getFloorLayout(design, floor);
  const interior = getInnerCorners(layout.footprint);
  const faces = getEdges(interior);
  const isClearOfFaces = ({ start, end }: Segment) =>
    faces.every((face) => getDistanceToSegment(getMidpoint(start, end), face) >= MIN_FACE_DISTANCE_M);

  const copies = getFloorLayout(design, floor - 1)
    .interiorWalls.flatMap((wall) => splitSegmentByPolygon(getWallSegment(wall), interior))
    .filter((part) => part.location === 'inside' && getSegmentLength(part) >= MIN_WALL_LENGTH_M - TOLERANCE_M)
    .filter(isClearOfFaces)
    .map((part) => createWall(floor, 'interior', part));
  if (copies.length === 0) return rejectEdit('noWallsToCopy');
  const result = commitWalls(design, { ...layout, interiorWalls: [...layout.interiorWalls, ...copies] });
  return result.ok ? acceptEdit(copyOpeningsFromBelow(result.design, floor)) : result;
}
