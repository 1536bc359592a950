import * as v from 'valibot';

import { PLOT_METHODS, type PlotDraft } from '@/domain/design/plot/plotDraft';

import { plotSchema, polygonSchema } from './designSchema';

interface StoredPlotDraft {
  /** The JSON of the draft that the customer started from. */
  readonly origin: string;
  readonly draft: PlotDraft;
}

const deedSchema = v.object({
  sideCount: v.pipe(v.number(), v.integer()),
  lengthsM: v.array(v.nullable(v.number())),
  lastTypedIndex: v.nullable(v.pipe(v.number(), v.integer())),
  areaM2: v.nullable(v.number()),
});

const poseSchema = v.object({
  x: v.number(),
  y: v.number(),
  rotation: v.picklist([0, 90, 180, 270]),
  isMirrored: v.optional(v.boolean()),
});

export const storedPlotDraftSchema: v.GenericSchema<unknown, StoredPlotDraft> = v.object({
  origin: v.string(),
  draft: v.object({
    step: v.picklist(['plot', 'building']),
    method: v.picklist(PLOT_METHODS),
    plot: plotSchema,
    deed: deedSchema,
    sketch: v.nullable(polygonSchema),
    footprint: polygonSchema,
    isBuildingPlaced: v.boolean(),
    house: v.nullable(v.object({ pose: poseSchema, outdoors: v.array(polygonSchema) })),
  }),
});
