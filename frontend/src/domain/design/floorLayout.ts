import type { Design, Footprint, Polygon, Room, Wall } from '@/types/entities';

import { getById, reuseArray } from '../collections';
import { memoizeByIdentity } from '../memoize';
import { attachRooms, type FloorRegion } from './regions/attachRooms';
import { traceRegions } from './regions/detectRegions';
import { reuseRegions } from './regions/reuseRegions';
import { getFloorFootprint, getFloorNumbers } from './selectors';
import { type FloorWalls, getWallGraph } from './walls/floorWalls';

/** One floor of a design, with the regions that its walls enclose. */
export interface FloorLayout extends FloorWalls {
  readonly rooms: readonly Room[];
  readonly regions: readonly FloorRegion[];
}

interface CacheEntry extends Pick<Design, 'walls' | 'rooms' | 'openings'> {
  readonly layout: FloorLayout;
}

/** Enough for the committed design and the previews of a drag, while the undo history retains no layouts. */
const CACHE_ENTRY_COUNT = 6;

/** The most recently used entry comes first. */
const getCacheEntries = memoizeByIdentity<Footprint, CacheEntry[]>(() => []);

function haveSameGeometry(walls: readonly Wall[], otherWalls: readonly Wall[]): boolean {
  return (
    walls.length === otherWalls.length &&
    walls.every(({ x1, y1, x2, y2 }, index) => {
      const other = otherWalls[index];
      return x1 === other?.x1 && y1 === other.y1 && x2 === other.x2 && y2 === other.y2;
    })
  );
}

function sortByEdge(exteriorWalls: readonly Wall[], footprint: Polygon): Wall[] {
  return footprint.map(({ x, y }) => {
    const wall = exteriorWalls.find(({ x1, y1 }) => x1 === x && y1 === y);
    if (!wall) throw new RangeError(`No exterior wall starts at footprint vertex (${x}, ${y})`);
    return wall;
  });
}

function buildLayout(
  design: Design,
  { floor, vertices: footprint }: Footprint,
  entries: readonly CacheEntry[],
): FloorLayout {
  const walls = design.walls.filter((wall) => wall.floor === floor);
  const partitions = walls.filter((wall) => wall.kind === 'interior');
  const congruent = entries.find(({ layout }) => haveSameGeometry(partitions, layout.interiorWalls))?.layout;
  const previous = congruent ?? entries[0]?.layout;

  const wallIds = new Set(walls.map((wall) => wall.id));
  const exteriorWalls = reuseArray(
    sortByEdge(
      walls.filter((wall) => wall.kind === 'exterior'),
      footprint,
    ),
    previous?.exteriorWalls,
  );
  const interiorWalls = reuseArray(partitions, previous?.interiorWalls);
  const openings = reuseArray(
    design.openings.filter((opening) => wallIds.has(opening.wallId)),
    previous?.openings,
  );
  const rooms = reuseArray(
    design.rooms.filter((room) => room.floor === floor),
    previous?.rooms,
  );
  const parts = { floor, footprint, exteriorWalls, interiorWalls, openings, rooms };

  if (!congruent) {
    const regions = reuseRegions(traceRegions(getWallGraph(parts)), previous?.regions ?? []);
    return { ...parts, regions: attachRooms(regions, rooms) };
  }
  if (rooms !== congruent.rooms) return { ...parts, regions: attachRooms(congruent.regions, rooms) };
  const isUnchanged =
    exteriorWalls === congruent.exteriorWalls &&
    interiorWalls === congruent.interiorWalls &&
    openings === congruent.openings;
  return isUnchanged ? congruent : { ...parts, regions: congruent.regions };
}

/** Stores the layout that a command built along with `design`, so that its regions are not detected again. */
export function cacheFloorLayout(design: Design, layout: FloorLayout): void {
  const entries = getCacheEntries(getFloorFootprint(design, layout.floor));
  entries.unshift({ walls: design.walls, rooms: design.rooms, openings: design.openings, layout });
  entries.splice(CACHE_ENTRY_COUNT);
}

/** Memoized. The layout, each of its arrays and each region keep their identity while they are unchanged. */
export function getFloorLayout(design: Design, floor: number): FloorLayout {
  const footprint = getFloorFootprint(design, floor);
  const entries = getCacheEntries(footprint);
  const index = entries.findIndex(
    ({ walls, rooms, openings }) => walls === design.walls && rooms === design.rooms && openings === design.openings,
  );
  const layout = entries[index]?.layout ?? buildLayout(design, footprint, entries);
  if (index > 0) entries.splice(index, 1);
  if (index !== 0) cacheFloorLayout(design, layout);
  return layout;
}

export function listFloorLayouts(design: Design): FloorLayout[] {
  return getFloorNumbers(design).map((floor) => getFloorLayout(design, floor));
}

/** The layout of the floor that the wall is on. */
export function getWallLayout(design: Design, wallId: string): FloorLayout {
  return getFloorLayout(design, getById(design.walls, wallId).floor);
}
