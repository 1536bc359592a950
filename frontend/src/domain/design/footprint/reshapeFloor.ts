import type { Design, Outdoor, Polygon } from '@/types/entities';

import { fitPartitions } from './fitPartitions';
import { type ExteriorWallMatch, matchExteriorWalls } from './matchExteriorWalls';
import { reuseArray } from '../../collections';
import { clampToRange } from '../../geometry/axisRange';
import { splitSegmentByPolygon } from '../../geometry/containment';
import { getEdge, getPolygonArea } from '../../geometry/polygon';
import { acceptEdit, type CommandResult } from '../commandResult';
import { getFloorLayout } from '../floorLayout';
import { createOutdoorPolygon, getOutdoorAttachment } from '../outdoors/attachment';
import { getWallLength, getWallSegment } from '../selectors';
import { commitWalls } from '../walls/commitWalls';
import { type FloorWalls, getLayoutWall } from '../walls/floorWalls';
import { convertOffset, transferOpening } from '../walls/wallEdits';

/** An outdoor area follows its wall. On a wall that has become shorter it slides, and then narrows, to fit. */
function transferOutdoor(outdoor: Outdoor, previous: FloorWalls, walls: FloorWalls, match: ExteriorWallMatch): Outdoor {
  const attachment = getOutdoorAttachment(previous, outdoor);
  const base = getEdge(createOutdoorPolygon(previous, attachment), 0);
  if (splitSegmentByPolygon(base, walls.footprint).every((part) => part.location === 'boundary')) return outdoor;

  const wall = match.findSuccessor(attachment.wall, attachment);
  const lengthM = getWallLength(wall);
  const widthM = Math.min(attachment.widthM, lengthM);
  const convertedOffsetM = convertOffset(attachment.offsetM, getWallSegment(attachment.wall), getWallSegment(wall));
  const offsetM = clampToRange(convertedOffsetM, { min: 0, max: lengthM - widthM });
  const polygon = createOutdoorPolygon(walls, { wall, offsetM, widthM, depthM: attachment.depthM });
  return { ...outdoor, polygon, areaM2: getPolygonArea(polygon) };
}

/**
 * Gives one floor the valid outline `footprint`, which has the winding of its current one.
 * The rules that involve the plot, other floors or outdoor areas are left to the caller.
 */
export function reshapeFloor(design: Design, floor: number, footprint: Polygon): CommandResult {
  const previous = getFloorLayout(design, floor);
  const match = matchExteriorWalls(previous, footprint);
  const openings = previous.openings.map((opening) => {
    const wall = getLayoutWall(previous, opening.wallId);
    return wall.kind === 'exterior' ? transferOpening(opening, wall, match.findSuccessor(wall, opening)) : opening;
  });
  const walls = fitPartitions(previous, { ...previous, footprint, exteriorWalls: match.exteriorWalls, openings });
  if ('error' in walls) return walls;

  const result = commitWalls(design, walls);
  if (!result.ok) return result;
  const outdoors = design.outdoors.map((outdoor) =>
    outdoor.floor === floor ? transferOutdoor(outdoor, previous, walls, match) : outdoor,
  );
  return acceptEdit({ ...result.design, outdoors: reuseArray(outdoors, design.outdoors) });
}
