import type { z } from 'zod';

import { ApiError } from '../apiError';

/** Returns the parsed `input`, or throws an invalidRequest error that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || undefined;
  throw new ApiError('invalidRequest', `${field ?? 'body'}: ${issue?.message}`, { field });
}
