import { getById } from '@/domain/collections';
import { unwrapDesign } from '@/domain/design/commandResult';
import { createBlankDesign } from '@/domain/design/createDesign';
import { createId } from '@/domain/design/createId';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { findRegionAt, findWallNear } from '@/domain/design/layoutQueries';
import { renameRoom, setRoomType } from '@/domain/design/rooms/roomProperties';
import { getRoomRectangle, getRoomRegion } from '@/domain/design/rooms/roomSides';
import { getFootprint, getWallSegment } from '@/domain/design/selectors';
import { addWall } from '@/domain/design/walls/addWall';
import { createExteriorWalls } from '@/domain/design/walls/createWall';
import { rotatePoint, roundPoint, roundToMillimeter } from '@/domain/geometry/point';
import { getPolygonArea } from '@/domain/geometry/polygon';
import { getOffsetAlongSegment, getPointAtOffset } from '@/domain/geometry/segment';

import { getSampleItem } from '../../../scripts/catalog/sampleCatalog';

export const createPolygon = (...vertices) => vertices.map(([x, y]) => ({ x, y }));

export const createBox = (minX, minY, maxX, maxY) =>
  createPolygon([minX, minY], [maxX, minY], [maxX, maxY], [minX, maxY]);

/** Rotates by 30°. */
export const rotateAboutOrigin = (point) => rotatePoint(point, { x: 0, y: 0 }, Math.PI / 6);

export const RECTANGLE = createBox(0, 0, 10, 12);
export const L_SHAPE = createPolygon([0, 0], [6, 0], [6, 5], [10, 5], [10, 12], [0, 12]);
export const ROTATED_RECTANGLE = RECTANGLE.map(rotateAboutOrigin);

/** Each wall is [x1, y1, x2, y2]. */
export function drawWalls(design, walls, floor = 1) {
  return walls.reduce(
    (current, [x1, y1, x2, y2]) => unwrapDesign(addWall(current, floor, { x: x1, y: y1 }, { x: x2, y: y2 })),
    design,
  );
}

/** A house on a plot that runs from -10 to 20 on both axes. */
export function createHouse(walls = [], footprint = RECTANGLE) {
  return drawWalls(
    createBlankDesign('House', { vertices: createBox(-10, -10, 20, 20), areaM2: 900 }, footprint),
    walls,
  );
}

export function addUpperFloor(design, vertices = getFootprint(design, design.floors)) {
  const floor = design.floors + 1;
  const walls = [...design.walls, ...createExteriorWalls(floor, vertices)];
  return { ...design, floors: floor, footprints: [...design.footprints, { floor, vertices }], walls };
}

export const getWallAt = (design, x, y, floor = 1) => findWallNear(getFloorLayout(design, floor), { x, y }, 0.01);

export const getRoomAt = (design, x, y) => findRegionAt(getFloorLayout(design, 1), { x, y }).room;

export function addNamedRoom(design, x, y, type, name = type) {
  const result = setRoomType(design, 1, { x, y }, type);
  return unwrapDesign(renameRoom(unwrapDesign(result), result.createdId, name));
}

export function setFloorFinish(design, x, y, floorFinishId) {
  const { id } = getRoomAt(design, x, y);
  return { ...design, rooms: design.rooms.map((room) => (room.id === id ? { ...room, floorFinishId } : room)) };
}

/** Adds a 0.9 m door or window centred at (x, y). */
export function addOpeningAt(design, x, y, kind = 'door') {
  const wall = getWallAt(design, x, y);
  const offsetM = roundToMillimeter(getOffsetAlongSegment({ x, y }, getWallSegment(wall)) - 0.45);
  const catalogItemId = getSampleItem(kind === 'door' ? 'wooden-door' : 'aluminium-window').id;
  const opening = { id: createId(), wallId: wall.id, kind, offsetM, widthM: 0.9, heightM: 2, catalogItemId };
  return { ...design, openings: [...design.openings, opening] };
}

export function addOutdoorArea(design, floor, kind, polygon) {
  const outdoor = { id: createId(), floor, kind, polygon, areaM2: getPolygonArea(polygon), finishId: null };
  return { ...design, outdoors: [...design.outdoors, outdoor] };
}

export function addPlantAt(design, x, y) {
  const { id: catalogItemId, colors } = getSampleItem('plant');
  const roomId = getRoomAt(design, x, y)?.id ?? null;
  const placement = { id: createId(), roomId, catalogItemId, x, y, rotation: 0, colorCode: colors[0] };
  return { ...design, furniture: [...design.furniture, placement] };
}

export const getRegionAreas = (design, floor = 1) =>
  getFloorLayout(design, floor)
    .regions.map((region) => region.areaM2)
    .sort((a, b) => a - b);

export const getPartitions = (design, floor = 1) =>
  getFloorLayout(design, floor).interiorWalls.map(({ x1, y1, x2, y2 }) => [x1, y1, x2, y2]);

export const getOpeningCenters = (design) =>
  design.openings.map(({ wallId, offsetM, widthM }) =>
    roundPoint(getPointAtOffset(getWallSegment(getById(design.walls, wallId)), offsetM + widthM / 2)),
  );

export function getRectangle(design, roomId) {
  const { layout, region } = getRoomRegion(design, roomId);
  return getRoomRectangle(layout, region);
}
