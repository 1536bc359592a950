import { createRange } from '@/domain/collections';
import { acceptEdit } from '@/domain/design/commandResult';
import { ROOM_TYPES } from '@/domain/design/constants';
import { getFloorLayout } from '@/domain/design/floorLayout';
import { addOpeningNear } from '@/domain/design/openings/addOpening';
import { deleteOpening, moveOpening } from '@/domain/design/openings/editOpening';
import { addOutdoor, deleteOutdoor, resizeOutdoor } from '@/domain/design/outdoors/outdoorCommands';
import { addFurniture } from '@/domain/design/placements/addPlacement';
import { movePlacement } from '@/domain/design/placements/editPlacement';
import { applyPlotDraft, transformBuilding } from '@/domain/design/plot/plotDraft';
import { createEditDraft } from '@/domain/design/plot/plotEdits';
import { addRoom } from '@/domain/design/rooms/addRoom';
import { closeSideGap } from '@/domain/design/rooms/closeSideGap';
import { deleteRoom } from '@/domain/design/rooms/deleteRoom';
import { moveRoomSide } from '@/domain/design/rooms/moveRoomSide';
import { resizeRoom } from '@/domain/design/rooms/resizeRoom';
import { clearRoomType, setRoomType } from '@/domain/design/rooms/roomProperties';
import { getRoomRegion, getRoomSides } from '@/domain/design/rooms/roomSides';
import { splitRoom } from '@/domain/design/rooms/splitRoom';
import { getFloorNumbers, getWallLength, getWallSegment } from '@/domain/design/selectors';
import { canCopyWallsFromBelow, copyWallsFromBelow } from '@/domain/design/structure/copyWallsFromBelow';
import { setFloorCount } from '@/domain/design/structure/floors';
import { reshapeFootprint } from '@/domain/design/structure/reshapeFootprint';
import { setExteriorWallLength } from '@/domain/design/structure/setExteriorWallLength';
import { setWallHeight } from '@/domain/design/structure/setWallHeight';
import { addWall } from '@/domain/design/walls/addWall';
import { deleteWallSpan } from '@/domain/design/walls/deleteWallSpan';
import { moveWall } from '@/domain/design/walls/moveWall';
import { moveWallEndpoint } from '@/domain/design/walls/moveWallEndpoint';
import { setWallClearance } from '@/domain/design/walls/setWallClearance';
import { setWallLength } from '@/domain/design/walls/setWallLength';
import { getBounds, getBoundsCenter, getBoundsPolygon } from '@/domain/geometry/bounds';
import { getDirection, offsetPoint, rotatePoint, roundPoint } from '@/domain/geometry/point';
import { createReflection, createRotation } from '@/domain/geometry/pose';
import { getPointAtOffset } from '@/domain/geometry/segment';

import { getSampleItem, sampleCatalog } from '../../../scripts/catalog/sampleCatalog';

/** The most ratios that one command reads. */
export const RATIO_COUNT = 8;

/** Turns `ratios`, each from 0 up to 1, into arguments that suit the current state of `design`. */
function createSampler(design, ratios) {
  const remainingRatios = [...ratios];
  const sampleNumber = (min, max, step = 0.01) => min + Math.round((remainingRatios.pop() * (max - min)) / step) * step;
  const sampleItem = (items) => items[Math.floor(remainingRatios.pop() * items.length)];
  const layout = getFloorLayout(design, sampleItem([1, 1, ...getFloorNumbers(design)]));
  const { minX, minY, maxX, maxY } = getBounds(layout.footprint);
  return {
    layout,
    sampleNumber,
    sampleItem,
    samplePoint: () => ({ x: sampleNumber(minX, maxX, 0.05), y: sampleNumber(minY, maxY, 0.05) }),
    samplePointNear: ({ x, y }) => ({ x: x + sampleNumber(-1.5, 1.5, 0.1), y: y + sampleNumber(-1.5, 1.5, 0.1) }),
    sampleOffset: () => sampleNumber(-2, 2, sampleItem([0.1, 0.1, 0.01])),
    sampleWallOffset: (wall) => sampleNumber(0, getWallLength(wall)),
  };
}

