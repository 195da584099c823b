import type { LocationProvider } from '@/src/device/location';

import { createFakePermission } from '@/dev/fakes/fakePermission';
import type { PhoneStore } from '@/dev/fakes/phoneState';

export function createFakeLocation(store: PhoneStore): LocationProvider {
  return {
    ...createFakePermission(store, 'locationPermission'),
    watchPosition(onFix, onError) {
      function reportPosition(): void {
        const { locationPermission, position } = store.getState();
        if (locationPermission !== 'granted') {
          onError(new Error(`Cannot watch the position: permission=${locationPermission}`));
        } else if (position) {
          onFix(position);
        }
      }
      reportPosition();
      return store.subscribe((state, previous) => {
        if (state.position !== previous.position) reportPosition();
      });
    },
  };
}
