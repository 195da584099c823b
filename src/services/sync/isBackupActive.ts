import type { PreferencesStore } from '@/src/store/preferencesStore';
import type { ProfileStore } from '@/src/store/profileStore';

interface BackupSettingStores {
  profileStore: ProfileStore;
  preferencesStore: PreferencesStore;
}

/** Backup is an account setting, but each device asks once before it sends its own clips. */
export function isBackupActive({ profileStore, preferencesStore }: BackupSettingStores): boolean {
  return (
    profileStore.getState().profile.backupEnabled &&
    preferencesStore.getState().uploadConsent === 'granted'
  );
}
