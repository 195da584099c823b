import { QueryClientProvider } from '@tanstack/react-query';
import { use, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AccountNavigator } from '@/app/navigation/AccountNavigator';
import { AuthNavigator } from '@/app/navigation/AuthNavigator';
import { NavigationRoot } from '@/app/navigation/NavigationRoot';
import { AccountHosts } from '@/app/providers/AccountHosts';
import { AccountProvider } from '@/app/providers/AccountProvider';
import { createQueryClient } from '@/src/hooks/queryClient';
import { ServicesContext } from '@/src/hooks/useServices';
import type { ServiceContainer } from '@/src/services/serviceContainer';

/** Renders the signed-in user's app or the sign-in screens. Suspends while services load. */
export function AuthSwitch({ container }: { container: ServiceContainer }): ReactElement {
  const services = use(container.loadAppServices());
  const user = useStore(services.authStore, (state) => state.user);
  const [signedOutQueryClient] = useState(() => createQueryClient(services.crashReporter));

  if (user) {
    return (
      <AccountProvider key={user.id} services={use(container.loadAccountServices(user))}>
        <NavigationRoot>
          <AccountNavigator />
          <AccountHosts />
        </NavigationRoot>
      </AccountProvider>
    );
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={signedOutQueryClient}>
        <NavigationRoot>
          <AuthNavigator />
        </NavigationRoot>
      </QueryClientProvider>
    </ServicesContext>
  );
}
