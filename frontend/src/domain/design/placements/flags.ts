import type { Catalog, Design, FurniturePlacement } from '@/types/entities';

import { findEnclosingRegion } from './collision';
import { getFloorFurniture, getFloorPlacements, getPlacementBounds, type Placement } from './placementQueries';
import { canCollide, type Obstacle } from './placementSpace';
import { findCatalogItem } from '../../catalog/lookup';
import { doBoundsOverlap } from '../../geometry/axisRange';
import { forEachNearbyPair } from '../../geometry/nearbyPairs';
import { createDependencyCache } from '../../memoize';
import { getFloorLayout } from '../floorLayout';
import type { FloorRegion } from '../regions/attachRooms';
import { getFloorNumbers } from '../selectors';

interface PlacementCheck extends Obstacle {
  /** The region that enclosed the placement when it was last tested. A wall drag replaces only a few regions. */
  enclosingRegion: FloorRegion | null;
}

interface FloorChecks {
  readonly checks: readonly PlacementCheck[];
  readonly overlappingIds: readonly string[];
}

const getCachedFloorChecks = createDependencyCache<FloorChecks>();
const getCachedCheck = createDependencyCache<PlacementCheck | null>();

/** A placement whose item is not in `catalog` has no known size, so it is not checked. */
function getCheck(placement: Placement, catalog: Catalog): PlacementCheck | null {
  return getCachedCheck(placement, [catalog], () => {
    const item = findCatalogItem(catalog, placement.catalogItemId);
    return item ? { placement, bounds: getPlacementBounds(placement, item), enclosingRegion: null } : null;
  });
}

function createFloorChecks(design: Design, floor: number, catalog: Catalog): FloorChecks {
  const checks = getFloorPlacements(design, floor)
    .map((placement) => getCheck(placement, catalog))
    .filter((check) => check !== null);
  const overlappingIds: string[] = [];
  forEachNearbyPair(checks, 0, (a, b) => {
    if (doBoundsOverlap(a.bounds, b.bounds) && canCollide(a.placement, b.placement)) {
      overlappingIds.push(a.placement.id, b.placement.id);
    }
  });
  return { checks, overlappingIds };
}

/** The furniture, stairs and stairwells on `floor` that overlap a wall or one another. Flags are never stored. */
export function findFlaggedPlacementIds(design: Design, floor: number, catalog: Catalog | null): ReadonlySet<string> {
  if (!catalog) return new Set();
  const { checks, overlappingIds } = getCachedFloorChecks(design.furniture, [design.stairs, catalog, floor], () =>
    createFloorChecks(design, floor, catalog),
  );

  const flaggedIds = new Set(overlappingIds);
  const layout = getFloorLayout(design, floor);
  const regions = new Set(layout.regions);
  for (const check of checks) {
    if (check.enclosingRegion && regions.has(check.enclosingRegion)) continue;
    check.enclosingRegion = findEnclosingRegion(layout, check.bounds);
    if (!check.enclosingRegion) flaggedIds.add(check.placement.id);
  }
  return flaggedIds;
}

/** The flagged furniture of the whole house, floor by floor. */
export function listFlaggedFurniture(design: Design, catalog: Catalog): FurniturePlacement[] {
  return getFloorNumbers(design).flatMap((floor) => {
    const flaggedIds = findFlaggedPlacementIds(design, floor, catalog);
    return getFloorFurniture(design, floor).filter(({ id }) => flaggedIds.has(id));
  });
}
