import type { Catalog, Design, Point } from '@/types/entities';

import { getItemSize } from '../../catalog/itemSize';
import { findCatalogItem } from '../../catalog/lookup';
import { createRange, findMinBy, sumBy } from '../../collections';
import { getRegionLabel } from '../../design/layoutQueries';
import {
  BACK_DIRECTIONS,
  getFloorPlacements,
  getPlacementBounds,
  isFurniture,
  type Placement,
} from '../../design/placements/placementQueries';
import { getRegionEdges, isPointInRegion, type Region } from '../../design/regions/region';
import { expandBounds, getBounds, getBoundsPolygon } from '../../geometry/bounds';
import { castRay } from '../../geometry/castRay';
import { getDirection, getDistance, getDotProduct, ORIGIN, rotatePoint } from '../../geometry/point';
import { getPolygonArea, isPointInPolygon } from '../../geometry/polygon';
import { getDistanceToSegment } from '../../geometry/segment';

const WALL_CLEARANCE_M = 0.25;
const CANDIDATE_INSET_M = 0.35;
const CANDIDATES_PER_AXIS = 7;
/** A taller item blocks the view. */
const MAX_LOW_ITEM_HEIGHT_M = 1.3;
const TALL_ITEM_CLEARANCE_M = 0.4;
/** In the focus point, the centre of the room has the weight of furniture that covers this ratio of its floor. */
const CENTER_WEIGHT_RATIO = 0.125;
const PREFERRED_DISTANCE_M = 4.5;
const FRONTAL_VIEW_BONUS_M = 1;
const BLOCKED_VIEW_PENALTY_M = 20;
const SIDE_VIEW_RAD = 0.25;
const MIN_SIDE_VIEW_M = 1.5;
const CRAMPED_VIEW_PENALTY_M = 2;
const LOW_ITEM_PENALTY_M = 1.5;

export function canStandAt(region: Region, point: Point): boolean {
  const edges = getRegionEdges(region);
  return isPointInRegion(point, region) && edges.every((edge) => getDistanceToSegment(point, edge) >= WALL_CLEARANCE_M);
}

function listCandidates(region: Region): Point[] {
  const { minX, minY, maxX, maxY } = expandBounds(getBounds(region.polygon), -CANDIDATE_INSET_M);
  const ratios = createRange(CANDIDATES_PER_AXIS).map((index) => index / (CANDIDATES_PER_AXIS - 1));
  return ratios
    .flatMap((xRatio) =>
      ratios.map((yRatio) => ({ x: minX + xRatio * (maxX - minX), y: minY + yRatio * (maxY - minY) })),
    )
    .filter((point) => canStandAt(region, point));
}

function listRoomItems(design: Design, catalog: Catalog | null, floor: number, region: Region) {
  return getFloorPlacements(design, floor)
    .filter((placement) => isPointInRegion(placement, region))
    .map((placement) => {
      const item = findCatalogItem(catalog, placement.catalogItemId);
      const isTall = !isFurniture(placement) || getItemSize(item).heightM > MAX_LOW_ITEM_HEIGHT_M;
      const bounds = expandBounds(getPlacementBounds(placement, item), isTall ? TALL_ITEM_CLEARANCE_M : 0);
      const outline = getBoundsPolygon(bounds);
      return { placement, isTall, outline, areaM2: getPolygonArea(outline) };
    });
}

/** Where to stand to see most of a room: on free floor, in front of its furniture and with a clear view of it. */
export function findViewpoint(design: Design, catalog: Catalog | null, floor: number, region: Region) {
  const items = listRoomItems(design, catalog, floor, region);
  const lowItems = items.filter(({ isTall }) => !isTall);
  const tallOutlines = items.filter(({ isTall }) => isTall).map(({ outline }) => outline);

  const center = getRegionLabel(region).point;
  const centerWeightM2 = region.areaM2 * CENTER_WEIGHT_RATIO;
  const getWeightedMean = (getValue: (placement: Placement) => number, centerValue: number) =>
    (centerValue * centerWeightM2 + sumBy(lowItems, ({ placement, areaM2 }) => getValue(placement) * areaM2)) /
    (centerWeightM2 + sumBy(lowItems, ({ areaM2 }) => areaM2));
  const focus = { x: getWeightedMean(({ x }) => x, center.x), y: getWeightedMean(({ y }) => y, center.y) };

  const getSightDistance = (point: Point, direction: Point) =>
    getDistance(point, castRay(point, direction, [region.polygon, ...region.holes, ...tallOutlines]) ?? point);
  const getPenalty = (point: Point) => {
    const distanceM = getDistance(point, focus);
    const direction = getDirection(point, focus);
    const isBlocked = getSightDistance(point, direction) < distanceM;
    const isCramped = [-SIDE_VIEW_RAD, SIDE_VIEW_RAD].some(
      (angleRad) => getSightDistance(point, rotatePoint(direction, ORIGIN, angleRad)) < MIN_SIDE_VIEW_M,
    );
    const isOnItem = lowItems.some(({ outline }) => isPointInPolygon(point, outline));
    const frontality = getWeightedMean(({ rotation }) => getDotProduct(direction, BACK_DIRECTIONS[rotation]), 0);
    return (
      Math.abs(distanceM - PREFERRED_DISTANCE_M) +
      (isBlocked ? BLOCKED_VIEW_PENALTY_M : 0) +
      (isCramped ? CRAMPED_VIEW_PENALTY_M : 0) +
      (isOnItem ? LOW_ITEM_PENALTY_M : 0) -
      frontality * FRONTAL_VIEW_BONUS_M
    );
  };
  const candidates = listCandidates(region).filter(
    (point) => !tallOutlines.some((outline) => isPointInPolygon(point, outline)),
  );
  return { position: findMinBy(candidates, getPenalty) ?? center, focus };
}
