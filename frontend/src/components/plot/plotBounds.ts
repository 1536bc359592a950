import { getBuildingOutlines, type PlotDraft } from '@/domain/design/plot/plotDraft';
import { getPlotBounds } from '@/domain/drawing/plan/planBounds';
import { type Bounds, expandBounds, getBounds, getBoundsPolygon } from '@/domain/geometry/bounds';

/** The room to draw a larger plot around the previous one. */
const SKETCH_MARGIN_M = 5;

/** What "fit to screen" shows. */
export function getDraftBounds(draft: PlotDraft): Bounds {
  const { step, plot, sketch } = draft;
  const plotBounds =
    step === 'plot' && sketch ? expandBounds(getBounds(plot.vertices), SKETCH_MARGIN_M) : getPlotBounds(plot);
  const buildingCorners = step === 'building' ? getBuildingOutlines(draft).flat() : [];
  return getBounds([...getBoundsPolygon(plotBounds), ...(sketch ?? buildingCorners)]);
}
