import type { Polygon } from '@/types/entities';

import { type PlanStyle, resolvePlanStyle } from './planStyle';
import { findCatalogItem } from '../../catalog/lookup';
import { createRange } from '../../collections';
import type { FloorRegion } from '../../design/regions/attachRooms';
import { getRegionRings } from '../../design/regions/region';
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

/** The outer half of the stroke falls on the wall, where its colour does not show. */
function drawWallShadow(rings: readonly Polygon[], wallColor: string): Shape {
  return createPath(tracePolygons(rings), {
    stroke: wallColor,
    strokeOpacity: 0.09,
    strokeWidthM: 0.12,
    lineCap: 'round',
  });
}

function findVisibleFinish({ room }: FloorRegion, { catalog, floorStyle }: PlanStyle) {
  return room && floorStyle === 'finish' ? findCatalogItem(catalog, room.floorFinishId) : undefined;
}

/** The main colour of the region's floor, against which its label must be legible. */
export function getRegionColor(region: FloorRegion, style: PlanStyle): string {
  const finish = findVisibleFinish(region, style);
  if (finish) return getFinishColor(finish.appearance);
  const { palette } = resolvePlanStyle(style);
  return region.room ? palette.roomTints[region.room.type] : palette.untypedRegion;
}

/** Hatching marks a choice that is still open: the room's type, or its floor finish where finishes are shown. */
export function drawRegion(region: FloorRegion, style: PlanStyle): Shape[] {
  const rings = getRegionRings(region);
  const finish = findVisibleFinish(region, style);
  if (finish) return [drawFinish(finish.appearance, rings), drawWallShadow(rings, style.palette.wall)];

  const tint = createPath(tracePolygons(rings), { fill: getRegionColor(region, style), fillRule: 'evenodd' });
  const isHatched = !region.room || (style.floorStyle === 'finish' && region.room.floorFinishId === null);
  return isHatched ? [tint, drawHatch(rings, style.palette.hatch)] : [tint];
}
