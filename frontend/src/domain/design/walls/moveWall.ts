import type { Design } from '@/types/entities';

import { commitWalls } from './commitWalls';
import { getWallLine } from './floorWalls';
import { translateWalls } from './translateWalls';
import { getById } from '../../collections';
import { getRightNormal, scaleVector } from '../../geometry/point';
import { offsetSegment } from '../../geometry/segment';
import { acceptEdit, type CommandResult } from '../commandResult';
import { getFloorLayout } from '../floorLayout';
import { moveOutlineEdges } from '../footprint/moveOutlineEdges';
import { getWallSegment } from '../selectors';
import { reshapeFootprint } from '../structure/reshapeFootprint';

/** Moves a wall by `offsetM` to its right, facing from (x1, y1) to (x2, y2). An exterior wall reshapes the footprint. */
export function moveWall(design: Design, wallId: string, offsetM: number): CommandResult {
  if (offsetM === 0) return acceptEdit(design);
  const wall = getById(design.walls, wallId);
  const layout = getFloorLayout(design, wall.floor);
  const { index, direction } = getWallLine(layout, wallId);
  if (wall.kind === 'exterior') {
    const targets = new Map([[index, offsetSegment(getWallSegment(wall), offsetM)]]);
    return reshapeFootprint(design, wall.floor, moveOutlineEdges(layout.footprint, targets));
  }
  const walls = translateWalls(layout, [wallId], scaleVector(getRightNormal(direction), offsetM));
  return 'error' in walls ? walls : commitWalls(design, walls);
}
