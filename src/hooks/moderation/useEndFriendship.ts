import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/src/api/client';
import { useAccountServices } from '@/src/hooks/useServices';
import { removeCachedPeer } from '@/src/services/social/contentCache';
import type { FriendshipListItem, Peer } from '@/src/services/social/types';
import { requestConfirmation } from '@/src/store/dialogStore';
import { showToast } from '@/src/store/toastStore';

type EndFriendshipMutation<Target> = UseMutationResult<void, Error, Target>;

function useEndFriendship<Target extends Peer>(
  action: 'block' | 'remove',
  sendRequest: (target: Target) => Promise<unknown>,
  onEnded?: (target: Target) => void,
): EndFriendshipMutation<Target> {
  const { t } = useTranslation('feed');
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(target: Target) {
      const name = target.peerName;
      const isConfirmed = await requestConfirmation({
        title: t(`${action}.title`, { name }),
        message: t(`${action}.message`),
        icon: action === 'block' ? 'ban' : 'person-remove',
        confirmLabel: t(`${action}.confirm`),
        isDestructive: true,
      });
      if (!isConfirmed) return;

      await sendRequest(target);
      onEnded?.(target);
      removeCachedPeer(queryClient, target.peerId);
      showToast({ title: t(`${action}.done`, { name }), tone: 'success' });
    },
  });
}

/** Asks for confirmation, during which the mutation is pending, then blocks the user. */
export function useBlockUser(onBlocked?: (peer: Peer) => void): EndFriendshipMutation<Peer> {
  const { api } = useAccountServices();

  return useEndFriendship<Peer>(
    'block',
    async ({ peerId }) =>
      unwrapResponse(await api.PUT('/blocks/{userId}', { params: { path: { userId: peerId } } })),
    onBlocked,
  );
}

/** Asks for confirmation, then ends the friendship. */
export function useRemoveFriend(onRemoved?: () => void): EndFriendshipMutation<FriendshipListItem> {
  const { api } = useAccountServices();

  return useEndFriendship<FriendshipListItem>(
    'remove',
    async ({ id }) =>
      unwrapResponse(await api.DELETE('/friendships/{id}', { params: { path: { id } } })),
    onRemoved,
  );
}
