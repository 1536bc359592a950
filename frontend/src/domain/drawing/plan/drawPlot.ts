import type { Plot } from '@/types/entities';

import { getDotProduct, subtractPoints } from '../../geometry/point';
import { getEdge, getInwardNormal, offsetEdge } from '../../geometry/polygon';
import { getPointAtOffset, getSegmentLength, intersectLines, type Segment } from '../../geometry/segment';
import { createDependencyCache } from '../../memoize';
import type { PlanPalette } from '../palette';
import { tracePolygon, traceSegments, tracePolygons } from '../path';
import { createGroup, createPath, type Shape } from '../shape';

const PAVEMENT_WIDTH_M = 0.8;
const STREET_WIDTH_M = 3;

const getCachedPlot = createDependencyCache<Shape>();

/** Edge `edgeIndex` moved outward by `distanceM`, and mitred where the next or previous edge is also on a street. */
function offsetStreetEdge({ vertices, streetEdgeIndexes = [] }: Plot, edgeIndex: number, distanceM: number): Segment {
  const line = offsetEdge(vertices, edgeIndex, distanceM);
  const findMiter = (index: number) =>
    streetEdgeIndexes.includes((index + vertices.length) % vertices.length)
      ? intersectLines(line, offsetEdge(vertices, index, distanceM))
      : null;
  return { start: findMiter(edgeIndex - 1) ?? line.start, end: findMiter(edgeIndex + 1) ?? line.end };
}

/** The centre line of each street that `drawPlot` draws. */
export function getStreetCenterLines(plot: Plot): Segment[] {
  return (plot.streetEdgeIndexes ?? []).map((index) =>
    offsetStreetEdge(plot, index, PAVEMENT_WIDTH_M + STREET_WIDTH_M / 2),
  );
}

/** `offsetStreetEdge`, continued by `extensionM` at both ends unless it would then cross the plot. */
function extendStreetEdge(plot: Plot, edgeIndex: number, distanceM: number, extensionM: number): Segment {
  const line = offsetStreetEdge(plot, edgeIndex, distanceM);
  const { start } = getEdge(plot.vertices, edgeIndex);
  const normal = getInwardNormal(plot.vertices, edgeIndex);
  if (plot.vertices.some((vertex) => getDotProduct(subtractPoints(vertex, start), normal) < -PAVEMENT_WIDTH_M))
    return line;
  return {
    start: getPointAtOffset(line, -extensionM),
    end: getPointAtOffset(line, getSegmentLength(line) + extensionM),
  };
}

/** The plot, with a street along each of its street edges that runs on past it for `streetExtensionM`. */
export function drawPlot(plot: Plot, palette: PlanPalette, streetExtensionM = 0): Shape {
  return getCachedPlot(plot, [palette, streetExtensionM], () => {
    const { streetEdgeIndexes = [] } = plot;
    const getLine = (index: number, ratio: number) =>
      extendStreetEdge(plot, index, PAVEMENT_WIDTH_M + ratio * STREET_WIDTH_M, streetExtensionM);
    const streets = streetEdgeIndexes.map((index) => {
      const nearSide = getLine(index, 0);
      const farSide = getLine(index, 1);
      return [nearSide.start, nearSide.end, farSide.end, farSide.start];
    });
    const shapes = [
      createPath(tracePolygons(streets), { fill: palette.street }),
      createPath(traceSegments(streetEdgeIndexes.map((index) => getLine(index, 0.5))), {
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
