import { type FloorLayout, getFloorLayout } from '@/domain/design/floorLayout';
import { findOutdoorAttachment } from '@/domain/design/outdoors/attachment';
import { getConnectedStairs, getOccupiedBounds } from '@/domain/design/placements/placementQueries';
import { listBoundaryGaps } from '@/domain/design/plot/boundaryGaps';
import { getRoomRectangle } from '@/domain/design/rooms/roomSides';
import { getFloorOutdoors, getFootprint, getWallSegment } from '@/domain/design/selectors';
import { getWallFreeIntervals } from '@/domain/design/walls/wallSolid';
import { drawElevation } from '@/domain/drawing/elevation/drawElevation';
import { projectFaces } from '@/domain/drawing/elevation/projectFaces';
import { getLabelBox, getOutdoorLabelBox } from '@/domain/drawing/labelBox';
import { LIGHT_PLAN_PALETTE } from '@/domain/drawing/palette';
import { drawFloorPlan } from '@/domain/drawing/plan/drawFloorPlan';
import { drawPlot } from '@/domain/drawing/plan/drawPlot';
import { getPlanBounds, getPlotBounds } from '@/domain/drawing/plan/planBounds';
import { expandBounds, getBounds, getBoundsPolygon } from '@/domain/geometry/bounds';
import { getEdges, getOutwardSign } from '@/domain/geometry/polygon';
import { getPointAtOffset, offsetSegment } from '@/domain/geometry/segment';
import { formatFixed } from '@/i18n/numberFormat';
import type { Outdoor, Polygon } from '@/types/entities';

import type { Markup } from './markup';
import { BODY_HEIGHT } from './pageLayout';
import { type DrawingDimension, type DrawingLabel, renderScaledDrawing } from './scaledDrawing';
import type { Report } from '../report';

// Distances from the measured edge, in pixels.
const NEAR_OFFSET = 10;
const CLEAR_DIMENSION_OFFSET = 30;
const OVERALL_DIMENSION_OFFSET = 46;

/** Shows the far half of a street. */
const SITE_MARGIN_M = 1.5;

function listEdgeDimensions(polygon: Polygon, outwardOffset: number): DrawingDimension[] {
  const offset = outwardOffset * getOutwardSign(polygon);
  return getEdges(polygon).map((segment) => ({ segment, offset }));
}

/** Each exterior wall's length and the clear distances along it, beyond its terraces and balconies. */
function listWallDimensions(layout: FloorLayout, outdoors: readonly Outdoor[]): DrawingDimension[] {
  const sign = getOutwardSign(layout.footprint);
  const attachments = outdoors.flatMap((outdoor) => findOutdoorAttachment(layout, outdoor) ?? []);
  return layout.exteriorWalls.flatMap((wall) => {
    const depthsM = attachments.filter((attachment) => attachment.wall === wall).map(({ depthM }) => depthM);
    const line = offsetSegment(getWallSegment(wall), sign * Math.max(0, ...depthsM));
    const intervals = getWallFreeIntervals(layout, wall);
    if (intervals.length < 2) return { segment: line, offset: sign * CLEAR_DIMENSION_OFFSET };
    return [
      { segment: line, offset: sign * OVERALL_DIMENSION_OFFSET },
      ...intervals.map(({ startM, endM }) => ({
        segment: { start: getPointAtOffset(line, startM), end: getPointAtOffset(line, endM) },
        offset: sign * CLEAR_DIMENSION_OFFSET,
      })),
    ];
  });
}

function listPlanLabels({ design, catalog, areas, labels, formatters }: Report, layout: FloorLayout): DrawingLabel[] {
  const listDetails = (areaM2: number, size: { widthM: number; depthM: number } | null) => [
    ...(size ? [`${formatFixed(size.widthM)} × ${formatFixed(size.depthM)}`] : []),
    formatters.formatFixedArea(areaM2),
  ];
  const stairBounds = getConnectedStairs(design, layout.floor).map((stair) => getOccupiedBounds(stair, catalog));
  const regionLabels = layout.regions.map((region) => ({
    ...getLabelBox(region, stairBounds),
    name: labels.getPartName(region.room?.id),
    details: listDetails(region.areaM2, getRoomRectangle(layout, region)),
  }));
  const outdoorLabels = areas.outdoors
    .filter(({ outdoor }) => outdoor.floor === layout.floor)
    .map(({ outdoor, areaM2 }) => ({
      ...getOutdoorLabelBox(outdoor),
      name: labels.getPartName(outdoor.id),
      details: listDetails(areaM2, findOutdoorAttachment(layout, outdoor)),
    }));
  return [...regionLabels, ...outdoorLabels];
}

function drawPlan({ design, catalog }: Pick<Report, 'design' | 'catalog'>, floor: number) {
  return drawFloorPlan({ design, floor, catalog, palette: LIGHT_PLAN_PALETTE, floorStyle: 'roomType' });
}

export function renderFloorPlan(report: Report, floor: number): Markup {
  const { design, formatters } = report;
  const layout = getFloorLayout(design, floor);
  const outdoors = getFloorOutdoors(design, floor);
  // The label of a rectangular room already has its size.
  const irregularRooms = layout.regions.filter((region) => region.room && !getRoomRectangle(layout, region));
  const drawing = {
    title: formatters.getFloorName(floor),
    shapes: drawPlan(report, floor),
    bounds: getPlanBounds(design),
    dimensions: [
      ...listWallDimensions(layout, outdoors),
      ...irregularRooms.flatMap(({ polygon }) => listEdgeDimensions(polygon, -NEAR_OFFSET)),
    ],
    labels: listPlanLabels(report, layout),
    northAngleDeg: design.plot.northAngleDeg ?? 0,
  };
  return renderScaledDrawing(drawing, BODY_HEIGHT, formatters);
}

export function renderSitePlan({ design, catalog, formatters }: Report): Markup {
  const { plot } = design;
  const setbacks = listBoundaryGaps(plot.vertices, getFootprint(design, 1));
  const drawing = {
    title: formatters.t('exporting.pdf.sitePlan'),
    shapes: [drawPlot(plot, LIGHT_PLAN_PALETTE), ...drawPlan({ design: { ...design, furniture: [] }, catalog }, 1)],
    bounds: expandBounds(getPlotBounds(plot), SITE_MARGIN_M),
    dimensions: [
      ...listEdgeDimensions(plot.vertices, NEAR_OFFSET),
      ...setbacks.map(({ segment }) => ({ segment, offset: 0 })),
    ],
    northAngleDeg: plot.northAngleDeg ?? 0,
  };
  return renderScaledDrawing(drawing, BODY_HEIGHT, formatters);
}

export function renderFrontElevation({ design, catalog, formatters }: Report, height: number): Markup {
  const outline = getBoundsPolygon(getBounds(projectFaces(design, 'front').flatMap(getBoundsPolygon)));
  const drawing = {
    ...drawElevation(design, catalog, 'front'),
    title: formatters.t('exporting.pdf.frontElevation'),
    // The bottom and left edges.
    dimensions: listEdgeDimensions(outline, 2 * NEAR_OFFSET).slice(2),
  };
  return renderScaledDrawing(drawing, height, formatters);
}
