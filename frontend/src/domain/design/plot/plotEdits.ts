import type { Design, Plot, Polygon } from '@/types/entities';

import { createDeed, type Deed, resizeDeed } from './deed';
import { solveDeedOutline } from './deedOutline';
import { describePreset } from './footprintPresets';
import { MAX_PLOT_AREA_M2, MIN_PLOT_AREA_M2, MIN_PLOT_SIDE_M } from './limits';
import { acceptDraft, createPlacementDraft, type DraftResult, type PlotDraft, type PlotMethod } from './plotDraft';
import { createRange, findMaxBy, findMinBy, getCyclicItem } from '../../collections';
import { getBounds, getBoundsPolygon } from '../../geometry/bounds';
import { getDistance, getDotProduct, getMidpoint, roundPoint } from '../../geometry/point';
import { getEdge, getEdges, getInwardNormal, getPolygonArea } from '../../geometry/polygon';
import { getDistanceToSegment, getPointAtOffset, getSignedDistanceToLine, offsetSegment } from '../../geometry/segment';
import { roundHalfUp } from '../../rounding';
import { rejectEdit } from '../commandResult';
import { isRightAngle, moveCorner, setSideLength } from '../structure/outlineEdits';
import { validateLength } from '../walls/limits';

/** For an edit of the same outline. When corners come or go, a side is a street if the nearest old side was. */
export function reshapePlot(plot: Plot, vertices: Polygon): Plot {
  const reshapedPlot = { ...plot, vertices, areaM2: getPolygonArea(vertices) };
  if (vertices.length === plot.vertices.length) return reshapedPlot;
  const streetEdgeIndexes = getEdges(vertices).flatMap(({ start, end }, index) => {
    const nearestIndex = findMinBy(createRange(plot.vertices.length), (oldIndex) =>
      getDistanceToSegment(getMidpoint(start, end), getEdge(plot.vertices, oldIndex)),
    );
    return plot.streetEdgeIndexes?.some((streetIndex) => streetIndex === nearestIndex) ? [index] : [];
  });
  return { ...reshapedPlot, streetEdgeIndexes };
}

/** For an unrelated outline. Each street goes to the side that faces the same way. */
export function replacePlotOutline(plot: Plot, vertices: Polygon): Plot {
  const streetEdgeIndexes = (plot.streetEdgeIndexes ?? []).flatMap((streetIndex) => {
    const normal = getInwardNormal(plot.vertices, streetIndex);
    return (
      findMaxBy(createRange(vertices.length), (index) => getDotProduct(normal, getInwardNormal(vertices, index))) ?? []
    );
  });
  return { ...plot, vertices, areaM2: getPolygonArea(vertices), streetEdgeIndexes: [...new Set(streetEdgeIndexes)] };
}

export function isRectangle(vertices: Polygon): boolean {
  return vertices.length === 4 && describePreset(vertices) !== null;
}

export function setPlot(draft: PlotDraft, plot: Plot): PlotDraft {
  return { ...draft, plot, sketch: null, method: isRectangle(plot.vertices) ? 'rectangle' : 'draw' };
}

/** A draft that changes the plot of `design` around its house. */
export function createEditDraft(design: Design): PlotDraft {
  return { ...setPlot(createPlacementDraft(design), design.plot), isBuildingPlaced: true };
}

/** A free edit. The method becomes "draw" unless the plot was entered as a rectangle and still is one. */
export function setPlotVertices(draft: PlotDraft, vertices: Polygon): PlotDraft {
  const method = draft.method === 'rectangle' && isRectangle(vertices) ? 'rectangle' : 'draw';
  return { ...draft, method, plot: reshapePlot(draft.plot, vertices) };
}

/** Lengths that do not close leave a schematic or earlier outline, so that the conflict can be marked on it. */
function setDeed(draft: PlotDraft, deed: Deed): PlotDraft {
  const { plot } = draft;
  if (draft.method === 'deed' && draft.deed.sideCount === deed.sideCount) {
    const vertices = solveDeedOutline(deed, getEdge(plot.vertices, -1)) ?? plot.vertices;
    return { ...draft, deed, plot: reshapePlot(plot, vertices) };
  }
  const { minX, maxY } = getBounds(plot.vertices);
  const bottomLine = { start: { x: minX + 1, y: maxY }, end: { x: minX, y: maxY } };
  const vertices = solveDeedOutline(deed, bottomLine) ?? solveDeedOutline(createDeed(deed.sideCount), bottomLine);
  return { ...draft, method: 'deed', sketch: null, deed, plot: replacePlotOutline(plot, vertices ?? plot.vertices) };
}

