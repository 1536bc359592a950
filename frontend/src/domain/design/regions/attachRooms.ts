import type { Point, Polygon, Room } from '@/types/entities';

import { getRingBounds, isPointInRegion, type Region } from './region';
import { createRange, findMaxBy } from '../../collections';
import { getMidpoint, offsetPoint } from '../../geometry/point';
import { getEdge, getInwardNormal } from '../../geometry/polygon';
import { getSegmentLength } from '../../geometry/segment';
import { createSpatialIndex } from '../../geometry/spatialIndex';
import { memoizeByIdentity } from '../../memoize';

/** `room` is null for circulation. */
export type FloorRegion = Region & { readonly room: Room | null };

export type RoomRegion = FloorRegion & { readonly room: Room };

const PROBE_INSET_M = 0.005;

/** A point just inside the longest edge, which a nested room cannot cover as it can the centre. */
const getProbePoint = memoizeByIdentity((polygon: Polygon): Point => {
  const edgeIndex = findMaxBy(createRange(polygon.length), (index) => getSegmentLength(getEdge(polygon, index))) ?? 0;
  const { start, end } = getEdge(polygon, edgeIndex);
  return offsetPoint(getMidpoint(start, end), getInwardNormal(polygon, edgeIndex), PROBE_INSET_M);
});

export function isRoomRegion(region: FloorRegion): region is RoomRegion {
  return region.room !== null;
}

export function isFloorRegion(region: Region): region is FloorRegion {
  return 'room' in region;
}

/** Pairs each region with the room whose polygon outlines it. A region that already has that room is returned as is. */
export function attachRooms(regions: readonly Region[], rooms: readonly Room[]): FloorRegion[] {
  const unpairedRooms = new Set(rooms);
  const roomByRegion = new Map<Region, Room>();
  const unpairedRegions: Region[] = [];
  for (const region of regions) {
    if (isFloorRegion(region) && region.room && unpairedRooms.delete(region.room))
      roomByRegion.set(region, region.room);
    else unpairedRegions.push(region);
  }

  const index = createSpatialIndex(unpairedRegions, (region) => getRingBounds(region.polygon));
  for (const room of unpairedRooms) {
    const probe = getProbePoint(room.polygon);
    const region = index.findAtPoint(probe).find((candidate) => isPointInRegion(probe, candidate));
    if (region) roomByRegion.set(region, room);
  }

  return regions.map((region) => {
    const room = roomByRegion.get(region) ?? null;
    return isFloorRegion(region) && region.room === room ? region : { ...region, room };
  });
}
