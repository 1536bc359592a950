import type { Polygon, Wall } from '@/types/entities';

import { findMaxBy, findMinBy, getCyclicItem } from '../../collections';
import { getDotProduct, isSamePoint } from '../../geometry/point';
import { getEdge, getEdges } from '../../geometry/polygon';
import {
  getDistanceToSegment,
  getPointAtOffset,
  getSegmentDirection,
  getSegmentLength,
  getSegmentMidpoint,
  type Segment,
} from '../../geometry/segment';
import { createId } from '../createId';
import { getWallLength, getWallSegment } from '../selectors';
import type { FloorWalls } from '../walls/floorWalls';
import { convertOffset, setWallSegment } from '../walls/wallEdits';

export interface ExteriorWallMatch {
  /** One wall for each edge of the new outline. */
  readonly exteriorWalls: readonly Wall[];
  /** Returns the new wall that takes over what lay on `wall` from `offsetM` for `widthM`. */
  readonly findSuccessor: (wall: Wall, range: { readonly offsetM: number; readonly widthM: number }) => Wall;
}

/** In matching edges, a right angle between them weighs as much as this distance. */
const RIGHT_ANGLE_COST_M = 20;
const SHARED_CORNER_BONUS_M = 10;
const OVERHANG_WEIGHT = 100;
const SAME_DIRECTION_COSINE = 0.99;

function getCosine(a: Segment, b: Segment): number {
  return getDotProduct(getSegmentDirection(a), getSegmentDirection(b));
}

function getMatchCost(edge: Segment, candidate: Segment): number {
  const sharedCornerCount =
    Number(isSamePoint(edge.start, candidate.start)) + Number(isSamePoint(edge.end, candidate.end));
  const distanceM = getDistanceToSegment(getSegmentMidpoint(edge), candidate);
  return distanceM + RIGHT_ANGLE_COST_M * (1 - getCosine(edge, candidate)) - SHARED_CORNER_BONUS_M * sharedCornerCount;
}

function findBestMatch(edge: Segment, walls: readonly Wall[]): Wall {
  return findMinBy(walls, (wall) => getMatchCost(edge, getWallSegment(wall))) ?? getCyclicItem(walls, 0);
}

/** True for a drag or a resize: at most one edge's corners have moved, or every edge has kept its direction. */
function haveSameEdges(before: Polygon, after: Polygon): boolean {
  if (before.length !== after.length) return false;
  const movedCount = after.filter((vertex, index) => !isSamePoint(vertex, getCyclicItem(before, index))).length;
  return (
    movedCount <= 2 ||
    getEdges(after).every((edge, index) => getCosine(edge, getEdge(before, index)) > SAME_DIRECTION_COSINE)
  );
}

/**
 * Builds the exterior walls of `outline`, which has the winding of the current footprint. Each takes the finish of the
 * current wall that it derives from, and the longest of those that derive from one wall also takes its id.
 */
export function matchExteriorWalls(previous: FloorWalls, outline: Polygon): ExteriorWallMatch {
  const isMatchedByIndex = haveSameEdges(previous.footprint, outline);
  const matches = getEdges(outline).map((edge, index) => ({
    edge,
    source: isMatchedByIndex
      ? getCyclicItem(previous.exteriorWalls, index)
      : findBestMatch(edge, previous.exteriorWalls),
  }));
  const exteriorWalls = matches.map((match) => {
    const siblings = matches.filter(({ source }) => source === match.source);
    const wall = setWallSegment(match.source, match.edge);
    return findMaxBy(siblings, ({ edge }) => getSegmentLength(edge)) === match ? wall : { ...wall, id: createId() };
  });

  return {
    exteriorWalls,
    findSuccessor(wall, { offsetM, widthM }) {
      const segment = getWallSegment(wall);
      const center = getPointAtOffset(segment, offsetM + widthM / 2);
      const getTransferCost = (candidate: Wall) => {
        const startM = convertOffset(offsetM, segment, getWallSegment(candidate));
        const overhangM = Math.max(0, -startM, startM + widthM - getWallLength(candidate));
        return OVERHANG_WEIGHT * overhangM + getDistanceToSegment(center, getWallSegment(candidate));
      };
      const derivedWalls = exteriorWalls.filter((_, index) => getCyclicItem(matches, index).source === wall);
      return findMinBy(derivedWalls, getTransferCost) ?? findBestMatch(segment, exteriorWalls);
    },
  };
}
