import { randomBytes, randomUUID } from 'node:crypto';

import { ApiError } from '../apiError';
import { type AppContext, getTimestamp, type Storage } from '../context';
import { computeSha256 } from './hash';
import { getOwnerThumbnailDirectory, removePath } from './mediaFiles';
import { insertSession } from '../db/sessions';
import { deleteSignInCodesOfUser } from '../db/signInCodes';
import { runInTransaction } from '../db/statements';
import { deleteUser, findUser, findUserByEmail, insertUser, updateUser } from '../db/users';
import type { Session } from '../schemas/auth';
import { type AccountUpdate, type Locale, MAX_DISPLAY_NAME_LENGTH, type User } from '../schemas/user';

const TOKEN_BYTE_COUNT = 32;

export function findOrCreateAccount({ database, clock }: AppContext, email: string, locale: Locale): User {
  const existingUser = findUserByEmail(database, email);
  if (existingUser) return existingUser;

  const displayName = email.slice(0, Math.min(email.indexOf('@'), MAX_DISPLAY_NAME_LENGTH));
  const user = { id: randomUUID(), displayName, locale, createdAt: getTimestamp(clock) };
  insertUser(database, user, email);
  return user;
}

/** Issues a token for `email`, whose ownership the caller has verified. `locale` applies to a new account only. */
export function createSession(context: AppContext, email: string, locale: Locale): Session {
  const user = findOrCreateAccount(context, email, locale);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const createdAt = getTimestamp(context.clock);
  insertSession(context.database, { tokenHash: computeSha256(token), userId: user.id, createdAt });
  return { token, user };
}

/** An account can be deleted after a request is authenticated, while its body is still arriving. */
export function getAccount({ database }: Storage, userId: string): User {
  const user = findUser(database, userId);
  if (!user) throw new ApiError('invalidToken', 'The account of this token was deleted');
  return user;
}

export function updateAccount(storage: Storage, userId: string, update: AccountUpdate): User {
  const user = { ...getAccount(storage, userId), ...update };
  updateUser(storage.database, user);
  return user;
}

export function deleteAccount({ database, mediaDirectory }: Storage, userId: string): void {
  runInTransaction(database, () => {
    deleteSignInCodesOfUser(database, userId);
    deleteUser(database, userId);
    // Before the commit: if this fails, the account remains and the request can be repeated.
    removePath(getOwnerThumbnailDirectory(mediaDirectory, userId));
  });
}
