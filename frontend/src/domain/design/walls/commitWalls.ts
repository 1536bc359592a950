import type { Design, Point } from '@/types/entities';

import { type FloorWalls, getWallGraph } from './floorWalls';
import { joinFreeEnds } from './joinWalls';
import { MIN_WALL_GAP_M } from './limits';
import { validateGaps, validateWallExtents, validateWalls } from './validateWalls';
import { replaceSubset } from '../../collections';
import { applyFloorLayout } from '../applyFloorLayout';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { DESIGN_LIMITS, MIN_ROOM_AREA_M2 } from '../constants';
import { getFloorLayout, type FloorLayout } from '../floorLayout';
import { validateOpeningPositions } from '../openings/validation';
import { isFloorRegion, type FloorRegion } from '../regions/attachRooms';
import { traceRegions } from '../regions/detectRegions';
import { isPointInRegion } from '../regions/region';
import { reuseRegions } from '../regions/reuseRegions';
import { JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { reconcileRooms } from '../rooms/reconcileRooms';

interface CommitOptions {
  /** Without it, an edit that merges two rooms is refused. */
  readonly canMergeRooms?: boolean;
  /** A new region at this point inherits no room. */
  readonly reservedPoint?: Point;
}

function findChangedWallIds(previous: FloorWalls, walls: FloorWalls): Set<string> {
  const previousWalls = new Set([...previous.exteriorWalls, ...previous.interiorWalls]);
  return new Set(
    [...walls.exteriorWalls, ...walls.interiorWalls].filter((wall) => !previousWalls.has(wall)).map((wall) => wall.id),
  );
}

function buildRegions(previous: FloorLayout, walls: FloorWalls, reservedPoint?: Point): FloorRegion[] {
  const regions = reuseRegions(traceRegions(getWallGraph(walls)), previous.regions);
  const keptRegions = new Set(regions);
  const roomByRegion = reconcileRooms(
    previous.regions.filter((region) => !keptRegions.has(region)),
    regions.filter((region) => !isFloorRegion(region) && !(reservedPoint && isPointInRegion(reservedPoint, region))),
  );
  return regions.map((region) =>
    isFloorRegion(region) ? region : { ...region, room: roomByRegion.get(region) ?? null },
  );
}

/** Writes valid walls into `design`, and brings that floor's rooms and furniture up to date. */
export function storeWalls(design: Design, walls: FloorWalls, options: CommitOptions = {}): CommandResult {
  const previous = getFloorLayout(design, walls.floor);
  const regions = buildRegions(previous, walls, options.reservedPoint);
  const rooms = replaceSubset(
    previous.rooms,
    previous.rooms,
    regions.map(({ room }) => room).filter((room) => room !== null),
  );

  const roomIds = new Set(rooms.map((room) => room.id));
  if (!options.canMergeRooms && previous.rooms.some((room) => !roomIds.has(room.id))) return rejectEdit('roomLost');
  if (rooms.some((room) => room.areaM2 < MIN_ROOM_AREA_M2)) return rejectEdit('roomTooSmall');

  const editedDesign = applyFloorLayout(design, previous, { ...walls, rooms, regions });
  const isWithinLimits =
    editedDesign.walls.length <= DESIGN_LIMITS.wallCount &&
    editedDesign.rooms.length <= DESIGN_LIMITS.roomCount &&
    rooms.every((room) => room.polygon.length <= DESIGN_LIMITS.polygonVertexCount);
  return isWithinLimits ? acceptEdit(editedDesign) : rejectEdit('designTooComplex');
}

/** The last step of every command that adds or moves walls: seals small gaps, validates, and stores the result. */
export function commitWalls(design: Design, draft: FloorWalls, options: CommitOptions = {}): CommandResult {
  const extentFailure = validateWallExtents(draft);
  if (extentFailure) return extentFailure;

  const previous = getFloorLayout(design, draft.floor);
  const draftWallIds = findChangedWallIds(previous, draft);
  const walls = joinFreeEnds(draft, draftWallIds, MIN_WALL_GAP_M - JUNCTION_TOLERANCE_M);
  const failure =
    validateWalls(walls, walls === draft ? draftWallIds : findChangedWallIds(previous, walls)) ??
    validateGaps(walls, previous) ??
    validateOpeningPositions(walls);
  return failure ?? storeWalls(design, walls, options);
}
