import { Router } from 'express';

import type { AppContext } from '../context';
import { createDesignController } from '../controllers/designController';
import { MAX_DESIGN_BYTES, MAX_THUMBNAIL_BYTES } from '../limits';
import { requireSession } from '../middleware/authentication';
import { parseJsonBody, parsePngBody } from '../middleware/bodyParsers';

export function createDesignRoutes(context: AppContext): Router {
  const controller = createDesignController(context);
  return Router()
    .get('/designs', requireSession, controller.listDesigns)
    .get('/designs/:id', requireSession, controller.getDesign)
    .put('/designs/:id', requireSession, parseJsonBody(MAX_DESIGN_BYTES), controller.putDesign)
    .delete('/designs/:id', requireSession, controller.deleteDesign)
    .put('/designs/:id/thumbnail', requireSession, parsePngBody(MAX_THUMBNAIL_BYTES), controller.putThumbnail)
    .get('/media/thumbnails/:id/:fileName', requireSession, controller.getThumbnail);
}
