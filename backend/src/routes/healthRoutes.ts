import { Router } from 'express';

import type { AppContext } from '../context';
import { getEpoch } from '../db/syncState';

export function createHealthRoutes({ database }: AppContext): Router {
  return Router().get('/health', (_request, response) => {
    // The query throws if the database is closed or unreadable.
    getEpoch(database);
    response.json({ status: 'ok' });
  });
}
