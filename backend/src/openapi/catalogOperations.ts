import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { BINARY_CONTENT, describeConditionalGet, describeError, PUBLIC_ERRORS } from './responses';
import { catalogSchema } from '../schemas/catalog';
import { modelListSchema } from '../schemas/model';

export const catalogOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/catalogue',
    operationId: 'getCatalog',
    summary: 'Read the catalogue and its price list',
    ...describeConditionalGet('All items, including inactive ones.', catalogSchema),
  },
  {
    method: 'get',
    path: '/models',
    operationId: 'listModels',
    summary: 'List the model designs',
    ...describeConditionalGet('All well-formed models, smallest first.', modelListSchema),
  },
  {
    method: 'get',
    path: '/media/{imageKey}',
    operationId: 'getImage',
    summary: 'Read the image of a catalogue item or a model',
    security: [],
    request: { params: z.object({ imageKey: z.string().describe('A relative path, such as "catalog/oak.png".') }) },
    responses: {
      200: { description: 'The image.', content: { 'image/*': BINARY_CONTENT } },
      404: describeError('notFound.'),
      ...PUBLIC_ERRORS,
    },
  },
];
