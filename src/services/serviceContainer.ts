import type { Profile } from '@/src/api/types';

import { createAccountServices, type AccountServices } from './account/accountServices';
import { createAppServices, type AppEnvironment, type AppServices } from './appServices';

/** Creates each service once, so that the screens and the background task share the instances. */
export interface ServiceContainer extends AppEnvironment {
  loadAppServices(): Promise<AppServices>;
  /** Returns the same promise for the same user until that user signs out. */
  loadAccountServices(user: Profile): Promise<AccountServices>;
}

export function createServiceContainer(environment: AppEnvironment): ServiceContainer {
  let account: { userId: string; services: Promise<AccountServices> } | null = null;

  const appServices = createAppServices(environment).then((services) => {
    services.authStore.subscribe(({ user }) => {
      if (!user) account = null;
    });
    return services;
  });

  return {
    ...environment,
    loadAppServices: () => appServices,
    loadAccountServices(user) {
      if (account?.userId !== user.id) {
        const services = appServices.then((app) => createAccountServices(app, user));
        account = { userId: user.id, services };
      }
      return account.services;
    },
  };
}
