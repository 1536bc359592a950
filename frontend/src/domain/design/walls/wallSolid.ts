import type { Point, Polygon, Wall } from '@/types/entities';

import { type FloorWalls, getEndEdge, getWallLine, getWallSpans, WALL_ENDS } from './floorWalls';
import { MIN_WALL_ANGLE_SINE } from './limits';
import { getCyclicItem } from '../../collections';
import { getDistance, roundPoint, roundToMillimeter } from '../../geometry/point';
import { simplifyRing } from '../../geometry/simplifyRing';
import { getFaceCorner, getFacePoint } from '../regions/faceCorner';
import type { HalfEdge } from '../regions/wallGraph';
import { getLineOffset } from '../regions/wallLines';
import { getWallLength, getWallSegment } from '../selectors';

/** A range of offsets from a wall's (x1, y1). */
export interface WallInterval {
  readonly startM: number;
  readonly endM: number;
}

/** Returns the outline of the wall end that `edge` leaves, from the face on its left to the face on its right. */
function getEndOutline(edge: HalfEdge): Point[] {
  const { start, twin, previous, line } = edge;
  const leftCorner = getFaceCorner(twin);
  const rightCorner = getCyclicItem(getFaceCorner(previous), -1);
  // In a very acute corner the mitre would reach the other end's mitre, so the end is cut flat.
  if ([...leftCorner, rightCorner].some((corner) => getDistance(corner, start) > line.lengthM / 2)) {
    return [getFacePoint(twin, start, 0), getFacePoint(edge, start, 0)];
  }
  const endsOnFace = twin.next.line === previous.line && twin.next !== previous.twin;
  return endsOnFace ? [...leftCorner, rightCorner] : [...leftCorner, roundPoint(start), rightCorner];
}

/** The wall's solid on the plan, mitred at corners and without its openings cut out. */
export function getWallPolygon(walls: FloorWalls, wall: Wall): Polygon {
  if (wall.kind === 'exterior') {
    const outerFace = getWallSegment(wall);
    const innerFace = getWallLine(walls, wall.id);
    return [outerFace.start, outerFace.end, roundPoint(innerFace.end), roundPoint(innerFace.start)];
  }
  const spans = getWallSpans(walls, wall.id);
  return simplifyRing(WALL_ENDS.flatMap((end) => getEndOutline(getEndEdge(spans, end))));
}

/** Returns the length of `edge`, from its origin, that the walls meeting there cover on either face. */
function getCoveredLength(edge: HalfEdge): number {
  const { direction, line } = edge;
  let coveredLengthM = 0;
  for (const other of edge.origin.edges) {
    if (other.line === line) continue;
    const sine = Math.abs(direction.x * other.direction.y - direction.y * other.direction.x);
    const cosine = direction.x * other.direction.x + direction.y * other.direction.y;
    if (sine > 0)
      coveredLengthM = Math.max(
        coveredLengthM,
        (other.line.faceOffsetM + line.faceOffsetM * cosine) / Math.max(sine, MIN_WALL_ANGLE_SINE),
      );
  }
  return coveredLengthM;
}

/**
 * The parts of `wall` that no other wall meets, face to face and in order.
 * Each also keeps `marginM` from the wall's ends and from the centre of each junction.
 */
export function getWallFreeIntervals(walls: FloorWalls, wall: Wall, marginM = 0): WallInterval[] {
  const line = getWallLine(walls, wall.id);
  const originM = getLineOffset(line, { x: wall.x1, y: wall.y1 });
  const maxM = getWallLength(wall) - marginM;
  return getWallSpans(walls, wall.id)
    .map((span) => {
      const startM = getLineOffset(line, span.start) - originM + Math.max(marginM, getCoveredLength(span));
      const endM = getLineOffset(line, span.twin.start) - originM - Math.max(marginM, getCoveredLength(span.twin));
      return { startM: roundToMillimeter(Math.max(marginM, startM)), endM: roundToMillimeter(Math.min(maxM, endM)) };
    })
    .filter(({ startM, endM }) => endM > startM);
}
