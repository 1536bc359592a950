import type { FloorContext } from './floorContext';
import { createSurfaceMaterial, MATERIALS } from './materials';
import { addGlassRailing } from './railings';
import { SLAB_THICKNESS_M } from '../../design/constants';
import { getRailingEdges } from '../../drawing/plan/drawOutdoor';
import type { OutdoorSurface } from '../../estimate/measurements';
import { offsetPolygon } from '../../geometry/clipping';
import { insetInterval } from '../../geometry/interval';
import { orientClockwise } from '../../geometry/polygon';
import { getSegmentLength, offsetSegment, sliceSegment } from '../../geometry/segment';
import { DOWN } from '../mesh/sceneMesh';
import { addHorizontalFace, addSides } from '../mesh/solids';

/** Lifts a deck out of the planes of any roof and ceiling under it. */
const DECK_LIFT_M = 0.02;
/** Keeps the side of a roof terrace out of the plane of the parapet around it. */
const DECK_SIDE_INSET_M = 0.01;
const RAILING_INSET_M = 0.06;

export function addOutdoorMesh({ builder, catalog, layout, floorM }: FloorContext, surface: OutdoorSurface): void {
  const polygon = orientClockwise(surface.outdoor.polygon);
  const isOnRoof = surface.outdoor.kind === 'terrace' && layout.floor > 1;
  const sideRings = isOnRoof ? offsetPolygon(polygon, -DECK_SIDE_INSET_M) : [polygon];
  const topM = floorM + DECK_LIFT_M;
  const bottomM = layout.floor === 1 ? 0 : topM - SLAB_THICKNESS_M;
  addHorizontalFace(builder, createSurfaceMaterial(surface, catalog), [polygon], topM);
  addHorizontalFace(builder, MATERIALS.trim, [polygon], bottomM, DOWN);
  addSides(builder, MATERIALS.trim, sideRings, [bottomM, topM]);

  for (const edge of getRailingEdges({ ...surface.outdoor, polygon }, layout.footprint)) {
    const shortenedEdge = sliceSegment(edge, insetInterval(getSegmentLength(edge), RAILING_INSET_M));
    addGlassRailing(builder, offsetSegment(shortenedEdge, RAILING_INSET_M), floorM);
  }
}
