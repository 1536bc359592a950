import { constants } from 'node:zlib';

import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { AppContext } from './context';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './limits';
import { identifySession } from './middleware/authentication';
import { handleErrors, rejectUnknownRoute } from './middleware/errorHandler';
import { limitRequests } from './middleware/rateLimits';
import { logRequests } from './middleware/requestLog';
import { createAccountRoutes } from './routes/accountRoutes';
import { createCatalogRoutes } from './routes/catalogRoutes';
import { createDesignRoutes } from './routes/designRoutes';
import { createHealthRoutes } from './routes/healthRoutes';

export interface AppOptions extends AppContext {
  /** How many reverse proxies append to X-Forwarded-For. With 0 the header is ignored. */
  trustedProxyCount?: number;
  /** The browser origin that may call the API, or "*". A phone needs none. */
  corsOrigin?: string;
  rateLimits?: RateLimits;
}

/** A route whose response may be cached overrides this header. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(options: AppOptions): Express {
  const { trustedProxyCount = 0, corsOrigin, rateLimits = DEFAULT_RATE_LIMITS, ...context } = options;
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);

  app.use(logRequests(context.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  if (corsOrigin) app.use(cors({ origin: corsOrigin, exposedHeaders: ['ETag', 'Retry-After'], maxAge: 600 }));
  // On a design, the fastest gzip level takes half the time of the default for a few percent more bytes.
  app.use(compression({ level: constants.Z_BEST_SPEED }));
  app.use(disableCaching);

  app.use(createHealthRoutes(context));
  app.use(identifySession(context.database));
  app.use(limitRequests(rateLimits));
  app.use(createDesignRoutes(context));
  app.use(createAccountRoutes(context, rateLimits));
  app.use(createCatalogRoutes(context));

  app.use(rejectUnknownRoute);
  app.use(handleErrors(context.logger));
  return app;
}
