import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the method, path, status and duration. Headers, queries, bodies and IP addresses are never logged. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.path }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
    },
  });
}
