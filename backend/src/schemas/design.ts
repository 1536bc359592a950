import { z } from 'zod';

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

const idSchema = z.uuid();
// abort stops validation at the first out-of-range coordinate, of which a body can hold half a million.
const coordinateSchema = z
  .number()
  .min(-DESIGN_LIMITS.coordinateM, { abort: true })
  .max(DESIGN_LIMITS.coordinateM, { abort: true });
const lengthSchema = z.number().min(0).max(DESIGN_LIMITS.coordinateM);
const areaSchema = z.number().min(0).max(5000);
const floorSchema = z.int().min(1).max(3);

const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema }).meta({ id: 'Point' });
const polygonSchema = z.array(pointSchema).min(3).max(DESIGN_LIMITS.polygonVertexCount);

export const roomTypeSchema = z
  .enum(['bedroom', 'majlis', 'living', 'kitchen', 'bath', 'corridor', 'storage', 'other'])
  .meta({ id: 'RoomType' });

const plotSchema = z
  .object({
    vertices: z.array(pointSchema).min(3).max(20),
    areaM2: z.number().min(100).max(5000),
    streetEdgeIndexes: z.array(z.int().min(0).max(19)).max(20).optional(),
    northAngleDeg: z.number().min(0).max(360).optional().describe('Clockwise from the top of the plan.'),
  })
  .meta({ id: 'Plot' });

const footprintSchema = z
  .object({ floor: floorSchema, vertices: z.array(pointSchema).min(3).max(DESIGN_LIMITS.footprintVertexCount) })
  .meta({ id: 'Footprint' });

const wallSchema = z
  .object({
    id: idSchema,
    floor: floorSchema,
    kind: z.enum(['exterior', 'interior']),
    x1: coordinateSchema,
    y1: coordinateSchema,
    x2: coordinateSchema,
    y2: coordinateSchema,
    thicknessM: z.number().positive().max(1),
    finishExteriorId: idSchema.nullable(),
  })
  .meta({ id: 'Wall' });

const roomSchema = z
  .object({
    id: idSchema,
    floor: floorSchema,
    type: roomTypeSchema,
    name: z.string().max(60).describe('Empty when the customer has not named the room.'),
    polygon: polygonSchema,
    areaM2: areaSchema,
    floorFinishId: idSchema.nullable(),
    wallFinishId: idSchema.nullable(),
    ceilingFinishId: idSchema.nullable(),
  })
  .meta({ id: 'Room' });

const openingSchema = z
  .object({
    id: idSchema,
    wallId: idSchema,
    kind: z.enum(['door', 'window', 'mainEntrance']),
    offsetM: lengthSchema,
    widthM: lengthSchema,
    heightM: lengthSchema,
    catalogItemId: idSchema,
    hingeSide: z.enum(['start', 'end']).optional().describe('"start" is the edge nearer to (x1, y1).'),
    swingSide: z.enum(['left', 'right']).optional().describe('As seen on the plan, facing from (x1, y1) to (x2, y2).'),
    sillHeightM: lengthSchema.optional(),
  })
  .meta({ id: 'Opening' });

const outdoorSchema = z
  .object({
    id: idSchema,
    floor: floorSchema,
    kind: z.enum(['terrace', 'balcony']),
    polygon: polygonSchema,
    areaM2: areaSchema,
    finishId: idSchema.nullable(),
  })
  .meta({ id: 'Outdoor' });

const placementFields = {
  id: idSchema,
  catalogItemId: idSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  rotation: z
    .union([z.literal(0), z.literal(90), z.literal(180), z.literal(270)])
    .describe('Clockwise degrees. At 0 the back of the item faces the top of the plan.'),
  isMirrored: z.boolean().optional().describe('Flips the item across its own depth axis, before rotation.'),
};

const stairSchema = z.object({ ...placementFields, floor: floorSchema }).meta({ id: 'Stair' });

const furniturePlacementSchema = z
  .object({
    ...placementFields,
    roomId: idSchema.nullable(),
    floor: floorSchema.optional().describe('Defaults to the floor of roomId, or to 1 when roomId is null.'),
    colorCode: z.string().max(32),
  })
  .meta({ id: 'FurniturePlacement' });

export const designSchema = z
  .object({
    id: idSchema,
    name: z.string().min(1).max(60),
    sourceModelId: idSchema.nullable(),
    floors: floorSchema,
    wallHeightM: z.number().min(2.4).max(5),
    status: z.enum(['draft', 'complete']),
    version: z.int32().min(0),
    updatedAt: z.iso.datetime().optional(),
    budget: z.number().positive().max(DESIGN_LIMITS.budget).nullable().optional(),
    plot: plotSchema,
    footprints: z.array(footprintSchema).min(1).max(3),
    walls: z.array(wallSchema).max(DESIGN_LIMITS.wallCount),
    rooms: z.array(roomSchema).max(DESIGN_LIMITS.roomCount),
    openings: z.array(openingSchema).max(DESIGN_LIMITS.openingCount),
    outdoors: z.array(outdoorSchema).max(DESIGN_LIMITS.outdoorCount),
    stairs: z.array(stairSchema).max(DESIGN_LIMITS.stairCount),
    furniture: z.array(furniturePlacementSchema).max(DESIGN_LIMITS.furnitureCount),
  })
  .meta({ id: 'Design' });

export type Design = z.infer<typeof designSchema>;
