import { IDLE_STATE, reducePairingState } from '@/src/services/pairing/pairingState';

const PEER = { friendshipId: 'friendship-1', peerName: 'Alex' };
const BUMP = { type: 'bumpSent' };
const MATCH = { type: 'match', ...PEER };
const NO_MATCH = { type: 'expired', friendshipId: null };

function applyEvents(...events) {
  return events.reduce(reducePairingState, IDLE_STATE);
}

test('a bump that expires has no match', () => {
  expect(applyEvents(BUMP, NO_MATCH)).toEqual({ phase: 'noMatch' });
});

test("an earlier bump's expiry does not end a match", () => {
  expect(applyEvents(BUMP, MATCH, NO_MATCH).phase).toBe('matched');
});

test('a further bump and its repeated match keep the confirmation', () => {
  expect(applyEvents(MATCH, { type: 'confirmed' }, BUMP, MATCH).isConfirmed).toBe(true);
});

test.each(['paired', 'expired', 'declined'])('the message "%s" finishes a match', (type) => {
  expect(applyEvents(MATCH, { type, ...PEER })).toEqual({
    phase: 'finished',
    outcome: type,
    peerName: 'Alex',
  });
});

test("the user's own decline is not shown as the peer's", () => {
  expect(applyEvents(MATCH, { type: 'dismissed' }, { type: 'declined', ...PEER })).toEqual({
    phase: 'idle',
  });
});
