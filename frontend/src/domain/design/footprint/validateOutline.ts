import type { Polygon } from '@/types/entities';

import { getDirection, getDotProduct, subtractPoints, TOLERANCE_M } from '../../geometry/point';
import { getEdge, getEdges } from '../../geometry/polygon';
import { findPolygonDefect } from '../../geometry/polygonValidity';
import { getSegmentLength } from '../../geometry/segment';
import { type CommandFailure, rejectEdit } from '../commandResult';
import { DESIGN_LIMITS, MIN_WALL_LENGTH_M } from '../constants';
import { getInnerCorners } from '../regions/wallLines';

const MIN_INNER_FACE_LENGTH_M = 0.05;

/** Checks that exterior walls can be built along `vertices`. Its position on the plot is not checked. */
export function validateOutline(vertices: Polygon): CommandFailure | null {
  const maxCount = DESIGN_LIMITS.footprintVertexCount;
  if (vertices.length < 3 || vertices.length > maxCount) return rejectEdit('outlineCornerCount', { maxCount });
  const edges = getEdges(vertices);
  if (edges.some((edge) => getSegmentLength(edge) < MIN_WALL_LENGTH_M - TOLERANCE_M)) return rejectEdit('wallTooShort');
  if (findPolygonDefect(vertices)) return rejectEdit('outlineCrossesItself');

  const innerCorners = getInnerCorners(vertices);
  const hasEveryInnerFace = edges.every(({ start, end }, index) => {
    const face = getEdge(innerCorners, index);
    return getDotProduct(subtractPoints(face.end, face.start), getDirection(start, end)) >= MIN_INNER_FACE_LENGTH_M;
  });
  return hasEveryInnerFace && !findPolygonDefect(innerCorners) ? null : rejectEdit('outlineTooNarrow');
}
