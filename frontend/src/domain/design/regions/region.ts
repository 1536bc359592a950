import type { Point, Polygon } from '@/types/entities';

import { getBounds } from '../../geometry/bounds';
import { getEdges, isPointInPolygon } from '../../geometry/polygon';
import { memoizeByIdentity } from '../../memoize';

/** A connected piece of floor between wall faces. */
export interface Region {
  /** The outer ring, clockwise on the screen. */
  readonly polygon: Polygon;
  /** The outlines of free-standing walls and nested rooms, anticlockwise on the screen. */
  readonly holes: readonly Polygon[];
  /** Excludes the holes. */
  readonly areaM2: number;
  /** Includes the holes. */
  readonly perimeterM: number;
}

export const getRingBounds = memoizeByIdentity((ring: Polygon) => getBounds(ring));

export function getRegionRings({ polygon, holes }: Region): Polygon[] {
  return [polygon, ...holes];
}

/** Every wall face that bounds `region`. */
export const getRegionEdges = memoizeByIdentity((region: Region) => getRegionRings(region).flatMap(getEdges));

export function isPointInRegion(point: Point, { polygon, holes }: Region): boolean {
  return isPointInPolygon(point, polygon) && !holes.some((hole) => isPointInPolygon(point, hole));
}
