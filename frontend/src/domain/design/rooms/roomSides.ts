import type { Design, Point, Wall } from '@/types/entities';

import { findMinBy, getById, getCyclicItem } from '../../collections';
import { getDirection, getDotProduct, getRightNormal, offsetPoint, roundToMillimeter } from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import {
  getPointAtOffset,
  getSegmentDirection,
  getSegmentLength,
  getSegmentMidpoint,
  getSignedDistanceToLine,
  type Segment,
} from '../../geometry/segment';
import { INTERIOR_WALL_THICKNESS_M } from '../constants';
import { getFloorLayout, type FloorLayout } from '../floorLayout';
import type { FloorRegion } from '../regions/attachRooms';
import type { Region } from '../regions/region';
import type { HalfEdge } from '../regions/wallGraph';
import { getLineOffset } from '../regions/wallLines';
import { findLinesNear, type FloorWalls, getLineWall, getWallSpans } from '../walls/floorWalls';
import { areParallel } from '../walls/limits';
import type { WallInterval } from '../walls/wallSolid';

export interface RoomSide {
  /** The index of the edge in the region's polygon. Sides run clockwise from the top left corner. */
  readonly index: number;
  readonly segment: Segment;
  readonly lengthM: number;
  readonly outwardNormal: Point;
  /** False along an exterior wall and at the end of a stub wall. */
  readonly isMovable: boolean;
}

/** In a rotated room, `top` is the side that faces most nearly up the plan. */
export interface RoomRectangle extends Readonly<Record<'top' | 'right' | 'bottom' | 'left', RoomSide>> {
  /** The length of `top` and `bottom`. */
  readonly widthM: number;
  /** The length of `left` and `right`. */
  readonly depthM: number;
}

/** The spans of one wall that lie behind a side of a room. */
export interface SideWall extends WallInterval {
  readonly wall: Wall;
}

const RIGHT_ANGLE_COSINE_LIMIT = 0.003;
const FACE_TOLERANCE_M = 0.008;

export function getRoomRegion(design: Design, roomId: string): { layout: FloorLayout; region: FloorRegion } {
  const layout = getFloorLayout(design, getById(design.rooms, roomId).floor);
  const region = layout.regions.find(({ room }) => room?.id === roomId);
  if (!region) throw new RangeError(`roomId "${roomId}" has no region on floor ${layout.floor}`);
  return { layout, region };
}

/** Extends `edge` past the junctions on its far face, to those on its own face. */
function getFaceInterval(edge: HalfEdge): WallInterval {
  const { line } = edge;
  let first = edge;
  while (first.previous.line === line && first.previous !== first.twin) first = first.previous;
  let last = edge;
  while (last.next.line === line && last.next !== last.twin) last = last.next;
  const offsetsM = [first.start, last.twin.start].map((point) => getLineOffset(line, point));
  return { startM: Math.min(...offsetsM), endM: Math.max(...offsetsM) };
}

/** Returns the walls whose faces form `side`, which has the floor on its right. */
export function findSideWalls(walls: FloorWalls, side: Segment): SideWall[] {
  const direction = getSegmentDirection(side);
  return findLinesNear(walls, [side.start, side.end], INTERIOR_WALL_THICKNESS_M).flatMap((line) => {
    if (!areParallel(line.direction, direction)) return [];
    const offsetsM = [side.start, side.end].map((point) => getLineOffset(line, point));
    const sharedStartM = Math.max(0, Math.min(...offsetsM));
    const sharedEndM = Math.min(line.lengthM, Math.max(...offsetsM));
    const middleM = (sharedStartM + sharedEndM) / 2;
    const faceDistanceM = getSignedDistanceToLine(getPointAtOffset(line, middleM), side) + line.faceOffsetM;
    if (sharedEndM - sharedStartM < FACE_TOLERANCE_M || Math.abs(faceDistanceM) > FACE_TOLERANCE_M) return [];

    const wall = getLineWall(walls, line);
    const span = getWallSpans(walls, wall.id).find(({ twin }) => getLineOffset(line, twin.start) >= middleM);
    return span ? { wall, ...getFaceInterval(getDotProduct(line.direction, direction) > 0 ? span : span.twin) } : [];
  });
}

export function getRoomSides(layout: FloorLayout, region: Region): RoomSide[] {
  return getEdges(region.polygon).map((segment, index) => {
    const sideWalls = findSideWalls(layout, segment);
    return {
      index,
      segment,
      lengthM: roundToMillimeter(getSegmentLength(segment)),
      outwardNormal: getRightNormal(getDirection(segment.end, segment.start)),
      isMovable: sideWalls.length > 0 && sideWalls.every(({ wall }) => wall.kind === 'interior'),
    };
  });
}

/** A point just past the interior wall of `side`, opposite its middle. */
export function getPointBehind({ segment, outwardNormal }: RoomSide): Point {
  return offsetPoint(getSegmentMidpoint(segment), outwardNormal, 1.5 * INTERIOR_WALL_THICKNESS_M);
}

/** Returns null unless the outer ring of `region` is a rectangle, at any rotation. */
export function getRoomRectangle(layout: FloorLayout, region: Region): RoomRectangle | null {
  if (region.polygon.length !== 4) return null;
  const sides = getRoomSides(layout, region);
  const isRightAngle = ({ index, outwardNormal }: RoomSide) =>
    Math.abs(getDotProduct(outwardNormal, getCyclicItem(sides, index + 1).outwardNormal)) <= RIGHT_ANGLE_COSINE_LIMIT;
  // The bias towards the left settles a room at 45°, where rounding would otherwise choose.
  const top = findMinBy(sides, ({ outwardNormal }) => outwardNormal.y + outwardNormal.x / 100);
  if (!top || !sides.every(isRightAngle)) return null;
  const right = getCyclicItem(sides, top.index + 1);
  const bottom = getCyclicItem(sides, top.index + 2);
  const left = getCyclicItem(sides, top.index + 3);
  return { widthM: top.lengthM, depthM: left.lengthM, top, right, bottom, left };
}
