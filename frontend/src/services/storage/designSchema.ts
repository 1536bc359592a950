import * as z from 'zod/mini';

import { ROOM_TYPES } from '@/domain/design/constants';
import type { Design } from '@/types/entities';

// These schemas check shape, not the server's ranges: a design that the server refuses must still open.
// Objects are loose, so that fields from a newer server survive a round trip through this version of the app.

const id = z.string();
const optionalId = z.nullable(z.string());
const floor = z.int();

export const roomTypeSchema = z.enum(ROOM_TYPES);
export const polygonSchema = z.array(z.object({ x: z.number(), y: z.number() }));

export const plotSchema = z.looseObject({
  vertices: polygonSchema,
  areaM2: z.number(),
  streetEdgeIndexes: z.optional(z.array(z.int())),
  northAngleDeg: z.optional(z.number()),
});

const wallSchema = z.looseObject({
  id,
  floor,
  kind: z.enum(['exterior', 'interior']),
  x1: z.number(),
  y1: z.number(),
  x2: z.number(),
  y2: z.number(),
  thicknessM: z.number(),
  finishExteriorId: optionalId,
});

const roomSchema = z.looseObject({
  id,
  floor,
  type: roomTypeSchema,
  name: z.string(),
  polygon: polygonSchema,
  areaM2: z.number(),
  floorFinishId: optionalId,
  wallFinishId: optionalId,
  ceilingFinishId: optionalId,
});

const openingSchema = z.looseObject({
  id,
  wallId: id,
  kind: z.enum(['door', 'window', 'mainEntrance']),
  offsetM: z.number(),
  widthM: z.number(),
  heightM: z.number(),
  catalogItemId: id,
  hingeSide: z.optional(z.enum(['start', 'end'])),
  swingSide: z.optional(z.enum(['left', 'right'])),
  sillHeightM: z.optional(z.number()),
});

const outdoorSchema = z.looseObject({
  id,
  floor,
  kind: z.enum(['terrace', 'balcony']),
  polygon: polygonSchema,
  areaM2: z.number(),
  finishId: optionalId,
});

const placementFields = {
  id,
  catalogItemId: id,
  x: z.number(),
  y: z.number(),
  rotation: z.literal([0, 90, 180, 270]),
  isMirrored: z.optional(z.boolean()),
};

export const designSchema: z.ZodMiniType<Design> = z.looseObject({
  id,
  name: z.string(),
  sourceModelId: optionalId,
  floors: floor,
  wallHeightM: z.number(),
  status: z.enum(['draft', 'complete']),
  version: z.int(),
  updatedAt: z.optional(z.string()),
  budget: z.nullish(z.number()),
  plot: plotSchema,
  footprints: z.array(z.looseObject({ floor, vertices: polygonSchema })),
  walls: z.array(wallSchema),
  rooms: z.array(roomSchema),
  openings: z.array(openingSchema),
  outdoors: z.array(outdoorSchema),
  stairs: z.array(z.looseObject({ ...placementFields, floor })),
  furniture: z.array(
    z.looseObject({ ...placementFields, roomId: optionalId, floor: z.optional(floor), colorCode: z.string() }),
  ),
});
