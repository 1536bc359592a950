import type { Design } from '@/types/entities';

import { splitSegmentByPolygon } from '../../geometry/containment';
import { getMidpoint, TOLERANCE_M } from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import { getDistanceToSegment, getSegmentLength, type Segment } from '../../geometry/segment';
import { type CommandResult, rejectEdit } from '../commandResult';
import { INTERIOR_WALL_THICKNESS_M, MIN_WALL_LENGTH_M } from '../constants';
import { getFloorLayout } from '../floorLayout';
import { getInnerCorners } from '../regions/wallLines';
import { getWallSegment } from '../selectors';
import { commitWalls } from '../walls/commitWalls';
import { createWall } from '../walls/createWall';
import { MIN_WALL_GAP_M } from '../walls/limits';

const MIN_FACE_DISTANCE_M = MIN_WALL_GAP_M + INTERIOR_WALL_THICKNESS_M / 2 - TOLERANCE_M;

/** True for an upper floor with no interior walls, above a floor that has some. */
export function canCopyWallsFromBelow(design: Design, floor: number): boolean {
  const hasPartitions = (wallFloor: number) =>
    design.walls.some((wall) => wall.floor === wallFloor && wall.kind === 'interior');
  return !hasPartitions(floor) && hasPartitions(floor - 1);
}

/** Copies the interior walls of the floor below, trimmed to the outline of `floor`. Rooms and doors are not copied. */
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
  return commitWalls(design, { ...layout, interiorWalls: [...layout.interiorWalls, ...copies] });
}
