import { useStore } from 'zustand';

import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { useAccountServices } from '@/src/hooks/useServices';

/** True while Wi-Fi-only holds back uploads on a metered connection. */
export function useIsWaitingForWifi(): boolean {
  const { isOnline, isUnmetered } = useStore(useAccountServices().connectivityStore);
  return useAccountProfile().backupWifiOnly && isOnline && !isUnmetered;
}
