import type { Design, Outdoor, Wall } from '@/types/entities';

import type {
  FacadeSurface,
  MeasuredFoundation,
  MeasuredMasonry,
  MeasuredPiece,
  MeasuredSlab,
  MeasuredSurface,
  OutdoorSurface,
  RegionSurface,
} from './measurements';
import { sumBy } from '../collections';
import { listFloorLayouts, type FloorLayout } from '../design/floorLayout';
import { getOpeningRegions } from '../design/layoutQueries';
import type { FloorRegion } from '../design/regions/attachRooms';
import { getWallLength } from '../design/selectors';
import { getPolygonArea } from '../geometry/polygon';
import { memoizeByIdentity, memoizeRecent } from '../memoize';

export interface FloorMeasurements {
  readonly concrete: readonly (MeasuredSlab | MeasuredFoundation)[];
  readonly exteriorMasonry: readonly MeasuredMasonry[];
  readonly interiorMasonry: readonly MeasuredMasonry[];
  readonly surfaces: readonly MeasuredSurface[];
  readonly openings: readonly MeasuredPiece[];
}

function measureHorizontalArea(floor: number, areaM2: number) {
  return { floor, lengthM: null, grossAreaM2: areaM2, deductionM2: 0, netAreaM2: areaM2 };
}

function measureVerticalArea(floor: number, lengthM: number, heightM: number, openingAreaM2 = 0) {
  const grossAreaM2 = lengthM * heightM;
  const deductionM2 = Math.min(openingAreaM2, grossAreaM2);
  return { floor, lengthM, grossAreaM2, deductionM2, netAreaM2: grossAreaM2 - deductionM2 };
}

/** Sums the area of openings for each wall id, and for the region on each side of the wall. */
function sumOpeningAreas(layout: FloorLayout): Map<string | FloorRegion, number> {
  const areasM2 = new Map<string | FloorRegion, number>();
  for (const opening of layout.openings) {
    const { left, right } = getOpeningRegions(layout, opening);
    for (const key of [opening.wallId, left, right]) {
      if (key) areasM2.set(key, (areasM2.get(key) ?? 0) + opening.widthM * opening.heightM);
    }
  }
  return areasM2;
}

export const measureFloor = memoizeRecent((layout: FloorLayout, wallHeightM: number): FloorMeasurements => {
  const { floor, exteriorWalls } = layout;
  const openingAreasM2 = sumOpeningAreas(layout);

  const measureWall = (wall: Wall): MeasuredMasonry => ({
    kind: 'masonry',
    wall,
    ...measureVerticalArea(floor, getWallLength(wall), wallHeightM, openingAreasM2.get(wall.id)),
  });

  const measureFacade = (masonry: MeasuredMasonry): FacadeSurface => ({
    ...masonry,
    kind: 'facade',
    ownerId: masonry.wall.id,
    finishId: masonry.wall.finishExteriorId,
  });

  const measureRegion = (region: FloorRegion): RegionSurface[] => {
    const { room } = region;
    const ownerId = room?.id ?? null;
    const planArea = measureHorizontalArea(floor, region.areaM2);
    const wallArea = measureVerticalArea(floor, region.perimeterM, wallHeightM, openingAreasM2.get(region));
    return [
      { kind: 'floor', region, ownerId, finishId: room?.floorFinishId ?? null, ...planArea },
      { kind: 'wall', region, ownerId, finishId: room?.wallFinishId ?? null, ...wallArea },
      { kind: 'ceiling', region, ownerId, finishId: room?.ceilingFinishId ?? null, ...planArea },
    ];
  };

  const slab: MeasuredSlab = { kind: 'slab', ...measureHorizontalArea(floor, getPolygonArea(layout.footprint)) };
  const foundation: MeasuredFoundation = { kind: 'foundation', floor, lengthM: sumBy(exteriorWalls, getWallLength) };
  const exteriorMasonry = exteriorWalls.map(measureWall);
  return {
    concrete: floor === 1 ? [foundation, slab] : [slab],
    exteriorMasonry,
    interiorMasonry: layout.interiorWalls.map(measureWall),
    surfaces: [...exteriorMasonry.map(measureFacade), ...layout.regions.flatMap(measureRegion)],
    openings: layout.openings.map((piece) => ({ kind: 'opening', floor, piece })),
  };
});

export const measureOutdoors = memoizeByIdentity((outdoors: readonly Outdoor[]) =>
  outdoors.map((outdoor): OutdoorSurface => ({
    kind: 'outdoor',
    outdoor,
    ownerId: outdoor.id,
    finishId: outdoor.finishId,
    ...measureHorizontalArea(outdoor.floor, getPolygonArea(outdoor.polygon)),
  })),
);

/** Every surface that takes a finish, whether it has one or not, including those of circulation. */
export const listSurfaces = memoizeByIdentity((design: Design): readonly MeasuredSurface[] => [
  ...listFloorLayouts(design).flatMap((layout) => measureFloor(layout, design.wallHeightM).surfaces),
  ...measureOutdoors(design.outdoors),
]);
