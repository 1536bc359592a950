import { z } from 'zod';

import { localizedNameFields } from './catalog';
import { designSchema } from './design';
import { consistentDesignSchema } from './designIntegrity';

const modelDesignSchema = z
  .object({
    id: z.uuid(),
    ...localizedNameFields,
    bedrooms: z.int().min(0),
    floors: z.int().min(1).max(3),
    builtAreaM2: z.number().positive(),
    imageKey: z.string().nullable(),
    roomNames: z
      .array(z.object({ roomId: z.uuid(), ...localizedNameFields }))
      .describe('Translations for the rooms of payload that have a name of their own.'),
    payload: designSchema,
  })
  .meta({ id: 'ModelDesign' });

export const consistentModelSchema = modelDesignSchema.extend({ payload: consistentDesignSchema });

export const modelListSchema = z.array(modelDesignSchema);

export type ModelDesign = z.infer<typeof modelDesignSchema>;
