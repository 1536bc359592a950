import type { Point, Polygon } from '@/types/entities';

import { type Deed, findDeedConflict, listDeedMeasures, listDeedSectors } from './deed';
import { getCyclicItem, sumNumbers } from '../../collections';
import { getVectorAngle } from '../../geometry/angle';
import { addPoints, getDistance, ORIGIN, rotatePoint, roundPoint, subtractPoints } from '../../geometry/point';
import { getEdge } from '../../geometry/polygon';
import type { Segment } from '../../geometry/segment';

const PLACEHOLDER_PERIMETER_M = 90;
const BISECTION_STEP_COUNT = 50;
const PULL_COUNT = 12;
const MAX_RELAXATION_COUNT = 600;
const RELAXATION_TOLERANCE_M = 0.0005;

/**
 * Solves the polygon with `lengthsM` that is inscribed in a circle, which has the largest area for those lengths.
 * Its first edge leaves the origin at `startAngleRad`. Returns the vertices after that edge.
 */
function solveCyclicPolygon(lengthsM: number[], startAngleRad: number): Point[] {
  const longestM = Math.max(...lengthsM);
  const longestIndex = lengthsM.indexOf(longestM);
  // The angles that the edges subtend at the circumference add up to π. Only that of the longest can be obtuse.
  const getAngles = (longestAngleRad: number) =>
    lengthsM.map((lengthM, index) =>
      index === longestIndex ? longestAngleRad : Math.asin((lengthM / longestM) * Math.sin(longestAngleRad)),
    );

  let lowRad = 0;
  let highRad = Math.PI;
  for (let stepIndex = 0; stepIndex < BISECTION_STEP_COUNT; stepIndex += 1) {
    const middleRad = (lowRad + highRad) / 2;
    if (sumNumbers(getAngles(middleRad)) < Math.PI) lowRad = middleRad;
    else highRad = middleRad;
  }

  const diameterM = longestM / Math.sin(lowRad);
  const [firstAngleRad = 0, ...otherAnglesRad] = getAngles(lowRad);
  let sweepRad = 0;
  return otherAnglesRad.slice(0, -1).map((angleRad) => {
    sweepRad += angleRad;
    return rotatePoint({ x: diameterM * Math.sin(firstAngleRad + sweepRad), y: 0 }, ORIGIN, startAngleRad + sweepRad);
  });
}

/** Gives each missing side the mean of the typed ones, so that an unfinished deed can be drawn. */
function fillMissingSides(deed: Deed): Deed {
  const typedSidesM = deed.lengthsM.slice(0, deed.sideCount).filter((lengthM) => lengthM !== null);
  const meanM =
    typedSidesM.length > 0 ? sumNumbers(typedSidesM) / typedSidesM.length : PLACEHOLDER_PERIMETER_M / deed.sideCount;
  return {
    ...deed,
    lengthsM: deed.lengthsM.map((lengthM, index) => lengthM ?? (index < deed.sideCount ? meanM : null)),
  };
}

/** Rotates and moves `outline` so that its last side runs along `baseline` and ends where that ends. */
export function alignLastSide(outline: Polygon, baseline: Segment): Polygon {
  const { start, end } = getEdge(outline, -1);
  const angleRad =
    getVectorAngle(subtractPoints(baseline.start, baseline.end)) - getVectorAngle(subtractPoints(start, end));
  const offset = subtractPoints(baseline.end, end);
  return outline.map((vertex) => roundPoint(addPoints(rotatePoint(vertex, end, angleRad), offset)));
}

/** Returns the clockwise outline whose last side runs along `baseline` to its end, or null if the lengths conflict. */
export function solveDeedOutline(deed: Deed, baseline: Segment): Polygon | null {
  const filledDeed = fillMissingSides(deed);
  if (findDeedConflict(filledDeed)) return null;

  const vertices = [ORIGIN, { x: filledDeed.lengthsM[0] ?? 0, y: 0 }];
  for (const sector of listDeedSectors(filledDeed)) {
    const lengthsM = sector.map(({ lengthM }) => lengthM ?? 0);
    vertices.push(...solveCyclicPolygon(lengthsM, getVectorAngle(getCyclicItem(vertices, -1))));
  }
  return alignLastSide(vertices, baseline);
}

/** Pulls a corner toward `target` while every typed length holds. Returns null if the lengths do not converge. */
export function flexDeedOutline(outline: Polygon, deed: Deed, cornerIndex: number, target: Point): Polygon | null {
  const corners = outline.map(({ x, y }) => ({ x, y }));
  const constraints = listDeedMeasures(deed).flatMap(({ startCornerIndex, endCornerIndex, lengthM }) =>
    lengthM === null
      ? []
      : { start: getCyclicItem(corners, startCornerIndex), end: getCyclicItem(corners, endCornerIndex), lengthM },
  );

  /** One Gauss-Seidel pass over `corners`. Returns the largest length error that it found. */
  const relaxConstraints = () => {
    let maxErrorM = 0;
    for (const { start, end, lengthM } of constraints) {
      const distanceM = getDistance(start, end);
      const ratio = (distanceM - lengthM) / distanceM / 2;
      const shiftX = (end.x - start.x) * ratio;
      const shiftY = (end.y - start.y) * ratio;
      start.x += shiftX;
      start.y += shiftY;
      end.x -= shiftX;
      end.y -= shiftY;
      maxErrorM = Math.max(maxErrorM, Math.abs(distanceM - lengthM));
    }
    return maxErrorM;
  };

  for (let passIndex = 0; passIndex < MAX_RELAXATION_COUNT; passIndex += 1) {
    if (passIndex < PULL_COUNT) Object.assign(getCyclicItem(corners, cornerIndex), target);
    if (relaxConstraints() < RELAXATION_TOLERANCE_M) return corners.map(roundPoint);
  }
  return null;
}
