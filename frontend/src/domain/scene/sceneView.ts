import type { Design, Point } from '@/types/entities';

import { findMaxBy } from '../collections';
import { getFloorLayout } from '../design/floorLayout';
import { findRegionAt, getRegionLabel } from '../design/layoutQueries';
import type { FloorRegion } from '../design/regions/attachRooms';
import { listSurfaces } from '../estimate/measureDesign';
import type { MeasuredSurface } from '../estimate/measurements';

export const SCENE_MODES = ['outside', 'cutaway', 'inside'] as const;
export type SceneMode = (typeof SCENE_MODES)[number];

/** What the customer asked to see. It holds no part of a design, so it outlives edits. */
export interface ViewRequest {
  readonly mode: SceneMode;
  readonly floor: number;
  /** A point in the room to stand in. */
  readonly roomPoint?: Point;
}

export type SceneView =
  | { readonly mode: 'outside' | 'cutaway'; readonly floor: number }
  | { readonly mode: 'inside'; readonly floor: number; readonly region: FloorRegion };

export function createInsideRequest(floor: number, region: FloorRegion): ViewRequest {
  return { mode: 'inside', floor, roomPoint: getRegionLabel(region).point };
}

/** A floor that no longer exists gives the top floor, and a missing room gives the largest one on the floor. */
export function resolveView(design: Design, { mode, floor: requestedFloor, roomPoint }: ViewRequest): SceneView {
  const floor = Math.min(requestedFloor, design.floors);
  if (mode !== 'inside') return { mode, floor };
  const layout = getFloorLayout(design, floor);
  const rooms = layout.regions.filter(({ room }) => room && room.type !== 'corridor');
  const region =
    (roomPoint && findRegionAt(layout, roomPoint)) ??
    findMaxBy(rooms.length > 0 ? rooms : layout.regions, ({ areaM2 }) => areaM2);
  return region ? { mode, floor, region } : { mode: 'cutaway', floor };
}

/** The surfaces that `view` is about. */
export function listViewSurfaces(design: Design, view: SceneView): MeasuredSurface[] {
  return listSurfaces(design).filter((surface) => {
    if (view.mode === 'inside') return 'region' in surface && surface.region.polygon === view.region.polygon;
    if (view.mode === 'outside') return !('region' in surface);
    return surface.floor === view.floor && surface.kind !== 'ceiling' && surface.kind !== 'facade';
  });
}
