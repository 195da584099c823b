import { Mutex } from 'async-mutex';
import { isEqual, omitBy } from 'es-toolkit';

import { unwrapResponse, type ApiClient } from '@/src/api/client';
import type { Profile, ProfileChanges } from '@/src/api/types';
import type { CrashReporter } from '@/src/device/crashReporter';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import type { ProfileStore } from '@/src/store/profileStore';

export interface ProfileService {
  /** Applies `changes` at once. They stay pending until the server has accepted them. */
  updateProfile(changes: ProfileChanges): void;
  /** Sends the pending changes and stores the server's current profile. */
  syncProfile(): Promise<void>;
}

interface ProfileServiceDependencies {
  api: ApiClient;
  profileStore: ProfileStore;
  crashReporter: CrashReporter;
}

/** Drops a field that the server rejects, so that it cannot block the other fields. */
async function exchangeProfile(api: ApiClient, changes: ProfileChanges): Promise<Profile> {
  if (Object.keys(changes).length === 0) return unwrapResponse(await api.GET('/account'));
  const result = await api.PATCH('/account', { body: changes });
  const fieldErrors = result.error?.fieldErrors ?? {};
  if (!Object.keys(changes).some((field) => field in fieldErrors)) return unwrapResponse(result);
  const validChanges = omitBy(changes, (_value, field) => field in fieldErrors);
  return exchangeProfile(api, validChanges);
}

export function createProfileService({
  api,
  profileStore,
  crashReporter,
}: ProfileServiceDependencies): ProfileService {
  const mutex = new Mutex();

  function syncProfile(): Promise<void> {
    return mutex.runExclusive(async () => {
      const sentChanges = profileStore.getState().pendingChanges;
      const serverProfile = await exchangeProfile(api, sentChanges);
      const pendingChanges = omitBy(
        profileStore.getState().pendingChanges,
        (value, field) => value === sentChanges[field],
      );
      const state = { profile: { ...serverProfile, ...pendingChanges }, pendingChanges };
      // Every store update renders the screens and cuts the upload queue's backoff short.
      if (!isEqual(state, profileStore.getState())) profileStore.setState(state);
    });
  }

  return {
    syncProfile,
    updateProfile(changes) {
      profileStore.setState(({ profile, pendingChanges }) => ({
        profile: { ...profile, ...changes },
        pendingChanges: { ...pendingChanges, ...changes },
      }));
      syncProfile().catch((error: unknown) => reportUnexpectedError(crashReporter, error));
    },
  };
}
