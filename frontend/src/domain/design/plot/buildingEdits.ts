import type { PlanningRules } from '@/types/entities';

import type { BoundaryGap } from './boundaryGaps';
import { describePreset, getPresetOutline, getPresetRange, type PresetField, resizePreset } from './footprintPresets';
import { findFirstFit } from './placeBuilding';
import {
  acceptDraft,
  type DraftResult,
  getBuildingOutlines,
  isBuildingInsidePlot,
  type PlotDraft,
  transformBuilding,
} from './plotDraft';
import { isWithinSetbacks } from './setbacks';
import { getBounds, getBoundsCenter } from '../../geometry/bounds';
import { roundPoint, scaleVector } from '../../geometry/point';
import { getInwardNormal } from '../../geometry/polygon';
import { createReflection, createRotation, createTranslation } from '../../geometry/pose';
import { getSegmentLength } from '../../geometry/segment';
import { snapPointToGrid } from '../grid';
import { validateLength } from '../walls/limits';

/** Shifts the edited building back inside if it can. Setbacks that the customer chose to cross are not enforced. */
function keepInside(previousDraft: PlotDraft, draft: PlotDraft, rules: PlanningRules | undefined): PlotDraft {
  const areSetbacksIgnored =
    isBuildingInsidePlot(previousDraft) && !isWithinSetbacks(previousDraft.footprint, draft.plot, rules);
  return findFirstFit([draft], areSetbacksIgnored ? undefined : rules) ?? draft;
}

export function setPresetSize(
  draft: PlotDraft,
  field: PresetField,
  valueM: number,
  rules: PlanningRules | undefined,
): DraftResult {
  const preset = describePreset(draft.footprint);
  if (!preset) throw new Error('draft.footprint is not a preset outline');
  const { minM, maxM } = getPresetRange(preset, field);
  const failure = validateLength(valueM, minM, maxM);
  if (failure) return failure;
  const footprint = getPresetOutline(resizePreset(preset, field, valueM));
  return acceptDraft(keepInside(draft, { ...draft, footprint }, rules));
}

/** A quarter turn clockwise, about a grid point so that walls on the grid stay on it. */
export function rotateBuilding(draft: PlotDraft, rules: PlanningRules | undefined): PlotDraft {
  const center = snapPointToGrid(getBoundsCenter(getBounds(draft.footprint)));
  return keepInside(draft, transformBuilding(draft, createRotation(center, 90)), rules);
}

export function mirrorBuilding(draft: PlotDraft, rules: PlanningRules | undefined): PlotDraft {
  const center = getBoundsCenter(getBounds(getBuildingOutlines(draft).flat()));
  return keepInside(draft, transformBuilding(draft, createReflection(center.x)), rules);
}

/** Moves the building straight toward or away from the boundary of `gap`. */
export function setBoundaryGap(draft: PlotDraft, gap: BoundaryGap, distanceM: number): DraftResult {
  const normal = getInwardNormal(draft.plot.vertices, gap.edgeIndex);
  const offset = roundPoint(scaleVector(normal, distanceM - getSegmentLength(gap.segment)));
  return validateLength(distanceM, 0) ?? acceptDraft(transformBuilding(draft, createTranslation(offset)));
}
