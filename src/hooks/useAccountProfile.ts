import { useStore } from 'zustand';

import type { Profile } from '@/src/api/types';
import type { WeightUnit } from '@/src/types/library';

import { useAccountServices } from './useServices';

export function useAccountProfile(): Profile {
  return useStore(useAccountServices().profileStore, (state) => state.profile);
}

export function useUnits(): WeightUnit {
  return useStore(useAccountServices().profileStore, (state) => state.profile.units);
}
