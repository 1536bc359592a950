import * as z from 'zod/mini';

import { PLOT_METHODS, type PlotDraft } from '@/domain/design/plot/plotDraft';

import { plotSchema, polygonSchema } from './designSchema';

interface StoredPlotDraft {
  /** The JSON of the draft that the customer started from. */
  readonly origin: string;
  readonly draft: PlotDraft;
}

const deedSchema = z.object({
  sideCount: z.int(),
  lengthsM: z.array(z.nullable(z.number())),
  lastTypedIndex: z.nullable(z.int()),
  areaM2: z.nullable(z.number()),
});

const poseSchema = z.object({
  x: z.number(),
  y: z.number(),
  rotation: z.literal([0, 90, 180, 270]),
  isMirrored: z.optional(z.boolean()),
});

export const storedPlotDraftSchema: z.ZodMiniType<StoredPlotDraft> = z.object({
  origin: z.string(),
  draft: z.object({
    step: z.enum(['plot', 'building']),
    method: z.enum(PLOT_METHODS),
    plot: plotSchema,
    deed: deedSchema,
    sketch: z.nullable(polygonSchema),
    footprint: polygonSchema,
    isBuildingPlaced: z.boolean(),
    house: z.nullable(z.object({ pose: poseSchema, outdoors: z.array(polygonSchema) })),
  }),
});
