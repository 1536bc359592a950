import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { ApiError } from '../apiError';

// The shape of the client errors from Express's router, body parsers and file sender.
const httpErrorSchema = z.object({ status: z.int().min(400).max(499), limit: z.number().optional() });
const sqliteBusyErrorSchema = z.object({ code: z.string().startsWith('SQLITE_BUSY') });

/** The original message is dropped, since it can quote the request body or a file path. */
function convertHttpError({ status, limit }: z.infer<typeof httpErrorSchema>): ApiError {
  if (status === 404) return new ApiError('notFound', 'The file was not found');
  if (status === 413) return new ApiError('payloadTooLarge', `The body exceeds ${limit} bytes`);
  if (status === 415) return new ApiError('unsupportedMediaType', 'The charset or Content-Encoding is not supported');
  return new ApiError('invalidRequest', 'The URL, a header or the body is malformed');
}

function convertError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;

  const httpError = httpErrorSchema.safeParse(error);
  if (httpError.success) return convertHttpError(httpError.data);

  logger.error({ err: error }, 'Request failed');
  return sqliteBusyErrorSchema.safeParse(error).success
    ? new ApiError('databaseBusy', 'Another connection holds the write lock', { headers: { 'Retry-After': '5' } })
    : new ApiError('internalError', 'The server failed to handle the request');
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('notFound', `${request.method} ${request.path} was not found`);
};

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, options } = convertError(error, logger);
    response
      .status(status)
      .type('json')
      .set({ 'Cache-Control': 'no-store', ...options.headers })
      .json({ code, message, field: options.field ?? null, ...options.details });
  };
}
