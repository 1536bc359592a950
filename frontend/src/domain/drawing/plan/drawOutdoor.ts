import type { Appearance, Outdoor, Polygon } from '@/types/entities';

import type { PlanStyle } from './planStyle';
import { findCatalogItem } from '../../catalog/lookup';
import { createRange } from '../../collections';
import { getMidpoint } from '../../geometry/point';
import { getEdges, isPointOnBoundary } from '../../geometry/polygon';
import { getPointAtOffset, getSegmentLength, type Segment } from '../../geometry/segment';
import { memoizeByIdentity } from '../../memoize';
import { mixColors } from '../color';
import type { PlanPalette } from '../palette';
import { traceEllipse, tracePolygon, traceSegments } from '../path';
import { drawFinish } from '../patterns/drawFinish';
import { createPath, type Shape } from '../shape';

const MAX_POST_SPACING_M = 1;

const getNeutralPaving = memoizeByIdentity(({ outdoorFill, outdoorLine }: PlanPalette): Appearance => ({
  key: 'tile',
  colors: [outdoorFill, mixColors(outdoorFill, outdoorLine, 0.6)],
  moduleWidthM: 0.5,
}));

/** The edges of `outdoor` that need a railing: above the ground floor, those that do not lie along the house. */
export function getRailingEdges(outdoor: Outdoor, footprint: Polygon): Segment[] {
  if (outdoor.floor === 1) return [];
  return getEdges(outdoor.polygon).filter(
    ({ start, end }) => ![start, getMidpoint(start, end), end].every((point) => isPointOnBoundary(point, footprint)),
  );
}

function tracePosts(edge: Segment): string {
  const lengthM = getSegmentLength(edge);
  const spanCount = Math.max(1, Math.ceil(lengthM / MAX_POST_SPACING_M));
  return createRange(spanCount + 1)
    .map((index) => traceEllipse(getPointAtOffset(edge, (lengthM * index) / spanCount), 0.06))
    .join('');
}

function drawRailing(edges: readonly Segment[], style: PlanStyle): Shape[] {
  const rail = traceSegments(edges);
  return [
    createPath(rail, { stroke: style.palette.wall, strokeWidthM: 0.085 }),
    createPath(rail, { stroke: style.palette.windowFill, strokeWidthM: 0.04 }),
    createPath(edges.map(tracePosts).join(''), { fill: style.palette.wall }),
  ];
}

export function drawOutdoor(outdoor: Outdoor, footprint: Polygon, style: PlanStyle): Shape[] {
  const finish = style.floorStyle === 'finish' ? findCatalogItem(style.catalog, outdoor.finishId) : undefined;
  const railingEdges = getRailingEdges(outdoor, footprint);
  return [
    drawFinish(finish ? finish.appearance : getNeutralPaving(style.palette), [outdoor.polygon]),
    createPath(tracePolygon(outdoor.polygon), { stroke: style.palette.outdoorLine, strokeWidthM: 0.035 }),
    ...(railingEdges.length > 0 ? drawRailing(railingEdges, style) : []),
  ];
}
