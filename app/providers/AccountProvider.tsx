import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { createQueryClient, refetchLibraryOnWrite } from '@/src/hooks/queryClient';
import { ServicesContext } from '@/src/hooks/useServices';
import { startNetworkServices, type AccountServices } from '@/src/services/account/accountServices';
import { startReminderService } from '@/src/services/reminderService';
import type { KeyValueStorage } from '@/src/store/persistedStore';

interface AccountProviderProps {
  services: AccountServices;
  children: ReactNode;
}

function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queryCache', throttleTime: 0 }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // A query whose refetch failed still has the data that Home shows offline.
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && !!state.data,
    },
  };
}

/** Provides one user's services, query cache and theme, and runs the services while mounted. */
export function AccountProvider({ services, children }: AccountProviderProps): ReactElement {
  const { crashReporter, database, preferencesStore, userId } = services;
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const [persistOptions] = useState(() => createPersistOptions(services.storage));
  const { themeName, isCrashReportingEnabled } = useStore(preferencesStore);
  const { isOnline } = useStore(services.connectivityStore);
  const { isForeground } = useStore(services.appStateStore);
  const hasValidTokens = useStore(services.authStore, ({ status }) => status === 'signedIn');

  useEffect(() => refetchLibraryOnWrite(queryClient, database), [queryClient, database]);
  useEffect(() => startReminderService(services), [services]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(
    () => (hasValidTokens ? startNetworkServices(services) : undefined),
    [hasValidTokens, services],
  );
  useEffect(() => {
    crashReporter.setEnabled(isCrashReportingEnabled);
    crashReporter.setUserId(userId);
    return () => crashReporter.setUserId(null);
  }, [crashReporter, isCrashReportingEnabled, userId]);

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ThemeProvider themeName={themeName}>{children}</ThemeProvider>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
