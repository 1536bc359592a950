import type { Plot } from '@/types/entities';

import { subtractPolygons } from '../../geometry/clipping';
import { centerInterval, splitInterval, type Interval } from '../../geometry/interval';
import { getEdge, isClockwise, isPointInPolygon } from '../../geometry/polygon';
import { getSegmentLength, getStrip, reverseSegment, sliceSegment, type Segment } from '../../geometry/segment';
import type { MeshBuilder } from '../mesh/MeshBuilder';
import type { Material } from '../mesh/sceneMesh';
import { addHorizontalFace, addPrism } from '../mesh/solids';

/** The land around the plot. The plot's own surface is at 0. */
export const GROUND_HEIGHT_M = -0.2;

const ROAD_HEIGHT_M = -0.15;
const MARKING_HEIGHT_M = -0.13;
const PAVEMENT_HEIGHT_M = -0.03;
const PAVEMENT_WIDTH_M = 1.8;
const ROAD_WIDTH_M = 6.5;
const STREET_WIDTH_M = ROAD_WIDTH_M + 2 * PAVEMENT_WIDTH_M;
const ROAD_DEPTHS = centerInterval(STREET_WIDTH_M / 2, ROAD_WIDTH_M);
const MARKING_DEPTHS = centerInterval(STREET_WIDTH_M / 2, 0.14);
const MARKING_SPACING_M = 4;

const ROAD: Material = { shading: 'site', color: '#A4A9B1' };
const MARKING: Material = { shading: 'site', color: '#F6F5F0' };
const PAVEMENT: Material = { shading: 'site', color: '#E4E0D8' };

/** A street edge that runs `extensionM` past both of its corners, with the street on its right. */
function getStreetLine({ vertices }: Plot, edgeIndex: number, extensionM: number): Segment {
  const edge = getEdge(vertices, edgeIndex);
  const offsets: Interval = [-extensionM, getSegmentLength(edge) + extensionM];
  return sliceSegment(isClockwise(vertices) ? reverseSegment(edge) : edge, offsets);
}

export function addStreets(builder: MeshBuilder, plot: Plot, extensionM: number): void {
  const lines = (plot.streetEdgeIndexes ?? []).map((edgeIndex) => getStreetLine(plot, edgeIndex, extensionM));
  const roads = lines.map((line) => getStrip(line, ROAD_DEPTHS));
  const streets = lines.map((line) => getStrip(line, [0, STREET_WIDTH_M]));
  const pavements = subtractPolygons(streets, [...roads, plot.vertices]);
  addHorizontalFace(builder, ROAD, subtractPolygons(roads, [plot.vertices]), ROAD_HEIGHT_M);
  addPrism(builder, PAVEMENT, pavements, [GROUND_HEIGHT_M, PAVEMENT_HEIGHT_M]);

  lines.forEach((line, lineIndex) => {
    const otherRoads = roads.filter((_, roadIndex) => roadIndex !== lineIndex);
    const markings = splitInterval([0, getSegmentLength(line)], MARKING_SPACING_M, MARKING_SPACING_M / 2)
      .map((offsets) => getStrip(sliceSegment(line, offsets), MARKING_DEPTHS))
      .filter((marking) => !otherRoads.some((road) => marking.some((corner) => isPointInPolygon(corner, road))));
    addHorizontalFace(builder, MARKING, markings, MARKING_HEIGHT_M);
  });
}
