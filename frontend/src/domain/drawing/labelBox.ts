import type { Point } from '@/types/entities';

import { getRegionLabel } from '../design/layoutQueries';
import type { Region } from '../design/regions/region';
import { getEdges } from '../geometry/polygon';
import { memoizeByIdentity } from '../memoize';

interface LabelBox {
  readonly center: Point;
  readonly widthM: number;
  readonly heightM: number;
}

/** Returns the space for horizontal text around the region's label point. */
export const getLabelBox = memoizeByIdentity((region: Region): LabelBox => {
  const { point, clearanceM } = getRegionLabel(region);
  const horizontalDistancesM = [region.polygon, ...region.holes]
    .flatMap(getEdges)
    .filter(({ start, end }) => start.y > point.y !== end.y > point.y)
    .map(({ start, end }) =>
      Math.abs(start.x + ((end.x - start.x) * (point.y - start.y)) / (end.y - start.y) - point.x),
    );
  return { center: point, widthM: 2 * Math.min(...horizontalDistancesM), heightM: 2 * clearanceM };
});
