import type { Design, Outdoor } from '@/types/entities';

import { sumBy } from '../collections';
import { listFloorLayouts, type FloorLayout } from '../design/floorLayout';
import { isRoomRegion, type FloorRegion, type RoomRegion } from '../design/regions/attachRooms';
import { getFootprint } from '../design/selectors';
import { getPolygonArea } from '../geometry/polygon';
import { memoizeByIdentity } from '../memoize';

/** The areas of `roomRegions`, `circulationAreaM2` and `wallAreaM2` sum to `builtAreaM2`. */
export interface FloorAreas {
  readonly floor: number;
  readonly builtAreaM2: number;
  /** Largest first. */
  readonly roomRegions: readonly RoomRegion[];
  readonly circulationRegions: readonly FloorRegion[];
  readonly circulationAreaM2: number;
  readonly wallAreaM2: number;
}

export interface OutdoorArea {
  readonly outdoor: Outdoor;
  readonly areaM2: number;
}

export interface Areas {
  readonly plotAreaM2: number;
  /** The ground floor's footprint. */
  readonly footprintAreaM2: number;
  readonly coverageRatio: number;
  /** Excludes terraces and balconies. */
  readonly builtAreaM2: number;
  readonly floors: readonly FloorAreas[];
  readonly outdoors: readonly OutdoorArea[];
  readonly outdoorAreaM2: number;
}

const calculateFloorAreas = memoizeByIdentity(({ floor, footprint, regions }: FloorLayout): FloorAreas => {
  const builtAreaM2 = getPolygonArea(footprint);
  const circulationRegions = regions.filter((region) => !region.room);
  return {
    floor,
    builtAreaM2,
    roomRegions: regions.filter(isRoomRegion).sort((a, b) => b.areaM2 - a.areaM2),
    circulationRegions,
    circulationAreaM2: sumBy(circulationRegions, (region) => region.areaM2),
    wallAreaM2: builtAreaM2 - sumBy(regions, (region) => region.areaM2),
  };
});

/** Needs no region detection, unlike `calculateAreas`. */
export function calculateBuiltArea(design: Design): number {
  return sumBy(design.footprints, (footprint) => getPolygonArea(footprint.vertices));
}

export const calculateAreas = memoizeByIdentity((design: Design): Areas => {
  const plotAreaM2 = getPolygonArea(design.plot.vertices);
  const footprintAreaM2 = getPolygonArea(getFootprint(design, 1));
  const outdoors = design.outdoors.map((outdoor) => ({ outdoor, areaM2: getPolygonArea(outdoor.polygon) }));
  return {
    plotAreaM2,
    footprintAreaM2,
    coverageRatio: footprintAreaM2 / plotAreaM2,
    builtAreaM2: calculateBuiltArea(design),
    floors: listFloorLayouts(design).map(calculateFloorAreas),
    outdoors,
    outdoorAreaM2: sumBy(outdoors, ({ areaM2 }) => areaM2),
  };
});
