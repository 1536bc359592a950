import type { Polygon, Wall } from '@/types/entities';

import { roundToMillimeter } from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';
import { EXTERIOR_WALL_THICKNESS_M, INTERIOR_WALL_THICKNESS_M } from '../constants';
import { createId } from '../createId';

export function getWallCoordinates({ start, end }: Segment): Pick<Wall, 'x1' | 'y1' | 'x2' | 'y2'> {
  return {
    x1: roundToMillimeter(start.x),
    y1: roundToMillimeter(start.y),
    x2: roundToMillimeter(end.x),
    y2: roundToMillimeter(end.y),
  };
}

export function createWall(floor: number, kind: Wall['kind'], segment: Segment): Wall {
  const thicknessM = kind === 'exterior' ? EXTERIOR_WALL_THICKNESS_M : INTERIOR_WALL_THICKNESS_M;
  return { id: createId(), floor, kind, ...getWallCoordinates(segment), thicknessM, finishExteriorId: null };
}

export function createExteriorWalls(floor: number, footprint: Polygon): Wall[] {
  return getEdges(footprint).map((edge) => createWall(floor, 'exterior', edge));
}
