import { createContext, useContext } from 'react';

import type { AccountServices } from '@/src/services/account/accountServices';
import type { AppServices } from '@/src/services/appServices';

export const ServicesContext = createContext<AppServices | AccountServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useAppServices requires a ServicesContext provider');
  return services;
}

export function useAccountServices(): AccountServices {
  const services = useContext(ServicesContext);
  if (!services || !('userId' in services)) {
    throw new Error('useAccountServices requires a signed-in user');
  }
  return services;
}
