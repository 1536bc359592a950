import { z } from 'zod';

import { roomTypeSchema } from './design';

export const localizedNameFields = { nameAr: z.string().min(1), nameEn: z.string().min(1) };

const appearanceSchema = z
  .object({
    key: z.string().describe('Pattern or symbol key. The app draws an unknown key as a plain fill or box.'),
    colors: z.array(z.string()).describe('Base colour first, as #RRGGBB.'),
    moduleWidthM: z.number().positive().optional(),
    moduleHeightM: z.number().positive().optional(),
  })
  .meta({ id: 'Appearance' });

const catalogItemSchema = z
  .object({
    id: z.uuid(),
    category: z.enum(['finish', 'furniture', 'opening', 'material']),
    subtype: z.string(),
    ...localizedNameFields,
    unit: z.enum(['m2', 'm3', 'piece', 'litre', 'kg']),
    unitPrice: z.number().min(0),
    currency: z.string(),
    colors: z.array(z.string()),
    widthM: z.number().nullable(),
    depthM: z.number().nullable(),
    heightM: z.number().nullable(),
    imageKey: z.string().nullable(),
    coveragePerUnit: z.number().nullable(),
    active: z.boolean(),
    appearance: appearanceSchema.optional(),
    material: z
      .enum([
        'stone',
        'marble',
        'brick',
        'ceramic',
        'porcelain',
        'wood',
        'vinyl',
        'carpet',
        'paint',
        'plaster',
        'wallpaper',
        'gypsum',
        'concrete',
        'metal',
        'other',
      ])
      .optional()
      .describe('Groups finishes in the picker.'),
    isWaterResistant: z.boolean().optional().describe('True for a finish that suits kitchens and baths.'),
    roomTypes: z.array(roomTypeSchema).optional().describe('The room types that a furniture item is listed under.'),
  })
  .meta({ id: 'CatalogItem' });

const priceListSchema = z
  .object({ id: z.uuid(), effectiveDate: z.iso.date(), currency: z.string() })
  .meta({ id: 'PriceList' });

const allowanceSchema = z
  .object({ id: z.string(), ...localizedNameFields, ratePerM2: z.number().min(0) })
  .meta({ id: 'Allowance' });

const finishPackageSchema = z
  .object({
    tier: z.enum(['economy', 'standard', 'premium']),
    ...localizedNameFields,
    facadeFinishId: z.uuid(),
    outdoorFinishId: z.uuid(),
    rooms: z.array(
      z.object({
        roomType: roomTypeSchema,
        floorFinishId: z.uuid(),
        wallFinishId: z.uuid(),
        ceilingFinishId: z.uuid(),
      }),
    ),
  })
  .meta({ id: 'FinishPackage' });

const planningRulesSchema = z
  .object({
    maxCoverageRatio: z.number(),
    streetSetbackM: z.number(),
    neighborSetbackM: z.number(),
    maxThirdFloorRatio: z.number(),
    minWindowRatio: z.number(),
    roomMinimums: z.array(z.object({ roomType: roomTypeSchema, areaM2: z.number(), widthM: z.number() })),
  })
  .meta({ id: 'PlanningRules' });

export const catalogSchema = z
  .object({
    priceList: priceListSchema,
    items: z.array(catalogItemSchema),
    allowances: z.array(allowanceSchema).optional(),
    finishPackages: z.array(finishPackageSchema).optional(),
    planningRules: planningRulesSchema.optional(),
  })
  .meta({ id: 'Catalog' });

export type Catalog = z.infer<typeof catalogSchema>;
export type CatalogItem = z.infer<typeof catalogItemSchema>;
export type PriceList = z.infer<typeof priceListSchema>;
export type Allowance = z.infer<typeof allowanceSchema>;
export type FinishPackage = z.infer<typeof finishPackageSchema>;
export type PlanningRules = z.infer<typeof planningRulesSchema>;
