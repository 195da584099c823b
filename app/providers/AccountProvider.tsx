import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { createQueryClient, refetchLibraryOnWrite } from '@/src/hooks/queryClient';
import { createPersistOptions } from '@/src/hooks/queryPersistence';
import { ServicesContext } from '@/src/hooks/useServices';
import {
  startLocalServices,
  startNetworkServices,
  type AccountServices,
} from '@/src/services/account/accountServices';

interface AccountProviderProps {
  services: AccountServices;
  children: ReactNode;
}

/** Provides one user's services, query cache and theme, and runs the services while mounted. */
export function AccountProvider({ services, children }: AccountProviderProps): ReactElement {
  const { crashReporter, database, preferencesStore } = services;
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const [persistOptions] = useState(() => createPersistOptions(services));
  const { themeName } = useStore(preferencesStore);
  const { isOnline } = useStore(services.connectivityStore);
  const { isForeground } = useStore(services.appStateStore);
  const hasValidTokens = useStore(services.authStore, ({ status }) => status === 'signedIn');

  useEffect(() => refetchLibraryOnWrite(queryClient, database), [queryClient, database]);
  useEffect(() => startLocalServices(services), [services]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(
    () => (hasValidTokens ? startNetworkServices(services) : undefined),
    [hasValidTokens, services],
  );

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ThemeProvider themeName={themeName}>{children}</ThemeProvider>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
