import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteAccountDatabase } from '@/src/db/accountDatabase';
import { getAccountDirectory } from '@/src/device/storagePaths';
import type { AppServices } from '@/src/services/appServices';

import { createAccountStorage, type AccountStorage } from './accountStorage';

const PENDING_ERASURE_KEY = 'pendingErasureUserId';

interface ErasureDependencies extends Pick<AppServices, 'auth' | 'authStore' | 'device'> {
  userId: string;
  storage: AccountStorage;
}

/** Signs out and deletes the user's library, files, preferences and feed cache from this device. */
export async function eraseAccountData({
  userId,
  auth,
  authStore,
  device,
  storage,
}: ErasureDependencies): Promise<void> {
  await AsyncStorage.setItem(PENDING_ERASURE_KEY, userId);
  if (authStore.getState().user?.id === userId) await auth.signOut();
  await storage.eraseItems();
  await deleteAccountDatabase(userId);
  await device.fileStorage.deleteDirectory(getAccountDirectory(userId));
  await device.fileStorage.clearMediaCaches();
  await AsyncStorage.removeItem(PENDING_ERASURE_KEY);
}

/** Completes an erasure that a kill or an error interrupted. Its user cannot sign in to repeat it. */
export async function resumeAccountErasure(app: AppServices): Promise<void> {
  const userId = await AsyncStorage.getItem(PENDING_ERASURE_KEY);
  if (userId) await eraseAccountData({ ...app, userId, storage: createAccountStorage(userId) });
}
