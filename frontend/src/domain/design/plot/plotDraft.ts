import type { Design, Plot, Point, Polygon } from '@/types/entities';

import { createDeed, type Deed } from './deed';
import { isPolygonInside } from '../../geometry/containment';
import { getPolygonArea } from '../../geometry/polygon';
import { composePoses, IDENTITY_POSE, isIdentityPose, type Pose, transformPolygon } from '../../geometry/pose';
import { acceptEdit, type CommandFailure, type CommandResult, rejectEdit } from '../commandResult';
import { createRectangularPlot } from '../createDesign';
import { getFootprint } from '../selectors';
import { transformHouse } from '../transformHouse';

export const PLOT_METHODS = ['rectangle', 'draw', 'deed'] as const;
export type PlotMethod = (typeof PLOT_METHODS)[number];

/** The state of the Plot screen. Unlike a design it can be invalid: `findDraftProblem` says why. */
export interface PlotDraft {
  readonly step: 'plot' | 'building';
  readonly method: PlotMethod;
  readonly plot: Plot;
  /** Kept while another method is in use. */
  readonly deed: Deed;
  /** The corners tapped so far while the step's outline is being drawn, and otherwise null. */
  readonly sketch: readonly Point[] | null;
  readonly footprint: Polygon;
  /** False until the building has been given a position on this plot. */
  readonly isBuildingPlaced: boolean;
  /** Set when `footprint` is that of an existing house, which moves as a whole and is never reshaped. */
  readonly house: { readonly pose: Pose; readonly outdoors: readonly Polygon[] } | null;
}

export type DraftResult = { readonly ok: true; readonly draft: PlotDraft } | CommandFailure;

export function acceptDraft(draft: PlotDraft): DraftResult {
  return { ok: true, draft };
}

export const BLANK_DRAFT: PlotDraft = {
  step: 'plot',
  method: 'rectangle',
  plot: createRectangularPlot(20, 25),
  deed: createDeed(4),
  sketch: null,
  footprint: [],
  isBuildingPlaced: false,
  house: null,
};

/** A draft that puts the house of `design` on a new plot. */
export function createPlacementDraft(design: Design): PlotDraft {
  const outdoors = design.outdoors.map((outdoor) => outdoor.polygon);
  return { ...BLANK_DRAFT, footprint: getFootprint(design, 1), house: { pose: IDENTITY_POSE, outdoors } };
}

/** The outline that the current step edits. */
export function getStepOutline(draft: PlotDraft): Polygon {
  return draft.step === 'plot' ? draft.plot.vertices : draft.footprint;
}

/** Everything that must lie inside the plot. */
export function getBuildingOutlines({ footprint, house }: PlotDraft): Polygon[] {
  return [footprint, ...(house?.outdoors ?? [])];
}

export function isBuildingInsidePlot(draft: PlotDraft): boolean {
  return getBuildingOutlines(draft).every((outline) => isPolygonInside(outline, draft.plot.vertices));
}

export function transformBuilding(draft: PlotDraft, pose: Pose): PlotDraft {
  const house = draft.house && {
    pose: composePoses(draft.house.pose, pose),
    outdoors: draft.house.outdoors.map((polygon) => transformPolygon(polygon, pose)),
  };
  return { ...draft, footprint: transformPolygon(draft.footprint, pose), house };
}

/** Gives `design` the plot and house position of `draft`. A sync can have changed the house, so it is checked again. */
export function applyPlotDraft(design: Design, { plot, house }: PlotDraft): CommandResult {
  const isMoved = house !== null && !isIdentityPose(house.pose);
  if (!isMoved && plot === design.plot) return acceptEdit(design);
  const placedDesign = { ...(isMoved ? transformHouse(design, house.pose) : design), plot };
  const isInside = isBuildingInsidePlot({ ...createPlacementDraft(placedDesign), plot });
  return isInside ? acceptEdit(placedDesign) : rejectEdit('houseOutsidePlot');
}

export function getCoverageRatio({ sketch, footprint, plot }: PlotDraft): number {
  return getPolygonArea(sketch ?? footprint) / plot.areaM2;
}
