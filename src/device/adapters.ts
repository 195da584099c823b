import type { BackgroundTask } from '@/src/device/backgroundTask';
import type { CrashReporter } from '@/src/device/crashReporter';
import type { FileStorage } from '@/src/device/fileStorage';
import type { FileTransfer } from '@/src/device/fileTransfer';
import type { LocationProvider } from '@/src/device/location';
import type { MotionSensor } from '@/src/device/motion';
import type { NetworkMonitor } from '@/src/device/network';
import type { LocalNotifications } from '@/src/device/notifications';
import type { PhotoLibrary } from '@/src/device/photoLibrary';
import type { SecureStorage } from '@/src/device/secureStorage';

/** Every capability that needs a phone. An entry point builds one set and passes it to the app. */
export interface DeviceAdapters {
  photoLibrary: PhotoLibrary;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  motion: MotionSensor;
  location: LocationProvider;
  notifications: LocalNotifications;
  backgroundTask: BackgroundTask;
  crashReporter: CrashReporter;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings(): Promise<void>;
}
