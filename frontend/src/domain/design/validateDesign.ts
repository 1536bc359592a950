import type { Design } from '@/types/entities';

import type { CommandFailure } from './commandResult';
import { DESIGN_LIMITS, MAX_NAME_LENGTH, MIN_ROOM_AREA_M2 } from './constants';
import { type FloorLayout, getFloorLayout } from './floorLayout';
import { validateOutline } from './footprint/validateOutline';
import { findRegionAt } from './layoutQueries';
import { validateOpening } from './openings/validation';
import { validateOutdoor } from './outdoors/validation';
import { getFloorBoundary, getFloorNumbers, getFurnitureFloor } from './selectors';
import { validateWallExtents, validateWalls } from './walls/validateWalls';
import { isPolygonInside } from '../geometry/containment';
import { getEdges, getPolygonArea } from '../geometry/polygon';
import { findPolygonDefect } from '../geometry/polygonValidity';

const AREA_TOLERANCE_M2 = 0.02;

function checkRule(isSatisfied: boolean, violation: string): string[] {
  return isSatisfied ? [] : [violation];
}

function describeFailure(subject: string, failure: CommandFailure | null): string[] {
  return failure ? [`${subject}: ${failure.error.code}`] : [];
}

function isSameArea(aM2: number, bM2: number): boolean {
  return Math.abs(aM2 - bM2) <= AREA_TOLERANCE_M2;
}

function checkReferences(design: Design): string[] {
  const { floors, footprints, walls, rooms, openings, outdoors, stairs, furniture } = design;
  const ids = [...walls, ...rooms, ...openings, ...outdoors, ...stairs, ...furniture].map(({ id }) => id);
  const wallIds = new Set(walls.map(({ id }) => id));
  const footprintFloors = footprints.map(({ floor }) => floor).sort();
  return [
    ...checkRule(new Set(ids).size === ids.length, 'an id is used twice'),
    ...checkRule(
      footprintFloors.join() === getFloorNumbers(design).join(),
      `footprints are on floors ${footprintFloors.join()} of ${floors}`,
    ),
    ...[...walls, ...rooms, ...outdoors, ...furniture].flatMap(({ id, floor = 1 }) =>
      checkRule(floor <= floors, `"${id}" is on floor ${floor} of ${floors}`),
    ),
    ...stairs.flatMap(({ id, floor }) => checkRule(floor < floors, `stair "${id}" has no floor above it`)),
    ...openings.flatMap(({ wallId }) => checkRule(wallIds.has(wallId), `wallId "${wallId}" is not in design.walls`)),
    ...footprints.flatMap(({ floor, vertices }) => {
      const edgeKeys = getEdges(vertices).map(({ start, end }) => [start.x, start.y, end.x, end.y].join());
      const wallKeys = walls
        .filter((wall) => wall.floor === floor && wall.kind === 'exterior')
        .map(({ x1, y1, x2, y2 }) => [x1, y1, x2, y2].join());
      return [
        ...checkRule(
          edgeKeys.sort().join() === wallKeys.sort().join(),
          `the exterior walls of floor ${floor} differ from its footprint`,
        ),
        ...describeFailure(`footprint ${floor}`, validateOutline(vertices)),
      ];
    }),
  ];
}

function checkLimits({ walls, rooms, openings, outdoors, stairs, furniture }: Design): string[] {
  const counts = [
    ['wallCount', walls.length],
    ['roomCount', rooms.length],
    ['openingCount', openings.length],
    ['outdoorCount', outdoors.length],
    ['stairCount', stairs.length],
    ['furnitureCount', furniture.length],
  ] as const;
  return counts.flatMap(([name, count]) =>
    checkRule(count <= DESIGN_LIMITS[name], `${name} ${count} exceeds its limit`),
  );
}

function checkRooms({ rooms, regions }: FloorLayout): string[] {
  const regionByRoom = new Map(regions.map((region) => [region.room, region]));
  return rooms.flatMap((room) => {
    const region = regionByRoom.get(room);
    if (!region) return [`room "${room.id}" outlines no region`];
    return [
      ...checkRule(
        isSameArea(room.areaM2, region.areaM2),
        `room "${room.id}" has areaM2 ${room.areaM2}, expected ${region.areaM2}`,
      ),
      ...checkRule(
        isSameArea(getPolygonArea(room.polygon), getPolygonArea(region.polygon)),
        `room "${room.id}" has a stale polygon`,
      ),
      ...checkRule(room.areaM2 >= MIN_ROOM_AREA_M2, `room "${room.id}": roomTooSmall`),
      ...checkRule(room.name.length <= MAX_NAME_LENGTH, `room "${room.id}": nameTooLong`),
    ];
  });
}

function checkFloor(design: Design, floor: number): string[] {
  const layout = getFloorLayout(design, floor);
  const boundary = getFloorBoundary(design, floor);
  const wallFailure =
    validateWallExtents(layout) ?? validateWalls(layout, new Set(layout.interiorWalls.map(({ id }) => id)));
  return [
    ...checkRule(
      isPolygonInside(layout.footprint, boundary),
      `footprint ${floor} is outside the plot or the floor below`,
    ),
    ...describeFailure(`walls of floor ${floor}`, wallFailure),
    ...layout.openings.flatMap((opening) =>
      describeFailure(`opening "${opening.id}"`, validateOpening(layout, opening, design.wallHeightM)),
    ),
    ...checkRooms(layout),
  ];
}

/**
 * Returns a message for each rule that `design` breaks, apart from the rules that need the catalogue.
 * Commands keep a valid design valid, so this is for tests and for the scripts that build model designs.
 */
export function validateDesign(design: Design): string[] {
  const referenceViolations = checkReferences(design);
  if (referenceViolations.length > 0) return referenceViolations;

  const { plot } = design;
  return [
    ...checkLimits(design),
    ...checkRule(!findPolygonDefect(plot.vertices), 'plot.vertices is not a simple polygon'),
    ...checkRule(isSameArea(plot.areaM2, getPolygonArea(plot.vertices)), 'plot.areaM2 is stale'),
    ...getFloorNumbers(design).flatMap((floor) => checkFloor(design, floor)),
    ...design.outdoors.flatMap((outdoor) => [
      ...describeFailure(`outdoor "${outdoor.id}"`, validateOutdoor(design, outdoor)),
      ...checkRule(
        isSameArea(outdoor.areaM2, getPolygonArea(outdoor.polygon)),
        `outdoor "${outdoor.id}" has a stale areaM2`,
      ),
    ]),
    ...design.furniture.flatMap((placement) => {
      const layout = getFloorLayout(design, getFurnitureFloor(design, placement));
      const expectedRoomId = findRegionAt(layout, placement)?.room?.id ?? null;
      return checkRule(
        placement.roomId === expectedRoomId,
        `furniture "${placement.id}" has roomId ${placement.roomId}, expected ${expectedRoomId}`,
      );
    }),
  ];
}
