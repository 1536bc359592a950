import type { Appearance, Catalog } from '@/types/entities';

import { findCatalogItem } from '../../catalog/lookup';
import { isRoomSurfaceKind } from '../../design/finishes/finishScopes';
import { BARE_BLOCKWORK } from '../../drawing/elevation/drawFace';
import { createPatternTile } from '../../drawing/patterns/createPatternTile';
import type { MeasuredSurface } from '../../estimate/measurements';
import type { LightZone, Material } from '../mesh/sceneMesh';

export const MATERIALS = {
  trim: { shading: 'exterior', color: '#F8F4EA' },
  plinth: { shading: 'exterior', color: '#B5AD9D' },
  railing: { shading: 'exterior', color: '#55627A' },
  plaster: { shading: 'interior', color: '#F4F1EA' },
  section: { shading: 'interior', color: '#364154' },
  reflectiveGlass: { shading: 'reflectiveGlass', color: '#FFFFFF' },
  clearGlass: { shading: 'clearGlass', color: '#BBD8F2' },
} as const satisfies Record<string, Material>;

const BARE_SCREED: Appearance = { key: 'plain', colors: ['#CFCDC8'] };
const BARE_PLASTER: Appearance = { key: 'plain', colors: ['#E9E7E2'] };

function getUnfinishedAppearance({ kind, ownerId }: MeasuredSurface): Appearance {
  if (kind === 'floor' || kind === 'outdoor') return BARE_SCREED;
  // Circulation cannot take a finish, so its walls are not shown as work left to do.
  return kind === 'ceiling' || ownerId === null ? BARE_PLASTER : BARE_BLOCKWORK;
}

/** A plain finish needs no texture, so all paints share one draw call. */
export function createPatternMaterial(shading: LightZone, appearance: Appearance | undefined): Material {
  const { polygons, baseColor } = createPatternTile(appearance);
  return polygons.length === 0 ? { shading, color: baseColor } : { shading, color: '#FFFFFF', appearance };
}

export function createSurfaceMaterial(surface: MeasuredSurface, catalog: Catalog | null): Material {
  const { kind, finishId } = surface;
  const appearance = finishId ? findCatalogItem(catalog, finishId)?.appearance : getUnfinishedAppearance(surface);
  return { ...createPatternMaterial(isRoomSurfaceKind(kind) ? 'interior' : 'exterior', appearance), surface };
}
