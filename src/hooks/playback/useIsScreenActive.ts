import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useAppServices } from '@/src/hooks/useServices';

/** False while another screen covers this one or the app is in the background. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useStore(useAppServices().appStateStore, (state) => state.isForeground);
  return isFocused && isForeground;
}
