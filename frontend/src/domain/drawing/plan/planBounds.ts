import type { Design, Plot } from '@/types/entities';

import { getStreetCenterLines } from './drawPlot';
import { type Bounds, expandBounds, getBounds } from '../../geometry/bounds';

/** Leaves room for an entrance arrow. */
const PLAN_MARGIN_M = 0.7;

/** Frames what `drawFloorPlan` draws for `floor`, or for every floor when `floor` is omitted. */
export function getPlanBounds(design: Design, floor?: number): Bounds {
  const footprints = design.footprints.filter(
    (footprint) => floor === undefined || footprint.floor === floor || footprint.floor === floor - 1,
  );
  const outdoors = design.outdoors.filter((outdoor) => floor === undefined || outdoor.floor === floor);
  const points = [...footprints.flatMap(({ vertices }) => vertices), ...outdoors.flatMap(({ polygon }) => polygon)];
  return expandBounds(getBounds(points), PLAN_MARGIN_M);
}

/** The plot, out to the middle of its streets. */
export function getPlotBounds(plot: Plot): Bounds {
  return getBounds([...plot.vertices, ...getStreetCenterLines(plot).flatMap(({ start, end }) => [start, end])]);
}
