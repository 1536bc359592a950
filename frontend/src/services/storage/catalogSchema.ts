import * as z from 'zod/mini';

import type { Catalog, ModelDesign } from '@/types/entities';

import { designSchema, roomTypeSchema } from './designSchema';

const id = z.string();
const nameFields = { nameAr: z.string(), nameEn: z.string() };
const optionalNumber = z.nullable(z.number());

const catalogItemSchema = z.looseObject({
  id,
  category: z.enum(['finish', 'furniture', 'opening', 'material']),
  subtype: z.string(),
  ...nameFields,
  unit: z.enum(['m2', 'm3', 'piece', 'litre', 'kg']),
  unitPrice: z.number(),
  currency: z.string(),
  colors: z.array(z.string()),
  widthM: optionalNumber,
  depthM: optionalNumber,
  heightM: optionalNumber,
  imageKey: z.nullable(z.string()),
  coveragePerUnit: optionalNumber,
  active: z.boolean(),
  appearance: z.optional(z.looseObject({ key: z.string(), colors: z.array(z.string()) })),
  roomTypes: z.optional(z.array(roomTypeSchema)),
});

const finishPackageSchema = z.looseObject({
  tier: z.enum(['economy', 'standard', 'premium']),
  ...nameFields,
  facadeFinishId: id,
  outdoorFinishId: id,
  rooms: z.array(z.looseObject({ roomType: roomTypeSchema, floorFinishId: id, wallFinishId: id, ceilingFinishId: id })),
});

const planningRulesSchema = z.looseObject({
  maxCoverageRatio: z.number(),
  streetSetbackM: z.number(),
  neighborSetbackM: z.number(),
  maxThirdFloorRatio: z.number(),
  minWindowRatio: z.number(),
  roomMinimums: z.array(z.looseObject({ roomType: roomTypeSchema, areaM2: z.number(), widthM: z.number() })),
});

export const catalogSchema: z.ZodMiniType<Catalog> = z.looseObject({
  priceList: z.looseObject({ id, effectiveDate: z.string(), currency: z.string() }),
  items: z.array(catalogItemSchema),
  allowances: z.optional(z.array(z.looseObject({ id, ...nameFields, ratePerM2: z.number() }))),
  finishPackages: z.optional(z.array(finishPackageSchema)),
  planningRules: z.optional(planningRulesSchema),
});

export const modelsSchema: z.ZodMiniType<readonly ModelDesign[]> = z.array(
  z.looseObject({
    id,
    ...nameFields,
    bedrooms: z.int(),
    floors: z.int(),
    builtAreaM2: z.number(),
    imageKey: z.nullable(z.string()),
    roomNames: z.array(z.looseObject({ roomId: id, ...nameFields })),
    payload: designSchema,
  }),
);
