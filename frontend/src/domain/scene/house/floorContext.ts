import type { Catalog, Design } from '@/types/entities';

import { SLAB_THICKNESS_M } from '../../design/constants';
import { type FloorLayout, getFloorLayout } from '../../design/floorLayout';
import { MeshBuilder } from '../mesh/MeshBuilder';

/** What every part of one floor is built from and into. */
export interface FloorContext {
  readonly builder: MeshBuilder;
  readonly design: Design;
  readonly catalog: Catalog | null;
  readonly layout: FloorLayout;
  readonly floorM: number;
  readonly ceilingM: number;
  readonly isCutaway: boolean;
}

/** Above the floor. It passes through doors and windows, as the section of a plan does. */
export const CUTAWAY_HEIGHT_M = 1.55;

/** The height of the top of the slab of `floor`. The ground slab lies on the plot, as in the elevations. */
export function getFloorHeight({ wallHeightM }: Design, floor: number): number {
  return SLAB_THICKNESS_M + (floor - 1) * (wallHeightM + SLAB_THICKNESS_M);
}

export function createFloorContext(
  design: Design,
  catalog: Catalog | null,
  floor: number,
  isCutaway: boolean,
): FloorContext {
  const floorM = getFloorHeight(design, floor);
  const builder = new MeshBuilder(isCutaway ? floorM + CUTAWAY_HEIGHT_M : Infinity);
  const layout = getFloorLayout(design, floor);
  return { builder, design, catalog, layout, floorM, ceilingM: floorM + design.wallHeightM, isCutaway };
}
