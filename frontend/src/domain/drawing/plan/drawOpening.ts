import type { Opening } from '@/types/entities';

import type { PlanStyle } from './planStyle';
import { findCatalogItem } from '../../catalog/lookup';
import type { FloorLayout } from '../../design/floorLayout';
import {
  type DoorLeaf,
  getDoorLeaves,
  getDoorMechanism,
  getInteriorSide,
  getOpeningSegment,
  getSideNormal,
} from '../../design/openings/openingGeometry';
import { getLayoutWall } from '../../design/walls/floorWalls';
import { getCrossProduct, getDistance, offsetPoint, subtractPoints } from '../../geometry/point';
import {
  getPointAtOffset,
  getSegmentLength,
  getSegmentMidpoint,
  getSegmentOutline,
  offsetSegment,
  type Segment,
} from '../../geometry/segment';
import type { PlanPalette } from '../palette';
import { formatPathPoint, toDrawingUnits, traceArrowhead, tracePolygon, traceSegments } from '../path';
import { createPath, type Shape } from '../shape';

// A gap is painted over its wall and slightly wider, so that no anti-aliased edge of the wall shows through.
const GAP_OVERLAP_M = 0.012;
const ENTRANCE_ARROW_DISTANCE_M = 0.25;
const ENTRANCE_ARROW_LENGTH_M = 0.36;

function traceStrip(segment: Segment, thicknessM: number): string {
  return tracePolygon(getSegmentOutline(segment, thicknessM));
}

function drawGlazing(pathData: string, palette: PlanPalette): Shape {
  return createPath(pathData, { fill: palette.windowFill, stroke: palette.windowLine, strokeWidthM: 0.024 });
}

function drawSlidingPanels(segment: Segment, palette: PlanPalette): Shape {
  const widthM = getSegmentLength(segment);
  const panels = [
    offsetSegment({ start: segment.start, end: getPointAtOffset(segment, widthM * 0.55) }, -0.032),
    offsetSegment({ start: getPointAtOffset(segment, widthM * 0.45), end: segment.end }, 0.032),
  ];
  return drawGlazing(panels.map((panel) => traceStrip(panel, 0.064)).join(''), palette);
}

/** From the closed tip along the arc to the open tip, then to the hinge. The gap's side stays open. */
function traceSwing({ hinge, closedTip, openTip }: DoorLeaf): string {
  const radius = toDrawingUnits(getDistance(hinge, openTip));
  const sweepFlag = getCrossProduct(subtractPoints(closedTip, hinge), subtractPoints(openTip, hinge)) > 0 ? 1 : 0;
  return `M${formatPathPoint(closedTip)}A${radius} ${radius} 0 0 ${sweepFlag} ${formatPathPoint(openTip)}L${formatPathPoint(hinge)}`;
}

function drawLeaves(leaves: readonly DoorLeaf[], style: PlanStyle): Shape[] {
  const stroke = style.palette.wall;
  return [
    createPath(leaves.map(traceSwing).join(''), {
      fill: style.palette.highlight,
      fillOpacity: 0.3,
      stroke,
      strokeOpacity: 0.6,
      strokeWidthM: 0.018,
    }),
    createPath(traceSegments(leaves.map(({ hinge, openTip }) => ({ start: hinge, end: openTip }))), {
      stroke,
      strokeWidthM: 0.045,
      lineCap: 'round',
    }),
  ];
}

function drawEntranceArrow(layout: FloorLayout, segment: Segment, palette: PlanPalette): Shape {
  const inward = getSideNormal(segment, getInteriorSide(layout));
  const tip = offsetPoint(getSegmentMidpoint(segment), inward, -ENTRANCE_ARROW_DISTANCE_M);
  const color = palette.entranceArrow;
  return createPath(traceArrowhead(tip, inward, ENTRANCE_ARROW_LENGTH_M, 0.46), {
    fill: color,
    stroke: color,
    strokeWidthM: 0.05,
    lineCap: 'round',
  });
}

export function drawOpening(layout: FloorLayout, opening: Opening, style: PlanStyle): Shape[] {
  const { catalog, palette } = style;
  const segment = getOpeningSegment(layout, opening);
  const { thicknessM } = getLayoutWall(layout, opening.wallId);
  if (opening.kind === 'window')
    return [drawGlazing(traceStrip(segment, thicknessM) + traceSegments([segment]), palette)];

  const item = findCatalogItem(catalog, opening.catalogItemId);
  const mechanism = getDoorMechanism(item?.appearance, opening.widthM);
  const shapes: Shape[] = [
    createPath(traceStrip(segment, thicknessM + 2 * GAP_OVERLAP_M), { fill: palette.threshold }),
  ];
  if (mechanism === 'sliding') {
    shapes.push(drawSlidingPanels(segment, palette));
  } else if (mechanism === 'open') {
    const faces = [offsetSegment(segment, -thicknessM / 2), offsetSegment(segment, thicknessM / 2)];
    shapes.push(createPath(traceSegments(faces), { stroke: style.palette.wall, strokeWidthM: 0.018, dashPt: [3, 2] }));
  } else {
    shapes.push(...drawLeaves(getDoorLeaves(layout, opening, item), style));
  }
  if (opening.kind === 'mainEntrance') shapes.push(drawEntranceArrow(layout, segment, palette));
  return shapes;
}
