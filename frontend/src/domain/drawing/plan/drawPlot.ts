import type { Plot } from '@/types/entities';

import { createDependencyCache } from '../../dependencyCache';
import { offsetPoint } from '../../geometry/point';
import { getEdge, getInwardNormal } from '../../geometry/polygon';
import { intersectLines, type Segment } from '../../geometry/segment';
import type { PlanPalette } from '../palette';
import { tracePolygon, traceSegments, tracePolygons } from '../path';
import { createGroup, createPath, type Shape } from '../shape';

const PAVEMENT_WIDTH_M = 0.8;
const STREET_WIDTH_M = 3;

const getCachedPlot = createDependencyCache<Shape>();

/** Edge `edgeIndex` moved outward by `distanceM`, and mitred where the next or previous edge is also on a street. */
function offsetStreetEdge({ vertices, streetEdgeIndexes = [] }: Plot, edgeIndex: number, distanceM: number): Segment {
  const offsetEdge = (index: number): Segment => {
    const { start, end } = getEdge(vertices, index);
    const normal = getInwardNormal(vertices, index);
    return { start: offsetPoint(start, normal, -distanceM), end: offsetPoint(end, normal, -distanceM) };
  };
  const line = offsetEdge(edgeIndex);
  const findMiter = (index: number) =>
    streetEdgeIndexes.includes((index + vertices.length) % vertices.length)
      ? intersectLines(line, offsetEdge(index))
      : null;
  return { start: findMiter(edgeIndex - 1) ?? line.start, end: findMiter(edgeIndex + 1) ?? line.end };
}

/** The centre line of each street that `drawPlot` draws. */
export function getStreetCenterLines(plot: Plot): Segment[] {
  return (plot.streetEdgeIndexes ?? []).map((index) =>
    offsetStreetEdge(plot, index, PAVEMENT_WIDTH_M + STREET_WIDTH_M / 2),
  );
}

/** The plot, with a street along each of its street edges. */
export function drawPlot(plot: Plot, palette: PlanPalette): Shape {
  return getCachedPlot(plot, [palette], () => {
    const streets = (plot.streetEdgeIndexes ?? []).map((index) => {
      const nearSide = offsetStreetEdge(plot, index, PAVEMENT_WIDTH_M);
      const farSide = offsetStreetEdge(plot, index, PAVEMENT_WIDTH_M + STREET_WIDTH_M);
      return [nearSide.start, nearSide.end, farSide.end, farSide.start];
    });
    const shapes = [
      createPath(tracePolygons(streets), { fill: palette.street }),
      createPath(traceSegments(getStreetCenterLines(plot)), {
        stroke: palette.streetMarking,
        strokeWidthPt: 2,
        dashPt: [12, 10],
      }),
      createPath(tracePolygon(plot.vertices), {
        fill: palette.plotFill,
        fillOpacity: 0.7,
        stroke: palette.plotLine,
        strokeWidthPt: 2,
        lineCap: 'round',
      }),
    ];
    return createGroup(shapes, { key: 'plot' });
  });
}
