import { type FloorLayout, type FloorRegion, getFloorLayout } from '@/domain/design/floorLayout';
import { getWallFreeIntervals } from '@/domain/design/layoutQueries';
import { getWallSegment } from '@/domain/design/selectors';
import { getLabelBox } from '@/domain/drawing/labelBox';
import { LIGHT_PLAN_PALETTE } from '@/domain/drawing/palette';
import { drawFloorPlan } from '@/domain/drawing/plan/drawFloorPlan';
import { drawPlot, getStreetCenterLines } from '@/domain/drawing/plan/drawPlot';
import { getPlanBounds } from '@/domain/drawing/plan/planBounds';
import { getBounds } from '@/domain/geometry/bounds';
import { getEdge, getEdges, getPerimeter, getPolygonArea, getSignedArea } from '@/domain/geometry/polygon';
import { getPointAtOffset, getSegmentLength } from '@/domain/geometry/segment';
import { formatFixed } from '@/i18n/numberFormat';
import type { Polygon } from '@/types/entities';

import type { Markup } from './markup';
import { BODY_HEIGHT } from './pageLayout';
import { type DrawingDimension, type DrawingLabel, renderScaledDrawing } from './scaledDrawing';
import type { Report } from '../report';

// Distances from the measured edge, in pixels.
const CLEAR_DIMENSION_OFFSET = 30;
const OVERALL_DIMENSION_OFFSET = 46;
const EDGE_DIMENSION_OFFSET = 10;

const RECTANGLE_TOLERANCE_M2 = 0.02;

/** The sign of a dimension offset that points out of `polygon`. */
function getOutwardSign(polygon: Polygon): number {
  return getSignedArea(polygon) >= 0 ? -1 : 1;
}

function listEdgeDimensions(polygon: Polygon, outwardOffset: number): DrawingDimension[] {
  const offset = outwardOffset * getOutwardSign(polygon);
  return getEdges(polygon).map((segment) => ({ segment, offset }));
}

/** The clear distances between the walls that meet each exterior wall. */
function listClearDimensions(layout: FloorLayout): DrawingDimension[] {
  const offset = CLEAR_DIMENSION_OFFSET * getOutwardSign(layout.footprint);
  return layout.exteriorWalls.flatMap((wall) => {
    const face = getWallSegment(wall);
    return getWallFreeIntervals(layout, wall).map(({ startM, endM }) => ({
      segment: { start: getPointAtOffset(face, startM), end: getPointAtOffset(face, endM) },
      offset,
    }));
  });
}

/** "4.00 × 5.00", with the side nearer to horizontal first. Null when `polygon` is not a rectangle. */
function formatRectangleSize(polygon: Polygon): string | null {
  const firstEdge = getEdge(polygon, 0);
  const firstM = getSegmentLength(firstEdge);
  const secondM = getSegmentLength(getEdge(polygon, 1));
  if (polygon.length !== 4 || Math.abs(firstM * secondM - getPolygonArea(polygon)) > RECTANGLE_TOLERANCE_M2)
    return null;
  const isFirstHorizontal = Math.abs(firstEdge.end.x - firstEdge.start.x) > firstM * Math.SQRT1_2;
  return (isFirstHorizontal ? [firstM, secondM] : [secondM, firstM]).map((sideM) => formatFixed(sideM)).join(' × ');
}

function createLabel(
  { labels, formatters }: Report,
  region: Omit<FloorRegion, 'room'>,
  ownerId?: string,
): DrawingLabel {
  const size = formatRectangleSize(region.polygon);
  return {
    ...getLabelBox(region),
    name: labels.getPartName(ownerId),
    details: [...(size ? [size] : []), formatters.formatFixedArea(region.areaM2)],
  };
}

function drawPlan({ design, catalog }: Pick<Report, 'design' | 'catalog'>, floor: number) {
  return drawFloorPlan({ design, floor, catalog, palette: LIGHT_PLAN_PALETTE, floorStyle: 'roomType' });
}

export function renderFloorPlan(report: Report, floor: number): Markup {
  const { design, formatters } = report;
  const layout = getFloorLayout(design, floor);
  const outdoorLabels = report.areas.outdoors
    .filter(({ outdoor }) => outdoor.floor === floor)
    .map(({ outdoor: { id, polygon }, areaM2 }) =>
      createLabel(report, { polygon, holes: [], areaM2, perimeterM: getPerimeter(polygon) }, id),
    );
  const drawing = {
    title: formatters.getFloorName(floor),
    shapes: drawPlan(report, floor),
    bounds: getPlanBounds(design),
    dimensions: [
      ...listEdgeDimensions(layout.footprint, OVERALL_DIMENSION_OFFSET),
      ...listClearDimensions(layout),
      ...layout.regions
        .filter(({ room, polygon }) => room && !formatRectangleSize(polygon))
        .flatMap(({ polygon }) => listEdgeDimensions(polygon, -EDGE_DIMENSION_OFFSET)),
    ],
    labels: [...layout.regions.map((region) => createLabel(report, region, region.room?.id)), ...outdoorLabels],
    northAngleDeg: design.plot.northAngleDeg ?? 0,
  };
  return renderScaledDrawing(drawing, BODY_HEIGHT, formatters);
}

export function renderSitePlan({ design, catalog, formatters }: Report, height: number): Markup {
  const { plot } = design;
  const streetPoints = getStreetCenterLines(plot).flatMap(({ start, end }) => [start, end]);
  const drawing = {
    title: formatters.t('exporting.pdf.sitePlan'),
    shapes: [drawPlot(plot, LIGHT_PLAN_PALETTE), ...drawPlan({ design: { ...design, furniture: [] }, catalog }, 1)],
    bounds: getBounds([...plot.vertices, ...streetPoints]),
    dimensions: listEdgeDimensions(plot.vertices, -EDGE_DIMENSION_OFFSET),
    northAngleDeg: plot.northAngleDeg ?? 0,
  };
  return renderScaledDrawing(drawing, height, formatters);
}
