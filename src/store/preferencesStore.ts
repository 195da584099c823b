import type { StoreApi } from 'zustand';

import type { ThemeName } from '@/src/theme';

import { loadPersistedStore, type KeyValueStorage } from './persistedStore';

/** One user's choices on this device. They never reach the server. */
export interface Preferences {
  themeName: ThemeName;
  isMuted: boolean;
  isCrashReportingEnabled: boolean;
  /** Whether this device may upload its own videos while backup is on. */
  uploadConsent: 'undecided' | 'granted' | 'declined';
  hasSeenSharingNotice: boolean;
}

export type PreferencesStore = StoreApi<Preferences>;

const DEFAULT_PREFERENCES: Preferences = {
  themeName: 'dark',
  isMuted: false,
  isCrashReportingEnabled: true,
  uploadConsent: 'undecided',
  hasSeenSharingNotice: false,
};

export function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  return loadPersistedStore(storage, 'preferences', DEFAULT_PREFERENCES);
}
