import type { PermissionStatus } from '@/src/device/permission';

import type { PhoneStore } from '@/dev/fakes/phoneState';

interface PermissionMethods {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** A request is granted unless the permission was set to `denied` beforehand. */
export function createFakePermission(
  store: PhoneStore,
  key: 'locationPermission' | 'notificationPermission',
): PermissionMethods {
  return {
    getPermission: async () => store.getState()[key],
    async requestPermission() {
      if (store.getState()[key] === 'undetermined') store.setState({ [key]: 'granted' });
      return store.getState()[key];
    },
  };
}
