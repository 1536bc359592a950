import type { ResponseConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { errorSchema } from '../schemas/error';

export function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

export function describeJsonBody(schema: z.ZodType) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeError(description: string): ResponseConfig {
  return describeJson(description, errorSchema);
}

export const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

export const PUBLIC_ERRORS = {
  429: {
    ...describeError('rateLimited.'),
    headers: z.object({ 'Retry-After': z.string().describe('Seconds to wait.') }),
  },
  default: describeError('400 invalidRequest, 500 internalError or 503 databaseBusy. A 5xx is safe to retry.'),
};

export const AUTHENTICATED_ERRORS = {
  401: describeError('invalidToken: the token is missing, unknown or revoked.'),
  ...PUBLIC_ERRORS,
};

/** Describes a GET that answers 304 while the client's ETag is current. */
export function describeConditionalGet(description: string, schema: z.ZodType) {
  return {
    request: { headers: z.object({ 'If-None-Match': z.string().optional().describe('The ETag of the cached copy.') }) },
    responses: {
      200: { ...describeJson(description, schema), headers: z.object({ ETag: z.string() }) },
      304: { description: 'The cached copy is current. No body.' },
      ...AUTHENTICATED_ERRORS,
    },
  };
}