export function setPlotMethod(draft: PlotDraft, method: PlotMethod): PlotDraft {
  if (method === draft.method) return draft;
  if (method === 'draw') return { ...draft, method, sketch: [] };
  if (method === 'deed') return setDeed(draft, draft.deed);
  const corners = getBoundsPolygon(getBounds(draft.plot.vertices));
  const vertices = corners.map(({ x, y }) => ({ x: roundHalfUp(x, 2), y: roundHalfUp(y, 2) }));
  return { ...draft, method, sketch: null, plot: replacePlotOutline(draft.plot, vertices) };
}

export function setPlotSize(draft: PlotDraft, dimension: 'width' | 'depth', sizeM: number): DraftResult {
  const bounds = getBounds(draft.plot.vertices);
  const change = dimension === 'width' ? { maxX: bounds.minX + sizeM } : { maxY: bounds.minY + sizeM };
  const plot = replacePlotOutline(draft.plot, getBoundsPolygon({ ...bounds, ...change }).map(roundPoint));
  return validateLength(sizeM) ?? acceptDraft({ ...draft, plot });
}

export function setDeedSideCount(draft: PlotDraft, sideCount: number): PlotDraft {
  return setDeed(draft, resizeDeed(draft.deed, sideCount));
}

/** A `lengthM` of null clears the measure. */
export function setDeedLength(draft: PlotDraft, measureIndex: number, lengthM: number | null): DraftResult {
  const failure = lengthM === null ? null : validateLength(lengthM, MIN_PLOT_SIDE_M);
  if (failure) return failure;
  if (draft.deed.lengthsM[measureIndex] === lengthM) return acceptDraft(draft);
  const lengthsM = draft.deed.lengthsM.map((otherM, index) => (index === measureIndex ? lengthM : otherM));
  return acceptDraft(setDeed(draft, { ...draft.deed, lengthsM, lastTypedIndex: measureIndex }));
}

export function setDeedArea(draft: PlotDraft, areaM2: number): DraftResult {
  if (areaM2 < MIN_PLOT_AREA_M2) return rejectEdit('plotTooSmall');
  if (areaM2 > MAX_PLOT_AREA_M2) return rejectEdit('plotTooLarge');
  return acceptDraft({ ...draft, deed: { ...draft.deed, areaM2 } });
}

/** Moves the side's end corner so that the next side keeps its length. Returns null when no position does that. */
function pivotSideEnd(vertices: Polygon, index: number, lengthM: number): Polygon | null {
  const corner = getCyclicItem(vertices, index + 1);
  const base = { start: getCyclicItem(vertices, index), end: getCyclicItem(vertices, index + 2) };
  const baseM = getDistance(base.start, base.end);
  const offsetM = (lengthM ** 2 - getDistance(corner, base.end) ** 2 + baseM ** 2) / (2 * baseM);
  if (!(Math.abs(offsetM) < lengthM)) return null;
  const heightM = Math.sqrt(lengthM ** 2 - offsetM ** 2) * (getSignedDistanceToLine(corner, base) > 0 ? 1 : -1);
  return moveCorner(vertices, index + 1, getPointAtOffset(offsetSegment(base, heightM), offsetM));
}

/** A plot of right angles keeps its angles. Any other keeps its other side lengths, which may have been typed. */
export function setPlotSideLength(draft: PlotDraft, index: number, lengthM: number): DraftResult {
  if (draft.method === 'deed') return setDeedLength(draft, index, lengthM);
  const { vertices } = draft.plot;
  const isRectilinear = vertices.every((_, cornerIndex) => isRightAngle(vertices, cornerIndex));
  const pivotedVertices = isRectilinear ? null : pivotSideEnd(vertices, index, lengthM);
  return (
    validateLength(lengthM, MIN_PLOT_SIDE_M) ??
    acceptDraft(setPlotVertices(draft, pivotedVertices ?? setSideLength(vertices, index, lengthM)))
  );
}
