import type { ServerMessageOf } from '@/src/api/realtimeClient';
import type { Schemas } from '@/src/api/types';

export const PAIRING_MESSAGE_TYPES = [
  'match',
  'expired',
  'alreadyFriends',
  'paired',
  'declined',
] as const;

export type PairingEvent =
  | ServerMessageOf<(typeof PAIRING_MESSAGE_TYPES)[number]>
  | { type: 'bumpSent' | 'confirmed' | 'dismissed' };

export interface MatchedState {
  phase: 'matched';
  pairing: Schemas['Pairing'];
  /** True once this user has confirmed and waits for the other. */
  isConfirmed: boolean;
}

export interface FinishedState {
  phase: 'finished';
  outcome: 'paired' | 'alreadyFriends' | 'expired' | 'declined';
  peerName: string;
}

export type PairingState =
  { phase: 'idle' | 'searching' | 'noMatch' } | MatchedState | FinishedState;

export const IDLE_STATE: PairingState = { phase: 'idle' };

export function reducePairingState(state: PairingState, event: PairingEvent): PairingState {
  switch (event.type) {
    case 'bumpSent':
      return state.phase === 'idle' || state.phase === 'noMatch' ? { phase: 'searching' } : state;
    case 'match': {
      const isRepeated =
        state.phase === 'matched' && state.pairing.friendshipId === event.friendshipId;
      return isRepeated ? state : { phase: 'matched', pairing: event, isConfirmed: false };
    }
    case 'confirmed':
      return state.phase === 'matched' ? { ...state, isConfirmed: true } : state;
    case 'paired':
    case 'alreadyFriends':
      return { phase: 'finished', outcome: event.type, peerName: event.peerName };
    case 'expired':
    case 'declined':
      if (state.phase === 'searching' && event.friendshipId === null) return { phase: 'noMatch' };
      if (state.phase !== 'matched' || state.pairing.friendshipId !== event.friendshipId)
        return state;
      return { phase: 'finished', outcome: event.type, peerName: state.pairing.peerName };
    case 'dismissed':
      return IDLE_STATE;
  }
}
