import type { Point } from '@/types/entities';

import { acceptDraft, type DraftResult, type PlotDraft, transformBuilding } from './plotDraft';
import { reshapePlot } from './plotEdits';
import { convertToDegrees, getVectorAngle } from '../../geometry/angle';
import { getBounds, getBoundsCenter } from '../../geometry/bounds';
import { addPoints, rotatePoint, roundPoint, subtractPoints } from '../../geometry/point';
import { getEdge, getInwardNormal, isClockwise } from '../../geometry/polygon';
import { createRotation, getNearestRotation } from '../../geometry/pose';
import { roundHalfUp } from '../../rounding';
import { rejectEdit } from '../commandResult';
import { snapPointToGrid } from '../grid';

export function toggleStreet(draft: PlotDraft, edgeIndex: number): PlotDraft {
  const { streetEdgeIndexes: indexes = [] } = draft.plot;
  const streetEdgeIndexes = indexes.includes(edgeIndex)
    ? indexes.filter((index) => index !== edgeIndex)
    : [...indexes, edgeIndex];
  return { ...draft, plot: { ...draft.plot, streetEdgeIndexes } };
}

export function setNorthAngle(draft: PlotDraft, angleDeg: number): DraftResult {
  if (angleDeg > 360) return rejectEdit('angleOutOfRange');
  return acceptDraft({ ...draft, plot: { ...draft.plot, northAngleDeg: angleDeg % 360 } });
}

/**
 * Rotates the plot and its north until the side is horizontal at the bottom, with its left end on the grid. The
 * building follows by the nearest quarter turn, so that it stays square to the grid.
 */
export function turnSideToBottom(draft: PlotDraft, edgeIndex: number): PlotDraft {
  const { vertices, northAngleDeg = 0 } = draft.plot;
  const normal = getInwardNormal(vertices, edgeIndex);
  const angleRad = -Math.PI / 2 - getVectorAngle(normal);
  const angleDeg = roundHalfUp(convertToDegrees(angleRad), 2);
  const center = getBoundsCenter(getBounds(vertices));
  const leftEnd = rotatePoint(getEdge(vertices, edgeIndex)[isClockwise(vertices) ? 'end' : 'start'], center, angleRad);
  const gridOffset = subtractPoints(snapPointToGrid(leftEnd), leftEnd);
  const turnPoint = (point: Point) => roundPoint(addPoints(rotatePoint(point, center, angleRad), gridOffset));

  const plot = {
    ...reshapePlot(draft.plot, vertices.map(turnPoint)),
    northAngleDeg: roundHalfUp((northAngleDeg + angleDeg + 360) % 360, 2),
  };
  if (!draft.isBuildingPlaced) return { ...draft, plot };
  const pivot = snapPointToGrid(getBoundsCenter(getBounds(draft.footprint)));
  const destination = angleDeg % 90 === 0 ? turnPoint(pivot) : snapPointToGrid(turnPoint(pivot));
  return transformBuilding({ ...draft, plot }, createRotation(pivot, getNearestRotation(angleDeg), destination));
}
