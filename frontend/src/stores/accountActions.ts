import * as v from 'valibot';

import type { AccountUpdate } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import type { Session } from '@/services/session';
import { createUserValue } from '@/services/storage/deviceStorage';
import { createTaskQueue } from '@/services/storage/taskQueue';
import type { User } from '@/types/entities';

import { getSession, isCurrentSession, type SignedInUser, useAuthStore } from './authStore';
import { setPreferences } from './preferencesStore';
import { showStorageError } from './storageErrors';

const editableFields = { displayName: v.string(), locale: v.picklist(['ar', 'en']) };

const accountSchema = v.object({
  /** As the server last described it. */
  user: v.object({ id: v.string(), createdAt: v.string(), ...editableFields }),
  email: v.string(),
  etag: v.nullable(v.string()),
  unsentUpdate: v.nullable(v.partial(v.object(editableFields))),
});

type Account = v.InferOutput<typeof accountSchema>;

const enqueueSync = createTaskQueue();
let account: Account | null = null;

const getStoredAccount = (userId: string) => createUserValue(userId, 'account', accountSchema);
const applyUnsentUpdate = ({ user, email, unsentUpdate }: Account): SignedInUser => ({
  ...user,
  ...unsentUpdate,
  email,
});

function setAccount(nextAccount: Account): Promise<void> {
  account = nextAccount;
  useAuthStore.setState({ user: applyUnsentUpdate(account) });
  return getStoredAccount(account.user.id).write(account);
}

/** Returns the user as stored on this phone, or null if there is none. */
export async function restoreAccount(userId: string): Promise<SignedInUser | null> {
  account = await getStoredAccount(userId).read();
  return account && applyUnsentUpdate(account);
}

/** Stores the `user` of a new sign-in. Returns it with any change that an earlier session could not send. */
export async function storeAccount(user: User, email: string): Promise<SignedInUser> {
  const storedAccount = getStoredAccount(user.id);
  account = { user, email, etag: null, unsentUpdate: (await storedAccount.read())?.unsentUpdate ?? null };
  await storedAccount.write(account);
  return applyUnsentUpdate(account);
}

async function exchangeAccount(session: Session): Promise<void> {
  if (!account) return;
  const sentUpdate = account.unsentUpdate;
  const resource = sentUpdate
    ? { data: await session.api.updateAccount(sentUpdate), etag: null }
    : await session.api.getAccount(account.etag);
  if (!resource || !isCurrentSession(session)) return;

  const unsentUpdate = account.unsentUpdate === sentUpdate ? null : account.unsentUpdate;
  await setAccount({ ...account, user: resource.data, etag: resource.etag, unsentUpdate });
}

/** Sends the unsent change, or else reads the account. After a failed request the change waits for the next call. */
export async function syncAccount(): Promise<void> {
  const session = getSession();
  try {
    await enqueueSync(() => exchangeAccount(session));
  } catch (error) {
    if (!(error instanceof ApiError)) showStorageError(error);
  }
}

/** Takes effect on this phone at once, offline too. */
export function updateAccount(update: AccountUpdate): void {
  if (!account) throw new Error('No account is loaded');
  if (update.locale) setPreferences({ locale: update.locale });
  setAccount({ ...account, unsentUpdate: { ...account.unsentUpdate, ...update } }).catch(showStorageError);
  void syncAccount();
}
