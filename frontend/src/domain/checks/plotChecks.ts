import type { Design, PlanningRules } from '@/types/entities';

import { type Finding, isLessWhenRounded } from './finding';
import { findMinBy } from '../collections';
import { MAX_FLOOR_COUNT } from '../design/constants';
import { getFloorLayout } from '../design/floorLayout';
import { getFootprint, getWallSegment } from '../design/selectors';
import { getMidpoint } from '../geometry/point';
import { getEdges, getPolygonArea } from '../geometry/polygon';
import { getDistanceToSegment, type Segment } from '../geometry/segment';

const getFloorArea = (design: Design, floor: number) => getPolygonArea(getFootprint(design, floor));

/** For segments that do not cross. */
function getGap(a: Segment, b: Segment): number {
  return Math.min(
    getDistanceToSegment(a.start, b),
    getDistanceToSegment(a.end, b),
    getDistanceToSegment(b.start, a),
    getDistanceToSegment(b.end, a),
  );
}

export function checkSetbacks(design: Design, rules: PlanningRules): Finding[] {
  const walls = getFloorLayout(design, 1).exteriorWalls.map((wall) => ({ id: wall.id, ...getWallSegment(wall) }));
  return getEdges(design.plot.vertices).flatMap((boundary, index): Finding[] => {
    const isStreet = design.plot.streetEdgeIndexes?.includes(index);
    const advised = isStreet ? rules.streetSetbackM : rules.neighborSetbackM;
    const closeWalls = walls.filter((wall) => isLessWhenRounded(getGap(wall, boundary), advised));
    const facingWall = findMinBy(closeWalls, ({ start, end }) =>
      getDistanceToSegment(getMidpoint(start, end), boundary),
    );
    if (!facingWall) return [];
    const measured = Math.min(...closeWalls.map((wall) => getGap(wall, boundary)));
    const focus = { floor: 1, mode: 'structure', selection: { kind: 'wall', id: facingWall.id } } as const;
    return [{ code: isStreet ? 'streetSetback' : 'neighborSetback', measured, advised, focus }];
  });
}

export function checkCoverage(design: Design, { maxCoverageRatio }: PlanningRules): Finding[] {
  const measured = (100 * getFloorArea(design, 1)) / getPolygonArea(design.plot.vertices);
  const advised = 100 * maxCoverageRatio;
  return isLessWhenRounded(advised, measured)
    ? [{ code: 'coverage', measured, advised, focus: { floor: 1, mode: 'structure', selection: null } }]
    : [];
}

export function checkTopFloor(design: Design, { maxThirdFloorRatio }: PlanningRules): Finding[] {
  const floor = MAX_FLOOR_COUNT;
  if (design.floors < floor) return [];
  const measured = (100 * getFloorArea(design, floor)) / getFloorArea(design, floor - 1);
  const advised = 100 * maxThirdFloorRatio;
  return isLessWhenRounded(advised, measured)
    ? [{ code: 'largeTopFloor', measured, advised, focus: { floor, mode: 'structure', selection: null } }]
    : [];
}
