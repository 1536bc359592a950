import type { Catalog, Design, Surface } from '@/types/entities';

import { type FinishTarget, listFinishableSurfaces } from './finishScopes';
import { findCatalogItem } from '../../catalog/lookup';
import { getCyclicItem } from '../../collections';
import type { MeasuredSurface } from '../../estimate/measurements';
import { getSignedArea } from '../../geometry/polygon';
import { getFloorNumbers, getFootprint } from '../selectors';

/** True when the surface has no finish, or one that is discontinued or missing from `catalog`. */
export function needsFinish({ finishId }: MeasuredSurface, catalog: Catalog | null): boolean {
  return catalog ? !findCatalogItem(catalog, finishId)?.active : finishId === null;
}

/** A finish to replace comes before a surface with no finish. Undefined when the room needs neither. */
export function findSurfaceToFinish(
  design: Design,
  catalog: Catalog | null,
  roomId: string,
): MeasuredSurface | undefined {
  const surfaces = listFinishableSurfaces(design).filter(
    (surface) => surface.ownerId === roomId && needsFinish(surface, catalog),
  );
  return surfaces.find((surface) => surface.finishId !== null) ?? surfaces[0];
}

/** Floor by floor. Exterior walls run from left to right as seen from outside, in either footprint winding. */
function listOrderedSurfaces(design: Design, kind: Surface): MeasuredSurface[] {
  const surfaces = listFinishableSurfaces(design, kind);
  return getFloorNumbers(design).flatMap((floor) => {
    const floorSurfaces = surfaces.filter((surface) => surface.floor === floor);
    const isRightToLeft = kind === 'facade' && getSignedArea(getFootprint(design, floor)) > 0;
    return isRightToLeft ? floorSurfaces.reverse() : floorSurfaces;
  });
}

/** Wraps around the whole house. With nothing selected it starts on `target.floor`. */
export function findAdjacentSurface(design: Design, target: FinishTarget, step: 1 | -1): MeasuredSurface | undefined {
  const surfaces = listOrderedSurfaces(design, target.kind);
  const index = surfaces.findIndex((surface) => surface.ownerId === target.ownerId);
  if (index === -1) return surfaces.find((surface) => surface.floor === target.floor) ?? surfaces[0];
  return getCyclicItem(surfaces, index + step);
}
