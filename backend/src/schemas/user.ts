import { z } from 'zod';

export const localeSchema = z.enum(['ar', 'en']).meta({ id: 'Locale' });

export const userSchema = z
  .object({ id: z.string(), displayName: z.string().max(60), locale: localeSchema, createdAt: z.iso.datetime() })
  .meta({ id: 'User' });
