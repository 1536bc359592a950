import { z } from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export const localeSchema = z.enum(['ar', 'en']).meta({ id: 'Locale' });

export const userSchema = z
  .object({
    id: z.string(),
    displayName: z.string().max(MAX_DISPLAY_NAME_LENGTH),
    locale: localeSchema,
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

export const accountUpdateSchema = z
  .object({ displayName: z.string().trim().max(MAX_DISPLAY_NAME_LENGTH).optional(), locale: localeSchema.optional() })
  .meta({ id: 'AccountUpdate' });

export type Locale = z.infer<typeof localeSchema>;
export type User = z.infer<typeof userSchema>;
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
