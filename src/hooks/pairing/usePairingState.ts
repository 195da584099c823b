import { useEffect, useReducer, type Dispatch } from 'react';

import { useFriendships } from '@/src/hooks/feed/useFriendships';
import { useAccountServices } from '@/src/hooks/useServices';
import {
  IDLE_STATE,
  PAIRING_MESSAGE_TYPES,
  reducePairingState,
  type PairingEvent,
  type PairingState,
} from '@/src/services/pairing/pairingState';
import { combineCleanups } from '@/src/utils/combineCleanups';

/** One second more than the server waits for the other phone's bump. */
const SEARCH_TIMEOUT_MS = 6000;

/** Follows the server's pairing messages. Timers and the friend list cover a lost message. */
export function usePairingState(): [PairingState, Dispatch<PairingEvent>] {
  const { realtime } = useAccountServices();
  const [state, dispatch] = useReducer(reducePairingState, IDLE_STATE);
  const pairing = state.phase === 'matched' ? state.pairing : null;
  const friendship = useFriendships().data?.find(({ id }) => id === pairing?.friendshipId);
  const isPaired = friendship?.status === 'active';

  useEffect(
    () => combineCleanups(PAIRING_MESSAGE_TYPES.map((type) => realtime.subscribe(type, dispatch))),
    [realtime],
  );

  useEffect(() => {
    if (state.phase !== 'searching' && !pairing) return;
    const timer = setTimeout(
      () => dispatch({ type: 'expired', friendshipId: pairing?.friendshipId ?? null }),
      pairing ? Date.parse(pairing.expiresAt) - realtime.getServerTimeMs() : SEARCH_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [pairing, realtime, state.phase]);

  useEffect(() => {
    if (pairing && isPaired) dispatch({ ...pairing, type: 'paired' });
  }, [isPaired, pairing]);

  return [state, dispatch];
}
