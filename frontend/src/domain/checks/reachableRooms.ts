import type { Design, Opening, Outdoor, Room } from '@/types/entities';

import { groupBy } from '../collections';
import { EXTERIOR_WALL_THICKNESS_M } from '../design/constants';
import { getFloorLayout, listFloorLayouts, type FloorLayout } from '../design/floorLayout';
import { findRegionAt, getOpeningRegions } from '../design/layoutQueries';
import { getInteriorSide, getOpeningSegment, getSideNormal } from '../design/openings/openingGeometry';
import type { FloorRegion } from '../design/regions/attachRooms';
import { findOutdoorAt } from '../design/selectors';
import { offsetPoint } from '../geometry/point';
import { getSegmentMidpoint } from '../geometry/segment';

type Space = FloorRegion | Outdoor;
type Passage = readonly [Space | null, Space | null];

function findOutdoorBehind(design: Design, layout: FloorLayout, door: Opening): Outdoor | null {
  const segment = getOpeningSegment(layout, door);
  const point = offsetPoint(
    getSegmentMidpoint(segment),
    getSideNormal(segment, getInteriorSide(layout)),
    -EXTERIOR_WALL_THICKNESS_M,
  );
  return findOutdoorAt(design, layout.floor, point) ?? null;
}

function listPassages(design: Design): Passage[] {
  const doorPassages = listFloorLayouts(design).flatMap((layout) =>
    layout.openings
      .filter(({ kind }) => kind !== 'window')
      .map((door): Passage => {
        const { left, right } = getOpeningRegions(layout, door);
        return left && right ? [left, right] : [left ?? right, findOutdoorBehind(design, layout, door)];
      }),
  );
  const stairPassages = design.stairs.map((stair): Passage => [
    findRegionAt(getFloorLayout(design, stair.floor), stair),
    findRegionAt(getFloorLayout(design, stair.floor + 1), stair),
  ]);
  return [...doorPassages, ...stairPassages];
}

/** The rooms that a person reaches from a main entrance through doors and stairs, crossing only passable rooms. */
export function findReachableRooms(design: Design, isPassable: (room: Room) => boolean = () => true): Set<Room> {
  const links = listPassages(design).flatMap(([a, b]) =>
    a && b
      ? [
          { from: a, to: b },
          { from: b, to: a },
        ]
      : [],
  );
  const linksBySpace = groupBy(links, ({ from }) => from);
  const groundLayout = getFloorLayout(design, 1);
  const reachedSpaces = new Set<Space>(
    groundLayout.openings
      .filter(({ kind }) => kind === 'mainEntrance')
      .flatMap((entrance) =>
        Object.values(getOpeningRegions(groundLayout, entrance)).flatMap((region) => region ?? []),
      ),
  );

  const rooms = new Set<Room>();
  // A Set's iterator also visits the members that are added during the loop.
  for (const space of reachedSpaces) {
    const room = 'room' in space ? space.room : null;
    if (room) rooms.add(room);
    if (!room || isPassable(room)) linksBySpace.get(space)?.forEach(({ to }) => reachedSpaces.add(to));
  }
  return rooms;
}
