import type { Opening, Point } from '@/types/entities';

import { getFloorLayout } from '../../design/floorLayout';
import { moveOpening } from '../../design/openings/editOpening';
import { getOpeningSegment } from '../../design/openings/openingGeometry';
import { findNearestOffset, getOpeningSpan } from '../../design/openings/openingPosition';
import { getOffsetAlongSegment, getPointAtOffset } from '../../geometry/segment';
import { createCommandDrag } from '../commandDrag';
import type { Drag, ToolContext } from '../tool';

const CENTER_REACH_RATIO = 0.12;

/** Slides `opening` along its wall. It snaps to the middle of a span, and jumps over junctions and other openings. */
export function startOpeningDrag(context: ToolContext, opening: Opening, startPoint: Point): Drag {
  const { design, floor, hitRadiusM } = context;
  const layout = getFloorLayout(design, floor);
  const segment = getOpeningSegment(layout, opening);
  const grabOffsetM = getOffsetAlongSegment(startPoint, segment);

  const drag = createCommandDrag(context, (point) => {
    const dragged = { ...opening, offsetM: opening.offsetM + getOffsetAlongSegment(point, segment) - grabOffsetM };
    const { startM, endM } = getOpeningSpan(layout, dragged);
    const centeredOffsetM = (startM + endM - opening.widthM) / 2;
    if (Math.abs(centeredOffsetM - dragged.offsetM) <= hitRadiusM * CENTER_REACH_RATIO) {
      const result = moveOpening(design, opening.id, centeredOffsetM);
      const center = getPointAtOffset(segment, (startM + endM) / 2 - opening.offsetM);
      if (result.ok) return { result, snap: { kind: 'guide', point: center } };
    }
    return { result: moveOpening(design, opening.id, findNearestOffset(layout, dragged) ?? opening.offsetM) };
  });
  return { ...drag, selection: { kind: 'opening', id: opening.id } };
}
