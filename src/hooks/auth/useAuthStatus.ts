import { useStore } from 'zustand';

import { useAppServices } from '@/src/hooks/useServices';
import type { AuthStatus } from '@/src/store/authStore';

export function useAuthStatus(): AuthStatus {
  return useStore(useAppServices().authStore, (state) => state.status);
}
