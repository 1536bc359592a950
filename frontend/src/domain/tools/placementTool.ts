import type { Catalog, Point } from '@/types/entities';

import { snapPose } from './placementSnapping';
import type { Drag, DragPreview, Tool, ToolContext } from './tool';
import { findCatalogItem } from '../catalog/lookup';
import { findMinBy } from '../collections';
import { getFloorLayout } from '../design/floorLayout';
import { findRegionAt } from '../design/layoutQueries';
import { validatePlacement } from '../design/placements/collision';
import {
  getFloorPlacements,
  getOccupiedBounds,
  getPlacementBounds,
  getPlacementFloor,
  getPlacementKind,
  type Placement,
  type PlacementKind,
} from '../design/placements/placementQueries';
import { getPlacementSpace } from '../design/placements/placementSpace';
import { storePlacements } from '../design/placements/storePlacements';
import { getWallGaps } from '../design/placements/wallGaps';
import { isPointInRegion, type Region } from '../design/regions/region';
import { AXES } from '../geometry/axisRange';
import type { Bounds } from '../geometry/bounds';
import { addPoints, isSamePoint, roundPoint, subtractPoints } from '../geometry/point';
import { getSegmentLength, type Segment } from '../geometry/segment';
import { memoizeByIdentity } from '../memoize';

const MIN_MEASUREMENT_M = 0.01;

/** An item smaller than a touch target is hit as if it had that size, except from another room. The nearest wins. */
function findPlacementAt(
  { design, catalog, floor, hitRadiusM }: ToolContext,
  kind: PlacementKind,
  point: Point,
): Placement | undefined {
  const region = findRegionAt(getFloorLayout(design, floor), point);
  return findMinBy(getFloorPlacements(design, floor).reverse(), (placement) => {
    if (getPlacementKind(placement) !== kind) return Infinity;
    const { minX, minY, maxX, maxY } = getOccupiedBounds(placement, catalog);
    const gapX = Math.max(0, minX - point.x, point.x - maxX);
    const gapY = Math.max(0, minY - point.y, point.y - maxY);
    if (gapX + gapY === 0) return 0;
    const isInTouchTarget =
      (gapX === 0 || Math.abs(point.x - placement.x) <= hitRadiusM) &&
      (gapY === 0 || Math.abs(point.y - placement.y) <= hitRadiusM);
    return isInTouchTarget && (!region || isPointInRegion(placement, region)) ? gapX + gapY : Infinity;
  });
}

function listMeasurements(region: Region, bounds: Bounds): Segment[] {
  return AXES.flatMap((axis) => Object.values(getWallGaps(region, bounds, axis))).filter(
    (segment) => getSegmentLength(segment) >= MIN_MEASUREMENT_M,
  );
}

/** The item follows the pointer through obstacles. A drop on one leaves the design as it was. */
function startPlacementDrag(context: ToolContext, catalog: Catalog, placement: Placement, startPoint: Point): Drag {
  const { design, hitRadiusM } = context;
  const layout = getFloorLayout(design, getPlacementFloor(design, placement));
  const item = findCatalogItem(catalog, placement.catalogItemId);
  const grabOffset = subtractPoints(placement, startPoint);
  const getSpace = memoizeByIdentity((region: Region) => getPlacementSpace(design, catalog, placement, region));
  let preview: DragPreview = { design };

  function getPreview(point: Point): DragPreview {
    const pointerPose = { ...roundPoint(addPoints(point, grabOffset)), rotation: placement.rotation };
    const region = findRegionAt(layout, pointerPose);
    const { pose, snap } = region ? snapPose(getSpace(region), item, pointerPose, hitRadiusM) : { pose: pointerPose };
    const moved = { ...placement, ...pose };
    const movedDesign = isSamePoint(moved, placement) ? design : storePlacements(design, [moved]);
    const failure = validatePlacement(design, catalog, moved);
    if (failure) return { design: movedDesign, collidingId: placement.id, error: failure.error };
    const enclosingRegion = findRegionAt(layout, pose);
    const measurements = enclosingRegion ? listMeasurements(enclosingRegion, getPlacementBounds(pose, item)) : [];
    return { design: movedDesign, snap, measurements };
  }

  return {
    selection: { kind: getPlacementKind(placement), id: placement.id },
    move(point) {
      preview = getPreview(point);
      return preview;
    },
    end: () => (preview.error ? { error: preview.error } : { design: preview.design }),
  };
}

/** Selects and drags placements of one kind. A tap that misses them changes nothing, so other tools can take it. */
export function createPlacementTool(kind: PlacementKind): Tool {
  return {
    tap(context, point) {
      const placement = findPlacementAt(context, kind, point);
      return placement ? { selection: { kind, id: placement.id } } : {};
    },
    startDrag(context, point) {
      const placement = findPlacementAt(context, kind, point);
      // Sizes come from the catalogue, so collisions cannot be tested without it.
      return placement && context.catalog ? startPlacementDrag(context, context.catalog, placement, point) : null;
    },
  };
}
