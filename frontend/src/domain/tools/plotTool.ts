import type { PlanningRules, Point, Polygon } from '@/types/entities';

import { dragOutlinePart, findOutlinePart } from './outlineTool';
import { dragBuilding, dragDeedCorner, type PlotPreview } from './plotDrags';
import { snapPoint } from './snapping';
import { isDeedApproximate, findDeedConflict } from '../design/plot/deed';
import { alignLastSide } from '../design/plot/deedOutline';
import { isStepUnfinished } from '../design/plot/draftProblems';
import {
  acceptDraft,
  type DraftResult,
  getBuildingOutlines,
  getStepOutline,
  type PlotDraft,
} from '../design/plot/plotDraft';
import { reshapePlot } from '../design/plot/plotEdits';
import { getBuildableZones } from '../design/plot/setbacks';
import { closeSketch, setStepOutline } from '../design/plot/stepOutline';
import type { OutlinePart } from '../design/structure/outlineEdits';
import { getDistance, subtractPoints } from '../geometry/point';
import { getEdge, isPointInPolygon } from '../geometry/polygon';

export interface PlotToolContext {
  readonly draft: PlotDraft;
  readonly rules: PlanningRules | undefined;
  readonly hitRadiusM: number;
  /** Applies to the building. A plot's corners always move alone. */
  readonly shouldKeepRightAngles: boolean;
}

export interface PlotDrag {
  /** Returns null to keep the previous preview. */
  move(point: Point): PlotPreview | null;
  /** Turns the last preview into the draft to commit. Without it the preview is committed as it is. */
  finish?(draft: PlotDraft): PlotDraft;
}

/** A tap has no live feedback to aim by, so its guides reach further than those of a drag. */
const TAP_SNAP_FACTOR = 1.6;

function getGuideOutlines({ draft: { step, plot }, rules }: PlotToolContext): Polygon[] {
  return step === 'plot' ? [] : [plot.vertices, ...getBuildableZones(plot, rules)];
}

function findEditablePart({ draft, hitRadiusM }: PlotToolContext, point: Point): OutlinePart | null {
  if (isStepUnfinished(draft) || (draft.step === 'building' && draft.house)) return null;
  // Inside the building a side reaches less far, which leaves room to drag the whole of a small one.
  const isInBuilding = draft.step === 'building' && isPointInPolygon(point, draft.footprint);
  return findOutlinePart(getStepOutline(draft), point, hitRadiusM, isInBuilding ? hitRadiusM / 2 : hitRadiusM);
}

function tapSketch(context: PlotToolContext, sketch: Polygon, point: Point): DraftResult {
  const { draft, hitRadiusM } = context;
  const isNear = (corner: Point | undefined, radiusM: number) => corner && getDistance(point, corner) <= radiusM;
  const isDoubleTap = isNear(sketch.at(-1), hitRadiusM / 2);
  if (isDoubleTap) return acceptDraft(draft);
  if (isNear(sketch[0], hitRadiusM)) return closeSketch(draft);
  const targets = { guidePoints: [...sketch, ...getGuideOutlines(context).flat()] };
  return acceptDraft({ ...draft, sketch: [...sketch, snapPoint(point, targets, hitRadiusM * TAP_SNAP_FACTOR).point] });
}

/** A tap adds a corner to a sketch or closes it, and otherwise selects. */
export function tapPlot(
  context: PlotToolContext,
  point: Point,
): { result: DraftResult; selection: OutlinePart | null } {
  const { draft } = context;
  if (draft.sketch) return { result: tapSketch(context, draft.sketch, point), selection: null };
  return { result: acceptDraft(draft), selection: findEditablePart(context, point) };
}

function startSketchDrag(context: PlotToolContext, outline: Polygon, startPoint: Point): PlotDrag | null {
  const { draft, hitRadiusM } = context;
  const part = findOutlinePart(outline, startPoint, hitRadiusM);
  if (part?.kind !== 'corner') return null;
  const outlineContext = {
    outline,
    guideOutlines: getGuideOutlines(context),
    hitRadiusM,
    shouldKeepRightAngles: false,
  };
  return {
    move(point) {
      const { vertices, snap } = dragOutlinePart(outlineContext, part, startPoint, point);
      return { draft: { ...draft, sketch: vertices }, snap };
    },
  };
}

function startDeedDrag(draft: PlotDraft, part: OutlinePart, startPoint: Point): PlotDrag | null {
  if (part.kind !== 'corner' || !isDeedApproximate(draft.deed) || findDeedConflict(draft.deed)) return null;
  const baseline = getEdge(draft.plot.vertices, -1);
  return {
    move: (point) => dragDeedCorner(draft, part.index, subtractPoints(point, startPoint)),
    finish: ({ plot }) => ({ ...draft, plot: reshapePlot(plot, alignLastSide(plot.vertices, baseline)) }),
  };
}

/** Has no side effects. Returns null to let the finger pan. */
export function startPlotDrag(context: PlotToolContext, startPoint: Point): PlotDrag | null {
  const { draft, hitRadiusM } = context;
  if (draft.sketch) return startSketchDrag(context, draft.sketch, startPoint);

  const guideOutlines = getGuideOutlines(context);
  const part = findEditablePart(context, startPoint);
  if (!part) {
    const isOnBuilding =
      draft.step === 'building' && getBuildingOutlines(draft).some((outline) => isPointInPolygon(startPoint, outline));
    if (!isOnBuilding) return null;
    return { move: (point) => dragBuilding(draft, guideOutlines, subtractPoints(point, startPoint), hitRadiusM) };
  }
  if (draft.step === 'plot' && draft.method === 'deed') return startDeedDrag(draft, part, startPoint);

  const shouldKeepRightAngles = draft.step === 'building' && context.shouldKeepRightAngles;
  const outlineContext = { outline: getStepOutline(draft), guideOutlines, hitRadiusM, shouldKeepRightAngles };
  return {
    move(point) {
      const { vertices, snap } = dragOutlinePart(outlineContext, part, startPoint, point);
      return { draft: setStepOutline(draft, vertices), snap };
    },
  };
}
