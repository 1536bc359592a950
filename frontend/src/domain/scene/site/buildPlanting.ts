import type { Design, Point, Polygon } from '@/types/entities';

import { listFootpaths } from './buildSite';
import { addPalm, addShrub, PALM_CROWN_RADIUS_M } from './plants';
import { getFootprint } from '../../design/selectors';
import { createRandomSource } from '../../drawing/randomSource';
import { offsetPolygon } from '../../geometry/clipping';
import { splitInterval } from '../../geometry/interval';
import { getCrossProduct, getDistance, subtractPoints } from '../../geometry/point';
import { getEdges, getPerimeter, isPointInPolygon } from '../../geometry/polygon';
import { getDistanceToSegment, getPointAtOffset, getSegmentLength } from '../../geometry/segment';
import { MeshBuilder } from '../mesh/MeshBuilder';
import type { SceneMesh } from '../mesh/sceneMesh';
import { getSceneExtent } from '../sceneExtent';

const BOUNDARY_INSET_M = 0.85;
const PALM_CANDIDATE_SPACING_M = 1.5;
const MIN_PALM_DISTANCE_M = 6;
const MAX_PALM_COUNT = 4;
const SHRUB_SPACING_M = 0.75;
const SHRUB_CLEARANCE_M = 0.9;
const MAX_SHRUB_CANDIDATE_COUNT = 120;
/** Shrubs stand in groups: the first few of every SHRUB_GROUP_PERIOD positions along the boundary. */
const SHRUB_GROUP_SIZE = 3;
const SHRUB_GROUP_PERIOD = 8;
/** As ratios of the house's half width in the first view: where a palm frames the house, and where it would hide it. */
const FRAMING_OFFSET_RATIO = 0.95;
const HIDING_OFFSET_RATIO = 0.8;

function listBoundaryPoints({ plot }: Design, spacingM: number): Point[] {
  return offsetPolygon(plot.vertices, -BOUNDARY_INSET_M)
    .flatMap(getEdges)
    .flatMap((edge) =>
      splitInterval([0, getSegmentLength(edge)], spacingM).map(([offsetM]) => getPointAtOffset(edge, offsetM)),
    );
}

function isClearOf(point: Point, obstacles: readonly Polygon[], clearanceM: number): boolean {
  return obstacles.every(
    (obstacle) =>
      !isPointInPolygon(point, obstacle) &&
      getEdges(obstacle).every((edge) => getDistanceToSegment(point, edge) >= clearanceM),
  );
}

function findPalmPositions(design: Design, buildings: readonly Polygon[], paths: readonly Polygon[]): Point[] {
  const { center, viewDirection } = getSceneExtent(design);
  const getSideOffset = (point: Point) => Math.abs(getCrossProduct(subtractPoints(point, center), viewDirection));
  const halfWidthM = Math.max(...getFootprint(design, 1).map(getSideOffset));
  const getFramingError = (point: Point) => Math.abs(getSideOffset(point) - FRAMING_OFFSET_RATIO * halfWidthM);
  const candidates = listBoundaryPoints(design, PALM_CANDIDATE_SPACING_M)
    .filter((point) => getSideOffset(point) > HIDING_OFFSET_RATIO * halfWidthM)
    .filter((point) => isClearOf(point, buildings, PALM_CROWN_RADIUS_M) && isClearOf(point, paths, SHRUB_CLEARANCE_M))
    .sort((a, b) => getFramingError(a) - getFramingError(b));

  const positions: Point[] = [];
  for (const point of candidates) {
    if (positions.every((other) => getDistance(other, point) > MIN_PALM_DISTANCE_M)) positions.push(point);
  }
  return positions.slice(0, MAX_PALM_COUNT);
}

/** Palms and shrubs along the plot boundary, wherever the house and its paths leave room. */
export function buildPlanting(design: Design): SceneMesh[] {
  const builder = new MeshBuilder();
  const getRandom = createRandomSource();
  const buildings = [getFootprint(design, 1), ...design.outdoors.map(({ polygon }) => polygon)];
  const paths = listFootpaths(design);

  for (const point of findPalmPositions(design, buildings, paths)) addPalm(builder, point, getRandom);

  const shrubSpacingM = Math.max(SHRUB_SPACING_M, getPerimeter(design.plot.vertices) / MAX_SHRUB_CANDIDATE_COUNT);
  listBoundaryPoints(design, shrubSpacingM)
    .filter((_, index) => index % SHRUB_GROUP_PERIOD < SHRUB_GROUP_SIZE)
    .filter((point) => isClearOf(point, [...buildings, ...paths], SHRUB_CLEARANCE_M))
    .forEach((point) => addShrub(builder, point, getRandom));
  return builder.buildMeshes();
}
