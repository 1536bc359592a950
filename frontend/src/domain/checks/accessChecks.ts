import type { Catalog, Design, Opening, Polygon, Room } from '@/types/entities';

import { getPlacementFocus, getRoomFocus, type Finding } from './finding';
import { findReachableRooms } from './reachableRooms';
import { findCatalogItem } from '../catalog/lookup';
import { listFloorLayouts, type FloorLayout } from '../design/floorLayout';
import { findRegionAt } from '../design/layoutQueries';
import { getDoorLeaves, getOpeningSegment } from '../design/openings/openingGeometry';
import { getFloorPlacements, getFloorStairs, getPlacementBounds } from '../design/placements/placementQueries';
import { areLandingsClear, LANDING_SIZE_M } from '../design/placements/stairLandings';
import { getFloorNumbers } from '../design/selectors';
import { getBounds, getBoundsPolygon } from '../geometry/bounds';
import { doPolygonsOverlap } from '../geometry/containment';
import { getSegmentOutline } from '../geometry/segment';
import { createSpatialIndex } from '../geometry/spatialIndex';

/** The floor that stays free on each side of a doorway, from its wall's centre line. */
const DOORWAY_CLEARANCE_M = 0.45;

const hasEntrance = (design: Design) => design.openings.some(({ kind }) => kind === 'mainEntrance');
const isFamilyRoom = ({ type }: Room) => type === 'bedroom' || type === 'living' || type === 'kitchen';

function listFloorsWithoutStair(design: Design): number[] {
  return getFloorNumbers(design).filter((floor) => floor > 1 && getFloorStairs(design, floor - 1).length === 0);
}

export function checkEntrance(design: Design): Finding[] {
  return hasEntrance(design) ? [] : [{ code: 'noEntrance', focus: { floor: 1, mode: 'openings', selection: null } }];
}

export function checkStairs(design: Design): Finding[] {
  return listFloorsWithoutStair(design).map((floor) => ({
    code: 'noStair',
    focus: { floor: floor - 1, mode: 'structure', selection: null },
  }));
}

/** Omits the rooms that a missing entrance or stair cuts off, since that has its own finding. */
export function checkReachability(design: Design): Finding[] {
  if (!hasEntrance(design)) return [];
  const firstCutOffFloor = Math.min(...listFloorsWithoutStair(design));
  const reachableRooms = findReachableRooms(design);
  return design.rooms
    .filter((room) => room.floor < firstCutOffFloor && !reachableRooms.has(room))
    .map((room) => ({ code: 'unreachableRoom', room, focus: getRoomFocus(room, 'openings') }));
}

export function checkMajlisAccess(design: Design): Finding[] {
  const reachableRooms = findReachableRooms(design);
  const guestRooms = findReachableRooms(design, (room) => !isFamilyRoom(room));
  return design.rooms
    .filter((room) => room.type === 'majlis' && reachableRooms.has(room) && !guestRooms.has(room))
    .map((room) => ({ code: 'majlisBehindFamilyRooms', room, focus: getRoomFocus(room, 'openings') }));
}

function listDoorZones(layout: FloorLayout, door: Opening, catalog: Catalog): Polygon[] {
  const leaves = getDoorLeaves(layout, door, findCatalogItem(catalog, door.catalogItemId));
  return [
    getSegmentOutline(getOpeningSegment(layout, door), 2 * DOORWAY_CLEARANCE_M),
    ...leaves.map(({ swingArea }) => swingArea),
  ];
}

export function checkBlockedDoors(design: Design, catalog: Catalog): Finding[] {
  return listFloorLayouts(design).flatMap((layout) => {
    const zones = layout.openings.flatMap((opening) =>
      opening.kind === 'window' ? [] : listDoorZones(layout, opening, catalog),
    );
    const zoneIndex = createSpatialIndex(zones, getBounds);
    return getFloorPlacements(design, layout.floor).flatMap((placement): Finding[] => {
      const item = findCatalogItem(catalog, placement.catalogItemId);
      const bounds = getPlacementBounds(placement, item);
      if (!zoneIndex.findInBounds(bounds).some((zone) => doPolygonsOverlap(zone, getBoundsPolygon(bounds)))) return [];
      const focus = getPlacementFocus(placement, layout.floor);
      return [{ code: 'blockedDoor', item, room: findRegionAt(layout, placement)?.room, focus }];
    });
  });
}

export function checkBlockedStairs(design: Design, catalog: Catalog): Finding[] {
  return design.stairs
    .filter((stair) => !areLandingsClear(design, catalog, stair))
    .map((stair) => ({
      code: 'blockedStair',
      advised: LANDING_SIZE_M,
      focus: getPlacementFocus(stair, stair.floor),
    }));
}
