import type { Design, Footprint, FurniturePlacement, Outdoor, Point, Polygon, Wall } from '@/types/entities';

import { createRange } from '../collections';
import { isPointInPolygon } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';

export function getFloorNumbers(design: Design): number[] {
  return createRange(design.floors).map((index) => index + 1);
}

export function getFloorFootprint(design: Design, floor: number): Footprint {
  const footprint = design.footprints.find((candidate) => candidate.floor === floor);
  if (!footprint) throw new RangeError(`floor ${floor} is not in design.footprints`);
  return footprint;
}

export function getFootprint(design: Design, floor: number): Polygon {
  return getFloorFootprint(design, floor).vertices;
}

/** The outline that `floor` must stay inside: the plot, or the floor below. */
export function getFloorBoundary(design: Design, floor: number): Polygon {
  return floor === 1 ? design.plot.vertices : getFootprint(design, floor - 1);
}

export function getFloorOutdoors(design: Design, floor: number): Outdoor[] {
  return design.outdoors.filter((outdoor) => outdoor.floor === floor);
}

export function findOutdoorAt(design: Design, floor: number, point: Point): Outdoor | undefined {
  return getFloorOutdoors(design, floor).find(({ polygon }) => isPointInPolygon(point, polygon));
}

/** The stored line: the centre line of an interior wall, and the outer face of an exterior wall. */
export function getWallSegment(wall: Wall): Segment {
  return { start: { x: wall.x1, y: wall.y1 }, end: { x: wall.x2, y: wall.y2 } };
}

export function getWallLength(wall: Wall): number {
  return Math.sqrt((wall.x2 - wall.x1) ** 2 + (wall.y2 - wall.y1) ** 2);
}

export function getFurnitureFloor(design: Design, placement: FurniturePlacement): number {
  return placement.floor ?? design.rooms.find((room) => room.id === placement.roomId)?.floor ?? 1;
}

export function countBedrooms(design: Design): number {
  return design.rooms.filter((room) => room.type === 'bedroom').length;
}
