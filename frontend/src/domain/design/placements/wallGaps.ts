import { listWallRanges } from './placementSpace';
import { type Axis, getAxisRange } from '../../geometry/axisRange';
import { type Bounds, getBoundsCenter } from '../../geometry/bounds';
import type { Segment } from '../../geometry/segment';
import { getRegionEdges, type Region } from '../regions/region';

/** The clear distances along `axis` from `bounds` to the nearest wall on each side. `region` must enclose `bounds`. */
export function getWallGaps(region: Region, bounds: Bounds, axis: Axis): { before: Segment; after: Segment } {
  const center = getBoundsCenter(bounds);
  const { min, max } = getAxisRange(bounds, axis);
  const wallEdges = listWallRanges(getRegionEdges(region), bounds, axis).flatMap((range) => [range.min, range.max]);
  const createSegment = (startM: number, endM: number) => ({
    start: { ...center, [axis]: startM },
    end: { ...center, [axis]: endM },
  });
  return {
    before: createSegment(Math.max(...wallEdges.filter((edgeM) => edgeM < center[axis])), min),
    after: createSegment(max, Math.min(...wallEdges.filter((edgeM) => edgeM > center[axis]))),
  };
}
