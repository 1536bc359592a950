import type { CatalogItem, Opening, Outdoor, Point, Wall } from '@/types/entities';

import { startOpeningDrag } from './openingDrag';
import { listOutdoorHandles, startOutdoorDrag } from './outdoorDrag';
import { findCatalogItem } from '../../catalog/lookup';
import { findMinBy, findNearest } from '../../collections';
import { getFloorLayout } from '../../design/floorLayout';
import { findWallNear, getWallOpenings } from '../../design/layoutQueries';
import { addOpeningNear } from '../../design/openings/addOpening';
import { getDoorLeaves } from '../../design/openings/openingGeometry';
import { addOutdoor } from '../../design/outdoors/outdoorCommands';
import { findOutdoorAt, getWallSegment } from '../../design/selectors';
import { getDistance } from '../../geometry/point';
import { isPointInPolygon } from '../../geometry/polygon';
import { getOffsetAlongSegment } from '../../geometry/segment';
import type { Selection } from '../../selection/selection';
import type { Drag, Tool, ToolContext, ToolOutcome } from '../tool';

/** What a tap on a wall adds. */
export type WallAddition = CatalogItem | Outdoor['kind'];

/** Within this share of the hit radius, a wall wins over the door swing or outdoor area beside it. */
const WALL_PRIORITY_RATIO = 0.4;

/** An opening narrower than a touch target is hit as if it had that width. */
function findOpeningOnWall({ design, floor, hitRadiusM }: ToolContext, point: Point): Opening | undefined {
  const layout = getFloorLayout(design, floor);
  const wall = findWallNear(layout, point, hitRadiusM);
  if (!wall) return undefined;
  const pointOffsetM = getOffsetAlongSegment(point, getWallSegment(wall));
  return findMinBy(getWallOpenings(layout, wall), ({ offsetM, widthM }) => {
    const distanceM = Math.abs(offsetM + widthM / 2 - pointOffsetM);
    return distanceM <= Math.max(widthM / 2, hitRadiusM) ? distanceM - widthM / 2 : Infinity;
  });
}

function findObjectAt(context: ToolContext, point: Point): Opening | Outdoor | undefined {
  const { design, catalog, floor, hitRadiusM } = context;
  const layout = getFloorLayout(design, floor);
  const opening = findOpeningOnWall(context, point);
  if (findWallNear(layout, point, hitRadiusM * WALL_PRIORITY_RATIO)) return opening;

  const isInSwingArea = (door: Opening) =>
    getDoorLeaves(layout, door, findCatalogItem(catalog, door.catalogItemId)).some(({ swingArea }) =>
      isPointInPolygon(point, swingArea),
    );
  return findOutdoorAt(design, floor, point) ?? opening ?? layout.openings.find(isInSwingArea);
}

/** Everything except a door prefers an exterior wall to a partition that meets it. */
function findTargetWall({ design, floor, hitRadiusM }: ToolContext, addition: WallAddition, point: Point): Wall | null {
  const layout = getFloorLayout(design, floor);
  const isDoor = typeof addition !== 'string' && addition.subtype === 'door';
  const exteriorWall = isDoor ? null : findWallNear({ ...layout, interiorWalls: [] }, point, hitRadiusM);
  return exteriorWall ?? findWallNear(layout, point, hitRadiusM);
}

function addToWall({ design }: ToolContext, addition: WallAddition, wall: Wall, point: Point): ToolOutcome {
  const centerOffsetM = getOffsetAlongSegment(point, getWallSegment(wall));
  const isOutdoor = typeof addition === 'string';
  const result = isOutdoor
    ? addOutdoor(design, addition, wall.id, centerOffsetM)
    : addOpeningNear(design, addition, wall.id, centerOffsetM);
  if (!result.ok) return { error: result.error };
  // A new opening stays unselected, so that the next tap adds another.
  const selection = isOutdoor && result.createdId ? ({ kind: 'outdoor', id: result.createdId } as const) : null;
  return { design: result.design, selection };
}

function startHandleDrag(context: ToolContext, point: Point): Drag | undefined {
  const { design, floor, selection, hitRadiusM } = context;
  const outdoor = design.outdoors.find(({ id }) => selection?.kind === 'outdoor' && id === selection.id);
  if (!outdoor) return undefined;
  const handles = listOutdoorHandles(getFloorLayout(design, floor), outdoor);
  const handle = findNearest(handles, (candidate) => getDistance(candidate.point, point), hitRadiusM);
  return handle && startOutdoorDrag(context, outdoor, handle.part, point);
}

/** Selects and drags openings and outdoor areas. While none is selected, a tap on a wall adds `addition`. */
export function createOpeningTool(addition: WallAddition | undefined): Tool {
  return {
    tap(context, point) {
      const object = findObjectAt(context, point);
      const selection: Selection | null = object
        ? { kind: 'wallId' in object ? 'opening' : 'outdoor', id: object.id }
        : null;
      const wall = addition && findTargetWall(context, addition, point);
      const isEditing = context.selection?.kind === 'opening' || context.selection?.kind === 'outdoor';
      if (!wall || isEditing) return { selection };

      // The usual place for a terrace or balcony is outside a door, so an opening does not take that tap.
      const isOutsideOpening =
        typeof addition === 'string' && wall.kind === 'exterior' && selection?.kind === 'opening';
      return selection && !isOutsideOpening ? { selection } : addToWall(context, addition, wall, point);
    },
    startDrag(context, point) {
      const handleDrag = startHandleDrag(context, point);
      if (handleDrag) return handleDrag;
      const object = findObjectAt(context, point);
      if (!object) return null;
      return 'wallId' in object
        ? startOpeningDrag(context, object, point)
        : startOutdoorDrag(context, object, 'body', point);
    },
  };
}
