import type { Design } from '@/types/entities';

import { moveWalls } from './moveRoomSide';
import { findSideWalls, getRoomRectangle, getRoomRegion, type RoomSide } from './roomSides';
import { scaleVector } from '../../geometry/point';
import { getDistanceToSegment, getSignedDistanceToLine } from '../../geometry/segment';
import type { FloorLayout } from '../floorLayout';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { getWallSegment } from '../selectors';

const SIDE_NAMES = ['top', 'right', 'bottom', 'left'] as const;

/** The walls of `layout` that still lie where the walls of `initialSide` did. */
function findRemainderIds(initialLayout: FloorLayout, initialSide: RoomSide, layout: FloorLayout): string[] {
  const initialSegments = findSideWalls(initialLayout, initialSide.segment).map(({ wall }) => getWallSegment(wall));
  return layout.interiorWalls.flatMap((wall) => {
    const { start, end } = getWallSegment(wall);
    const isRemainder = initialSegments.some((segment) =>
      [start, end].every((point) => getDistanceToSegment(point, segment) <= JUNCTION_TOLERANCE_M),
    );
    return isRemainder ? wall.id : [];
  });
}

/**
 * Resizing a rectangular room moves only its own span of a longer wall. This moves the rest of each wall that was
 * straight in `initialDesign` into line. Returns null when there is no such step, or none that can be removed.
 */
export function alignSteppedWalls(initialDesign: Design, design: Design, roomId: string): Design | null {
  const initial = getRoomRegion(initialDesign, roomId);
  const initialRectangle = getRoomRectangle(initial.layout, initial.region);
  let alignedDesign = design;
  for (const sideName of SIDE_NAMES) {
    const { layout, region } = getRoomRegion(alignedDesign, roomId);
    const initialSide = initialRectangle?.[sideName];
    const side = getRoomRectangle(layout, region)?.[sideName];
    if (!initialSide || !side) break;

    const offsetM = -getSignedDistanceToLine(side.segment.start, initialSide.segment);
    const wallIds =
      Math.abs(offsetM) > JUNCTION_TOLERANCE_M ? findRemainderIds(initial.layout, initialSide, layout) : [];
    if (wallIds.length === 0) continue;
    const result = moveWalls(alignedDesign, layout, wallIds, scaleVector(side.outwardNormal, offsetM));
    if (result.ok) alignedDesign = result.design;
  }
  return alignedDesign === design ? null : alignedDesign;
}
