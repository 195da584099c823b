import * as Location from 'expo-location';

import type { LocationFix, LocationProvider } from '@/src/device/location';
import { toPermissionStatus } from '@/src/device/phone/phonePermission';

/** The default accuracy is 100 m, which is the entire pairing radius. */
const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 0 };

function toLocationFix({ coords }: Location.LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  const accuracyM = accuracy !== null && accuracy > 0 ? accuracy : null;
  return { lat: latitude, lng: longitude, accuracyM };
}

export const phoneLocation: LocationProvider = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  watchPosition(onFix, onError) {
    const pendingSubscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      (location) => onFix(toLocationFix(location)),
      (reason) => onError(new Error(reason)),
    ).catch(onError);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
