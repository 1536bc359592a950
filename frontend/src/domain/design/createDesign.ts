import type { Design, Plot, Polygon } from '@/types/entities';

import { DEFAULT_WALL_HEIGHT_M } from './constants';
import { createId } from './createId';
import { createExteriorWalls } from './walls/createWall';
import { roundPoint } from '../geometry/point';

export function createBlankDesign(name: string, plot: Plot, footprintVertices: Polygon): Design {
  const vertices = footprintVertices.map(roundPoint);
  return {
    id: createId(),
    name,
    sourceModelId: null,
    floors: 1,
    wallHeightM: DEFAULT_WALL_HEIGHT_M,
    status: 'draft',
    version: 0,
    plot,
    footprints: [{ floor: 1, vertices }],
    walls: createExteriorWalls(1, vertices),
    rooms: [],
    openings: [],
    outdoors: [],
    stairs: [],
    furniture: [],
  };
}

/** Returns an unsynced deep copy in which the design and each of its children has a new id. */
export function cloneDesign(design: Design, overrides: Partial<Design> = {}): Design {
  const copy = JSON.parse(JSON.stringify(design)) as Design;
  const newIdByOldId = new Map<string, string>();
  const getNewId = (oldId: string) => {
    const newId = newIdByOldId.get(oldId) ?? createId();
    newIdByOldId.set(oldId, newId);
    return newId;
  };
  const replaceId = <T extends { readonly id: string }>(item: T): T => ({ ...item, id: getNewId(item.id) });

  return {
    ...replaceId(copy),
    version: 0,
    walls: copy.walls.map(replaceId),
    rooms: copy.rooms.map(replaceId),
    openings: copy.openings.map((opening) => ({ ...replaceId(opening), wallId: getNewId(opening.wallId) })),
    outdoors: copy.outdoors.map(replaceId),
    stairs: copy.stairs.map(replaceId),
    furniture: copy.furniture.map((placement) => ({
      ...replaceId(placement),
      roomId: placement.roomId && getNewId(placement.roomId),
    })),
    ...overrides,
  };
}
