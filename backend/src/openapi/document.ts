import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { accountOperations } from './accountOperations';
import { catalogOperations } from './catalogOperations';
import { designOperations } from './designOperations';
import { describeError, describeJson } from './responses';

const healthOperation: RouteConfig = {
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the server can read its database',
  security: [],
  responses: {
    200: describeJson('The server is ready.', z.object({ status: z.literal('ok') })),
    default: describeError('The database cannot be read.'),
  },
};

export const operations = [healthOperation, ...accountOperations, ...catalogOperations, ...designOperations];

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  operations.forEach((operation) => registry.registerPath(operation));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Midmak API', version: '1.0.0' },
    security: [{ bearerToken: [] }],
  });
}
