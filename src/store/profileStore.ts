import type { StoreApi } from 'zustand';

import type { Profile, ProfileChanges } from '@/src/api/types';

import { loadPersistedStore, type KeyValueStorage } from './persistedStore';

export interface ProfileState {
  /** The server's profile with `pendingChanges` applied. */
  profile: Profile;
  pendingChanges: ProfileChanges;
}

export type ProfileStore = StoreApi<ProfileState>;

export function loadProfileStore(
  storage: KeyValueStorage,
  profile: Profile,
): Promise<ProfileStore> {
  return loadPersistedStore<ProfileState>(storage, 'profile', { profile, pendingChanges: {} });
}
