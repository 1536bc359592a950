import type { Catalog, Design, Polygon } from '@/types/entities';

import type { Selection } from './selection';
import type { FloorLayout } from '../design/floorLayout';
import { findRegionAt } from '../design/layoutQueries';
import { getOpeningSegment } from '../design/openings/openingGeometry';
import { getOccupiedBounds } from '../design/placements/placementQueries';
import type { FloorRegion } from '../design/regions/attachRooms';
import { getWallPolygon } from '../design/walls/wallSolid';
import { getBoundsPolygon } from '../geometry/bounds';
import { getSegmentOutline } from '../geometry/segment';

const OPENING_OUTLINE_WIDTH_M = 0.44;

export function findSelectedRegion(layout: FloorLayout, selection: Selection | null): FloorRegion | null {
  if (selection?.kind === 'region') return findRegionAt(layout, selection.point);
  if (selection?.kind === 'room') return layout.regions.find(({ room }) => room?.id === selection.id) ?? null;
  return null;
}

/** Returns the outline of the selected object on the plan, or null when it is not on this floor. */
export function getSelectionOutline(
  design: Design,
  layout: FloorLayout,
  catalog: Catalog | null,
  selection: Selection | null,
): Polygon | null {
  if (!selection) return null;
  if (selection.kind === 'region' || selection.kind === 'room')
    return findSelectedRegion(layout, selection)?.polygon ?? null;

  const isSelected = ({ id }: { id: string }) => id === selection.id;
  switch (selection.kind) {
    case 'wall': {
      const wall = layout.interiorWalls.find(isSelected) ?? layout.exteriorWalls.find(isSelected);
      return wall ? getWallPolygon(layout, wall) : null;
    }
    case 'corner': {
      const wall = layout.exteriorWalls.find(isSelected);
      return wall ? [{ x: wall.x1, y: wall.y1 }] : null;
    }
    case 'opening': {
      const opening = layout.openings.find(isSelected);
      return opening ? getSegmentOutline(getOpeningSegment(layout, opening), OPENING_OUTLINE_WIDTH_M) : null;
    }
    case 'outdoor':
      return design.outdoors.find(isSelected)?.polygon ?? null;
    default: {
      const placement = design.furniture.find(isSelected) ?? design.stairs.find(isSelected);
      return placement ? getBoundsPolygon(getOccupiedBounds(placement, catalog)) : null;
    }
  }
}
