import type { Request, Response } from 'express';

import type { AppContext } from '../context';
import { deleteSession } from '../db/sessions';
import { CODE_LIFETIME_MS } from '../limits';
import { createTaggedJson, sendUnlessCurrent } from './conditionalResponse';
import { getSession } from '../middleware/authentication';
import { signInRequestSchema } from '../schemas/auth';
import { parseInput } from '../schemas/parseInput';
import { accountUpdateSchema } from '../schemas/user';
import { deleteAccount, getAccount, updateAccount } from '../services/accounts';
import { redeemSignInCode, sendSignInCode } from '../services/signIn';

export function createAccountController(context: AppContext) {
  return {
    async signIn(request: Request, response: Response) {
      const { email, locale = 'ar', code } = parseInput(signInRequestSchema, request.body);
      if (code === undefined) {
        await sendSignInCode(context, email, locale);
        response.status(202).json({ expiresInSeconds: CODE_LIFETIME_MS / 1000 });
      } else {
        response.json(redeemSignInCode(context, email, code));
      }
    },

    signOut(request: Request, response: Response) {
      deleteSession(context.database, getSession(request).tokenHash);
      response.status(204).end();
    },

    getAccount(request: Request, response: Response) {
      sendUnlessCurrent(request, response, createTaggedJson(getAccount(context, getSession(request).userId)));
    },

    updateAccount(request: Request, response: Response) {
      response.json(updateAccount(context, getSession(request).userId, parseInput(accountUpdateSchema, request.body)));
    },

    deleteAccount(request: Request, response: Response) {
      deleteAccount(context, getSession(request).userId);
      response.status(204).end();
    },
  };
}
