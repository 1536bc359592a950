import type { Polygon } from '@/types/entities';

import { CUTAWAY_HEIGHT_M, type FloorContext } from './floorContext';
import { createSurfaceMaterial, MATERIALS } from './materials';
import { addOpeningMesh } from './openings';
import { addOutdoorMesh } from './outdoors';
import { addRoof } from './roof';
import { addStairs, listStairwells } from './stairs';
import { addWallFace } from './wallFaces';
import { getWallOpenings } from '../../design/layoutQueries';
import { getOpeningSegment, getSillHeight } from '../../design/openings/openingGeometry';
import { getRegionRings } from '../../design/regions/region';
import { getWallPolygon } from '../../design/walls/wallSolid';
import { measureFloor, measureOutdoors } from '../../estimate/measureDesign';
import type { FacadeSurface, RegionSurface } from '../../estimate/measurements';
import { doBoundsIntersect, getBounds } from '../../geometry/bounds';
import { subtractPolygons } from '../../geometry/clipping';
import { isClockwise, orientClockwise, reverseRing } from '../../geometry/polygon';
import { getStrip } from '../../geometry/segment';
import { addEdgeShadow } from '../mesh/contactShadows';
import { DOWN, type SceneMesh, UP } from '../mesh/sceneMesh';
import { addHorizontalFace, addSides } from '../mesh/solids';

const CORNER_SHADOW = { widthM: 0.8, opacity: 0.24 };

function addFacade(context: FloorContext, surface: FacadeSurface): void {
  const { footprint, exteriorWalls } = context.layout;
  const material = createSurfaceMaterial(surface, context.catalog);
  const edgeIndex = exteriorWalls.findIndex(({ id }) => id === surface.wall.id);
  if (!isClockwise(footprint)) addWallFace(context, material, footprint, edgeIndex);
  else addWallFace(context, material, reverseRing(footprint), footprint.length - 2 - edgeIndex);
}

function addRoomWalls(context: FloorContext, surface: RegionSurface): void {
  const material = createSurfaceMaterial(surface, context.catalog);
  for (const ring of getRegionRings(surface.region)) {
    ring.forEach((_, edgeIndex) => addWallFace(context, material, ring, edgeIndex));
  }
}

function addFloorOrCeiling(context: FloorContext, surface: RegionSurface, stairwells: readonly Polygon[]): void {
  const { builder, catalog, floorM, ceilingM } = context;
  const { polygon, holes } = surface.region;
  const [heightM, normal] = surface.kind === 'floor' ? [floorM, UP] : [ceilingM, DOWN];
  const voids = stairwells.filter((stairwell) => doBoundsIntersect(getBounds(stairwell), getBounds(polygon)));
  const rings = voids.length > 0 ? subtractPolygons([polygon], [...holes, ...voids]) : [polygon, ...holes];
  addHorizontalFace(builder, createSurfaceMaterial(surface, catalog), rings, heightM, normal);
  for (const ring of [polygon, ...holes]) {
    addEdgeShadow(builder, ring, { ...CORNER_SHADOW, heightM, normal, boundary: polygon, voids });
  }
}

/** Closes the top of each cut wall, except where the cut passes through an opening. */
function addWallSections({ builder, layout }: FloorContext): void {
  for (const wall of [...layout.exteriorWalls, ...layout.interiorWalls]) {
    const gaps = getWallOpenings(layout, wall)
      .filter((opening) => getSillHeight(opening) < CUTAWAY_HEIGHT_M)
      .filter((opening) => getSillHeight(opening) + opening.heightM >= CUTAWAY_HEIGHT_M)
      .map((opening) => getStrip(getOpeningSegment(layout, opening), [-wall.thicknessM, wall.thicknessM]));
    const solid = [orientClockwise(getWallPolygon(layout, wall))];
    addHorizontalFace(
      builder,
      MATERIALS.section,
      gaps.length > 0 ? subtractPolygons(solid, gaps) : solid,
      builder.cutM,
    );
  }
}

/** Everything on one floor but its furniture. Unless it is cut away, that includes the slab and any roof above it. */
export function buildFloor(context: FloorContext): SceneMesh[] {
  const { builder, design, layout, floorM, isCutaway } = context;
  const floorStairwells = listStairwells(context, layout.floor - 1);
  const ceilingStairwells = listStairwells(context, layout.floor);

  for (const surface of measureFloor(layout, design.wallHeightM).surfaces) {
    if (surface.kind === 'facade') addFacade(context, surface);
    if (surface.kind === 'wall') addRoomWalls(context, surface);
    if (surface.kind === 'floor') addFloorOrCeiling(context, surface, floorStairwells);
    if (surface.kind === 'ceiling' && !isCutaway) addFloorOrCeiling(context, surface, ceilingStairwells);
  }
  for (const surface of measureOutdoors(design.outdoors)) {
    if (surface.floor === layout.floor) addOutdoorMesh(context, surface);
  }
  for (const opening of layout.openings) addOpeningMesh(context, opening);
  addStairs(context);
  if (layout.floor === 1) addSides(builder, MATERIALS.plinth, [orientClockwise(layout.footprint)], [0, floorM]);
  if (isCutaway) addWallSections(context);
  else addRoof(context);
  return builder.buildMeshes();
}
