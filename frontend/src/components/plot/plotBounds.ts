import { getBuildingOutlines, type PlotDraft } from '@/domain/design/plot/plotDraft';
import { getStreetCenterLines } from '@/domain/drawing/plan/drawPlot';
import { type Bounds, expandBounds, getBounds, getBoundsPolygon } from '@/domain/geometry/bounds';
import type { Plot } from '@/types/entities';

/** The room to draw a larger plot around the previous one. */
const SKETCH_MARGIN_M = 5;

/** The plot, out to the middle of its streets. */
export function getPlotBounds(plot: Plot): Bounds {
  return getBounds([...plot.vertices, ...getStreetCenterLines(plot).flatMap(({ start, end }) => [start, end])]);
}

/** What "fit to screen" shows. */
export function getDraftBounds(draft: PlotDraft): Bounds {
  const { step, plot, sketch } = draft;
  const plotBounds =
    step === 'plot' && sketch ? expandBounds(getBounds(plot.vertices), SKETCH_MARGIN_M) : getPlotBounds(plot);
  const buildingCorners = step === 'building' ? getBuildingOutlines(draft).flat() : [];
  return getBounds([...getBoundsPolygon(plotBounds), ...(sketch ?? buildingCorners)]);
}
