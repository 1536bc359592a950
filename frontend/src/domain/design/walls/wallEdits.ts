// Unvalidated steps that commands combine. Each keeps the openings at their position on the plan.
import type { Opening, Point, Wall } from '@/types/entities';

import { createWall, getWallCoordinates } from './createWall';
import { getLayoutWall, getOppositeEnd, WALL_ENDS, type FloorWalls, type WallEnd } from './floorWalls';
import type { WallInterval } from './wallSolid';
import { replaceById, reuseArray } from '../../collections';
import { getDistance, isSamePoint, roundToMillimeter } from '../../geometry/point';
import {
  getDistanceToSegment,
  getOffsetAlongSegment,
  getPointAtOffset,
  getSegmentLength,
  type Segment,
} from '../../geometry/segment';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { getWallLength, getWallSegment } from '../selectors';

export interface EndMove {
  readonly wallId: string;
  readonly end: WallEnd;
  readonly point: Point;
}

/** Converts an offset along `before` to one along `after`. It keeps its distance from an end that has not moved. */
export function convertOffset(offsetM: number, before: Segment, after: Segment): number {
  if (isSamePoint(before.start, after.start)) return offsetM;
  if (isSamePoint(before.end, after.end))
    return roundToMillimeter(offsetM + getSegmentLength(after) - getSegmentLength(before));
  return roundToMillimeter(getOffsetAlongSegment(getPointAtOffset(before, offsetM), after));
}

export function transferOpening(opening: Opening, source: Wall, target: Wall): Opening {
  const offsetM = convertOffset(opening.offsetM, getWallSegment(source), getWallSegment(target));
  return offsetM === opening.offsetM && target.id === opening.wallId
    ? opening
    : { ...opening, wallId: target.id, offsetM };
}

/** Returns `wall` itself when it already lies on `segment`. */
export function setWallSegment(wall: Wall, segment: Segment): Wall {
  const { x1, y1, x2, y2 } = getWallCoordinates(segment);
  return x1 === wall.x1 && y1 === wall.y1 && x2 === wall.x2 && y2 === wall.y2 ? wall : { ...wall, x1, y1, x2, y2 };
}

export function moveWallEnds(walls: FloorWalls, moves: readonly EndMove[]): FloorWalls {
  if (moves.length === 0) return walls;
  const movedWalls = new Map<string, Wall>();
  for (const { wallId, end, point } of moves) {
    const wall = movedWalls.get(wallId) ?? getLayoutWall(walls, wallId);
    movedWalls.set(wallId, setWallSegment(wall, { ...getWallSegment(wall), [end]: point }));
  }
  const interiorWalls = walls.interiorWalls.map((wall) => movedWalls.get(wall.id) ?? wall);
  const openings = walls.openings.map((opening) => {
    const wall = movedWalls.get(opening.wallId);
    return wall ? transferOpening(opening, getLayoutWall(walls, wall.id), wall) : opening;
  });
  return {
    ...walls,
    interiorWalls: reuseArray(interiorWalls, walls.interiorWalls),
    openings: reuseArray(openings, walls.openings),
  };
}

export function appendWall(walls: FloorWalls, wall: Wall): FloorWalls {
  return { ...walls, interiorWalls: [...walls.interiorWalls, wall] };
}

export function removeWall(walls: FloorWalls, wallId: string): FloorWalls {
  return {
    ...walls,
    interiorWalls: walls.interiorWalls.filter((wall) => wall.id !== wallId),
    openings: reuseArray(
      walls.openings.filter((opening) => opening.wallId !== wallId),
      walls.openings,
    ),
  };
}

/** Splits a wall so that `interval` is a wall of its own. The first remainder, if there is one, keeps the id. */
export function isolateInterval(
  walls: FloorWalls,
  wall: Wall,
  { startM, endM }: WallInterval,
): { walls: FloorWalls; isolatedWallId: string } {
  const segment = getWallSegment(wall);
  const start = startM > JUNCTION_TOLERANCE_M ? getPointAtOffset(segment, startM) : segment.start;
  const end = endM < getWallLength(wall) - JUNCTION_TOLERANCE_M ? getPointAtOffset(segment, endM) : segment.end;
  const [keptSegment, ...otherSegments] = [
    { start: segment.start, end: start },
    { start: end, end: segment.end },
  ].filter((remainder) => remainder.start !== remainder.end);
  if (!keptSegment) return { walls, isolatedWallId: wall.id };

  const keptWall = setWallSegment(wall, keptSegment);
  const isolatedWall = createWall(wall.floor, 'interior', { start, end });
  const newWalls = [isolatedWall, ...otherSegments.map((remainder) => createWall(wall.floor, 'interior', remainder))];
  const openings = walls.openings.map((opening) => {
    if (opening.wallId !== wall.id) return opening;
    const center = getPointAtOffset(segment, opening.offsetM + opening.widthM / 2);
    const target = newWalls.find((part) => getDistanceToSegment(center, getWallSegment(part)) <= JUNCTION_TOLERANCE_M);
    return transferOpening(opening, wall, target ?? keptWall);
  });
  const interiorWalls = [...replaceById(walls.interiorWalls, keptWall), ...newWalls];
  return { walls: { ...walls, interiorWalls, openings }, isolatedWallId: isolatedWall.id };
}

/** Merges a wall into the walls that continue it in a straight line, unless that would reverse its openings. */
export function mergeCollinearWalls(walls: FloorWalls, wallId: string): FloorWalls {
  const wall = walls.interiorWalls.find(({ id }) => id === wallId);
  if (!wall) return walls;
  const segment = getWallSegment(wall);
  const hasOpenings = walls.openings.some((opening) => opening.wallId === wallId);
  const endPairs = WALL_ENDS.flatMap((end) => WALL_ENDS.map((neighborEnd) => ({ end, neighborEnd }))).filter(
    ({ end, neighborEnd }) => end !== neighborEnd || !hasOpenings,
  );

  for (const neighbor of walls.interiorWalls) {
    const neighborSegment = getWallSegment(neighbor);
    for (const { end, neighborEnd } of endPairs) {
      if (neighbor === wall || getDistance(segment[end], neighborSegment[neighborEnd]) > JUNCTION_TOLERANCE_M) continue;
      const point = segment[getOppositeEnd(end)];
      if (getDistanceToSegment(segment[end], { ...neighborSegment, [neighborEnd]: point }) > JUNCTION_TOLERANCE_M)
        continue;

      const extended = moveWallEnds(walls, [{ wallId: neighbor.id, end: neighborEnd, point }]);
      const mergedWall = getLayoutWall(extended, neighbor.id);
      const openings = extended.openings.map((opening) =>
        opening.wallId === wallId ? transferOpening(opening, wall, mergedWall) : opening,
      );
      return mergeCollinearWalls(removeWall({ ...extended, openings }, wallId), neighbor.id);
    }
  }
  return walls;
}
