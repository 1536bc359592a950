import type { Design, Outdoor } from '@/types/entities';

import { createOutdoorPolygon, findOutdoorAttachment } from './attachment';
import { doPolygonsOverlap, isPolygonInside } from '../../geometry/containment';
import { isPointOnBoundary } from '../../geometry/polygon';
import { type CommandFailure, rejectEdit } from '../commandResult';
import { MAX_BALCONY_DEPTH_M } from '../constants';
import { getFloorLayout } from '../floorLayout';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { getFootprint } from '../selectors';

/** Checks a new or changed outdoor area. One in `design` with the same id is taken to be its previous state. */
export function validateOutdoor(design: Design, outdoor: Outdoor): CommandFailure | null {
  const { id, floor, kind, polygon } = outdoor;
  if (kind === 'balcony' && floor === 1) return rejectEdit('balconyNeedsUpperFloor');

  const layout = getFloorLayout(design, floor);
  const attachment = findOutdoorAttachment(layout, outdoor);
  if (!attachment) return rejectEdit('outdoorOffWall');

  const isBaseOnWalls = createOutdoorPolygon(layout, attachment)
    .slice(0, 2)
    .every((corner) => isPointOnBoundary(corner, layout.footprint, JUNCTION_TOLERANCE_M));
  if (!isBaseOnWalls) return rejectEdit('outdoorOffWall');
  if (kind === 'balcony' && attachment.depthM > MAX_BALCONY_DEPTH_M + JUNCTION_TOLERANCE_M)
    return rejectEdit('balconyTooDeep');

  if (!isPolygonInside(polygon, design.plot.vertices)) return rejectEdit('outdoorOutsidePlot');
  if (doPolygonsOverlap(polygon, layout.footprint)) return rejectEdit('outdoorOverlapsHouse');
  if (
    design.outdoors.some(
      (other) => other.id !== id && other.floor === floor && doPolygonsOverlap(polygon, other.polygon),
    )
  ) {
    return rejectEdit('outdoorsOverlap');
  }
  if (kind === 'terrace' && floor > 1 && !isPolygonInside(polygon, getFootprint(design, floor - 1))) {
    return rejectEdit('terraceNeedsRoof');
  }
  return null;
}
