import type { Database } from 'better-sqlite3';
import type { Request, RequestHandler } from 'express';

import { ApiError } from '../apiError';
import { findSession, type SessionRow } from '../db/sessions';
import { computeSha256 } from '../services/hash';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set by `identifySession` when the bearer token is valid. */
    session?: SessionRow;
  }
}

/** Rejects nothing, so that the rate limiter can count signed-in and anonymous requests separately. */
export function identifySession(database: Database): RequestHandler {
  return (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token) request.session = findSession(database, computeSha256(token));
    next();
  };
}

export function getSession(request: Request): SessionRow {
  if (request.session) return request.session;
  throw new ApiError('invalidToken', 'The bearer token is missing, unknown or revoked', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
}

/** Precedes the body parser, so that the body of an anonymous request is never buffered. */
export const requireSession: RequestHandler = (request, _response, next) => {
  getSession(request);
  next();
};
