import type { Point, Polygon } from '@/types/entities';

import { SNAP_REACH } from './snapping';
import type { Snap } from './tool';
import { findNearest, getCyclicItem } from '../collections';
import { snapToGrid } from '../design/grid';
import { flexDeedOutline } from '../design/plot/deedOutline';
import { type PlotDraft, transformBuilding } from '../design/plot/plotDraft';
import { reshapePlot } from '../design/plot/plotEdits';
import type { Axis } from '../geometry/axisRange';
import { getBounds } from '../geometry/bounds';
import { offsetPoint, roundPoint } from '../geometry/point';
import { getPolygonArea } from '../geometry/polygon';
import { createTranslation } from '../geometry/pose';

export interface PlotPreview {
  readonly draft: PlotDraft;
  readonly snap?: Snap;
}

/** The share of a drag, before and past the finger, that is searched for the deed's area. */
const AREA_SNAP_RATIO = 0.2;
const MAX_AREA_SEARCH_STEP_COUNT = 8;
const AREA_TOLERANCE_M2 = 0.03;

/** Moves the whole building. On each axis its bounds snap to a corner of `guideOutlines`, or else to the grid. */
export function dragBuilding(
  draft: PlotDraft,
  guideOutlines: readonly Polygon[],
  offset: Point,
  hitRadiusM: number,
): PlotPreview {
  const { minX, minY, maxX, maxY } = getBounds(draft.footprint);
  const snapOffset = (axis: Axis, minM: number, maxM: number) => {
    const offsetsM = guideOutlines.flat().flatMap((corner) => [corner[axis] - minM, corner[axis] - maxM]);
    const guideOffsetM = findNearest(
      offsetsM,
      (offsetM) => Math.abs(offsetM - offset[axis]),
      hitRadiusM * SNAP_REACH.guide,
    );
    return guideOffsetM ?? snapToGrid(minM + offset[axis]) - minM;
  };
  const snappedOffset = roundPoint({ x: snapOffset('x', minX, maxX), y: snapOffset('y', minY, maxY) });
  return { draft: transformBuilding(draft, createTranslation(snappedOffset)) };
}

/** Searches the drag near the finger for the outline with `areaM2`, by false position. Returns null if there is none. */
function findOutlineWithArea(getOutline: (dragRatio: number) => Polygon | null, areaM2: number): Polygon | null {
  const takeSample = (ratio: number) => {
    const outline = getOutline(ratio);
    return outline && { ratio, outline, errorM2: getPolygonArea(outline) - areaM2 };
  };
  let near = takeSample(1 - AREA_SNAP_RATIO);
  let far = takeSample(1 + AREA_SNAP_RATIO);
  for (let stepIndex = 0; stepIndex < MAX_AREA_SEARCH_STEP_COUNT; stepIndex += 1) {
    if (!near || !far || near.errorM2 * far.errorM2 >= 0) return null;
    const sample = takeSample(near.ratio + ((far.ratio - near.ratio) * near.errorM2) / (near.errorM2 - far.errorM2));
    if (!sample || Math.abs(sample.errorM2) < AREA_TOLERANCE_M2) return sample && sample.outline;
    if (sample.errorM2 * near.errorM2 > 0) near = sample;
    else far = sample;
  }
  return null;
}

/** Drags a corner with the deed's lengths held, and snaps to the deed's area. Returns null if they cannot hold. */
export function dragDeedCorner(draft: PlotDraft, index: number, offset: Point): PlotPreview | null {
  const { plot, deed } = draft;
  const getOutline = (dragRatio: number) =>
    flexDeedOutline(plot.vertices, deed, index, offsetPoint(getCyclicItem(plot.vertices, index), offset, dragRatio));
  const matchingVertices = deed.areaM2 === null ? null : findOutlineWithArea(getOutline, deed.areaM2);
  const vertices = matchingVertices ?? getOutline(1);
  if (!vertices) return null;
  return {
    draft: { ...draft, plot: reshapePlot(plot, vertices) },
    snap: matchingVertices ? { kind: 'deedArea', point: getCyclicItem(vertices, index) } : undefined,
  };
}
