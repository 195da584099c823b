import { create } from 'zustand';

interface CelebrationState {
  /** Identifies the running celebration, so that a second one restarts the animation. */
  celebrationId: number | null;
}

export const useCelebrationStore = create<CelebrationState>(() => ({ celebrationId: null }));

export function celebratePersonalRecord(): void {
  useCelebrationStore.setState(({ celebrationId }) => ({
    celebrationId: (celebrationId ?? 0) + 1,
  }));
}

export function endCelebration(): void {
  useCelebrationStore.setState({ celebrationId: null });
}
