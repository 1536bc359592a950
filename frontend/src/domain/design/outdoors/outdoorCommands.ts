import type { Design, Outdoor } from '@/types/entities';

import { createOutdoorPolygon, getOutdoorAttachment, type OutdoorAttachment } from './attachment';
import { validateOutdoor } from './validation';
import { createRange, getById, removeById, replaceById } from '../../collections';
import { type AxisRange, clampToRange } from '../../geometry/axisRange';
import { roundToMillimeter, TOLERANCE_M } from '../../geometry/point';
import { getPolygonArea } from '../../geometry/polygon';
import { acceptEdit, type CommandResult, rejectEdit } from '../commandResult';
import { DESIGN_LIMITS, GRID_STEP_M } from '../constants';
import { createId } from '../createId';
import { getFloorLayout } from '../floorLayout';
import { snapToGrid } from '../grid';
import { getLeadingEnd } from '../openings/wallEndSides';
import { getWallLength } from '../selectors';

export type OutdoorDimensions = Omit<OutdoorAttachment, 'wall'>;

export const MIN_OUTDOOR_SIZE_M = 0.5;

const DEFAULT_SIZES = { terrace: { widthM: 4, depthM: 2.5 }, balcony: { widthM: 3, depthM: 1.5 } };

function attachOutdoor(
  design: Design,
  outdoor: Omit<Outdoor, 'polygon' | 'areaM2'>,
  attachment: OutdoorAttachment,
): Outdoor {
  const polygon = createOutdoorPolygon(getFloorLayout(design, outdoor.floor), attachment);
  return { ...outdoor, polygon, areaM2: getPolygonArea(polygon) };
}

/** The offsets of the wall around the centre of `attachment` that no outdoor area other than `outdoorId` takes. */
export function getFreeWallRange(
  design: Design,
  outdoorId: string,
  { wall, offsetM, widthM }: OutdoorAttachment,
): AxisRange {
  const layout = getFloorLayout(design, wall.floor);
  const centerM = offsetM + widthM / 2;
  const neighbors = design.outdoors
    .filter(({ id, floor }) => id !== outdoorId && floor === wall.floor)
    .map((outdoor) => getOutdoorAttachment(layout, outdoor))
    .filter((neighbor) => neighbor.wall.id === wall.id);
  const earlierEndsM = neighbors
    .filter((other) => other.offsetM < centerM)
    .map((other) => other.offsetM + other.widthM);
  const laterStartsM = neighbors.filter((other) => other.offsetM >= centerM).map((other) => other.offsetM);
  return { min: Math.max(0, ...earlierEndsM), max: Math.min(getWallLength(wall), ...laterStartsM) };
}

function shiftIntoRange(attachment: OutdoorAttachment, { min, max }: AxisRange): OutdoorAttachment {
  return { ...attachment, offsetM: clampToRange(attachment.offsetM, { min, max: max - attachment.widthM }) };
}

/** Attaches a terrace or balcony around `centerOffsetM`, at its default size or as much of it as fits. */
export function addOutdoor(
  design: Design,
  kind: Outdoor['kind'],
  wallId: string,
  centerOffsetM: number,
): CommandResult {
  const wall = getById(design.walls, wallId);
  if (wall.kind !== 'exterior') return rejectEdit('outdoorNeedsExteriorWall');
  const maxCount = DESIGN_LIMITS.outdoorCount;
  if (design.outdoors.length >= maxCount) return rejectEdit('objectLimitReached', { maxCount });

  const fields = { id: createId(), floor: wall.floor, kind, finishId: null };
  const size = DEFAULT_SIZES[kind];
  const offsetM = snapToGrid(centerOffsetM - size.widthM / 2);
  const range = getFreeWallRange(design, fields.id, { wall, offsetM, ...size });
  const widthM = clampToRange(range.max - range.min, { min: MIN_OUTDOOR_SIZE_M, max: size.widthM });
  const attachment = shiftIntoRange({ wall, offsetM, widthM, depthM: MIN_OUTDOOR_SIZE_M }, range);

  const outdoor =
    createRange(Math.round((size.depthM - MIN_OUTDOOR_SIZE_M) / GRID_STEP_M))
      .map((index) => attachOutdoor(design, fields, { ...attachment, depthM: size.depthM - index * GRID_STEP_M }))
      .find((candidate) => !validateOutdoor(design, candidate)) ?? attachOutdoor(design, fields, attachment);
  return (
    validateOutdoor(design, outdoor) ?? acceptEdit({ ...design, outdoors: [...design.outdoors, outdoor] }, outdoor.id)
  );
}

/** A new width without a new offset keeps the left or top edge, and moves it only as far as the width needs. */
export function resizeOutdoor(design: Design, outdoorId: string, changes: Partial<OutdoorDimensions>): CommandResult {
  const outdoor = getById(design.outdoors, outdoorId);
  const current = getOutdoorAttachment(getFloorLayout(design, outdoor.floor), outdoor);
  let attachment = { ...current, ...changes };
  if (Math.min(attachment.widthM, attachment.depthM) < MIN_OUTDOOR_SIZE_M - TOLERANCE_M) {
    return rejectEdit('outdoorTooSmall', { sizeM: MIN_OUTDOOR_SIZE_M });
  }
  if (attachment.widthM !== current.widthM && changes.offsetM === undefined) {
    const range = getFreeWallRange(design, outdoorId, current);
    const sizeM = Math.floor((range.max - range.min + TOLERANCE_M) * 100) / 100;
    if (attachment.widthM > sizeM) return rejectEdit('sizeTooLarge', { sizeM });
    const shiftM = getLeadingEnd(current.wall) === 'start' ? 0 : current.widthM - attachment.widthM;
    attachment = shiftIntoRange({ ...attachment, offsetM: current.offsetM + shiftM }, range);
  }

  const isUnchanged = (['offsetM', 'widthM', 'depthM'] as const).every(
    (key) => roundToMillimeter(attachment[key]) === current[key],
  );
  if (isUnchanged) return acceptEdit(design);
  const resized = attachOutdoor(design, outdoor, attachment);
  return validateOutdoor(design, resized) ?? acceptEdit({ ...design, outdoors: replaceById(design.outdoors, resized) });
}

export function deleteOutdoor(design: Design, outdoorId: string): CommandResult {
  return acceptEdit({ ...design, outdoors: removeById(design.outdoors, outdoorId) });
}
