import type { Point, Polygon } from '@/types/entities';

import { findMinBy } from '../../collections';
import { clampToRange } from '../../geometry/axisRange';
import { splitSegmentByPolygon } from '../../geometry/containment';
import { getDotProduct, offsetPoint, subtractPoints, TOLERANCE_M } from '../../geometry/point';
import { getEdge, getEdges, getInwardNormal } from '../../geometry/polygon';
import { getPointAtOffset, getSegmentDirection, getSegmentLength, type Segment } from '../../geometry/segment';

export interface BoundaryGap {
  readonly edgeIndex: number;
  /** Perpendicular to the plot edge, from it to the nearest point of the footprint. */
  readonly segment: Segment;
}

/** Where a wall parallel to the boundary is measured: clear of its corner handles and of the label at its middle. */
const PARALLEL_WALL_RATIO = 0.25;
/** A side from a deed is rarely exactly square to the building. */
const PARALLEL_TOLERANCE_M = 0.05;

/** Returns the part of the segment with x between 0 and `maxX`, or nothing. */
function clipToRange({ start, end }: Segment, maxX: number): Segment[] {
  if (Math.max(start.x, end.x) <= TOLERANCE_M || Math.min(start.x, end.x) >= maxX - TOLERANCE_M) return [];
  const clipPoint = (point: Point): Point => {
    const x = clampToRange(point.x, { min: 0, max: maxX });
    return x === point.x ? point : { x, y: start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x) };
  };
  return [{ start: clipPoint(start), end: clipPoint(end) }];
}

/** Returns null when no part of `footprint` faces the edge across the plot. */
function measureBoundaryGap(plot: Polygon, footprint: Polygon, edgeIndex: number): BoundaryGap | null {
  const edge = getEdge(plot, edgeIndex);
  const direction = getSegmentDirection(edge);
  const normal = getInwardNormal(plot, edgeIndex);
  // In local coordinates x runs along the edge and y into the plot.
  const localFootprint = footprint.map((vertex) => {
    const offset = subtractPoints(vertex, edge.start);
    return { x: getDotProduct(offset, direction), y: getDotProduct(offset, normal) };
  });
  const walls = getEdges(localFootprint)
    .flatMap((wall) => clipToRange(wall, getSegmentLength(edge)))
    .filter(({ start, end }) => Math.max(start.y, end.y) >= -TOLERANCE_M);
  const corner = findMinBy(
    walls.flatMap(({ start, end }) => [start, end]),
    ({ y }) => y,
  );
  if (!corner || corner.y < -TOLERANCE_M) return null;

  const wall = walls.find(({ start, end }) => Math.max(start.y, end.y) <= corner.y + PARALLEL_TOLERANCE_M);
  const start = getPointAtOffset(
    edge,
    wall ? wall.start.x + (wall.end.x - wall.start.x) * PARALLEL_WALL_RATIO : corner.x,
  );
  const segment = { start, end: offsetPoint(start, normal, corner.y) };
  const isInsidePlot = splitSegmentByPolygon(segment, plot).every((part) => part.location !== 'outside');
  return isInsidePlot ? { edgeIndex, segment } : null;
}

export function listBoundaryGaps(plot: Polygon, footprint: Polygon): BoundaryGap[] {
  return plot.flatMap((_, edgeIndex) => measureBoundaryGap(plot, footprint, edgeIndex) ?? []);
}
