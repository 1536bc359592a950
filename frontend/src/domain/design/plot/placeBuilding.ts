import type { Design, PlanningRules, Plot, Point, Polygon } from '@/types/entities';

import { createPreset, getPresetOutline, type PresetKind } from './footprintPresets';
import { isBuildingInsidePlot, type PlotDraft, transformBuilding } from './plotDraft';
import { getBuildableZones } from './setbacks';
import { createRange } from '../../collections';
import { convertToDegrees, getVectorAngle } from '../../geometry/angle';
import { clampToRange } from '../../geometry/axisRange';
import { getBounds, getBoundsCenter } from '../../geometry/bounds';
import { isPolygonInside } from '../../geometry/containment';
import { addPoints, subtractPoints, TOLERANCE_M } from '../../geometry/point';
import { getInwardNormal } from '../../geometry/polygon';
import { createTranslation, getNearestRotation, IDENTITY_POSE } from '../../geometry/pose';
import { GRID_STEP_M } from '../constants';
import { snapPointToGrid, snapToGrid } from '../grid';

const SEARCH_STEP_COUNT = 12;
const DEFAULT_WIDTH_M = 12;
const DEFAULT_DEPTH_M = 14;
const MIN_DEFAULT_SIZE_M = 4;

/** Samples the offsets from `minM` to `maxM`, and 0 if it is between them. They are on the grid if any can be. */
function listOffsets(minM: number, maxM: number): number[] {
  if (minM > maxM + TOLERANCE_M) return [];
  const firstM = Math.ceil((minM - TOLERANCE_M) / GRID_STEP_M) * GRID_STEP_M;
  const lastM = Math.floor((maxM + TOLERANCE_M) / GRID_STEP_M) * GRID_STEP_M;
  if (firstM > lastM) return [minM];
  const samplesM = createRange(SEARCH_STEP_COUNT + 1).map(
    (index) => firstM + ((lastM - firstM) * index) / SEARCH_STEP_COUNT,
  );
  const nearestM = clampToRange(0, { min: firstM, max: lastM });
  return [...new Set([nearestM, ...samplesM].map((offsetM) => snapToGrid(offsetM)))];
}

/** Moves the building the shortest sampled way that puts its footprint in one of `zones`, and all of it in the plot. */
function moveIntoZones(draft: PlotDraft, zones: readonly Polygon[]): PlotDraft | null {
  const bounds = getBounds(draft.footprint);
  const candidates = zones.flatMap((zone) => {
    const { minX, minY, maxX, maxY } = getBounds(zone);
    const offsetsY = listOffsets(minY - bounds.minY, maxY - bounds.maxY);
    return listOffsets(minX - bounds.minX, maxX - bounds.maxX).flatMap((x) =>
      offsetsY.map((y) => ({ zone, offset: { x, y }, distanceM: Math.hypot(x, y) })),
    );
  });
  for (const { zone, offset } of candidates.sort((a, b) => a.distanceM - b.distanceM)) {
    const footprint = draft.footprint.map((vertex) => addPoints(vertex, offset));
    if (!isPolygonInside(footprint, zone)) continue;
    const movedDraft = transformBuilding(draft, createTranslation(offset));
    if (isBuildingInsidePlot(movedDraft)) return movedDraft;
  }
  return null;
}

/** Returns the first of `drafts` that can move behind the setbacks, else the first that can move into the plot. */
export function findFirstFit(drafts: readonly PlotDraft[], rules: PlanningRules | undefined): PlotDraft | null {
  for (const appliedRules of new Set([rules, undefined])) {
    for (const draft of drafts) {
      const movedDraft = moveIntoZones(draft, getBuildableZones(draft.plot, appliedRules));
      if (movedDraft) return movedDraft;
    }
  }
  return null;
}

function centerBuilding(draft: PlotDraft): PlotDraft {
  const getCenter = (points: readonly Point[]) => getBoundsCenter(getBounds(points));
  const offset = snapPointToGrid(subtractPoints(getCenter(draft.plot.vertices), getCenter(draft.footprint)));
  return { ...transformBuilding(draft, createTranslation(offset)), isBuildingPlaced: true, sketch: null };
}

/** Places the largest preset that fits, up to the default size. */
export function placePreset(draft: PlotDraft, kind: PresetKind, rules: PlanningRules | undefined): PlotDraft {
  const listSizes = (maxM: number) => createRange((maxM - MIN_DEFAULT_SIZE_M) / 2 + 1).map((index) => maxM - 2 * index);
  const createDraft = (widthM: number, depthM: number) =>
    centerBuilding({ ...draft, footprint: getPresetOutline(createPreset(kind, widthM, depthM)) });
  const drafts = listSizes(DEFAULT_WIDTH_M)
    .flatMap((widthM) => listSizes(DEFAULT_DEPTH_M).map((depthM) => ({ widthM, depthM })))
    .sort((a, b) => b.widthM * b.depthM - a.widthM * a.depthM)
    .map(({ widthM, depthM }) => createDraft(widthM, depthM));
  return findFirstFit(drafts, rules) ?? createDraft(MIN_DEFAULT_SIZE_M, MIN_DEFAULT_SIZE_M);
}

/** The direction from the first street into the plot. Without a street it points up the plan. */
function getFrontageAngleDeg({ vertices, streetEdgeIndexes: [streetIndex] = [] }: Plot): number {
  if (streetIndex === undefined) return -90;
  return convertToDegrees(getVectorAngle(getInwardNormal(vertices, streetIndex)));
}

/** Turns the front of `house` to the street, or its side if only that fits. */
function placeHouse(draft: PlotDraft, house: Design, rules: PlanningRules | undefined): PlotDraft {
  const angleDeg = getFrontageAngleDeg(draft.plot) - getFrontageAngleDeg(house.plot);
  const createDraft = (extraAngleDeg: number) =>
    centerBuilding(
      transformBuilding(draft, { ...IDENTITY_POSE, rotation: getNearestRotation(angleDeg + extraAngleDeg) }),
    );
  return findFirstFit([createDraft(0)], rules) ?? findFirstFit([createDraft(90)], rules) ?? createDraft(0);
}

/** Opens the second step. A building that a changed plot has left outside moves back in if it can. */
export function startBuildingStep(
  plotDraft: PlotDraft,
  house: Design | null,
  rules: PlanningRules | undefined,
): PlotDraft {
  const draft: PlotDraft = { ...plotDraft, step: 'building' };
  if (!draft.isBuildingPlaced) return house ? placeHouse(draft, house, rules) : placePreset(draft, 'rectangle', rules);
  return isBuildingInsidePlot(draft) ? draft : (findFirstFit([draft], rules) ?? draft);
}
