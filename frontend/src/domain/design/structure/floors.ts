import type { Design } from '@/types/entities';

import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { DESIGN_LIMITS, MAX_FLOOR_COUNT } from '../constants';
import { createId } from '../createId';
import { getFootprint, getFurnitureFloor } from '../selectors';

/** The new floor has the outline and facade finishes of the floor below. */
function addTopFloor(design: Design): Design {
  const floor = design.floors + 1;
  const exteriorWalls = design.walls
    .filter((wall) => wall.floor === design.floors && wall.kind === 'exterior')
    .map((wall) => ({ ...wall, id: createId(), floor }));
  return {
    ...design,
    floors: floor,
    footprints: [...design.footprints, { floor, vertices: getFootprint(design, design.floors) }],
    walls: [...design.walls, ...exteriorWalls],
  };
}

/** The stairs that rise to a removed floor go with it. */
function removeFloorsAbove(design: Design, topFloor: number): Design {
  const isKept = ({ floor }: { readonly floor: number }) => floor <= topFloor;
  const walls = design.walls.filter(isKept);
  const wallIds = new Set(walls.map((wall) => wall.id));
  return {
    ...design,
    floors: topFloor,
    footprints: design.footprints.filter(isKept),
    walls,
    rooms: design.rooms.filter(isKept),
    openings: design.openings.filter((opening) => wallIds.has(opening.wallId)),
    outdoors: design.outdoors.filter(isKept),
    stairs: design.stairs.filter((stair) => stair.floor < topFloor),
    furniture: design.furniture.filter((placement) => getFurnitureFloor(design, placement) <= topFloor),
  };
}

export function setFloorCount(design: Design, floorCount: number): CommandResult {
  if (!Number.isInteger(floorCount) || floorCount < 1 || floorCount > MAX_FLOOR_COUNT) {
    throw new RangeError(`floorCount ${floorCount} is not an integer from 1 to ${MAX_FLOOR_COUNT}`);
  }
  if (floorCount < design.floors) return acceptEdit(removeFloorsAbove(design, floorCount));
  let tallerDesign = design;
  while (tallerDesign.floors < floorCount) tallerDesign = addTopFloor(tallerDesign);
  return tallerDesign.walls.length > DESIGN_LIMITS.wallCount
    ? rejectEdit('designTooComplex')
    : acceptEdit(tallerDesign);
}

/** True when removing the floors above `topFloor`, and adding them again, would not restore the design. */
export function hasContentAbove(design: Design, topFloor: number): boolean {
  const result = setFloorCount(removeFloorsAbove(design, topFloor), design.floors);
  const summarizeContent = ({ footprints, walls, rooms, openings, outdoors, stairs, furniture }: Design) =>
    JSON.stringify([
      footprints.map(({ vertices }) => vertices),
      walls.map((wall) => wall.finishExteriorId).sort(),
      [rooms, openings, outdoors, stairs, furniture].map((items) => items.length),
    ]);
  return !result.ok || summarizeContent(result.design) !== summarizeContent(design);
}
