import { Readable } from 'node:stream';

import type { NextFunction, Request, Response } from 'express';

import { ApiError } from '../apiError';
import type { AppContext } from '../context';
import type { DesignKey } from '../db/designs';
import { getSession } from '../middleware/authentication';
import { consistentDesignSchema } from '../schemas/designIntegrity';
import { parseInput } from '../schemas/parseInput';
import { designParamsSchema, designsQuerySchema, putDesignHeadersSchema, thumbnailParamsSchema } from '../schemas/sync';
import { generateDesignChangesJson } from '../services/designChanges';
import { deleteDesign, getActiveDesign, readDesignJson } from '../services/designs';
import { saveDesign } from '../services/saveDesign';
import { getThumbnailPath, saveThumbnail } from '../services/thumbnails';

function getDesignKey(request: Request): DesignKey {
  return { ownerId: getSession(request).userId, id: parseInput(designParamsSchema, request.params).id };
}

export function createDesignController(context: AppContext) {
  const { database } = context;

  return {
    listDesigns(request: Request, response: Response, next: NextFunction) {
      const { since } = parseInput(designsQuerySchema, request.query);
      const chunks = generateDesignChangesJson(database, getSession(request).userId, since);
      Readable.from(chunks).on('error', next).pipe(response.type('json'));
    },

    getDesign(request: Request, response: Response) {
      response.type('json').send(readDesignJson(database, getActiveDesign(database, getDesignKey(request))));
    },

    putDesign(request: Request, response: Response) {
      const { id, ownerId } = getDesignKey(request);
      const headers = parseInput(putDesignHeadersSchema, { 'Idempotency-Key': request.get('Idempotency-Key') });
      const design = parseInput(consistentDesignSchema, request.body);
      if (design.id !== id) {
        throw new ApiError('invalidRequest', `id "${design.id}" differs from "${id}" in the path`, { field: 'id' });
      }
      response.type('json').send(saveDesign(context, ownerId, design, headers['Idempotency-Key']));
    },

    deleteDesign(request: Request, response: Response) {
      deleteDesign(context, getDesignKey(request));
      response.status(204).end();
    },

    putThumbnail(request: Request, response: Response) {
      response.json({ thumbnailKey: saveThumbnail(context, getDesignKey(request), request.body) });
    },

    getThumbnail(request: Request, response: Response) {
      const { fileName } = parseInput(thumbnailParamsSchema, request.params);
      const filePath = getThumbnailPath(context, getDesignKey(request), fileName);
      response.set('Cache-Control', 'private, max-age=31536000, immutable').vary('Authorization');
      // By default, sendFile refuses a path that has a dot directory anywhere, also within MEDIA_DIRECTORY itself.
      response.sendFile(filePath, { dotfiles: 'allow' });
    },
  };
}
