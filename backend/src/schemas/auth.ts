import { z } from 'zod';

import { localeSchema, userSchema } from './user';

// Text pasted from a right-to-left page carries invisible format characters (Unicode category Cf).
const normalizeEmail = (email: string) =>
  email
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();

export const emailSchema = z.string().overwrite(normalizeEmail).max(254).pipe(z.email());

export const signInRequestSchema = z
  .object({
    email: emailSchema.describe('Trimmed and compared without case.'),
    locale: localeSchema.optional(),
    code: z.string().max(32).optional().describe('The six Latin digits from the mail. Omit it to request a code.'),
  })
  .meta({ id: 'SignInRequest' });

export const codeSentSchema = z.object({ expiresInSeconds: z.int() }).meta({ id: 'CodeSent' });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
