import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { shallow } from 'zustand/shallow';

import type { CrashReporter } from '@/src/device/crashReporter';
import type { KeyValueStorage } from '@/src/store/persistedStore';

interface PersistenceDependencies {
  storage: KeyValueStorage;
  crashReporter: Pick<CrashReporter, 'reportError'>;
}

/** The provider saves on every cache event, and scrolling the library causes hundreds of them. */
function skipUnchangedSaves(persister: Persister): Persister {
  let savedData: unknown[] | null = null;
  return {
    ...persister,
    async persistClient(client) {
      const data = client.clientState.queries.map((query) => query.state.data);
      if (shallow(data, savedData)) return;
      savedData = data;
      await persister.persistClient(client);
    },
  };
}

/** Keeps the queries with `meta.isPersisted` across launches. */
export function createPersistOptions({
  storage,
  crashReporter,
}: PersistenceDependencies): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queryCache',
    // A blocked friend's clips must leave the saved feed before the app can be killed.
    throttleTime: 0,
    retry: ({ error }) => void crashReporter.reportError(error),
  });
  return {
    persister: skipUnchangedSaves(persister),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // A query whose refetch failed still has the data that Home shows offline.
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && !!state.data,
      // A restored mutation has no function, and would block the later ones in its scope.
      shouldDehydrateMutation: () => false,
    },
  };
}
