import type { Design, Point, Polygon, RoomType } from '@/types/entities';

import { encloseRectangle } from './encloseRectangle';
import { generateRoomPositions, MIN_SPARE_LENGTH_M } from './roomPositions';
import { setRoomType } from './roomProperties';
import { findMaxBy } from '../../collections';
import { doBoundsIntersect, expandBounds, getBounds, getBoundsCenter, getBoundsPolygon } from '../../geometry/bounds';
import { castRay } from '../../geometry/castRay';
import { createLocalFrame, type LocalFrame } from '../../geometry/localFrame';
import { getOverlapArea } from '../../geometry/overlapArea';
import { getDistance, scaleVector } from '../../geometry/point';
import { roundHalfUp } from '../../rounding';
import { type CommandResult, rejectEdit } from '../commandResult';
import { INTERIOR_WALL_THICKNESS_M, MIN_ROOM_AREA_M2 } from '../constants';
import { type FloorLayout, getFloorLayout } from '../floorLayout';
import { findRegionAt } from '../layoutQueries';
import { getRegionRings, getRingBounds, type Region } from '../regions/region';
import { commitWalls } from '../walls/commitWalls';

export interface RoomRequest {
  readonly type: RoomType;
  readonly widthM: number;
  readonly depthM: number;
  readonly center: Point;
}

/** The region that a room was dropped on. `rings` and `center` are in the coordinates of `frame`. */
interface DropTarget {
  readonly layout: FloorLayout;
  readonly frame: LocalFrame;
  readonly rings: readonly Polygon[];
  readonly center: Point;
}

const HOST_SEARCH_RADIUS_M = 0.8;
const MAX_ATTEMPT_COUNT = 8;
/** The mean distance by which the faces of a rotated room may be off, from rounding. */
const FACE_ERROR_M = 0.001;

function findDropTarget(layout: FloorLayout, center: Point): DropTarget | null {
  const bounds = expandBounds(getBounds([center]), HOST_SEARCH_RADIUS_M);
  const getSharedArea = ({ polygon, holes }: Region) => getOverlapArea([getBoundsPolygon(bounds)], [polygon, ...holes]);
  const region =
    findRegionAt(layout, center) ??
    findMaxBy(
      layout.regions.filter(({ polygon }) => doBoundsIntersect(bounds, getRingBounds(polygon))),
      (candidate) => getSharedArea(candidate),
    );
  if (!region) return null;
  const frame = createLocalFrame(layout.footprint);
  const rings = getRegionRings(region).map((ring) => ring.map(frame.convertToLocal));
  return { layout, frame, rings, center: frame.convertToLocal(center) };
}

function placeRoom(
  design: Design,
  { layout, frame, rings, center }: DropTarget,
  type: RoomType,
  size: Point,
): CommandResult {
  let failure = rejectEdit('roomHasNoSpace');
  let attemptCount = 0;
  for (const bounds of generateRoomPositions(rings, center, size)) {
    const roomCenter = frame.convertToPlan(getBoundsCenter(bounds));
    const centerLines = getBoundsPolygon(expandBounds(bounds, INTERIOR_WALL_THICKNESS_M / 2)).map(frame.convertToPlan);
    const result = commitWalls(design, encloseRectangle(layout, centerLines), { reservedPoint: roomCenter });
    if (result.ok) {
      const region = findRegionAt(getFloorLayout(result.design, layout.floor), roomCenter);
      const isExact = region && Math.abs(region.areaM2 - size.x * size.y) <= region.perimeterM * FACE_ERROR_M;
      if (isExact) return setRoomType(result.design, layout.floor, roomCenter, type);
    } else if (result.error.code === 'openingAtJunction' || result.error.code === 'designTooComplex') {
      failure = result;
    }
    attemptCount += 1;
    if (attemptCount === MAX_ATTEMPT_COUNT) break;
  }
  return failure;
}

/** Returns the clear length through the drop point along `direction` if `lengthM` exceeds it or leaves a sliver of it. */
function fitLength({ rings, center }: DropTarget, direction: Point, lengthM: number): number {
  const start = castRay(center, scaleVector(direction, -1), rings);
  const end = castRay(center, direction, rings);
  const clearLengthM = start && end ? roundHalfUp(getDistance(start, end), 2) : Infinity;
  return lengthM + MIN_SPARE_LENGTH_M > clearLengthM ? clearLengthM : lengthM;
}

/**
 * Adds a room of exactly the requested clear size near `center`, square to the footprint. It snaps flush to the
 * walls around it and reuses them. A refusal names a size that fits there, where there is one.
 */
export function addRoom(design: Design, floor: number, { type, widthM, depthM, center }: RoomRequest): CommandResult {
  const size = { x: roundHalfUp(widthM, 2), y: roundHalfUp(depthM, 2) };
  if (!(size.x > 0 && size.x * size.y >= MIN_ROOM_AREA_M2)) return rejectEdit('roomTooSmall');
  const target = findDropTarget(getFloorLayout(design, floor), center);
  if (!target) return rejectEdit('roomNeedsFloor');

  const result = placeRoom(design, target, type, size);
  if (result.ok || result.error.code !== 'roomHasNoSpace') return result;
  const fittedSize = { x: fitLength(target, { x: 1, y: 0 }, size.x), y: fitLength(target, { x: 0, y: 1 }, size.y) };
  const isDifferent = fittedSize.x !== size.x || fittedSize.y !== size.y;
  return isDifferent && placeRoom(design, target, type, fittedSize).ok
    ? rejectEdit('roomDoesNotFit', { widthM: fittedSize.x, depthM: fittedSize.y })
    : result;
}
