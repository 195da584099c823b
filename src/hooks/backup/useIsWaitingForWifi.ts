import { useStore } from 'zustand';

import { useProfile } from '@/src/hooks/useProfile';
import { useAccountServices } from '@/src/hooks/useServices';

/** True while Wi-Fi-only holds back uploads on a metered connection. */
export function useIsWaitingForWifi(): boolean {
  const { isOnline, isUnmetered } = useStore(useAccountServices().connectivityStore);
  return useProfile().backupWifiOnly && isOnline && !isUnmetered;
}
