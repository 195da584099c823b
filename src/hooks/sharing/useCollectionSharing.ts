import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { useAccountServices } from '@/src/hooks/useServices';
import { requestReactionNotifications } from '@/src/services/notifications/requestReactionNotifications';
import { shareCollection, unshareCollection } from '@/src/services/sharing/shareCommands';
import { isSharePending, listShareableClipIds } from '@/src/services/sharing/sharingRules';
import { requestConfirmation } from '@/src/store/dialogStore';
import type { Clip, Collection } from '@/src/types/library';

interface CollectionSharing {
  /** The members that friends cannot see. */
  privateClipCount: number;
  /** Those of `privateClipCount` that `shareClips` would share. */
  shareableClipCount: number;
  /** The shared members that friends cannot play yet. */
  pendingClips: Clip[];
  /** Why sharing cannot be turned on or off, in the user's words, or null. */
  disabledReason: string | null;
  isPending: boolean;
  shareClips: () => void;
  stopSharing: () => void;
}

export function useCollectionSharing(collection: Collection): CollectionSharing {
  const { t } = useTranslation('sharing');
  const services = useAccountServices();
  const isOnline = useIsOnline();
  const { id, name, clipIds, shared } = collection;
  const {
    data: clips = [],
    isPending,
    isPlaceholderData,
  } = useLibraryQuery(
    ['collectionSharing', clipIds],
    (database) => findClipsByIds(database, clipIds),
    { placeholderData: keepPreviousData },
  );
  // The placeholder lists the previous members, which must not be the ones that get shared.
  const isLoading = isPending || isPlaceholderData;
  const shareableClipIds = listShareableClipIds(clips);
  const sharedClipCount = clips.filter((clip) => clip.shared).length;

  const unshare = useMutation({ mutationFn: () => unshareCollection(services, id) });
  const share = useMutation({
    async mutationFn(confirmedClipIds: string[]) {
      const isConfirmed = await requestConfirmation({
        title: t('collection.confirm.title', { name }),
        message: t('collection.confirm.message', { count: confirmedClipIds.length }),
        icon: 'people',
        confirmLabel: t('share'),
      });
      if (!isConfirmed) return;
      await shareCollection(services, id, confirmedClipIds);
      await requestReactionNotifications(services.device);
    },
  });

  function getDisabledReason(): string | null {
    if (!isOnline) return t('disabled.offline');
    if (shared || isLoading || sharedClipCount + shareableClipIds.length > 0) return null;
    return t(clips.length === 0 ? 'disabled.emptyCollection' : 'disabled.noVideos');
  }

  return {
    privateClipCount: clips.length - sharedClipCount,
    shareableClipCount: shareableClipIds.length,
    pendingClips: clips.filter(isSharePending),
    disabledReason: getDisabledReason(),
    isPending: isLoading || share.isPending || unshare.isPending,
    shareClips: () => share.mutate(shareableClipIds),
    stopSharing: () => unshare.mutate(),
  };
}
