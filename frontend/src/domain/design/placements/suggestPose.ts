import type { Catalog, CatalogItem, Design, Point } from '@/types/entities';

import { listFreePoses } from './freePoses';
import {
  BACK_DIRECTIONS,
  getPlacementBounds,
  getPlacementFloor,
  isFurniture,
  type Placement,
} from './placementQueries';
import { getPlacementSpace, type PlacementSpace } from './placementSpace';
import { areLandingsClear, listStairLandings } from './stairLandings';
import { getItemSize } from '../../catalog/itemSize';
import { findCatalogItem } from '../../catalog/lookup';
import { findMinBy, removeById } from '../../collections';
import { doesSegmentCrossBounds } from '../../geometry/axisRange';
import { type Bounds, getBounds, getBoundsCenter } from '../../geometry/bounds';
import { getDistance, getRightNormal, offsetPoint, roundToMillimeter } from '../../geometry/point';
import { ROTATIONS, type Pose } from '../../geometry/pose';
import { offsetSegment } from '../../geometry/segment';
import { type FloorLayout, getFloorLayout } from '../floorLayout';
import { getOpeningRegions } from '../layoutQueries';
import { getOpeningSegment, getSillHeight } from '../openings/openingGeometry';
import { getRingBounds, type Region } from '../regions/region';

/** Items of these subtypes stand in the middle of a room. Every other item has its back to a wall. */
const FREESTANDING_SUBTYPES = ['coffeeTable', 'diningSet', 'kitchenIsland', 'pouf'];
/** Items of these subtypes take the middle of their wall. Every other item fills the room from a corner. */
const CENTERED_SUBTYPES = [...FREESTANDING_SUBTYPES, 'sofa', 'majlisSeating', 'bed', 'tvUnit', 'console', 'stair'];
const OPENING_CLEARANCE_M = 1;
const WALL_PROBE_DISTANCE_M = 0.01;

/** The floor in front of each door of `region`, and of each window that an item of `heightM` would cover. */
function listOpeningClearances(layout: FloorLayout, region: Region, heightM: number): Bounds[] {
  return layout.openings.flatMap((opening) => {
    const { left, right } = getOpeningRegions(layout, opening);
    if ((left !== region && right !== region) || getSillHeight(opening) >= heightM) return [];
    const segment = getOpeningSegment(layout, opening);
    const front = offsetSegment(segment, right === region ? OPENING_CLEARANCE_M : -OPENING_CLEARANCE_M);
    return getBounds([segment.start, segment.end, front.start, front.end]);
  });
}

function isBackAgainstWall({ wallFaces }: PlacementSpace, item: CatalogItem | undefined, pose: Pose): boolean {
  const probePose = { ...pose, ...offsetPoint(pose, BACK_DIRECTIONS[pose.rotation], WALL_PROBE_DISTANCE_M) };
  const probeBounds = getPlacementBounds(probePose, item);
  return wallFaces.some((face) => doesSegmentCrossBounds(face, probeBounds));
}

/** True when the middle of the item's left or right side touches a wall. */
function isBesideWall(space: PlacementSpace, item: CatalogItem | undefined, pose: Pose): boolean {
  const reachM = getItemSize(item).widthM / 2 + WALL_PROBE_DISTANCE_M;
  const sideDirection = getRightNormal(BACK_DIRECTIONS[pose.rotation]);
  return [reachM, -reachM].some((offsetM) => !space.containsPoint(offsetPoint(pose, sideDirection, offsetM)));
}

/** Applies each of `preferences` in turn, unless no pose would be left. */
function findBestPose(
  space: PlacementSpace,
  item: CatalogItem | undefined,
  target: Point,
  preferences: readonly ((pose: Pose) => boolean)[],
): Pose | undefined {
  let poses = ROTATIONS.flatMap((rotation) => listFreePoses(space, item, rotation, target));
  for (const isPreferred of preferences) {
    const preferredPoses = poses.filter(isPreferred);
    if (preferredPoses.length > 0) poses = preferredPoses;
  }
  // Rounding makes equal distances tie, and a tie goes to the lowest rotation.
  return findMinBy(poses, (pose) => roundToMillimeter(getDistance(pose, target)));
}

/** Finds free floor for `placement` in `region`, clear of openings and stair landings if possible. Its own pose is ignored. */
export function suggestPose(design: Design, catalog: Catalog, placement: Placement, region: Region): Pose | undefined {
  const item = findCatalogItem(catalog, placement.catalogItemId);
  const subtype = item?.subtype ?? '';
  const bounds = getRingBounds(region.polygon);
  const target = CENTERED_SUBTYPES.includes(subtype) ? getBoundsCenter(bounds) : { x: bounds.minX, y: bounds.minY };
  const space = getPlacementSpace(design, catalog, placement, region);
  const preferences = isFurniture(placement)
    ? [(pose: Pose) => FREESTANDING_SUBTYPES.includes(subtype) || isBackAgainstWall(space, item, pose)]
    : [
        (pose: Pose) => areLandingsClear(design, catalog, { ...placement, ...pose }),
        (pose: Pose) => isBesideWall(space, item, pose),
      ];
  const freePose = findBestPose(space, item, target, preferences);
  if (!freePose) return undefined;

  const layout = getFloorLayout(design, getPlacementFloor(design, placement));
  const landings = removeById(design.stairs, placement.id)
    .flatMap((stair) => listStairLandings(stair, catalog))
    .filter(({ floor }) => floor === layout.floor);
  const obstacles = [
    ...space.obstacles,
    ...listOpeningClearances(layout, region, getItemSize(item).heightM),
    ...landings.map((landing) => landing.bounds),
  ];
  return findBestPose({ ...space, obstacles }, item, target, preferences) ?? freePose;
}
