import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { RealtimeClient } from '@/src/api/realtimeClient';
import { coalesceCalls } from '@/src/utils/coalesceCalls';
import { combineCleanups } from '@/src/utils/combineCleanups';

import { removeCachedContent, removeCachedPeer, restartQueries } from './contentCache';
import { socialKeys } from './queryKeys';

/** Applies WebSocket events to the query cache until the returned function is called. */
export function subscribeToSocialEvents(
  realtime: Pick<RealtimeClient, 'subscribe'>,
  queryClient: QueryClient,
): () => void {
  // Events come in bursts, as when each clip of a shared collection finishes processing.
  const createRefetch = (queryKey: QueryKey): (() => Promise<void>) =>
    coalesceCalls(() => restartQueries(queryClient, queryKey));
  const refetchAll = createRefetch(socialKeys.all);

  return combineCleanups([
    realtime.subscribe('ready', refetchAll),
    realtime.subscribe('paired', refetchAll),
    realtime.subscribe('notificationsChanged', createRefetch(socialKeys.notifications)),
    realtime.subscribe('notice', createRefetch(socialKeys.notifications)),
    realtime.subscribe('reactionsChanged', createRefetch(socialKeys.reactions)),
    realtime.subscribe('friendshipEnded', ({ peerId }) => removeCachedPeer(queryClient, peerId)),
    realtime.subscribe('feedChanged', (message) => {
      const { removedClipIds: clipIds, removedCollectionIds: collectionIds } = message;
      if (clipIds.length === 0 && collectionIds.length === 0) void refetchAll();
      else removeCachedContent(queryClient, { clipIds, collectionIds });
    }),
  ]);
}
