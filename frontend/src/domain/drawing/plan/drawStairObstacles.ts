import type { Catalog, Design } from '@/types/entities';

import { getFloorLayout } from '../../design/floorLayout';
import { getFloorFurniture, getOccupiedBounds } from '../../design/placements/placementQueries';
import { getRegionRings } from '../../design/regions/region';
import { getBoundsPolygon } from '../../geometry/bounds';
import { tracePolygons } from '../path';
import { createPath, type Shape } from '../shape';

/** Dashed outlines of the walls and furniture on `floor`, to show over the other floor that a stair joins. */
export function drawStairObstacles(design: Design, floor: number, catalog: Catalog | null, color: string): Shape {
  const outlines = [
    ...getFloorLayout(design, floor).regions.flatMap(getRegionRings),
    ...getFloorFurniture(design, floor).map((placement) => getBoundsPolygon(getOccupiedBounds(placement, catalog))),
  ];
  return createPath(tracePolygons(outlines), { stroke: color, strokeOpacity: 0.7, dashPt: [3, 3] });
}
