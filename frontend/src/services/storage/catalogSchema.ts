import * as v from 'valibot';

import type { Catalog, ModelDesign } from '@/types/entities';

import { designSchema, roomTypeSchema } from './designSchema';

const id = v.string();
const nameFields = { nameAr: v.string(), nameEn: v.string() };
const optionalNumber = v.nullable(v.number());

const catalogItemSchema = v.looseObject({
  id,
  category: v.picklist(['finish', 'furniture', 'opening', 'material']),
  subtype: v.string(),
  ...nameFields,
  unit: v.picklist(['m2', 'm3', 'piece', 'litre', 'kg']),
  unitPrice: v.number(),
  currency: v.string(),
  colors: v.array(v.string()),
  widthM: optionalNumber,
  depthM: optionalNumber,
  heightM: optionalNumber,
  imageKey: v.nullable(v.string()),
  coveragePerUnit: optionalNumber,
  active: v.boolean(),
  appearance: v.optional(v.looseObject({ key: v.string(), colors: v.array(v.string()) })),
  roomTypes: v.optional(v.array(roomTypeSchema)),
});

const finishPackageSchema = v.looseObject({
  tier: v.picklist(['economy', 'standard', 'premium']),
  ...nameFields,
  facadeFinishId: id,
  outdoorFinishId: id,
  rooms: v.array(v.looseObject({ roomType: roomTypeSchema, floorFinishId: id, wallFinishId: id, ceilingFinishId: id })),
});

const planningRulesSchema = v.looseObject({
  maxCoverageRatio: v.number(),
  streetSetbackM: v.number(),
  neighborSetbackM: v.number(),
  maxThirdFloorRatio: v.number(),
  minWindowRatio: v.number(),
  roomMinimums: v.array(v.looseObject({ roomType: roomTypeSchema, areaM2: v.number(), widthM: v.number() })),
});

export const catalogSchema: v.GenericSchema<unknown, Catalog> = v.looseObject({
  priceList: v.looseObject({ id, effectiveDate: v.string(), currency: v.string() }),
  items: v.array(catalogItemSchema),
  allowances: v.optional(v.array(v.looseObject({ id, ...nameFields, ratePerM2: v.number() }))),
  finishPackages: v.optional(v.array(finishPackageSchema)),
  planningRules: v.optional(planningRulesSchema),
});

export const modelsSchema: v.GenericSchema<unknown, readonly ModelDesign[]> = v.array(
  v.looseObject({
    id,
    ...nameFields,
    bedrooms: v.pipe(v.number(), v.integer()),
    floors: v.pipe(v.number(), v.integer()),
    builtAreaM2: v.number(),
    imageKey: v.nullable(v.string()),
    roomNames: v.array(v.looseObject({ roomId: id, ...nameFields })),
    payload: designSchema,
  }),
);