/** Builds a command that acts on one of the objects that `listTargets` gives, and returns null when there is none. */
const withTarget = (listTargets) => (runCommand) => (design, sampler) => {
  const target = sampler.sampleItem(listTargets(sampler.layout, design));
  return target === undefined ? null : runCommand(design, target, sampler);
};

const withPartition = withTarget((layout) => layout.interiorWalls);
const withExteriorWall = withTarget((layout) => layout.exteriorWalls);
const withWall = withTarget((layout) => [...layout.exteriorWalls, ...layout.interiorWalls]);
const withCorner = withTarget((layout) => layout.footprint);
const withRoom = withTarget((layout) => layout.rooms);
const withOpening = withTarget((layout) => layout.openings);
const withOutdoor = withTarget((_, design) => design.outdoors);
const withFurniture = withTarget((_, design) => design.furniture);

function replaceCorner(design, { floor, footprint }, corner, replacements) {
  return reshapeFootprint(
    design,
    floor,
    footprint.flatMap((vertex) => (vertex.x === corner.x && vertex.y === corner.y ? replacements : vertex)),
  );
}

const RANDOM_COMMANDS = {
  addWall: (design, { layout, samplePoint, sampleNumber, sampleItem }) => {
    const start = samplePoint();
    const end = offsetPoint(start, getDirection(layout.footprint[0], layout.footprint[1]), sampleNumber(0, 12, 0.1));
    const angleDeg = sampleNumber(0, 360, sampleItem([90, 90, 90, 45, 1]));
    return addWall(design, layout.floor, start, rotatePoint(end, start, (angleDeg * Math.PI) / 180));
  },
  moveWall: withPartition((design, wall, { sampleOffset }) => moveWall(design, wall.id, sampleOffset())),
  moveWallEndpoint: withPartition((design, wall, { sampleItem, samplePointNear }) => {
    const end = sampleItem(['start', 'end']);
    return moveWallEndpoint(design, wall.id, end, samplePointNear(getWallSegment(wall)[end]));
  }),
  setWallLength: withPartition((design, wall, { sampleOffset }) =>
    setWallLength(design, wall.id, getWallLength(wall) + sampleOffset()),
  ),
  setWallClearance: withPartition((design, wall, { sampleItem, sampleNumber }) =>
    setWallClearance(design, wall.id, sampleItem(['left', 'right']), sampleNumber(0.5, 4)),
  ),
  deleteWallSpan: withPartition((design, wall, { sampleWallOffset }) =>
    deleteWallSpan(design, wall.id, getPointAtOffset(getWallSegment(wall), sampleWallOffset(wall))),
  ),

  setRoomType: (design, { layout, samplePoint, sampleItem }) =>
    setRoomType(design, layout.floor, samplePoint(), sampleItem(ROOM_TYPES)),
  addRoom: (design, { layout, samplePoint, sampleNumber }) =>
    addRoom(design, layout.floor, {
      type: 'bedroom',
      widthM: sampleNumber(1.5, 4, 0.05),
      depthM: sampleNumber(1.5, 4, 0.5),
      center: samplePoint(),
    }),
  clearRoomType: withRoom((design, room) => clearRoomType(design, room.id)),
  deleteRoom: withRoom((design, room) => deleteRoom(design, room.id)),
  closeSideGap: withRoom((design, room, { sampleItem }) => {
    const { layout, region } = getRoomRegion(design, room.id);
    const side = sampleItem(getRoomSides(layout, region).filter(({ isMovable }) => isMovable));
    const extension = side && closeSideGap(design, room.id, side);
    return extension ? acceptEdit(extension.design) : null;
  }),
  splitRoom: withRoom((design, room) => splitRoom(design, room.id)),
  moveRoomSide: withRoom((design, room, { sampleItem, sampleOffset }) =>
    moveRoomSide(design, room.id, sampleItem(createRange(room.polygon.length)), sampleOffset()),
  ),
  resizeRoom: withRoom((design, room, { sampleItem, sampleNumber }) =>
    resizeRoom(design, room.id, sampleItem(createRange(room.polygon.length)), sampleNumber(1, 5)),
  ),

  moveExteriorWall: withExteriorWall((design, wall, { sampleOffset }) => moveWall(design, wall.id, sampleOffset())),
  moveCorner: withCorner((design, corner, { layout, samplePointNear }) =>
    replaceCorner(design, layout, corner, [samplePointNear(corner)]),
  ),
  insertCorner: withExteriorWall((design, wall, { layout, sampleItem, samplePointNear, sampleWallOffset }) => {
    const edge = getWallSegment(wall);
    const point = getPointAtOffset(edge, sampleWallOffset(wall));
    return replaceCorner(design, layout, edge.start, [edge.start, sampleItem([point, samplePointNear(point)])]);
  }),
  deleteCorner: withCorner((design, corner, { layout }) => replaceCorner(design, layout, corner, [])),
  replaceOutline: (design, { layout }) =>
    reshapeFootprint(design, layout.floor, [...getBoundsPolygon(getBounds(layout.footprint))].reverse()),
  setExteriorWallLength: (design, { layout, sampleItem, sampleNumber }) =>
    setExteriorWallLength(design, layout.floor, sampleItem(createRange(layout.footprint.length)), sampleNumber(6, 14)),
  setFloorCount: (design, { sampleItem }) => setFloorCount(design, sampleItem([1, 2, 2, 3, 3])),
  copyWallsFromBelow: (design) =>
    canCopyWallsFromBelow(design, design.floors) ? copyWallsFromBelow(design, design.floors) : null,
  setWallHeight: (design, { sampleNumber }) => setWallHeight(design, sampleNumber(2.4, 5, 0.1)),
  transformHouse: (design, { layout, sampleItem }) => {
    const center = roundPoint(getBoundsCenter(getBounds(layout.footprint)));
    const pose = sampleItem([createRotation(center, 90), createReflection(center.x)]);
    return applyPlotDraft(design, transformBuilding(createEditDraft(design), pose));
  },

  addOpening: withWall((design, wall, { sampleItem, sampleWallOffset }) =>
    addOpeningNear(
      design,
      getSampleItem(sampleItem(['wooden-door', 'wooden-door', 'aluminium-window', 'double-entrance'])),
      wall.id,
      sampleWallOffset(wall),
    ),
  ),
  moveOpening: withOpening((design, opening, { sampleOffset }) =>
    moveOpening(design, opening.id, opening.offsetM + sampleOffset()),
  ),
  deleteOpening: withOpening((design, opening) => deleteOpening(design, opening.id)),
  addOutdoor: withExteriorWall((design, wall, { sampleItem, sampleWallOffset }) =>
    addOutdoor(design, sampleItem(['terrace', 'balcony']), wall.id, sampleWallOffset(wall)),
  ),
  resizeOutdoor: withOutdoor((design, outdoor, { sampleNumber }) =>
    resizeOutdoor(design, outdoor.id, { widthM: sampleNumber(1, 6), depthM: sampleNumber(0.5, 3) }),
  ),
  deleteOutdoor: withOutdoor((design, outdoor) => deleteOutdoor(design, outdoor.id)),
  addFurniture: (design, { layout, samplePoint }) =>
    addFurniture(design, sampleCatalog, getSampleItem('plant'), layout.floor, samplePoint()),
  moveFurniture: withFurniture((design, placement, { samplePointNear }) =>
    movePlacement(design, sampleCatalog, placement.id, samplePointNear(placement)),
  ),
};

export const COMMAND_NAMES = Object.keys(RANDOM_COMMANDS);

/** Returns null when `design` has nothing for the command to act on. */
export function runRandomCommand(design, { commandName, ratios }) {
  return RANDOM_COMMANDS[commandName](design, createSampler(design, ratios));
}
