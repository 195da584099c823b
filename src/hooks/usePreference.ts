import { useStore } from 'zustand';

import type { Preferences } from '@/src/store/preferencesStore';

import { useAccountServices } from './useServices';

/** Like `useState`, for a persisted preference. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferencesStore } = useAccountServices();
  const value = useStore(preferencesStore, (preferences) => preferences[name]);
  return [value, (newValue) => preferencesStore.setState({ [name]: newValue })];
}
