import type { RequestHandler } from 'express';
import { ipKeyGenerator, type Options, rateLimit } from 'express-rate-limit';

import { ApiError } from '../apiError';
import { HOUR_MS, MINUTE_MS, type RateLimits } from '../limits';

const SHARED_OPTIONS: Partial<Options> = {
  standardHeaders: 'draft-7',
  legacyHeaders: false,
  handler: (_request, _response, next) => next(new ApiError('rateLimited', 'Too many requests; see Retry-After')),
};

/** Counts a signed-in request against its user alone, whatever IP address it shares with others. */
export function limitRequests(limits: RateLimits): RequestHandler {
  return rateLimit({
    ...SHARED_OPTIONS,
    windowMs: MINUTE_MS,
    keyGenerator: (request) => request.session?.userId ?? ipKeyGenerator(request.ip ?? ''),
    limit: (request) => (request.session ? limits.requestsPerMinutePerUser : limits.anonymousRequestsPerMinutePerIp),
  });
}

/** Limits the sign-in requests that send mail. It follows the body parser. */
export function limitCodeRequests(limits: RateLimits): RequestHandler {
  return rateLimit({
    ...SHARED_OPTIONS,
    windowMs: HOUR_MS,
    limit: limits.codeRequestsPerHourPerIp,
    skip: (request) => request.body?.code !== undefined,
  });
}
