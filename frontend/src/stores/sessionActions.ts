import * as v from 'valibot';

import { createApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import { EXPORT_DIRECTORY, getAppServices } from '@/services/platform/appServices';
import { reportError } from '@/services/platform/reportError';
import { createSession, type Session } from '@/services/session';
import { createDeviceValue, deleteUserData } from '@/services/storage/deviceStorage';
import type { Locale } from '@/types/entities';

import { restoreAccount, storeAccount, syncAccount, updateAccount } from './accountActions';
import { getSession, isCurrentSession, type SignedInUser, type SignOutReason, useAuthStore } from './authStore';
import { refreshCatalog } from './catalogStore';
import { flushAutosave, loadDesignList, publishRepositoryState, useDesignsStore } from './designsStore';
import { closeDesign } from './editorStore';
import { setPreferences, usePreferencesStore } from './preferencesStore';
import { showStorageError } from './storageErrors';

const signedInUserId = createDeviceValue('signedInUserId', v.string());

function createClient(token?: string, onTokenRefused?: () => void) {
  return createApiClient({ apiUrl: getAppServices().apiUrl, token, onTokenRefused });
}

/** Saves the waiting edits, then syncs the designs. Does nothing while signed out, and never rejects. */
export async function syncDesigns(): Promise<void> {
  await flushAutosave();
  await useAuthStore.getState().session?.syncEngine.syncNow();
}

/** `syncDesigns`, together with the catalogue and the account. */
export async function syncAllData(): Promise<void> {
  if (!useAuthStore.getState().session) return;
  if (useDesignsStore.getState().syncOutcome !== 'succeeded') useDesignsStore.setState({ syncOutcome: null });
  await Promise.all([syncDesigns(), refreshCatalog(), syncAccount()]);
}

async function beginSession(user: SignedInUser, token: string): Promise<void> {
  const session: Session = createSession({
    userId: user.id,
    token,
    onTokenRefused: () => void endSession(session, 'tokenRefused'),
    onPassFinished: (syncOutcome) => isCurrentSession(session) && useDesignsStore.setState({ syncOutcome }),
  });
  session.syncEngine.repository.subscribe((state, previous) => {
    if (isCurrentSession(session)) publishRepositoryState(state);
    const removedIds = [...previous.records.keys()].filter((designId) => !state.records.has(designId));
    for (const designId of removedIds) session.thumbnailFiles.deleteFile(designId).catch(reportError);
  });

  useAuthStore.setState({ status: 'signedIn', user, session, signOutReason: null });
  await loadDesignList();
  void syncAllData();
}

/** Returns to Sign-in. The user's designs stay on the phone, unsent edits included. */
async function endSession(session: Session, signOutReason: SignOutReason): Promise<void> {
  await flushAutosave();
  if (!isCurrentSession(session)) return;
  useAuthStore.setState({ status: 'signedOut', user: null, session: null, signOutReason });
  useDesignsStore.setState(useDesignsStore.getInitialState());
  closeDesign();

  const { tokenStore, fileStore } = getAppServices();
  await session.close();
  await Promise.all([
    tokenStore.deleteToken(),
    signedInUserId.remove(),
    fileStore.deleteDirectory(EXPORT_DIRECTORY),
  ]).catch(showStorageError);
}

/** Continues the saved session without a request, so that the app opens offline. */
export async function restoreSession(): Promise<void> {
  const { tokenStore } = getAppServices();
  try {
    const [token, userId] = await Promise.all([tokenStore.readToken(), signedInUserId.read()]);
    const user = userId ? await restoreAccount(userId) : null;
    if (token && user) return await beginSession(user, token);
    // On iOS a token outlives a reinstall, which removes the stored user.
    if (token) await tokenStore.deleteToken();
  } catch (error) {
    reportError(error);
  }
  useAuthStore.setState({ status: 'signedOut' });
}

/** Mails a sign-in code in the current language. Rejects with `ApiError`. */
export function requestSignInCode(email: string): Promise<void> {
  return createClient().requestCode(email, usePreferencesStore.getState().locale);
}

/** `chosenLocale` is the language picked on Sign-in. When it is null, the account's language applies. */
export async function signIn(email: string, code: string, chosenLocale: Locale | null): Promise<void> {
  const { token, user: serverUser } = await createClient().verifyCode(email, code);
  // The user id is removed first and written last, so that no crash can pair one user's id with another's token.
  await signedInUserId.remove();
  await getAppServices().tokenStore.writeToken(token);
  const user = await storeAccount(serverUser, email);
  await signedInUserId.write(user.id);

  setPreferences({ locale: chosenLocale ?? user.locale });
  await beginSession(user, token);
  if (chosenLocale && chosenLocale !== user.locale) updateAccount({ locale: chosenLocale });
}

export async function signOut(): Promise<void> {
  const session = getSession();
  await endSession(session, null);
  try {
    await createClient(session.token).signOut();
  } catch (error) {
    // Offline the token cannot be revoked, but its only copy is gone.
    if (!(error instanceof ApiError)) throw error;
  }
}

/** Rejects with `ApiError`, and changes nothing, unless the server confirms the deletion. */
export async function deleteAccount(): Promise<void> {
  const session = getSession();
  // A client of its own: a sync that meets the revoked token ends the session, which would cancel this request.
  await createClient(session.token, () => void endSession(session, 'tokenRefused')).deleteAccount();
  await endSession(session, 'accountDeleted');
  await session.close();
  useAuthStore.setState({ signOutReason: 'accountDeleted' });
  await Promise.all([deleteUserData(session.userId), session.thumbnailFiles.deleteAllFiles()]).catch(showStorageError);
}
