import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAccountServices } from '@/src/hooks/useServices';
import { getErrorMessage } from '@/src/services/getErrorMessage';
import { addClipsToCollection } from '@/src/services/library/collectionEditing';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import { shareCollection } from '@/src/services/sharing/shareCommands';
import { listShareableClipIds } from '@/src/services/sharing/sharingRules';
import { requestConfirmation } from '@/src/store/dialogStore';
import { showToast } from '@/src/store/toastStore';
import type { Collection } from '@/src/types/library';

interface ClipAddition {
  collection: Collection;
  clipIds: string[];
}

/**
 * Asks before private clips go into a shared collection, and then shares them. Offline they are
 * added but stay private. The result is false if the user cancels.
 */
export function useAddClipsToCollection(): UseMutationResult<boolean, Error, ClipAddition> {
  const { t } = useTranslation('sharing');
  const services = useAccountServices();
  const isOnline = useIsOnline();
  const { crashReporter, database } = services;

  function confirmAddition({ name }: Collection, count: number): Promise<boolean> {
    const mode = isOnline ? 'online' : 'offline';
    return requestConfirmation({
      title: t('addition.title', { name }),
      message: t(`addition.${mode}.message`, { count }),
      icon: 'people',
      confirmLabel: t(`addition.${mode}.confirm`),
    });
  }

  /** The addition has committed, so a failure here must not read as its failure. */
  async function shareAddedClips({ id }: Collection, clipIds: string[]): Promise<void> {
    try {
      await shareCollection(services, id, clipIds);
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      showToast({
        title: t('addition.shareFailed'),
        message: getErrorMessage(error),
        tone: 'error',
      });
    }
  }

  return useMutation({
    async mutationFn({ collection, clipIds }) {
      const privateClipIds = collection.shared
        ? listShareableClipIds(await findClipsByIds(database, clipIds))
        : [];
      const hasPrivateClips = privateClipIds.length > 0;
      if (hasPrivateClips && !(await confirmAddition(collection, privateClipIds.length)))
        return false;

      await database.runTransaction((transaction) =>
        addClipsToCollection(transaction, collection, clipIds),
      );
      if (hasPrivateClips && isOnline) void shareAddedClips(collection, privateClipIds);
      return true;
    },
  });
}
