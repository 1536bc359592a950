import type { RoomType } from '@/types/entities';

export const GRID_STEP_M = 0.1;
export const EXTERIOR_WALL_THICKNESS_M = 0.2;
export const INTERIOR_WALL_THICKNESS_M = 0.1;
export const MIN_WALL_LENGTH_M = 0.5;
export const MIN_ROOM_AREA_M2 = 2;
export const OPENING_MARGIN_M = 0.1;
export const MAX_BALCONY_DEPTH_M = 2;

export const DEFAULT_WALL_HEIGHT_M = 3;
export const MIN_WALL_HEIGHT_M = 2.4;
export const MAX_WALL_HEIGHT_M = 5;
export const SLAB_THICKNESS_M = 0.2;
export const PARAPET_HEIGHT_M = 0.9;
export const RAILING_HEIGHT_M = 1.1;

export const MAX_FLOOR_COUNT = 3;
export const MAX_NAME_LENGTH = 60;
export const MAX_DESIGN_COUNT = 50;

/** The server refuses a design past any of these, so commands refuse it first. */
export const DESIGN_LIMITS = {
  coordinateM: 10_000,
  polygonVertexCount: 1000,
  footprintVertexCount: 40,
  wallCount: 1500,
  roomCount: 600,
  openingCount: 1500,
  outdoorCount: 100,
  stairCount: 30,
  furnitureCount: 2000,
  budget: 1_000_000_000,
} as const;

export const ROOM_TYPES: readonly RoomType[] = [
  'majlis',
  'bedroom',
  'living',
  'kitchen',
  'bath',
  'corridor',
  'storage',
  'other',
];
