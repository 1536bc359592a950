import type { Outdoor, Point, Polygon } from '@/types/entities';

import { getRegionLabel } from '../design/layoutQueries';
import { getRegionRings, isPointInRegion, type Region } from '../design/regions/region';
import { getBounds, getBoundsCenter, getBoundsPolygon, type Bounds } from '../geometry/bounds';
import { getEdges } from '../geometry/polygon';

interface LabelBox {
  readonly center: Point;
  readonly widthM: number;
  readonly heightM: number;
}

function getHorizontalClearance(point: Point, rings: readonly Polygon[]): number {
  const distancesM = rings
    .flatMap(getEdges)
    .filter(({ start, end }) => start.y > point.y !== end.y > point.y)
    .map(({ start, end }) =>
      Math.abs(start.x + ((end.x - start.x) * (point.y - start.y)) / (end.y - start.y) - point.x),
    );
  return Math.min(...distancesM);
}

/** Returns the space for horizontal text in `region`, clear of `obstacles` such as stairs. */
export function getLabelBox(region: Region, obstacles: readonly Bounds[] = []): LabelBox {
  const obstacleRings = obstacles
    .filter((bounds) => isPointInRegion(getBoundsCenter(bounds), region))
    .map(getBoundsPolygon);
  const freeRegion = obstacleRings.length > 0 ? { ...region, holes: [...region.holes, ...obstacleRings] } : region;
  const { point, clearanceM } = getRegionLabel(freeRegion);
  // The part of an obstacle that sticks out of the region counts as floor under the even-odd rule.
  if (freeRegion !== region && !isPointInRegion(point, region)) return getLabelBox(region);
  return {
    center: point,
    widthM: 2 * getHorizontalClearance(point, getRegionRings(freeRegion)),
    heightM: 2 * clearanceM,
  };
}

/** The space for text on an outdoor area, which has no obstacles. */
export function getOutdoorLabelBox({ polygon }: Outdoor): LabelBox {
  const bounds = getBounds(polygon);
  return { center: getBoundsCenter(bounds), widthM: bounds.maxX - bounds.minX, heightM: bounds.maxY - bounds.minY };
}

/** `text` on one line, else one word on each line. Undefined when neither fits. A word is never broken. */
export function wrapLabelText(text: string, maxLineLength: number, maxLineCount: number): string | undefined {
  return [[text], text.split(' ')]
    .find((lines) => lines.length <= maxLineCount && lines.every((line) => line.length <= maxLineLength))
    ?.join('\n');
}
