import type { Polygon } from '@/types/entities';

import { findDeedConflict, hasAllSides } from './deed';
import { MAX_PLOT_AREA_M2, MAX_PLOT_CORNER_COUNT, MIN_CORNER_COUNT, MIN_PLOT_AREA_M2 } from './limits';
import { getBuildingOutlines, getStepOutline, isBuildingInsidePlot, type PlotDraft } from './plotDraft';
import { createRange } from '../../collections';
import { subtractPolygons } from '../../geometry/clipping';
import { TOLERANCE_M } from '../../geometry/point';
import { getEdge, getPolygonArea } from '../../geometry/polygon';
import { findPolygonDefect } from '../../geometry/polygonValidity';
import { getSegmentLength } from '../../geometry/segment';
import { memoizeByIdentity } from '../../memoize';
import type { CommandError } from '../commandResult';
import { DESIGN_LIMITS, MIN_WALL_LENGTH_M } from '../constants';
import { validateOutline } from '../footprint/validateOutline';
import { isWithinCoordinateLimit } from '../walls/limits';

/** What blocks Next, with the parts of the step's outline to mark. */
export interface DraftProblem {
  readonly error: CommandError;
  readonly cornerIndexes?: readonly number[];
  readonly sideIndexes?: readonly number[];
  /** The parts of the building that are outside the plot. */
  readonly outsideParts?: readonly Polygon[];
}

function findExcessCorners(corners: Polygon, maxCount: number): DraftProblem | null {
  if (corners.length <= maxCount) return null;
  return {
    error: { code: 'tooManyCorners', values: { maxCount } },
    cornerIndexes: createRange(corners.length).slice(maxCount),
  };
}

function findShapeProblem(outline: Polygon): DraftProblem | null {
  if (outline.length < MIN_CORNER_COUNT) return { error: { code: 'tooFewCorners' } };
  const defect = findPolygonDefect(outline);
  switch (defect?.kind) {
    case 'repeatedVertex':
      return { error: { code: 'cornerRepeated' }, cornerIndexes: defect.vertexIndexes };
    case 'spike':
      return { error: { code: 'cornerSpike' }, cornerIndexes: [defect.vertexIndex] };
    case 'selfIntersection':
      return { error: { code: 'sidesCross' }, sideIndexes: defect.edgeIndexes };
    default:
      return null;
  }
}

function findAreaProblem(vertices: Polygon, sideIndexes: readonly number[] = []): DraftProblem | null {
  const areaM2 = getPolygonArea(vertices);
  if (areaM2 >= MIN_PLOT_AREA_M2 && areaM2 <= MAX_PLOT_AREA_M2) return null;
  return { error: { code: areaM2 < MIN_PLOT_AREA_M2 ? 'plotTooSmall' : 'plotTooLarge' }, sideIndexes };
}

function findPositionProblem(vertices: Polygon): DraftProblem | null {
  return vertices.every(isWithinCoordinateLimit) ? null : { error: { code: 'plotTooFar' } };
}

function findPlotProblem(vertices: Polygon): DraftProblem | null {
  return (
    findExcessCorners(vertices, MAX_PLOT_CORNER_COUNT) ??
    findShapeProblem(vertices) ??
    findAreaProblem(vertices, createRange(vertices.length)) ??
    findPositionProblem(vertices)
  );
}

function findWallProblem(footprint: Polygon): DraftProblem | null {
  const failure = validateOutline(footprint);
  if (!failure) return null;
  const indexes = createRange(footprint.length);
  const shortIndexes = indexes.filter(
    (index) => getSegmentLength(getEdge(footprint, index)) < MIN_WALL_LENGTH_M - TOLERANCE_M,
  );
  return { error: failure.error, sideIndexes: shortIndexes.length > 0 ? shortIndexes : indexes };
}

function findContainmentProblem(draft: PlotDraft): DraftProblem | null {
  if (isBuildingInsidePlot(draft)) return null;
  return {
    error: { code: draft.house ? 'houseOutsidePlot' : 'footprintOutsidePlot' },
    outsideParts: subtractPolygons(getBuildingOutlines(draft), [draft.plot.vertices]),
  };
}

/** True while the customer has yet to close a sketch or type every side of the deed. That is not a problem. */
export function isStepUnfinished({ step, method, deed, sketch }: PlotDraft): boolean {
  return sketch !== null || (step === 'plot' && method === 'deed' && !hasAllSides(deed));
}

export const findDraftProblem = memoizeByIdentity((draft: PlotDraft): DraftProblem | null => {
  const { step, method, deed, sketch, plot, footprint } = draft;
  const maxCornerCount = step === 'plot' ? MAX_PLOT_CORNER_COUNT : DESIGN_LIMITS.footprintVertexCount;
  if (isStepUnfinished(draft)) return findExcessCorners(sketch ?? [], maxCornerCount);
  if (step === 'building') {
    return (
      // This step can turn the plot, which rounds its corners and can carry its area past a limit.
      findAreaProblem(plot.vertices) ??
      findPositionProblem(plot.vertices) ??
      findExcessCorners(footprint, maxCornerCount) ??
      findShapeProblem(footprint) ??
      findContainmentProblem(draft) ??
      findWallProblem(footprint)
    );
  }
  return (method === 'deed' ? findDeedConflict(deed) : null) ?? findPlotProblem(plot.vertices);
});

export function canLeaveStep(draft: PlotDraft): boolean {
  return !isStepUnfinished(draft) && findDraftProblem(draft) === null;
}

/** The area of the step's outline or sketch, or null while it has none that is meaningful. */
export function getStepArea(draft: PlotDraft): number | null {
  const { step, method, deed, sketch } = draft;
  if (step === 'plot' && method === 'deed' && (!hasAllSides(deed) || findDeedConflict(deed))) return null;
  const outline = sketch ?? getStepOutline(draft);
  const problem = sketch ? findShapeProblem(sketch) : findDraftProblem(draft);
  return outline.length < MIN_CORNER_COUNT || problem?.error.code === 'sidesCross' ? null : getPolygonArea(outline);
}
