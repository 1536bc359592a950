import type { Design, Room, Surface } from '@/types/entities';

import { sumBy } from '../../collections';
import { listSurfaces } from '../../estimate/measureDesign';
import type { MeasuredSurface, RegionSurface } from '../../estimate/measurements';

/** The surface that a finish is being chosen for. Every `MeasuredSurface` is one. */
export interface FinishTarget {
  readonly kind: Surface;
  /** The id of the exterior wall, room or outdoor area. Null when nothing is selected. */
  readonly ownerId: string | null;
  readonly floor: number;
}

/** Which surfaces of the target's kind take the finish. "sameFinish" is all that have the target's current finish. */
export type FinishScope = 'selection' | 'roomType' | 'floor' | 'house' | 'sameFinish';

export function isRoomSurfaceKind(kind: Surface): kind is RegionSurface['kind'] {
  return kind !== 'facade' && kind !== 'outdoor';
}

export function getSurfaceRoom(surface: MeasuredSurface | undefined): Room | null {
  return surface && 'region' in surface ? surface.region.room : null;
}

export function isWetRoomSurface(surface: MeasuredSurface): boolean {
  const roomType = getSurfaceRoom(surface)?.type;
  return roomType === 'kitchen' || roomType === 'bath';
}

export function sumNetAreas(surfaces: readonly MeasuredSurface[]): number {
  return sumBy(surfaces, (surface) => surface.netAreaM2);
}

/** Excludes circulation, which takes no finish until it has a room type. */
export function listFinishableSurfaces(design: Design, kind?: Surface): MeasuredSurface[] {
  return listSurfaces(design).filter((surface) => surface.ownerId !== null && (!kind || surface.kind === kind));
}

export function findTargetSurface(design: Design, { kind, ownerId }: FinishTarget): MeasuredSurface | undefined {
  if (ownerId === null) return undefined;
  return listSurfaces(design).find((surface) => surface.kind === kind && surface.ownerId === ownerId);
}

export function listScopeSurfaces(design: Design, target: FinishTarget, scope: FinishScope): MeasuredSurface[] {
  const targetSurface = findTargetSurface(design, target);
  const scopeFilters: Record<FinishScope, (surface: MeasuredSurface) => boolean> = {
    selection: (surface) => surface === targetSurface,
    roomType: (surface) => getSurfaceRoom(surface)?.type === getSurfaceRoom(targetSurface)?.type,
    floor: (surface) => surface.floor === target.floor,
    house: () => true,
    sameFinish: (surface) => surface.finishId === targetSurface?.finishId,
  };
  return listFinishableSurfaces(design, target.kind).filter(scopeFilters[scope]);
}

/** The scopes that a picker offers for `target`, narrowest first. */
export function listScopes(design: Design, target: FinishTarget): FinishScope[] {
  const scopes: FinishScope[] = [];
  if (target.ownerId !== null) scopes.push('selection');
  if (isRoomSurfaceKind(target.kind) && listScopeSurfaces(design, target, 'roomType').length > 1) {
    scopes.push('roomType');
  }
  if (design.floors > 1 && listScopeSurfaces(design, target, 'floor').length > 0) scopes.push('floor');
  return [...scopes, 'house'];
}

export function getDefaultScope(target: FinishTarget): FinishScope {
  return target.ownerId === null ? 'house' : 'selection';
}
