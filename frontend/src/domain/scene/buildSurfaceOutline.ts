import type { Design } from '@/types/entities';

import { CUTAWAY_HEIGHT_M, getFloorHeight } from './house/floorContext';
import { MeshBuilder } from './mesh/MeshBuilder';
import type { Material, SceneMesh } from './mesh/sceneMesh';
import { addBox } from './mesh/solids';
import type { SceneMode, SceneView } from './sceneView';
import { getRegionEdges } from '../design/regions/region';
import { getWallSegment } from '../design/selectors';
import type { MeasuredSurface } from '../estimate/measurements';
import { centerInterval } from '../geometry/interval';
import { getEdges } from '../geometry/polygon';
import { getSegmentLength, sliceSegment, type Segment } from '../geometry/segment';

const LINE_WIDTHS_M: Record<SceneMode, number> = { outside: 0.14, cutaway: 0.1, inside: 0.035 };

function listSurfaceEdges(surface: MeasuredSurface): Segment[] {
  if (surface.kind === 'facade') return [getWallSegment(surface.wall)];
  if (surface.kind === 'outdoor') return getEdges(surface.outdoor.polygon);
  return getRegionEdges(surface.region);
}

/** Lines around `surface`. A tint would falsify the colour of the finish that the customer is judging. */
export function buildSurfaceOutline(
  design: Design,
  view: SceneView,
  surface: MeasuredSurface,
  color: string,
): SceneMesh[] {
  const builder = new MeshBuilder();
  const material: Material = { shading: 'outline', color };
  const getSpan = (centerM: number) => centerInterval(centerM, LINE_WIDTHS_M[view.mode]);
  const isCut = view.mode === 'cutaway' && view.floor === surface.floor;
  const bottomM = getFloorHeight(design, surface.floor);
  const topM = bottomM + (isCut ? CUTAWAY_HEIGHT_M : design.wallHeightM);
  const isVertical = surface.kind === 'facade' || surface.kind === 'wall';

  for (const edge of listSurfaceEdges(surface)) {
    if (surface.kind !== 'ceiling') addBox(builder, material, edge, getSpan(0), getSpan(bottomM));
    if (surface.kind === 'ceiling' || isVertical) addBox(builder, material, edge, getSpan(0), getSpan(topM));
    for (const offsetM of isVertical ? [0, getSegmentLength(edge)] : []) {
      addBox(builder, material, sliceSegment(edge, getSpan(offsetM)), getSpan(0), [bottomM, topM]);
    }
  }
  return builder.buildMeshes();
}
