import { Router, static as serveStatic } from 'express';

import type { AppContext } from '../context';
import { createCatalogController } from '../controllers/catalogController';
import { requireSession } from '../middleware/authentication';
import { getImageDirectory } from '../services/mediaFiles';

export function createCatalogRoutes(context: AppContext): Router {
  const controller = createCatalogController(context);
  const serveImages = serveStatic(getImageDirectory(context.mediaDirectory), {
    index: false,
    redirect: false,
    setHeaders: (response) => response.setHeader('Cache-Control', 'public, max-age=86400'),
  });
  return Router()
    .get('/catalogue', requireSession, controller.getCatalog)
    .get('/models', requireSession, controller.listModels)
    .use('/media', serveImages);
}
