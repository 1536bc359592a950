import type { RouteConfig } from '@asteasolutions/zod-to-openapi';

import {
  AUTHENTICATED_ERRORS,
  describeConditionalGet,
  describeError,
  describeJson,
  describeJsonBody,
  PUBLIC_ERRORS,
} from './responses';
import { codeSentSchema, sessionSchema, signInRequestSchema } from '../schemas/auth';
import { accountUpdateSchema, userSchema } from '../schemas/user';

export const accountOperations: RouteConfig[] = [
  {
    method: 'post',
    path: '/auth/sign-in',
    operationId: 'signIn',
    summary: 'Request a sign-in code, or exchange one for a token',
    description:
      '{ email, locale } mails a code in that language (Arabic by default) and replaces any earlier code. ' +
      '{ email, code } returns a new token. The first sign-in creates the account, with the locale of the request ' +
      'for the code. A code works once, for 10 minutes and 5 attempts.',
    security: [],
    request: { body: describeJsonBody(signInRequestSchema) },
    responses: {
      200: describeJson('The code was accepted.', sessionSchema),
      202: describeJson('The mail server accepted the message with the code.', codeSentSchema),
      400: describeError('invalidRequest: field is "email" for a malformed address.'),
      401: describeError('invalidCode: wrong digits, with attempts left. codeExpired: a new code is needed.'),
      502: describeError('mailFailed: no code was sent.'),
      ...PUBLIC_ERRORS,
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: "Revoke this token. The account's other tokens stay valid",
    responses: { 204: { description: 'The token is revoked.' }, ...AUTHENTICATED_ERRORS },
  },
  {
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Read the account',
    ...describeConditionalGet('The signed-in user.', userSchema),
  },
  {
    method: 'patch',
    path: '/account',
    operationId: 'updateAccount',
    summary: 'Change the display name, the locale or both',
    request: { body: describeJsonBody(accountUpdateSchema) },
    responses: { 200: describeJson('The updated user.', userSchema), ...AUTHENTICATED_ERRORS },
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with its designs, thumbnails, codes and tokens',
    responses: { 204: { description: 'The account is deleted.' }, ...AUTHENTICATED_ERRORS },
  },
];
