import { useStore } from 'zustand';

import { useAppServices } from '@/src/hooks/useServices';
import { computeSessionDate } from '@/src/utils/sessionDate';

/** Returns today's session date, and renders again when the app resumes on a later day. */
export function useCurrentSessionDate(): string {
  return useStore(useAppServices().appStateStore, () => computeSessionDate(new Date()));
}
