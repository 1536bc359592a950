import { Router } from 'express';

import type { AppContext } from '../context';
import { createAccountController } from '../controllers/accountController';
import { MAX_FORM_BYTES, type RateLimits } from '../limits';
import { requireSession } from '../middleware/authentication';
import { parseJsonBody } from '../middleware/bodyParsers';
import { limitCodeRequests } from '../middleware/rateLimits';

export function createAccountRoutes(context: AppContext, rateLimits: RateLimits): Router {
  const controller = createAccountController(context);
  return Router()
    .post('/auth/sign-in', parseJsonBody(MAX_FORM_BYTES), limitCodeRequests(rateLimits), controller.signIn)
    .post('/auth/sign-out', requireSession, controller.signOut)
    .get('/account', requireSession, controller.getAccount)
    .patch('/account', requireSession, parseJsonBody(MAX_FORM_BYTES), controller.updateAccount)
    .delete('/account', requireSession, controller.deleteAccount);
}
