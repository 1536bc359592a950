import type { Polygon } from '@/types/entities';

import type { PlanStyle } from './planStyle';
import { findCatalogItem } from '../../catalog/lookup';
import { createRange } from '../../collections';
import type { FloorRegion } from '../../design/floorLayout';
import { getBounds } from '../../geometry/bounds';
import { tracePolygons, traceSegments } from '../path';
import { getFinishColor } from '../patterns/createPatternTile';
import { drawFinish } from '../patterns/drawFinish';
import { createGroup, createPath, type Shape } from '../shape';

const HATCH_SPACING_M = 0.5;

/** Diagonals on which x + y is a multiple of the spacing, so they stay still while a wall moves. */
function drawHatch(rings: readonly Polygon[], color: string): Shape {
  const { minX, minY, maxX, maxY } = getBounds(rings.flat());
  const firstIndex = Math.ceil((minX + minY) / HATCH_SPACING_M);
  const lines = createRange(Math.ceil((maxX + maxY) / HATCH_SPACING_M) - firstIndex).map((index) => {
    const sumM = (firstIndex + index) * HATCH_SPACING_M;
    return { start: { x: sumM - minY, y: minY }, end: { x: sumM - maxY, y: maxY } };
  });
  const hatch = createPath(traceSegments(lines), {
    stroke: color,
    strokeOpacity: 0.2,
    strokeWidthPt: 0.75,
    minPointsPerMeter: 8,
  });
  return createGroup([hatch], { clipPathData: tracePolygons(rings) });
}

function findVisibleFinish({ room }: FloorRegion, { catalog, floorStyle }: PlanStyle) {
  return room && floorStyle === 'finish' ? findCatalogItem(catalog, room.floorFinishId) : undefined;
}

/** The main colour of the region's floor, against which its label must be legible. */
export function getRegionColor(region: FloorRegion, style: PlanStyle): string {
  const finish = findVisibleFinish(region, style);
  if (finish) return getFinishColor(finish.appearance);
  return region.room ? style.palette.roomTints[region.room.type] : style.palette.untypedRegion;
}

/** Hatching marks a choice that is still open: the room's type, or its floor finish where finishes are shown. */
export function drawRegion(region: FloorRegion, style: PlanStyle): Shape[] {
  const rings = [region.polygon, ...region.holes];
  const finish = findVisibleFinish(region, style);
  if (finish) return [drawFinish(finish.appearance, rings)];

  const tint = createPath(tracePolygons(rings), { fill: getRegionColor(region, style), fillRule: 'evenodd' });
  const isHatched = !region.room || (style.floorStyle === 'finish' && region.room.floorFinishId === null);
  return isHatched ? [tint, drawHatch(rings, style.palette.hatch)] : [tint];
}
