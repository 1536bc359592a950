import type { Point, Polygon } from '@/types/entities';

import {
  createRadialPolygon,
  fillPolygons,
  outlinePolyline,
  type PatternOptions,
  type PatternPolygon,
} from './primitives';
import { createRange, getCyclicItem } from '../../collections';
import { getUnitVector } from '../../geometry/angle';
import { expandBounds, getBounds, getBoundsCenter } from '../../geometry/bounds';
import { intersectPolygons } from '../../geometry/clipping';
import { offsetPoint } from '../../geometry/point';
import type { RandomSource } from '../randomSource';

const VEIN_POINT_COUNT = 13;
const BRANCH_POINT_COUNT = 6;
const MAX_PORE_RADIUS_M = 0.02;

/** `countPerCell` thin horizontal lenses inside each rectangular cell: wood grain, or the bedding of a stone. */
export function createStreaks(
  cells: readonly Polygon[],
  countPerCell: number,
  thicknessM: number,
  getRandom: RandomSource,
): Polygon[] {
  return cells.flatMap((cell) => {
    const { minX, minY, maxX, maxY } = getBounds(cell);
    return createRange(countPerCell).map(() => {
      const lengthM = (maxX - minX) * getRandom(0.35, 0.95);
      const x = getRandom(minX, maxX - lengthM);
      const halfThicknessM = (thicknessM / 2) * getRandom(0.5, 1);
      const y = getRandom(minY + halfThicknessM, maxY - halfThicknessM);
      return [
        { x, y },
        { x: x + lengthM * getRandom(0.2, 0.8), y: y - halfThicknessM },
        { x: x + lengthM, y },
        { x: x + lengthM * getRandom(0.2, 0.8), y: y + halfThicknessM },
      ];
    });
  });
}

/** `countPerCell` irregular spots inside each rectangular cell: the mottling and pores of a stone. */
export function createSpots(
  cells: readonly Polygon[],
  countPerCell: number,
  radiusM: number,
  getRandom: RandomSource,
): Polygon[] {
  const vertexCount = radiusM > MAX_PORE_RADIUS_M ? 8 : 3;
  return cells.flatMap((cell) => {
    const { minX, minY, maxX, maxY } = expandBounds(getBounds(cell), -radiusM);
    return createRange(countPerCell).map(() => {
      const center = { x: getRandom(minX, maxX), y: getRandom(minY, maxY) };
      return createRadialPolygon(center, vertexCount, () => radiusM * getRandom(0.5, 1), getRandom(0, Math.PI));
    });
  });
}

function createRandomWalk(
  start: Point,
  angleRad: number,
  stepM: number,
  pointCount: number,
  getRandom: RandomSource,
): Point[] {
  const points = [start];
  while (points.length < pointCount) {
    const stepAngleRad = angleRad + getRandom(-0.6, 0.6);
    const direction = getUnitVector(stepAngleRad);
    points.push(offsetPoint(getCyclicItem(points, -1), direction, stepM * getRandom(0.6, 1.4)));
  }
  return points;
}

/** A vein with a soft margin and two branches, cut at the edges of `slab`. */
export function createVeins(slab: Polygon, options: PatternOptions): PatternPolygon[] {
  const { accentColor, moduleWidthM, moduleHeightM, getRandom } = options;
  const diagonalM = Math.hypot(moduleWidthM, moduleHeightM);
  const stepM = diagonalM / (VEIN_POINT_COUNT - 1);
  const angleRad = getRandom(-2.3, -0.2);
  const center = getBoundsCenter(getBounds(slab));
  const start = {
    x: center.x + moduleWidthM * getRandom(-0.25, 0.25) - (Math.cos(angleRad) * diagonalM) / 2,
    y: center.y + moduleHeightM * getRandom(-0.25, 0.25) - (Math.sin(angleRad) * diagonalM) / 2,
  };
  const vein = createRandomWalk(start, angleRad, stepM, VEIN_POINT_COUNT, getRandom);
  const branches = [-1, 1].map((side) =>
    createRandomWalk(
      getCyclicItem(vein, 5 + side * 2),
      angleRad + side * getRandom(0.5, 0.9),
      stepM,
      BRANCH_POINT_COUNT,
      getRandom,
    ),
  );

  const strokeVein = (polyline: readonly Point[], widthM: number, opacity: number) => {
    const outline = outlinePolyline(polyline, (index) =>
      index === polyline.length - 1 ? 0 : widthM * getRandom(0.25, 1),
    );
    return fillPolygons(intersectPolygons([outline], [slab]), accentColor, opacity);
  };
  return [
    ...strokeVein(vein, diagonalM * 0.013, 0.5),
    ...strokeVein(
      vein.filter((_, index) => index % 2 === 0),
      diagonalM * 0.11,
      0.09,
    ),
    ...branches.flatMap((branch) => strokeVein(branch, diagonalM * 0.008, 0.36)),
    ...strokeVein(
      vein.filter((_, index) => index % 3 === 0),
      diagonalM * 0.3,
      0.05,
    ),
  ];
}
