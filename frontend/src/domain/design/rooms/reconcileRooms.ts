import type { Room } from '@/types/entities';

import { findMaxBy } from '../../collections';
import { forEachNearbyPair } from '../../geometry/nearbyPairs';
import { getOverlapArea } from '../../geometry/overlapArea';
import { MIN_ROOM_AREA_M2 } from '../constants';
import { createId } from '../createId';
import type { FloorRegion } from '../regions/attachRooms';
import { getRegionRings, getRingBounds, type Region } from '../regions/region';

interface Overlap {
  readonly before: FloorRegion;
  readonly after: Region;
  readonly areaM2: number;
  /** The shared area in percent of the smaller region. It is 100 for a region that only grew or only shrank. */
  readonly coveragePercent: number;
}

/** The same floor before and after an edit: several regions before are a merge, and several after are a split. */
interface Match {
  readonly before: FloorRegion[];
  readonly after: Region[];
}

const MIN_OVERLAP_AREA_M2 = 1e-4;

function findOverlaps(regionsBefore: readonly FloorRegion[], regionsAfter: readonly Region[]): Overlap[] {
  const entries = [
    ...regionsBefore.map((before) => ({ before, after: null, bounds: getRingBounds(before.polygon) })),
    ...regionsAfter.map((after) => ({ before: null, after, bounds: getRingBounds(after.polygon) })),
  ];
  const overlaps: Overlap[] = [];
  forEachNearbyPair(entries, 0, (a, b) => {
    const before = a.before ?? b.before;
    const after = a.after ?? b.after;
    if (!before || !after) return;
    const areaM2 = getOverlapArea(getRegionRings(before), getRegionRings(after));
    const coveragePercent = Math.round((100 * areaM2) / Math.min(before.areaM2, after.areaM2));
    if (areaM2 >= MIN_OVERLAP_AREA_M2) overlaps.push({ before, after, areaM2, coveragePercent });
  });
  return overlaps;
}

/**
 * Pairs regions by coverage, not by shared area: after a long move, most of a room's former floor can belong to its
 * neighbour. Each region that is left over then joins the pair with which it shares the most area.
 */
function matchRegions(overlaps: Overlap[]): Match[] {
  const matchByRegion = new Map<Region, Match>();
  for (const { before, after } of overlaps.sort(
    (a, b) => b.coveragePercent - a.coveragePercent || b.areaM2 - a.areaM2,
  )) {
    if (matchByRegion.has(before) || matchByRegion.has(after)) continue;
    const match = { before: [before], after: [after] };
    matchByRegion.set(before, match).set(after, match);
  }
  for (const { before, after } of overlaps.sort((a, b) => b.areaM2 - a.areaM2)) {
    const matchBefore = matchByRegion.get(before);
    const matchAfter = matchByRegion.get(after);
    if (matchBefore && !matchAfter) {
      matchBefore.after.push(after);
      matchByRegion.set(after, matchBefore);
    } else if (matchAfter && !matchBefore) {
      matchAfter.before.push(before);
      matchByRegion.set(before, matchAfter);
    }
  }
  return [...new Set(matchByRegion.values())];
}

/**
 * Returns the room of each of `regionsAfter` that has one. The largest room of a merge survives. The largest part
 * of a split keeps the id and name, and each other part that is large enough gets the same type and finishes.
 */
export function reconcileRooms(
  regionsBefore: readonly FloorRegion[],
  regionsAfter: readonly Region[],
): Map<Region, Room> {
  const roomByRegion = new Map<Region, Room>();
  for (const { before, after } of matchRegions(findOverlaps(regionsBefore, regionsAfter))) {
    const room = findMaxBy(before, (region) => (region.room ? region.areaM2 : 0))?.room;
    if (!room) continue;
    const largestRegion = findMaxBy(after, (region) => region.areaM2);
    for (const region of after) {
      const { polygon, areaM2 } = region;
      if (region === largestRegion) roomByRegion.set(region, { ...room, polygon, areaM2 });
      else if (areaM2 >= MIN_ROOM_AREA_M2)
        roomByRegion.set(region, { ...room, id: createId(), name: '', polygon, areaM2 });
    }
  }
  return roomByRegion;
}
