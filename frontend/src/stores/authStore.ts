import type * as v from 'valibot';
import { create } from 'zustand';

import type { Session } from '@/services/session';
import { createUserValue } from '@/services/storage/deviceStorage';
import type { StoredValue } from '@/services/storage/storedValue';
import type { User } from '@/types/entities';

/** The server's user, with the address that was typed at sign-in. */
export type SignedInUser = User & { readonly email: string };

interface AuthState {
  readonly status: 'restoring' | 'signedOut' | 'signedIn';
  readonly user: SignedInUser | null;
  readonly session: Session | null;
  /** Why the last session ended, when it was not an ordinary sign-out. Sign-in explains it. */
  readonly signOutReason: 'tokenRefused' | 'accountDeleted' | null;
}

export const useAuthStore = create<AuthState>(() => ({
  status: 'restoring',
  user: null,
  session: null,
  signOutReason: null,
}));

export type SignOutReason = AuthState['signOutReason'];

export function getSession(): Session {
  const { session } = useAuthStore.getState();
  if (!session) throw new Error('No user is signed in');
  return session;
}

export function isCurrentSession(session: Session): boolean {
  return useAuthStore.getState().session === session;
}

/** A validated value of the signed-in user on this phone, such as a draft. `schema` comes from "zod/mini". */
export function getUserValue<T>(name: string, schema: v.GenericSchema<unknown, T>): StoredValue<T> {
  return createUserValue(getSession().userId, name, schema);
}
