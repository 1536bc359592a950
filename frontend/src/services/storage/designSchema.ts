import * as v from 'valibot';

import { ROOM_TYPES } from '@/domain/design/constants';
import type { Design } from '@/types/entities';

// These schemas check shape, not the server's ranges: a design that the server refuses must still open.
// Objects are loose, so that fields from a newer server survive a round trip through this version of the app.

const id = v.string();
const optionalId = v.nullable(v.string());
const floor = v.pipe(v.number(), v.integer());

export const roomTypeSchema = v.picklist(ROOM_TYPES);
export const polygonSchema = v.array(v.object({ x: v.number(), y: v.number() }));

export const plotSchema = v.looseObject({
  vertices: polygonSchema,
  areaM2: v.number(),
  streetEdgeIndexes: v.optional(v.array(v.pipe(v.number(), v.integer()))),
  northAngleDeg: v.optional(v.number()),
});

const wallSchema = v.looseObject({
  id,
  floor,
  kind: v.picklist(['exterior', 'interior']),
  x1: v.number(),
  y1: v.number(),
  x2: v.number(),
  y2: v.number(),
  thicknessM: v.number(),
  finishExteriorId: optionalId,
});

const roomSchema = v.looseObject({
  id,
  floor,
  type: roomTypeSchema,
  name: v.string(),
  polygon: polygonSchema,
  areaM2: v.number(),
  floorFinishId: optionalId,
  wallFinishId: optionalId,
  ceilingFinishId: optionalId,
});

const openingSchema = v.looseObject({
  id,
  wallId: id,
  kind: v.picklist(['door', 'window', 'mainEntrance']),
  offsetM: v.number(),
  widthM: v.number(),
  heightM: v.number(),
  catalogItemId: id,
  hingeSide: v.optional(v.picklist(['start', 'end'])),
  swingSide: v.optional(v.picklist(['left', 'right'])),
  sillHeightM: v.optional(v.number()),
});

const outdoorSchema = v.looseObject({
  id,
  floor,
  kind: v.picklist(['terrace', 'balcony']),
  polygon: polygonSchema,
  areaM2: v.number(),
  finishId: optionalId,
});

const placementFields = {
  id,
  catalogItemId: id,
  x: v.number(),
  y: v.number(),
  rotation: v.picklist([0, 90, 180, 270]),
  isMirrored: v.optional(v.boolean()),
};

export const designSchema: v.GenericSchema<unknown, Design> = v.looseObject({
  id,
  name: v.string(),
  sourceModelId: optionalId,
  floors: floor,
  wallHeightM: v.number(),
  status: v.picklist(['draft', 'complete']),
  version: v.pipe(v.number(), v.integer()),
  updatedAt: v.optional(v.string()),
  budget: v.nullish(v.number()),
  plot: plotSchema,
  footprints: v.array(v.looseObject({ floor, vertices: polygonSchema })),
  walls: v.array(wallSchema),
  rooms: v.array(roomSchema),
  openings: v.array(openingSchema),
  outdoors: v.array(outdoorSchema),
  stairs: v.array(v.looseObject({ ...placementFields, floor })),
  furniture: v.array(
    v.looseObject({ ...placementFields, roomId: optionalId, floor: v.optional(floor), colorCode: v.string() }),
  ),
});
