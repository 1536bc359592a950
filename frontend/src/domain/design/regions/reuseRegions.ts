import type { Polygon } from '@/types/entities';

import type { Region } from './region';

/** Regions do not touch, so the first vertex identifies a region among those of one floor. */
function getRegionKey({ polygon }: Region): number {
  const vertex = polygon[0];
  return vertex ? vertex.x * 1e8 + vertex.y : 0;
}

function isSameRing(ring: Polygon, other: Polygon | undefined): boolean {
  return (
    ring.length === other?.length && ring.every(({ x, y }, index) => x === other[index]?.x && y === other[index].y)
  );
}

function isSameRegion(a: Region, b: Region): boolean {
  return (
    a.areaM2 === b.areaM2 &&
    a.holes.length === b.holes.length &&
    isSameRing(a.polygon, b.polygon) &&
    a.holes.every((hole, index) => isSameRing(hole, b.holes[index]))
  );
}

/** Replaces each of `regions` with the equal object from `previousRegions`, where there is one. */
export function reuseRegions(regions: readonly Region[], previousRegions: readonly Region[]): Region[] {
  const previousByKey = new Map<number, Region>();
  previousRegions.forEach((region) => previousByKey.set(getRegionKey(region), region));
  return regions.map((region) => {
    const previous = previousByKey.get(getRegionKey(region));
    return previous && isSameRegion(region, previous) ? previous : region;
  });
}
