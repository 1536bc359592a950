import type { Catalog, FinishPackage } from '@/types/entities';

import type { MeasuredSurface } from './measurements';

/** The package at which a surface with no finish is priced. */
export function findStandardPackage(catalog: Catalog): FinishPackage | undefined {
  return catalog.finishPackages?.find(({ tier }) => tier === 'standard');
}

/** Circulation takes the finishes of a corridor. Returns null when the package has none for the room's type. */
export function getPackageFinishId(finishPackage: FinishPackage, surface: MeasuredSurface): string | null {
  if (surface.kind === 'facade') return finishPackage.facadeFinishId;
  if (surface.kind === 'outdoor') return finishPackage.outdoorFinishId;
  const roomType = surface.region.room?.type ?? 'corridor';
  return finishPackage.rooms.find((room) => room.roomType === roomType)?.[`${surface.kind}FinishId`] ?? null;
}
