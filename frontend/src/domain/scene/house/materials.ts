import type { Appearance, Catalog } from '@/types/entities';

import { isRoomSurfaceKind } from '../../design/finishes/finishScopes';
import { FACADE_COLORS } from '../../drawing/facadeDetails';
import { getFinishAppearance } from '../../drawing/finishAppearance';
import { createPatternTile } from '../../drawing/patterns/createPatternTile';
import type { MeasuredSurface } from '../../estimate/measurements';
import type { LightZone, Material } from '../mesh/sceneMesh';

export const MATERIALS = {
  trim: { shading: 'exterior', color: FACADE_COLORS.trim },
  plinth: { shading: 'exterior', color: FACADE_COLORS.plinth },
  railing: { shading: 'exterior', color: FACADE_COLORS.railing },
  plaster: { shading: 'interior', color: '#F4F1EA' },
  section: { shading: 'interior', color: '#364154' },
  reflectiveGlass: { shading: 'reflectiveGlass', color: '#FFFFFF' },
  clearGlass: { shading: 'clearGlass', color: FACADE_COLORS.glass },
} as const satisfies Record<string, Material>;

/** Circulation cannot take a finish, so it is shown neutral and not as bare structure that awaits one. */
const CIRCULATION_FLOOR: Appearance = { key: 'plain', colors: ['#D3D1CC'] };
const CIRCULATION_PLASTER: Appearance = { key: 'plain', colors: ['#E9E7E2'] };

/** A plain finish needs no texture, so all paints share one draw call. */
export function createPatternMaterial(shading: LightZone, appearance: Appearance | undefined): Material {
  const { polygons, baseColor } = createPatternTile(appearance);
  return polygons.length === 0 ? { shading, color: baseColor } : { shading, color: '#FFFFFF', appearance };
}

export function createSurfaceMaterial(surface: MeasuredSurface, catalog: Catalog | null): Material {
  const { kind, ownerId, finishId } = surface;
  const circulationAppearance = kind === 'floor' ? CIRCULATION_FLOOR : CIRCULATION_PLASTER;
  const appearance = ownerId === null ? circulationAppearance : getFinishAppearance(catalog, kind, finishId);
  return { ...createPatternMaterial(isRoomSurfaceKind(kind) ? 'interior' : 'exterior', appearance), surface };
}
