import type { StoreApi } from 'zustand';

import type { Profile } from '@/src/api/types';

import { loadPersistedStore, type KeyValueStorage } from './persistedStore';

/** With `expired` and `deleted`, the server rejects the tokens and the local library stays usable. */
export type AuthStatus = 'signedOut' | 'signedIn' | 'expired' | 'deleted';

interface AuthState {
  /** The account as of sign-in. The profile store has its current fields. */
  user: Profile | null;
  status: AuthStatus;
}

export type AuthStore = StoreApi<AuthState>;

export const SIGNED_OUT_STATE: AuthState = { user: null, status: 'signedOut' };

export function loadAuthStore(storage: KeyValueStorage): Promise<AuthStore> {
  return loadPersistedStore(storage, 'auth', SIGNED_OUT_STATE);
}
