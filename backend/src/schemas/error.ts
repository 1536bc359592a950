import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalidRequest',
    'invalidImage',
    'invalidCode',
    'codeExpired',
    'invalidToken',
    'notFound',
    'versionConflict',
    'designDeleted',
    'payloadTooLarge',
    'unsupportedMediaType',
    'designLimitReached',
    'idempotencyKeyReused',
    'rateLimited',
    'internalError',
    'mailFailed',
    'databaseBusy',
  ])
  .meta({ id: 'ApiErrorCode' });

export const errorSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().describe('Technical English, for developers. The app translates code.'),
    field: z.string().nullable().describe('Path of the value at fault, such as "walls.3.x1", or null.'),
  })
  .meta({ id: 'ApiError' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
