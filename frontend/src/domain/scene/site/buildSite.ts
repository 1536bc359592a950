import type { Appearance, Design, Polygon } from '@/types/entities';

import { addStreets, GROUND_HEIGHT_M } from './streets';
import { EXTERIOR_WALL_THICKNESS_M, SLAB_THICKNESS_M } from '../../design/constants';
import { getFloorLayout } from '../../design/floorLayout';
import { getFloorOutdoors, getFootprint } from '../../design/selectors';
import { getLayoutWall } from '../../design/walls/floorWalls';
import { expandBounds, getBounds, getBoundsPolygon } from '../../geometry/bounds';
import { castRay } from '../../geometry/castRay';
import { offsetPolygon, splitAtNarrowParts, subtractPolygons } from '../../geometry/clipping';
import { getDistance } from '../../geometry/point';
import { orientClockwise, reverseRing } from '../../geometry/polygon';
import { getSegmentNormal, getStrip, sliceSegment, type Segment } from '../../geometry/segment';
import { createPatternMaterial } from '../house/materials';
import { getOutwardSegment } from '../house/openings';
import { addEdgeShadow } from '../mesh/contactShadows';
import { MeshBuilder } from '../mesh/MeshBuilder';
import type { Material, SceneMesh } from '../mesh/sceneMesh';
import { addBox, addHorizontalFace, addPrism, addSides } from '../mesh/solids';
import { getSceneExtent } from '../sceneExtent';

const GROUND: Material = { shading: 'site', color: '#E6E0D4' };
const CURB: Material = { shading: 'site', color: '#F5F1E8' };
const PAVING: Appearance = { key: 'tile', colors: ['#EAE4D7', '#D3CBBA'], moduleWidthM: 0.6 };
const LAWN: Appearance = { key: 'carpet', colors: ['#B0C397'] };

const CURB_WIDTH_M = 0.18;
const CURB_HEIGHT_M = 0.16;
const LAWN_HEIGHT_M = 0.03;
const MIN_LAWN_WIDTH_M = 0.6;
const APRON_WIDTH_M = 1;
const STEP_MARGIN_M = 0.25;
const STEP_DEPTH_M = 0.6;

/** The ground floor and its terraces. */
function listGroundOutlines(design: Design): Polygon[] {
  const terraces = getFloorOutdoors(design, 1);
  return [getFootprint(design, 1), ...terraces.map(({ polygon }) => polygon)];
}

/** The doors of the ground floor that lead outside, which is on the right of `segment`. */
function listDoorsteps(design: Design): { segment: Segment; isEntrance: boolean }[] {
  const layout = getFloorLayout(design, 1);
  return layout.openings
    .filter(({ kind, wallId }) => kind !== 'window' && getLayoutWall(layout, wallId).kind === 'exterior')
    .map((opening) => ({
      segment: sliceSegment(getOutwardSegment(layout, opening), [-STEP_MARGIN_M, opening.widthM + STEP_MARGIN_M]),
      isEntrance: opening.kind === 'mainEntrance',
    }));
}

/** A straight path from each main entrance to just past the plot boundary. */
export function listFootpaths(design: Design): Polygon[] {
  return listDoorsteps(design)
    .filter(({ isEntrance }) => isEntrance)
    .map(({ segment }) => {
      const lengthsM = [segment.start, segment.end].map((point) =>
        getDistance(point, castRay(point, getSegmentNormal(segment), [design.plot.vertices]) ?? point),
      );
      return getStrip(segment, [0, Math.max(...lengthsM) + CURB_WIDTH_M]);
    });
}

function addPlot(builder: MeshBuilder, design: Design): void {
  const plot = orientClockwise(design.plot.vertices);
  const garden = offsetPolygon(plot, -CURB_WIDTH_M);
  const outlines = listGroundOutlines(design);
  const paths = listFootpaths(design);
  const aprons = outlines.flatMap((outline) => offsetPolygon(outline, APRON_WIDTH_M));
  const lawns = splitAtNarrowParts(subtractPolygons(garden, [...aprons, ...paths]), MIN_LAWN_WIDTH_M).flat();

  addSides(builder, CURB, [plot], [GROUND_HEIGHT_M, 0]);
  addHorizontalFace(builder, createPatternMaterial('site', PAVING), [plot], 0);
  addPrism(builder, createPatternMaterial('site', LAWN), lawns, [0, LAWN_HEIGHT_M]);
  addPrism(builder, CURB, subtractPolygons([plot], [...garden, ...outlines, ...paths]), [0, CURB_HEIGHT_M]);

  const footprint = reverseRing(orientClockwise(getFootprint(design, 1)));
  addEdgeShadow(builder, footprint, { heightM: 0, widthM: APRON_WIDTH_M, opacity: 0.3, boundary: plot });
  for (const { segment } of listDoorsteps(design)) {
    addBox(
      builder,
      CURB,
      segment,
      [EXTERIOR_WALL_THICKNESS_M / 2, STEP_DEPTH_M],
      [GROUND_HEIGHT_M, SLAB_THICKNESS_M / 2],
    );
  }
}

/** The land, the streets and the plot. Lawns and paths are scenery, and are not priced. */
export function buildSite(design: Design): SceneMesh[] {
  const builder = new MeshBuilder();
  const { center, horizonRadiusM } = getSceneExtent(design);
  const ground = getBoundsPolygon(expandBounds(getBounds([center]), horizonRadiusM));
  addHorizontalFace(builder, GROUND, [ground], GROUND_HEIGHT_M);
  addStreets(builder, design.plot, horizonRadiusM);
  addPlot(builder, design);
  return builder.buildMeshes();
}
