import type { Design, Footprint, Opening, Polygon, Room, Wall } from '@/types/entities';

import { groupBy } from '../collections';
import { memoizeByIdentity } from '../memoize';
import { attachRooms, type FloorRegion } from './regions/attachRooms';
import { detectRegions } from './regions/detectRegions';
import { reuseRegions } from './regions/reuseRegions';

export type { FloorRegion };

/** One floor of a design, with the regions that its walls enclose. */
export interface FloorLayout {
  readonly floor: number;
  readonly footprint: Polygon;
  /** Wall `index` lies on footprint edge `index`. */
  readonly exteriorWalls: readonly Wall[];
  readonly interiorWalls: readonly Wall[];
  readonly openings: readonly Opening[];
  readonly rooms: readonly Room[];
  readonly regions: readonly FloorRegion[];
}

const getWallsByFloor = memoizeByIdentity((walls: Design['walls']) => groupBy(walls, (wall) => wall.floor));
const getDesignLayouts = memoizeByIdentity<Design, FloorLayout[]>(() => []);

// The sources of structural sharing: the latest layout built from the same walls, else from the same footprint.
const getLatestLayouts = memoizeByIdentity<Design['walls'], FloorLayout[]>(() => []);
const latestLayoutByFootprint = new WeakMap<Footprint, FloorLayout>();

function reuseArray<T>(items: readonly T[], previousItems: readonly T[] | undefined): readonly T[] {
  const isUnchanged =
    previousItems?.length === items.length && items.every((item, index) => item === previousItems[index]);
  return isUnchanged ? previousItems : items;
}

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

function buildLayout(design: Design, { floor, vertices: footprint }: Footprint, previous?: FloorLayout): FloorLayout {
  const walls = getWallsByFloor(design.walls).get(floor) ?? [];
  const wallIds = new Set(walls.map((wall) => wall.id));
  const exteriorWalls = reuseArray(
    sortByEdge(
      walls.filter((wall) => wall.kind === 'exterior'),
      footprint,
    ),
    previous?.exteriorWalls,
  );
  const interiorWalls = reuseArray(
    walls.filter((wall) => wall.kind === 'interior'),
    previous?.interiorWalls,
  );
  const openings = reuseArray(
    design.openings.filter((opening) => wallIds.has(opening.wallId)),
    previous?.openings,
  );
  const rooms = reuseArray(
    design.rooms.filter((room) => room.floor === floor),
    previous?.rooms,
  );
  const parts = { floor, footprint, exteriorWalls, interiorWalls, openings, rooms };

  if (previous?.footprint !== footprint || !haveSameGeometry(interiorWalls, previous.interiorWalls)) {
    const regions = reuseRegions(detectRegions(footprint, interiorWalls), previous?.regions ?? []);
    return { ...parts, regions: attachRooms(regions, rooms) };
  }
  if (rooms !== previous.rooms) return { ...parts, regions: attachRooms(previous.regions, rooms) };
  const isUnchanged =
    exteriorWalls === previous.exteriorWalls &&
    interiorWalls === previous.interiorWalls &&
    openings === previous.openings;
  return isUnchanged ? previous : { ...parts, regions: previous.regions };
}

/** Memoized. The layout, each of its arrays and each region keep their identity while they are unchanged. */
export function getFloorLayout(design: Design, floor: number): FloorLayout {
  const layouts = getDesignLayouts(design);
  const cachedLayout = layouts[floor];
  if (cachedLayout) return cachedLayout;

  const footprint = design.footprints.find((candidate) => candidate.floor === floor);
  if (!footprint) throw new RangeError(`floor ${floor} is not in design.footprints`);
  const latestLayouts = getLatestLayouts(design.walls);
  const layout = buildLayout(design, footprint, latestLayouts[floor] ?? latestLayoutByFootprint.get(footprint));
  layouts[floor] = layout;
  latestLayouts[floor] = layout;
  latestLayoutByFootprint.set(footprint, layout);
  return layout;
}
