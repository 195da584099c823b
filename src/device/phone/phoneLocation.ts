import * as Location from 'expo-location';

import type { LocationFix, LocationProvider } from '@/src/device/location';
import { toPermissionStatus } from '@/src/device/phone/phonePermission';

const WATCH_OPTIONS: Location.LocationOptions = {
  // The default accuracy is 100 m, which is the entire pairing radius.
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog backgrounds the app, so declining it would restart the watch and reopen it.
  mayShowUserSettingsDialog: false,
};

function toLocationFix({ coords }: Location.LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  const accuracyM = accuracy !== null && accuracy > 0 ? accuracy : null;
  return { lat: latitude, lng: longitude, accuracyM };
}

async function startWatch(
  onFix: (fix: LocationFix) => void,
  onError: (error: Error) => void,
): Promise<Location.LocationSubscription> {
  // Android would start the watch and never report a fix.
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new Error('Location services are disabled');
  }
  return Location.watchPositionAsync(
    WATCH_OPTIONS,
    (location) => onFix(toLocationFix(location)),
    (reason) => onError(new Error(reason)),
  );
}

export const phoneLocation: LocationProvider = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  watchPosition(onFix, onError) {
    const pendingSubscription = startWatch(onFix, onError).catch(onError);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
