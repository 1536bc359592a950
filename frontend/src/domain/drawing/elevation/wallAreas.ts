import type { Design, Point, Polygon, Wall } from '@/types/entities';

import { ELEVATION_SIDES, type ElevationSide } from './elevationSides';
import { type Face, isFaceBehind } from './face';
import { projectFaces } from './projectFaces';
import { findMaxBy, findNearest, sumBy } from '../../collections';
import { getBoundsPolygon } from '../../geometry/bounds';
import { subtractPolygons } from '../../geometry/clipping';
import { getEdges, getSignedArea, isPointInPolygon } from '../../geometry/polygon';
import { getDistanceToSegment } from '../../geometry/segment';
import { memoizeByIdentity } from '../../memoize';

/** The part of an exterior wall that no other wall or parapet covers in one elevation. */
export interface WallArea {
  readonly wall: Wall;
  readonly polygons: readonly Polygon[];
  readonly visibleAreaM2: number;
}

/** A smaller sliver is too narrow to judge a finish on. */
const MIN_VISIBLE_AREA_M2 = 0.5;

export function getWallAreas(faces: readonly Face[]): WallArea[] {
  const wallFaces = faces.filter((face) => 'wall' in face);
  return wallFaces.flatMap((face) => {
    if (face.kind !== 'wall') return [];
    const occluders = wallFaces.filter((other) => isFaceBehind(face, other));
    const polygons = subtractPolygons([getBoundsPolygon(face)], occluders.map(getBoundsPolygon));
    const visibleAreaM2 = sumBy(polygons, getSignedArea);
    return visibleAreaM2 < MIN_VISIBLE_AREA_M2 ? [] : { wall: face.wall, polygons, visibleAreaM2 };
  });
}

/** The wall areas of all four sides. A slanted wall has one on each side that shows it. */
export const listWallAreas = memoizeByIdentity((design: Design) =>
  ELEVATION_SIDES.flatMap((side) => getWallAreas(projectFaces(design, side)).map((area) => ({ ...area, side }))),
);

/** The side that shows most of a wall. Null for a wall that all four sides hide, such as one inside a U. */
export function findWallSide(design: Design, wallId: string): ElevationSide | null {
  const areas = listWallAreas(design).filter(({ wall }) => wall.id === wallId);
  return findMaxBy(areas, ({ visibleAreaM2 }) => visibleAreaM2)?.side ?? null;
}

/** The wall under `point`, else the nearest one within `radiusM`. */
export function findElevationWall(areas: readonly WallArea[], point: Point, radiusM: number): Wall | null {
  const getAreaDistance = ({ polygons }: WallArea) =>
    polygons.some((polygon) => isPointInPolygon(point, polygon))
      ? 0
      : Math.min(...polygons.flatMap(getEdges).map((edge) => getDistanceToSegment(point, edge)));
  return findNearest(areas, getAreaDistance, radiusM)?.wall ?? null;
}
