import type { Point } from '@/types/entities';

import type { ItemPart } from './parts';
import { convertToRadians } from '../../geometry/angle';
import { rotatePoint, TOLERANCE_M } from '../../geometry/point';
import { formatPathPoint, toDrawingUnits, tracePolygon } from '../path';

/** Clockwise from the top left. */
const CORNER_SIGNS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

/** Converts an offset along the part's own axes to a point on the plan. */
function getPartPoint(part: ItemPart, offsetX: number, offsetY: number): Point {
  return rotatePoint({ x: part.x + offsetX, y: part.y + offsetY }, part, convertToRadians(part.rotationDeg));
}

export function getPartCorners(part: ItemPart): Point[] {
  return CORNER_SIGNS.map(([signX, signY]) => getPartPoint(part, (signX * part.widthM) / 2, (signY * part.depthM) / 2));
}

/** Treats the corners of a box as square. */
export function isPointInPart(point: Point, part: ItemPart): boolean {
  const { x, y } = rotatePoint(point, part, convertToRadians(-part.rotationDeg));
  const ratioX = Math.abs(x - part.x) / (part.widthM / 2 + TOLERANCE_M);
  const ratioY = Math.abs(y - part.y) / (part.depthM / 2 + TOLERANCE_M);
  return (part.shape === 'box' ? Math.max(ratioX, ratioY) : Math.hypot(ratioX, ratioY)) <= 1;
}

/** The clockwise outline of `part`. Its rotation is in the path data, so that parts at any angle can share a path. */
export function tracePart(part: ItemPart): string {
  const halfWidthM = part.widthM / 2;
  const halfDepthM = part.depthM / 2;
  const formatOffset = (offsetX: number, offsetY: number) => formatPathPoint(getPartPoint(part, offsetX, offsetY));

  if (part.shape === 'cylinder') {
    // Quarter arcs, because rounding the ends of a half arc moves its centre visibly.
    const arc = `A${toDrawingUnits(halfWidthM)} ${toDrawingUnits(halfDepthM)} ${part.rotationDeg} 0 1 `;
    const start = formatOffset(-halfWidthM, 0);
    return `M${[start, formatOffset(0, -halfDepthM), formatOffset(halfWidthM, 0), formatOffset(0, halfDepthM), start].join(arc)}Z`;
  }
  if (part.cornerRadiusM === 0) return tracePolygon(getPartCorners(part));

  const radius = toDrawingUnits(part.cornerRadiusM);
  const corners = CORNER_SIGNS.map(([signX, signY]) => {
    const onSide = formatOffset(signX * halfWidthM, signY * (halfDepthM - part.cornerRadiusM));
    const onEnd = formatOffset(signX * (halfWidthM - part.cornerRadiusM), signY * halfDepthM);
    return (signX === signY ? [onSide, onEnd] : [onEnd, onSide]).join(`A${radius} ${radius} 0 0 1 `);
  });
  return `M${corners.join('L')}Z`;
}
