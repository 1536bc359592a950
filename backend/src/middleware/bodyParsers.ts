import { json, raw, type RequestHandler } from 'express';

import { ApiError } from '../apiError';

function requireContentType(contentType: string): RequestHandler {
  return (request, _response, next) => {
    if (!request.is(contentType)) {
      throw new ApiError('unsupportedMediaType', `Expected a body of type ${contentType}`, { field: 'Content-Type' });
    }
    next();
  };
}

export function parseJsonBody(maxBytes: number): RequestHandler[] {
  return [requireContentType('application/json'), json({ limit: maxBytes })];
}

export function parsePngBody(maxBytes: number): RequestHandler[] {
  return [requireContentType('image/png'), raw({ type: 'image/png', limit: maxBytes })];
}
