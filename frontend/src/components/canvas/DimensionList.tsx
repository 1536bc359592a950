import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { offsetPoint, scaleVector } from '@/domain/geometry/point';
import { getEdges, getInwardNormal, getOutwardSign } from '@/domain/geometry/polygon';
import { getSegmentLength, getSegmentMidpoint, getSegmentNormal } from '@/domain/geometry/segment';
import { layoutStyles } from '@/theme/layoutStyles';
import type { Point, Polygon } from '@/types/entities';

import { useCanvas } from './canvasContext';
import { Dimension } from './Dimension';

// In points.
const PILL_WIDTH = 50;
const PILL_HEIGHT = 24;
const PILL_MARGIN = 6;
const HANDLE_SIZE = 18;
/** A shorter side has no room for a pill between its two handles. */
const MIN_LABELED_SIDE_LENGTH = 40;

export interface DimensionItem extends Omit<ComponentProps<typeof Dimension>, 'offset'> {
  id: string;
  /** The pill takes the first of these offsets that is free. */
  offsets: readonly number[];
  /** The pill hides while its segment is shorter than this on the screen, in points. */
  minLength?: number;
}

/** The `offset` that puts the pill of a side just outside `outline`. */
export function getOutsideOffset(outline: Polygon, sideIndex: number): number {
  const { x, y } = getInwardNormal(outline, sideIndex);
  const distance = PILL_MARGIN + (Math.abs(x) * PILL_WIDTH + Math.abs(y) * PILL_HEIGHT) / 2;
  return getOutwardSign(outline) * distance;
}

export function listSideDimensions(outline: Polygon): DimensionItem[] {
  return getEdges(outline).map((segment, index) => ({
    id: `side/${index}`,
    segment,
    offsets: [getOutsideOffset(outline, index)],
    minLength: MIN_LABELED_SIDE_LENGTH,
  }));
}

function isClear(center: Point, otherCenters: readonly Point[], otherWidth: number, otherHeight: number): boolean {
  return otherCenters.every(
    ({ x, y }) =>
      Math.abs(x - center.x) >= (PILL_WIDTH + otherWidth) / 2 ||
      Math.abs(y - center.y) >= (PILL_HEIGHT + otherHeight) / 2,
  );
}

/** Shows each pill that is clear of the earlier ones and of `handles`. Zooming in reveals the rest. */
export function DimensionList({ items, handles = [] }: { items: readonly DimensionItem[]; handles?: Polygon }) {
  const { pointsPerMeter } = useCanvas();
  const handleCenters = handles.map((handle) => scaleVector(handle, pointsPerMeter));
  const pillCenters: Point[] = [];
  return items.map(({ id, offsets, minLength = 0, ...dimensionProps }) => {
    const { segment } = dimensionProps;
    const getCenter = (offset: number) =>
      offsetPoint(scaleVector(getSegmentMidpoint(segment), pointsPerMeter), getSegmentNormal(segment), offset);
    const offset = offsets.find(
      (candidate) =>
        isClear(getCenter(candidate), pillCenters, PILL_WIDTH, PILL_HEIGHT) &&
        isClear(getCenter(candidate), handleCenters, HANDLE_SIZE, HANDLE_SIZE),
    );
    const isShown = offset !== undefined && getSegmentLength(segment) * pointsPerMeter >= minLength;
    if (isShown) pillCenters.push(getCenter(offset));
    // A hidden pill stays mounted. The keyboard of its own sheet can shrink the plan and hide it.
    return (
      <View key={id} style={isShown ? layoutStyles.overlay : styles.hidden}>
        <Dimension offset={offset} {...dimensionProps} />
      </View>
    );
  });
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
