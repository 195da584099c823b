import { useEffect, useState } from 'react';

import { FakeVideoPlayer } from './FakeVideoPlayer';

/** The players that have been created and not released, and the most there have been at once. */
export const playerRegistry = { players: new Set<FakeVideoPlayer>(), peakCount: 0 };

function createRegisteredPlayer() {
  const player = new FakeVideoPlayer();
  playerRegistry.players.add(player);
  playerRegistry.peakCount = Math.max(playerRegistry.peakCount, playerRegistry.players.size);
  return player;
}

/** Like the real hook, creates the player while rendering and releases it after unmounting. */
export function useVideoPlayer() {
  const [player] = useState(createRegisteredPlayer);
  useEffect(() => () => void playerRegistry.players.delete(player), [player]);
  return player;
}

export function VideoView() {
  return null;
}
