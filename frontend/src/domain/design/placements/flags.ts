import type { Catalog, Design, FurniturePlacement } from '@/types/entities';

import { findEnclosingRegion, findOverlappedPlacement } from './collision';
import { getFloorFurniture, getFloorPlacements, getPlacementBounds } from './placementQueries';
import type { Obstacle } from './placementSpace';
import { findCatalogItem } from '../../catalog/lookup';
import { createDependencyCache } from '../../dependencyCache';
import { type FloorRegion, getFloorLayout } from '../floorLayout';
import { getFloorNumbers } from '../selectors';

interface PlacementCheck extends Obstacle {
  readonly isOverlapping: boolean;
  /** The region that enclosed the placement when it was last tested. A wall drag replaces only a few regions. */
  enclosingRegion: FloorRegion | null;
}

const getCachedChecks = createDependencyCache<PlacementCheck[]>();

/** A placement whose item is not in `catalog` has no known size, so it is not checked. */
function getChecks(design: Design, floor: number, catalog: Catalog): PlacementCheck[] {
  return getCachedChecks(design.furniture, [design.stairs, catalog, floor], () =>
    getFloorPlacements(design, floor).flatMap((placement) => {
      const item = findCatalogItem(catalog, placement.catalogItemId);
      if (!item) return [];
      const bounds = getPlacementBounds(placement, item);
      const isOverlapping = findOverlappedPlacement(design, catalog, floor, { placement, bounds }) !== undefined;
      return { placement, bounds, isOverlapping, enclosingRegion: null };
    }),
  );
}

/** The furniture, stairs and stairwells on `floor` that overlap a wall or one another. Flags are never stored. */
export function findFlaggedPlacementIds(design: Design, floor: number, catalog: Catalog | null): ReadonlySet<string> {
  const flaggedIds = new Set<string>();
  if (!catalog) return flaggedIds;

  const layout = getFloorLayout(design, floor);
  const regions = new Set(layout.regions);
  for (const check of getChecks(design, floor, catalog)) {
    if (!check.enclosingRegion || !regions.has(check.enclosingRegion)) {
      check.enclosingRegion = findEnclosingRegion(layout, check.bounds);
    }
    if (check.isOverlapping || !check.enclosingRegion) flaggedIds.add(check.placement.id);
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
