import type { Polygon, Wall } from '@/types/entities';

import type { Region } from './region';
import { findMinBy, sumBy } from '../../collections';
import { offsetPolygon, subtractPolygons } from '../../geometry/clipping';
import { getDirection, getRightNormal, isSamePoint, offsetPoint } from '../../geometry/point';
import {
  getEdge,
  getPerimeter,
  getPolygonArea,
  getSignedArea,
  isPointInPolygon,
  isPointOnBoundary,
} from '../../geometry/polygon';
import { getWallSegment } from '../selectors';

export type { Region };

export function getPlainWallPolygon(wall: Wall, walls: readonly Wall[], rings: readonly Polygon[]): Polygon {
  const { start, end } = getWallSegment(wall);
  const direction = getDirection(start, end);
  const normal = getRightNormal(direction);
  const others = walls.filter((other) => other !== wall).map(getWallSegment);
  const getExtension = (point: typeof start) =>
    others.some((other) => isSamePoint(other.start, point) || isSamePoint(other.end, point)) ||
    rings.some((ring) => isPointOnBoundary(point, ring))
      ? 0.05
      : 0;
  const a = offsetPoint(start, direction, -getExtension(start));
  const b = offsetPoint(end, direction, getExtension(end));
  return [
    offsetPoint(a, normal, -0.05),
    offsetPoint(b, normal, -0.05),
    offsetPoint(b, normal, 0.05),
    offsetPoint(a, normal, 0.05),
  ];
}

export function detectRegions(footprint: Polygon, interiorWalls: readonly Wall[]): Region[] {
  const inner = offsetPolygon(footprint, -0.2);
  const rings = subtractPolygons(
    inner,
    interiorWalls.map((wall) => getPlainWallPolygon(wall, interiorWalls, inner)),
  );
  const outers = rings.filter((ring) => getSignedArea(ring) > 0);
  const allHoles = rings.filter((ring) => getSignedArea(ring) < 0);
  return outers.map((polygon) => {
    const holes = allHoles.filter(
      (hole) =>
        findMinBy(
          outers.filter((outer) => isPointInPolygon(getEdge(hole, 0).start, outer)),
          getPolygonArea,
        ) === polygon,
    );
    const areaM2 = Math.round((getPolygonArea(polygon) - sumBy(holes, getPolygonArea)) * 1e7) / 1e7;
    return { polygon, holes, areaM2, perimeterM: Math.round(sumBy([polygon, ...holes], getPerimeter) * 1e7) / 1e7 };
  });
}
