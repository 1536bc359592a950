import type { ComponentProps } from 'react';

import { getDirection, getMidpoint, getRightNormal, offsetPoint, scaleVector } from '@/domain/geometry/point';
import { getEdges, getInwardNormal, getSignedArea } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import type { Point, Polygon } from '@/types/entities';

import { useCanvas } from '../canvas/canvasContext';
import { Dimension } from '../canvas/Dimension';

// In points.
const PILL_WIDTH = 50;
const PILL_HEIGHT = 24;
const PILL_MARGIN = 6;
/** A shorter side has no room for a pill between its two handles. */
const MIN_LABELED_SIDE_LENGTH = 40;

export interface DimensionItem extends ComponentProps<typeof Dimension> {
  id: string;
  /** The pill hides while its segment is shorter than this on the screen, in points. */
  minLength?: number;
}

/** The `offset` that puts the pill of a side just outside `outline`. */
export function getOutsideOffset(outline: Polygon, sideIndex: number): number {
  const { x, y } = getInwardNormal(outline, sideIndex);
  const distance = PILL_MARGIN + (Math.abs(x) * PILL_WIDTH + Math.abs(y) * PILL_HEIGHT) / 2;
  return getSignedArea(outline) >= 0 ? -distance : distance;
}

export function listSideDimensions(outline: Polygon): DimensionItem[] {
  return getEdges(outline).map((segment, index) => ({
    id: `side/${index}`,
    segment,
    offset: getOutsideOffset(outline, index),
    minLength: MIN_LABELED_SIDE_LENGTH,
  }));
}

/** Shows each pill that does not collide with an earlier one. Zooming in reveals the rest. */
export function DimensionList({ items }: { items: readonly DimensionItem[] }) {
  const { pointsPerMeter } = useCanvas();
  const centers: Point[] = [];
  return items.map(({ id, minLength = 0, ...dimensionProps }) => {
    const { segment, offset = 0 } = dimensionProps;
    const normal = getRightNormal(getDirection(segment.start, segment.end));
    const center = offsetPoint(scaleVector(getMidpoint(segment.start, segment.end), pointsPerMeter), normal, offset);
    const isColliding = centers.some(
      ({ x, y }) => Math.abs(x - center.x) < PILL_WIDTH && Math.abs(y - center.y) < PILL_HEIGHT,
    );
    if (isColliding || getSegmentLength(segment) * pointsPerMeter < minLength) return null;
    centers.push(center);
    return <Dimension key={id} {...dimensionProps} />;
  });
}
