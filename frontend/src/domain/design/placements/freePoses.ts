import type { CatalogItem, Point, Rotation } from '@/types/entities';

import { getPlacementBounds } from './placementQueries';
import { listObstacleRanges, listWallRanges, type PlacementSpace } from './placementSpace';
import { createRange } from '../../collections';
import { type AxisRange, clampToRange } from '../../geometry/axisRange';
import type { Bounds } from '../../geometry/bounds';
import { roundToMillimeter } from '../../geometry/point';
import type { Pose } from '../../geometry/pose';
import { GRID_STEP_M } from '../constants';
import { getRingBounds } from '../regions/region';

/** The y values at which an item is flush with something. A slanted wall has no such value, so it is sampled. */
function listRows({ region, wallFaces, obstacles }: PlacementSpace, halfSizeM: number, targetY: number): number[] {
  const { minY, maxY } = getRingBounds(region.polygon);
  const hasSlantedWall = wallFaces.some(({ start, end }) => start.x !== end.x && start.y !== end.y);
  const sampleCount = hasSlantedWall ? Math.floor((maxY - minY) / GRID_STEP_M) : 0;
  const edgeYs = [
    ...wallFaces.map(({ start }) => start.y),
    ...obstacles.flatMap((bounds) => [bounds.minY, bounds.maxY]),
  ];
  const rows = [
    targetY,
    ...edgeYs.flatMap((y) => [y + halfSizeM, y - halfSizeM]),
    ...createRange(sampleCount).map((index) => minY + index * GRID_STEP_M),
  ];
  const rowRange = { min: minY + halfSizeM, max: maxY - halfSizeM };
  return [...new Set(rows.map((y) => roundToMillimeter(clampToRange(y, rowRange))))];
}

/** The ranges of x between the walls and obstacles that `bounds` meets as it slides along x. */
function listGaps({ wallFaces, obstacles }: PlacementSpace, bounds: Bounds): AxisRange[] {
  const blockedRanges = [...listWallRanges(wallFaces, bounds, 'x'), ...listObstacleRanges(obstacles, bounds, 'x')];
  const gaps: AxisRange[] = [];
  let blockedMax: number | null = null;
  for (const { min, max } of blockedRanges.sort((a, b) => a.min - b.min)) {
    if (blockedMax !== null && min > blockedMax) gaps.push({ min: blockedMax, max: min });
    blockedMax = Math.max(blockedMax ?? max, max);
  }
  return gaps;
}

/** Scans `space` row by row. Each gap that fits `item` gives its pose nearest to `target`, and one at each end. */
export function listFreePoses(
  space: PlacementSpace,
  item: CatalogItem | undefined,
  rotation: Rotation,
  target: Point,
): Pose[] {
  const { maxX: halfSizeX, maxY: halfSizeY } = getPlacementBounds({ x: 0, y: 0, rotation }, item);
  return listRows(space, halfSizeY, target.y).flatMap((y) =>
    listGaps(space, getPlacementBounds({ x: 0, y, rotation }, item))
      .map(({ min, max }) => ({ min: roundToMillimeter(min + halfSizeX), max: roundToMillimeter(max - halfSizeX) }))
      .filter(({ min, max }) => min <= max)
      .flatMap((range) => [clampToRange(roundToMillimeter(target.x), range), range.min, range.max])
      .map((x) => ({ x, y, rotation }))
      .filter(space.containsPoint),
  );
}
