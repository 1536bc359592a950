import type { Point, Polygon } from '@/types/entities';

import { DRAWING_UNITS_PER_METER, type Transform } from './shape';
import { convertToRadians } from '../geometry/angle';
import type { Bounds } from '../geometry/bounds';
import { getRightNormal, offsetPoint } from '../geometry/point';
import type { Segment } from '../geometry/segment';

/** Converts metres to drawing units, to the millimetre. */
export function toDrawingUnits(valueM: number): number {
  return Math.round(valueM * DRAWING_UNITS_PER_METER * 10) / 10;
}

export function formatPathPoint({ x, y }: Point): string {
  return `${toDrawingUnits(x)} ${toDrawingUnits(y)}`;
}

export function tracePolyline(points: readonly Point[]): string {
  return points.length === 0 ? '' : `M${points.map(formatPathPoint).join('L')}`;
}

export function tracePolygon(polygon: Polygon): string {
  return polygon.length === 0 ? '' : `${tracePolyline(polygon)}Z`;
}

export function tracePolygons(polygons: readonly Polygon[]): string {
  return polygons.map(tracePolygon).join('');
}

export function traceSegments(segments: readonly Segment[]): string {
  return segments.map(({ start, end }) => `M${formatPathPoint(start)}L${formatPathPoint(end)}`).join('');
}

/** (`x`, `y`) is the top left corner. */
export function traceRectangle(x: number, y: number, widthM: number, heightM: number, cornerRadiusM = 0): string {
  const radiusM = Math.min(cornerRadiusM, widthM / 2, heightM / 2);
  const radius = toDrawingUnits(radiusM);
  const width = toDrawingUnits(widthM - 2 * radiusM);
  const height = toDrawingUnits(heightM - 2 * radiusM);
  const traceCorner = (signX: number, signY: number) =>
    radius > 0 ? `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}` : '';
  return (
    `M${formatPathPoint({ x: x + radiusM, y })}h${width}${traceCorner(1, 1)}v${height}${traceCorner(-1, 1)}` +
    `h${-width}${traceCorner(-1, -1)}v${-height}${traceCorner(1, -1)}Z`
  );
}

export function traceEllipse(center: Point, radiusXM: number, radiusYM = radiusXM): string {
  const radiusX = toDrawingUnits(radiusXM);
  const halfArc = `a${radiusX} ${toDrawingUnits(radiusYM)} 0 0 1`;
  return `M${formatPathPoint({ x: center.x - radiusXM, y: center.y })}${halfArc} ${2 * radiusX} 0${halfArc} ${-2 * radiusX} 0Z`;
}

/** A triangle that points along the unit vector `direction`. */
export function traceArrowhead(tip: Point, direction: Point, lengthM: number, widthM: number): string {
  const base = offsetPoint(tip, direction, -lengthM);
  const normal = getRightNormal(direction);
  return tracePolygon([tip, offsetPoint(base, normal, widthM / 2), offsetPoint(base, normal, -widthM / 2)]);
}

/** Mirrors x if `isMirrored`, rotates clockwise about the origin, then moves the origin to `position`. */
export function createTransform(position: Point, rotationDeg = 0, isMirrored = false): Transform {
  const cosine = Math.cos(convertToRadians(rotationDeg));
  const sine = Math.sin(convertToRadians(rotationDeg));
  const signX = isMirrored ? -1 : 1;
  return [signX * cosine, signX * sine, -sine, cosine, toDrawingUnits(position.x), toDrawingUnits(position.y)];
}

/** The value of an SVG `viewBox` attribute that shows `bounds`. */
export function formatViewBox({ minX, minY, maxX, maxY }: Bounds): string {
  return [minX, minY, maxX - minX, maxY - minY].map(toDrawingUnits).join(' ');
}
