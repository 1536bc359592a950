import type { Catalog, Design } from '@/types/entities';

import { calculateEstimate } from './calculateEstimate';
import { listSurfaces } from './measureDesign';
import { getMeasurementFocus } from './measurementFocus';
import type { MeasuredSurface } from './measurements';
import type { QuantityLine } from './quantityLines';
import { getCyclicItem, groupBy } from '../collections';
import { MIN_ROOM_AREA_M2 } from '../design/constants';
import type { EditorFocus } from '../selection/selection';

export interface LineProblem {
  readonly kind: 'unpriced' | 'discontinued';
  readonly line: QuantityLine;
  /** The first object that uses the item. Null when only the provider can fix the problem. */
  readonly focus: EditorFocus | null;
}

interface SurfaceProblem {
  /** "untyped" is circulation, which needs a room type before it can take finishes. */
  readonly kind: 'unfinished' | 'untyped';
  /** The surfaces with no finish of one region, one outdoor area or one floor's facade. Never empty. */
  readonly surfaces: readonly MeasuredSurface[];
  readonly focus: EditorFocus | null;
}

export type EstimateProblem = LineProblem | SurfaceProblem;

export function findLineProblem(design: Design, line: QuantityLine): LineProblem | null {
  if (line.lineCost !== null && line.item?.active) return null;
  return {
    kind: line.lineCost === null ? 'unpriced' : 'discontinued',
    line,
    focus: getMeasurementFocus(design, getCyclicItem(line.workingRows, 0).measurement),
  };
}

function canTakeFinish(surface: MeasuredSurface): boolean {
  return !('region' in surface) || surface.region.room !== null || surface.region.areaM2 >= MIN_ROOM_AREA_M2;
}

function getProblemKey(surface: MeasuredSurface): unknown {
  if (surface.kind === 'facade') return surface.floor;
  return surface.kind === 'outdoor' ? surface.outdoor : surface.region;
}

function listSurfaceProblems(design: Design): SurfaceProblem[] {
  const unfinishedSurfaces = listSurfaces(design).filter((surface) => !surface.finishId && canTakeFinish(surface));
  return Array.from(groupBy(unfinishedSurfaces, getProblemKey).values(), (surfaces) => {
    const firstSurface = getCyclicItem(surfaces, 0);
    return {
      kind: firstSurface.ownerId ? 'unfinished' : 'untyped',
      surfaces,
      focus: getMeasurementFocus(design, firstSurface),
    };
  });
}

/** What makes the estimate unreliable, each with the editor position at which the customer fixes it. */
export function listEstimateProblems(design: Design, catalog: Catalog): EstimateProblem[] {
  const lineProblems = calculateEstimate(design, catalog).lines.flatMap((line) => findLineProblem(design, line) ?? []);
  return [...lineProblems, ...listSurfaceProblems(design)];
}
