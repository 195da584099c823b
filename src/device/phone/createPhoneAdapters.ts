import { openSettings } from 'expo-linking';

import type { DeviceAdapters } from '@/src/device/adapters';
import { phoneBackgroundTask } from '@/src/device/phone/phoneBackgroundTask';
import { createPhoneCrashReporter } from '@/src/device/phone/phoneCrashReporter';
import { deleteTemporaryFiles } from '@/src/device/phone/phoneFiles';
import { phoneFileStorage } from '@/src/device/phone/phoneFileStorage';
import { phoneFileTransfer } from '@/src/device/phone/phoneFileTransfer';
import { phoneLocation } from '@/src/device/phone/phoneLocation';
import { phoneMotion } from '@/src/device/phone/phoneMotion';
import { createPhoneNetwork } from '@/src/device/phone/phoneNetwork';
import { createPhoneNotifications } from '@/src/device/phone/phoneNotifications';
import { createPhonePhotoLibrary } from '@/src/device/phone/phonePhotoLibrary';
import { phoneSecureStorage } from '@/src/device/phone/phoneSecureStorage';

interface PhoneSettings {
  serverUrl: string;
  bugsnagApiKey: string | undefined;
}

/** Call it once per process: it also deletes the temporary files of the previous one. */
export function createPhoneAdapters({ serverUrl, bugsnagApiKey }: PhoneSettings): DeviceAdapters {
  // The network comes first, because Bugsnag subscribes to NetInfo when it starts.
  const network = createPhoneNetwork(serverUrl);
  const crashReporter = createPhoneCrashReporter(bugsnagApiKey);
  try {
    deleteTemporaryFiles();
  } catch (error) {
    crashReporter.reportError(error);
  }

  return {
    network,
    crashReporter,
    photoLibrary: createPhonePhotoLibrary(),
    fileStorage: phoneFileStorage,
    fileTransfer: phoneFileTransfer,
    secureStorage: phoneSecureStorage,
    motion: phoneMotion,
    location: phoneLocation,
    notifications: createPhoneNotifications(),
    backgroundTask: phoneBackgroundTask,
    openSystemSettings: () => openSettings(),
  };
}
