import type { Polygon } from '@/types/entities';

import { getDistance } from '../../geometry/point';
import { getEdge } from '../../geometry/polygon';
import {
  getOffsetAlongSegment,
  getPointAtOffset,
  getSegmentDirection,
  intersectLines,
  type Segment,
} from '../../geometry/segment';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { areParallel } from '../walls/limits';

/**
 * Moves each edge of `outline` that has an entry in `targetByEdgeIndex` onto the line through that segment. The edges
 * beside it keep their direction and stretch. One that was in line with it stays, and a new edge joins the two.
 */
export function moveOutlineEdges(outline: Polygon, targetByEdgeIndex: ReadonlyMap<number, Segment>): Polygon {
  return outline.flatMap((vertex, index) => {
    const previousIndex = (index + outline.length - 1) % outline.length;
    if (!targetByEdgeIndex.has(previousIndex) && !targetByEdgeIndex.has(index)) return vertex;
    const before = targetByEdgeIndex.get(previousIndex) ?? getEdge(outline, previousIndex);
    const after = targetByEdgeIndex.get(index) ?? getEdge(outline, index);
    if (!areParallel(getSegmentDirection(before), getSegmentDirection(after))) {
      return intersectLines(before, after) ?? vertex;
    }
    const stepStart = getPointAtOffset(before, getOffsetAlongSegment(vertex, before));
    const stepEnd = getPointAtOffset(after, getOffsetAlongSegment(vertex, after));
    return getDistance(stepStart, stepEnd) <= JUNCTION_TOLERANCE_M ? stepStart : [stepStart, stepEnd];
  });
}
