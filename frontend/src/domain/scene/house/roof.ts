import type { Appearance, Polygon } from '@/types/entities';

import type { FloorContext } from './floorContext';
import { createPatternMaterial, createSurfaceMaterial, MATERIALS } from './materials';
import { EXTERIOR_WALL_THICKNESS_M, PARAPET_HEIGHT_M, SLAB_THICKNESS_M } from '../../design/constants';
import { getFootprint, getWallSegment } from '../../design/selectors';
import { COPING_HEIGHT_M } from '../../drawing/facadeDetails';
import { measureFloor } from '../../estimate/measureDesign';
import { offsetPolygon, splitAtNarrowParts, subtractPolygons } from '../../geometry/clipping';
import { getMidpoint } from '../../geometry/point';
import { getEdges } from '../../geometry/polygon';
import { getDistanceToSegment, reverseSegment, type Segment } from '../../geometry/segment';
import { addEdgeShadow } from '../mesh/contactShadows';
import type { Material } from '../mesh/sceneMesh';
import { addHorizontalFace, addPrism, addVerticalFace } from '../mesh/solids';

const ROOF_TILES: Appearance = { key: 'tile', colors: ['#E0DCD3', '#C9C4B9'], moduleWidthM: 0.8 };
const ROOF_SHADOW = { widthM: 0.9, opacity: 0.22 };
const TRIM_PROJECTION_M = 0.05;
/** Slanted walls of two floors coincide only to the millimetre, which leaves slivers between their outlines. */
const SLIVER_WIDTH_M = 0.01;

/** The outer face of a parapet takes the finish of the wall below it. It is no part of that wall's measured area. */
function getParapetMaterial({ design, catalog, layout }: FloorContext, { start, end }: Segment): Material {
  const facade = measureFloor(layout, design.wallHeightM).surfaces.find(
    (surface) =>
      surface.kind === 'facade' &&
      getDistanceToSegment(getMidpoint(start, end), getWallSegment(surface.wall)) < SLIVER_WIDTH_M,
  );
  return facade ? { ...createSurfaceMaterial(facade, catalog), surface: undefined } : MATERIALS.trim;
}

function addParapet(context: FloorContext, roofM: number, obstacles: readonly Polygon[]): void {
  const { builder, layout } = context;
  const getRings = (projectionM: number) => {
    const innerRings = offsetPolygon(layout.footprint, -EXTERIOR_WALL_THICKNESS_M - projectionM);
    const rings = subtractPolygons(offsetPolygon(layout.footprint, projectionM), [...innerRings, ...obstacles]);
    return splitAtNarrowParts(rings, projectionM + SLIVER_WIDTH_M).flat();
  };
  const topM = roofM + PARAPET_HEIGHT_M;
  for (const edge of getRings(0).flatMap(getEdges)) {
    addVerticalFace(builder, getParapetMaterial(context, edge), reverseSegment(edge), [roofM, topM - COPING_HEIGHT_M]);
  }
  addPrism(builder, MATERIALS.trim, getRings(TRIM_PROJECTION_M), [topM - COPING_HEIGHT_M, topM]);
}

/** The edge of the slab above a floor, and a flat roof with a parapet wherever no floor stands on it. */
export function addRoof(context: FloorContext): void {
  const { builder, design, layout, ceilingM } = context;
  const { floor, footprint } = layout;
  const roofM = ceilingM + SLAB_THICKNESS_M;
  const upperFootprints = floor < design.floors ? [getFootprint(design, floor + 1)] : [];
  const balconies = design.outdoors.filter((outdoor) => outdoor.floor === floor + 1 && outdoor.kind === 'balcony');

  const slabEdge = subtractPolygons(offsetPolygon(footprint, TRIM_PROJECTION_M), [footprint]);
  addPrism(builder, MATERIALS.trim, slabEdge, [ceilingM, roofM]);

  const roofRings = subtractPolygons([footprint], upperFootprints);
  if (roofRings.length === 0) return;
  addHorizontalFace(builder, createPatternMaterial('exterior', ROOF_TILES), roofRings, roofM);
  addParapet(context, roofM, [...upperFootprints, ...balconies.map(({ polygon }) => polygon)]);
  for (const ring of subtractPolygons(offsetPolygon(footprint, -EXTERIOR_WALL_THICKNESS_M), upperFootprints)) {
    addEdgeShadow(builder, ring, { ...ROOF_SHADOW, heightM: roofM, boundary: footprint, voids: upperFootprints });
  }
}
