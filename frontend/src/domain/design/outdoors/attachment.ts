import type { Outdoor, Polygon, Wall } from '@/types/entities';

import { findMaxBy } from '../../collections';
import { getBounds } from '../../geometry/bounds';
import { roundPoint, roundToMillimeter, TOLERANCE_M } from '../../geometry/point';
import { getOutwardSign } from '../../geometry/polygon';
import {
  getOffsetAlongSegment,
  getPointAtOffset,
  getSignedDistanceToLine,
  offsetSegment,
} from '../../geometry/segment';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { getWallLength, getWallSegment } from '../selectors';
import type { FloorWalls } from '../walls/floorWalls';

/** A rectangle against the outer face of an exterior wall. */
export interface OutdoorAttachment {
  readonly wall: Wall;
  /** From the wall's (x1, y1) to the near edge. */
  readonly offsetM: number;
  readonly widthM: number;
  readonly depthM: number;
}

/** Recovers a typed length from the corners of an oblique rectangle, which are rounded to the millimetre. */
function removeRoundingError(lengthM: number): number {
  const typedLengthM = Math.round(lengthM * 100) / 100;
  return roundToMillimeter(Math.abs(typedLengthM - lengthM) <= TOLERANCE_M ? typedLengthM : lengthM);
}

function getSharedLength({ wall, offsetM, widthM }: OutdoorAttachment): number {
  return Math.min(getWallLength(wall), offsetM + widthM) - Math.max(0, offsetM);
}

/** Returns the exterior wall that shares the longest edge with `outdoor`, or null when none touches it. */
export function findOutdoorAttachment(
  walls: FloorWalls,
  { polygon }: Pick<Outdoor, 'polygon'>,
): OutdoorAttachment | null {
  const outwardSign = getOutwardSign(walls.footprint);
  const attachments = walls.exteriorWalls.flatMap((wall) => {
    const face = getWallSegment(wall);
    const localCorners = polygon.map((corner) => ({
      x: getOffsetAlongSegment(corner, face),
      y: outwardSign * getSignedDistanceToLine(corner, face),
    }));
    const baseCorners = localCorners.filter(({ y }) => Math.abs(y) <= JUNCTION_TOLERANCE_M);
    const { minY, maxY } = getBounds(localCorners);
    if (baseCorners.length < 2 || minY < -JUNCTION_TOLERANCE_M) return [];
    const { minX, maxX } = getBounds(baseCorners);
    return {
      wall,
      offsetM: removeRoundingError(minX),
      widthM: removeRoundingError(maxX - minX),
      depthM: removeRoundingError(maxY),
    };
  });
  const attachment = findMaxBy(attachments, (candidate) => getSharedLength(candidate));
  return attachment && getSharedLength(attachment) > JUNCTION_TOLERANCE_M ? attachment : null;
}

/** Every outdoor area of a valid design is attached. */
export function getOutdoorAttachment(walls: FloorWalls, outdoor: Outdoor): OutdoorAttachment {
  const attachment = findOutdoorAttachment(walls, outdoor);
  if (!attachment) throw new RangeError(`outdoor "${outdoor.id}" touches no exterior wall of floor ${walls.floor}`);
  return attachment;
}

/** Edge 0 of the result lies on the wall and runs in its direction. */
export function createOutdoorPolygon(walls: FloorWalls, { wall, offsetM, widthM, depthM }: OutdoorAttachment): Polygon {
  const face = getWallSegment(wall);
  const base = { start: getPointAtOffset(face, offsetM), end: getPointAtOffset(face, offsetM + widthM) };
  const front = offsetSegment(base, getOutwardSign(walls.footprint) * depthM);
  return [base.start, base.end, front.end, front.start].map(roundPoint);
}
