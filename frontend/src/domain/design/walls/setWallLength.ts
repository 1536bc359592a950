import type { Design, Wall } from '@/types/entities';

import { applyTypedSize } from './applyTypedSize';
import { getLineWall, getWallLine, type WallEnd } from './floorWalls';
import { isEndFree } from './joinWalls';
import { createEndMoves, getCornerEdges } from './junctions';
import { areParallel } from './limits';
import { moveWall } from './moveWall';
import { commitEndMoves } from './moveWallEndpoint';
import { moveWallEnds } from './wallEdits';
import { getById } from '../../collections';
import { getPointAtOffset } from '../../geometry/segment';
import { type CommandResult, rejectEdit } from '../commandResult';
import { type FloorLayout, getFloorLayout } from '../floorLayout';
import { getLineDistance, JUNCTION_TOLERANCE_M } from '../regions/wallLines';
import { getWallLength } from '../selectors';

/** A free end moves most easily, then a corner. An end on the side of a wall has to leave or cross that wall. */
function chooseMovingEnd(layout: FloorLayout, wallId: string): WallEnd {
  const getRank = (end: WallEnd) => {
    if (isEndFree(layout, getWallLine(layout, wallId), end)) return 0;
    return getCornerEdges(layout, wallId, end).length > 1 ? 1 : 2;
  };
  return getRank('start') < getRank('end') ? 'start' : 'end';
}

function stretchWall(design: Design, wall: Wall, end: WallEnd, lengthM: number): CommandResult {
  const layout = getFloorLayout(design, wall.floor);
  const line = getWallLine(layout, wall.id);
  const point = getPointAtOffset(line, end === 'end' ? lengthM : line.lengthM - lengthM);
  const cornerEdges = getCornerEdges(layout, wall.id, end);

  // The other wall of a corner moves as a whole, so that the corner keeps its angle.
  const cornerLine = cornerEdges.find((edge) => !areParallel(edge.direction, line.direction))?.line;
  if (cornerLine) return moveWall(design, getLineWall(layout, cornerLine).id, getLineDistance(cornerLine, point));
  const moves = cornerEdges.flatMap((edge) => createEndMoves(layout, edge, point));
  return commitEndMoves(design, moveWallEnds(layout, moves), moves);
}

/** Sets the stored length of an interior wall, exact to 0.01 m. */
export function setWallLength(design: Design, wallId: string, lengthM: number): CommandResult {
  const wall = getById(design.walls, wallId);
  if (wall.kind === 'exterior') return rejectEdit('wallIsExterior');
  const layout = getFloorLayout(design, wall.floor);
  const end = chooseMovingEnd(layout, wallId);
  return applyTypedSize(design, getWallLength(wall), lengthM, (sizeM) => {
    const result = stretchWall(design, wall, end, sizeM);
    if (!result.ok) return result;
    const stretchedWall = result.design.walls.find(({ id }) => id === wallId);
    const isExact = stretchedWall && Math.abs(getWallLength(stretchedWall) - sizeM) <= JUNCTION_TOLERANCE_M;
    return isExact ? result : rejectEdit('wallBlocked');
  });
}
