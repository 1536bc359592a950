import type { Catalog, Surface } from '@/types/entities';

import { getFinishAppearance } from './finishAppearance';
import { tracePolygons, traceSegments } from './path';
import { getFinishColor } from './patterns/createPatternTile';
import { drawFinish } from './patterns/drawFinish';
import { createGroup, createPath, type Shape } from './shape';
import type { FloorLayout } from '../design/floorLayout';
import { getWallSegment } from '../design/selectors';
import { getOutwardSign } from '../geometry/polygon';
import { offsetSegment } from '../geometry/segment';

const STRIP_WIDTH_M = 0.4;

/**
 * Draws over a floor plan the finishes of `kind` that it cannot show: facade and wall finishes as a strip of their
 * colour beside each wall, and ceilings as a reflected ceiling plan.
 */
export function drawFinishOverlay(layout: FloorLayout, catalog: Catalog | null, kind: Surface): Shape[] {
  const getColor = (finishId: string | null) => getFinishColor(getFinishAppearance(catalog, kind, finishId));

  if (kind === 'facade') {
    const outwardOffsetM = (getOutwardSign(layout.footprint) * STRIP_WIDTH_M) / 2;
    return layout.exteriorWalls.map((wall) =>
      createPath(traceSegments([offsetSegment(getWallSegment(wall), outwardOffsetM)]), {
        stroke: getColor(wall.finishExteriorId),
        strokeWidthM: STRIP_WIDTH_M,
      }),
    );
  }
  if (kind !== 'wall' && kind !== 'ceiling') return [];

  return layout.regions.flatMap(({ room, polygon, holes }) => {
    if (!room) return [];
    const rings = [polygon, ...holes];
    if (kind === 'ceiling') return drawFinish(getFinishAppearance(catalog, kind, room.ceilingFinishId), rings);
    // The clip removes the half of the stroke that lies outside the room.
    const outline = tracePolygons(rings);
    const strip = createPath(outline, { stroke: getColor(room.wallFinishId), strokeWidthM: 2 * STRIP_WIDTH_M });
    return createGroup([strip], { clipPathData: outline });
  });
}
