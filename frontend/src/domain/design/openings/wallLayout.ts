import type { Design } from '@/types/entities';

import { getById } from '../../collections';
import { type FloorLayout, getFloorLayout } from '../floorLayout';

/** The layout of the floor that the wall is on. */
export function getWallLayout(design: Design, wallId: string): FloorLayout {
  return getFloorLayout(design, getById(design.walls, wallId).floor);
}
