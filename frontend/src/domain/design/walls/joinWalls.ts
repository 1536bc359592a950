import type { Point } from '@/types/entities';

import {
  findLinesNear,
  type FloorWalls,
  getEndEdge,
  getLineWall,
  getWallGraph,
  getWallLine,
  getWallSpans,
  WALL_ENDS,
  type WallEnd,
} from './floorWalls';
import { areParallel, MIN_WALL_GAP_M } from './limits';
import { moveWallEnds } from './wallEdits';
import { findMinBy, getCyclicItem } from '../../collections';
import { findLongestChord } from '../../geometry/containment';
import { getDistance } from '../../geometry/point';
import { intersectLines, type Segment } from '../../geometry/segment';
import { INTERIOR_WALL_THICKNESS_M } from '../constants';
import {
  getInnerCorners,
  getLineDistance,
  getLineOffset,
  JUNCTION_TOLERANCE_M,
  type WallLine,
} from '../regions/wallLines';

/** An end that the customer places this close to a wall face, short of it or past it, joins that wall. */
export const JOIN_DISTANCE_M = 0.3;

/** Over a half, so that trimming both ends leaves some of the wall. */
const MIN_REMAINING_RATIO = 0.55;

export interface FreeEnd {
  readonly wallId: string;
  readonly line: WallLine;
  readonly end: WallEnd;
}

export function isEndFree(walls: FloorWalls, line: WallLine, end: WallEnd): boolean {
  const spans = getCyclicItem(getWallGraph(walls).spansByLine, line.index);
  return !line.outerSide && getEndEdge(spans, end).origin.edges.length === 1;
}

export function findFreeEnds(walls: FloorWalls): FreeEnd[] {
  const { lines, spansByLine } = getWallGraph(walls);
  const freeEnds: FreeEnd[] = [];
  for (const line of lines) {
    const spans = spansByLine[line.index];
    if (spans?.[0]?.origin.edges.length === 1)
      freeEnds.push({ wallId: getLineWall(walls, line).id, line, end: 'start' });
    if (spans?.at(-1)?.twin.origin.edges.length === 1)
      freeEnds.push({ wallId: getLineWall(walls, line).id, line, end: 'end' });
  }
  return freeEnds;
}

/** Returns the longest part of `segment` between the inner faces of the exterior walls. */
export function clipToInterior({ footprint }: FloorWalls, segment: Segment): Segment | undefined {
  return findLongestChord(segment, getInnerCorners(footprint));
}

/** Returns where a free end meets `host` if its wall keeps its direction. A free end of `host` can extend to meet it. */
function findJunctionPoint(walls: FloorWalls, { line, end }: FreeEnd, host: WallLine, distanceM: number): Point | null {
  const point = areParallel(line.direction, host.direction) ? null : intersectLines(line, host);
  if (!point || Math.abs(getLineDistance(host, line[end])) > distanceM + host.faceOffsetM) return null;
  const remainingLengthM = end === 'end' ? getLineOffset(line, point) : line.lengthM - getLineOffset(line, point);
  if (remainingLengthM < line.lengthM * MIN_REMAINING_RATIO) return null;

  const getExtension = (hostEnd: WallEnd) =>
    isEndFree(walls, host, hostEnd) ? distanceM + line.faceOffsetM : JUNCTION_TOLERANCE_M;
  const offsetM = getLineOffset(host, point);
  return offsetM >= -getExtension('start') && offsetM <= host.lengthM + getExtension('end') ? point : null;
}

/** Extends or trims each free end to a wall within `distanceM`, where either of the two is among `changedWallIds`. */
export function joinFreeEnds(walls: FloorWalls, changedWallIds: ReadonlySet<string>, distanceM: number): FloorWalls {
  const moves = findFreeEnds(walls).flatMap((freeEnd) => {
    const { wallId, line, end } = freeEnd;
    const candidates = findLinesNear(walls, [line[end]], distanceM + INTERIOR_WALL_THICKNESS_M)
      .filter((host) => changedWallIds.has(wallId) || changedWallIds.has(getLineWall(walls, host).id))
      .flatMap((host) => findJunctionPoint(walls, freeEnd, host, distanceM) ?? []);
    const point = findMinBy(candidates, (candidate) => getDistance(candidate, line[end]));
    return point ? { wallId, end, point } : [];
  });
  return moveWallEnds(walls, moves);
}

/** Moves each end that meets no wall at an angle onto a nearby endpoint that is almost in line with it. */
function joinToEndpoints(walls: FloorWalls, wallId: string): FloorWalls {
  const line = getWallLine(walls, wallId);
  const moves = WALL_ENDS.flatMap((end) => {
    const { edges } = getEndEdge(getWallSpans(walls, wallId), end).origin;
    if (!edges.every((edge) => areParallel(edge.direction, line.direction))) return [];
    const endpoints = findLinesNear(walls, [line[end]], JOIN_DISTANCE_M)
      .flatMap((other) => (other === line ? [] : [other.start, other.end]))
      .filter((point) => Math.abs(getLineDistance(line, point)) < MIN_WALL_GAP_M + line.faceOffsetM);
    const point = findMinBy(endpoints, (endpoint) => getDistance(endpoint, line[end]));
    const maxDistanceM = Math.min(JOIN_DISTANCE_M, line.lengthM / 3);
    return point && getDistance(point, line[end]) <= maxDistanceM ? { wallId, end, point } : [];
  });
  return moveWallEnds(walls, moves);
}

/** Joins a wall whose ends the customer has placed by hand to the walls around it. */
export function joinDrawnWall(walls: FloorWalls, wallId: string): FloorWalls {
  return joinToEndpoints(joinFreeEnds(walls, new Set([wallId]), JOIN_DISTANCE_M), wallId);
}
