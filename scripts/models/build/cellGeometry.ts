import { groupBy } from '@/domain/collections';
import { EXTERIOR_WALL_THICKNESS_M, INTERIOR_WALL_THICKNESS_M } from '@/domain/design/constants';
import {
  AXES,
  type Axis,
  type AxisRange,
  CROSS_AXIS,
  doRangesOverlap,
  getAxisRange,
} from '@/domain/geometry/axisRange';
import { type Bounds, expandBounds, getBoundsPolygon } from '@/domain/geometry/bounds';
import { subtractPolygons } from '@/domain/geometry/clipping';
import type { Segment } from '@/domain/geometry/segment';
import { simplifyRing } from '@/domain/geometry/simplifyRing';
import type { Point, Polygon } from '@/types/entities';

import type { Cell, FloorDescription, RoomDescription } from '../houseDescription';

const INNER_FACE_DISTANCE_M = INTERIOR_WALL_THICKNESS_M / 2;
const OUTER_FACE_DISTANCE_M = EXTERIOR_WALL_THICKNESS_M - INNER_FACE_DISTANCE_M;

const getCellBounds = ([minX, minY, maxX, maxY]: Cell): Bounds => ({ minX, minY, maxX, maxY });
const listCells = ({ cell, extension }: RoomDescription) => (extension ? [cell, extension] : [cell]);

export function createAxisPoint(axis: Axis, coordinate: number, crossCoordinate: number): Point {
  return axis === 'x' ? { x: coordinate, y: crossCoordinate } : { x: crossCoordinate, y: coordinate };
}

/** The floor of `cell`, between its wall faces. */
export function getClearBounds(cell: Cell): Bounds {
  return expandBounds(getCellBounds(cell), -INNER_FACE_DISTANCE_M);
}

/** The outer face of an exterior wall around `cells`, less `excludedPolygons`. */
export function traceOutline(cells: readonly Cell[], excludedPolygons: readonly Polygon[] = []): Polygon {
  const rectangles = cells.map((cell) => getBoundsPolygon(expandBounds(getCellBounds(cell), OUTER_FACE_DISTANCE_M)));
  const [outline, ...otherRings] = subtractPolygons(rectangles, excludedPolygons);
  if (!outline || otherRings.length > 0) throw new RangeError(`cells ${JSON.stringify(cells)} do not form one solid`);
  return simplifyRing(outline);
}

export function traceFootprint({ rooms }: FloorDescription): Polygon {
  return traceOutline(rooms.flatMap(listCells));
}

function mergeRanges(ranges: readonly AxisRange[]): AxisRange[] {
  const mergedRanges: { min: number; max: number }[] = [];
  for (const { min, max } of [...ranges].sort((a, b) => a.min - b.min)) {
    const previous = mergedRanges.at(-1);
    if (previous?.max === min) previous.max = max;
    else mergedRanges.push({ min, max });
  }
  return mergedRanges;
}

/** The edge along `axis` at which `first` ends and `second` starts. */
function findSharedEdge(first: Bounds, second: Bounds, axis: Axis) {
  const crossCoordinate = getAxisRange(first, CROSS_AXIS[axis]).max;
  const [a, b] = [getAxisRange(first, axis), getAxisRange(second, axis)];
  if (crossCoordinate !== getAxisRange(second, CROSS_AXIS[axis]).min || !doRangesOverlap(a, b)) return null;
  return { crossCoordinate, min: Math.max(a.min, b.min), max: Math.min(a.max, b.max) };
}

/** The centre line of each partition. Edges in one line are joined into one wall. */
export function listPartitions({ rooms }: FloorDescription): Segment[] {
  const cells = rooms.flatMap((room) => listCells(room).map((cell) => ({ room, bounds: getCellBounds(cell) })));
  return AXES.flatMap((axis) => {
    const edges = cells.flatMap((first) =>
      cells
        .filter((second) => second.room !== first.room)
        .flatMap((second) => findSharedEdge(first.bounds, second.bounds, axis) ?? []),
    );
    return [...groupBy(edges, (edge) => edge.crossCoordinate)].flatMap(([crossCoordinate, ranges]) =>
      mergeRanges(ranges).map(({ min, max }) => ({
        start: createAxisPoint(axis, min, crossCoordinate),
        end: createAxisPoint(axis, max, crossCoordinate),
      })),
    );
  });
}
