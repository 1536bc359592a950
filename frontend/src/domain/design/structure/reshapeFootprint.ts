import type { Design, Polygon } from '@/types/entities';

import { getCyclicItem } from '../../collections';
import { isPolygonInside } from '../../geometry/containment';
import { isSamePoint, roundPoint } from '../../geometry/point';
import { getEdges, getSignedArea, isPointInPolygon } from '../../geometry/polygon';
import { getDistanceToSegment, getOffsetAlongSegment, getSegmentLength, type Segment } from '../../geometry/segment';
import { acceptEdit, type CommandFailure, type CommandResult, rejectEdit } from '../commandResult';
import { getFloorLayout } from '../floorLayout';
import { matchExteriorWalls } from '../footprint/matchExteriorWalls';
import { moveOutlineEdges } from '../footprint/moveOutlineEdges';
import { reshapeFloor } from '../footprint/reshapeFloor';
import { validateOutline } from '../footprint/validateOutline';
import { validateOutdoor } from '../outdoors/validation';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { getFloorBoundary, getFootprint, getWallSegment } from '../selectors';
import type { FloorWalls } from '../walls/floorWalls';
import { isWithinCoordinateLimit } from '../walls/limits';

export interface ReshapeOptions {
  /** Whether the edges of upper floors that lie on a moved edge move with it. The default is true. */
  readonly shouldUpperFloorsFollow?: boolean;
}

/** Returns `upperOutline` with each edge that lies on a wall of `lower` moved to where that wall is in `lowerOutline`. */
function getFollowingOutline(upperOutline: Polygon, lower: FloorWalls, lowerOutline: Polygon): Polygon {
  if (isPolygonInside(lower.footprint, upperOutline)) return lowerOutline;

  const { findSuccessor } = matchExteriorWalls(lower, lowerOutline);
  const targetByEdgeIndex = new Map<number, Segment>();
  getEdges(upperOutline).forEach((edge, index) => {
    const corners = [edge.start, edge.end];
    const wall = lower.exteriorWalls.find((candidate) =>
      corners.every((corner) => getDistanceToSegment(corner, getWallSegment(candidate)) <= JUNCTION_TOLERANCE_M),
    );
    if (!wall) return;
    const offsetM = Math.min(...corners.map((corner) => getOffsetAlongSegment(corner, getWallSegment(wall))));
    const successor = findSuccessor(wall, { offsetM, widthM: getSegmentLength(edge) });
    if (successor !== wall) targetByEdgeIndex.set(index, getWallSegment(successor));
  });
  return moveOutlineEdges(upperOutline, targetByEdgeIndex);
}

/** Checks what depends on the outline of `floor`: the floor above, and the stairs and outdoor areas that touch it. */
function validateDependents(design: Design, floor: number, previousOutline: Polygon): CommandFailure | null {
  const outline = getFootprint(design, floor);
  if (floor < design.floors && !isPolygonInside(getFootprint(design, floor + 1), outline))
    return rejectEdit('floorOverhangs');

  const stairs = design.stairs.filter((stair) => stair.floor === floor || stair.floor === floor - 1);
  if (stairs.some((stair) => isPointInPolygon(stair, previousOutline) && !isPointInPolygon(stair, outline)))
    return rejectEdit('stairStranded');

  const outdoors = design.outdoors.filter((outdoor) => outdoor.floor === floor || outdoor.floor === floor + 1);
  return outdoors.map((outdoor) => validateOutdoor(design, outdoor)).find(Boolean) ?? null;
}

function validatePosition(design: Design, floor: number, outline: Polygon): CommandFailure | null {
  const boundary = getFloorBoundary(design, floor);
  if (outline.every(isWithinCoordinateLimit) && isPolygonInside(outline, boundary)) return null;
  return rejectEdit(floor === 1 ? 'footprintOutsidePlot' : 'floorOverhangs');
}

/**
 * Replaces the outline of `floor`. Partitions, rooms, openings, facade finishes and outdoor areas follow, and so do
 * the upper floors where that keeps the design valid. The stored outline keeps the winding of the current one.
 */
export function reshapeFootprint(
  design: Design,
  floor: number,
  vertices: Polygon,
  { shouldUpperFloorsFollow = true }: ReshapeOptions = {},
): CommandResult {
  const previous = getFloorLayout(design, floor);
  const outline = vertices.map(roundPoint);
  if (getSignedArea(outline) * getSignedArea(previous.footprint) < 0) outline.reverse();
  const failure = validateOutline(outline) ?? validatePosition(design, floor, outline);
  if (failure) return failure;
  const isUnchanged =
    outline.length === previous.footprint.length &&
    outline.every((vertex, index) => isSamePoint(vertex, getCyclicItem(previous.footprint, index)));
  if (isUnchanged) return acceptEdit(design);

  const floorResult = reshapeFloor(design, floor, outline);
  const validateResult = (result: CommandResult) =>
    result.ok ? (validateDependents(result.design, floor, previous.footprint) ?? result) : result;
  if (!floorResult.ok || floor === design.floors || !shouldUpperFloorsFollow) return validateResult(floorResult);

  const upperOutline = getFollowingOutline(getFootprint(design, floor + 1), previous, outline);
  const followedResult = validateResult(reshapeFootprint(floorResult.design, floor + 1, upperOutline));
  return followedResult.ok || !validateResult(floorResult).ok ? followedResult : floorResult;
}
