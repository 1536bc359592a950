import type { Design, Plot, Polygon } from '@/types/entities';

import { DEFAULT_WALL_HEIGHT_M } from './constants';
import { createId } from './createId';
import { createExteriorWalls } from './walls/createWall';
import { createRectangle } from '../geometry/bounds';
import { roundPoint } from '../geometry/point';
import { getPolygonArea } from '../geometry/polygon';

const BOTTOM_EDGE_INDEX = 2;

/** A plot with its top left corner at the origin, its street along the bottom and north at the top. */
export function createRectangularPlot(widthM: number, depthM: number): Plot {
  const vertices = createRectangle(0, 0, widthM, depthM).map(roundPoint);
  return { vertices, areaM2: getPolygonArea(vertices), streetEdgeIndexes: [BOTTOM_EDGE_INDEX], northAngleDeg: 0 };
}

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
