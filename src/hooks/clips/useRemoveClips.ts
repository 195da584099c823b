import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';

import { summarizeClips, type ClipCounts } from '@/src/db/repositories/selectionRepository';
import { useAccountServices } from '@/src/hooks/useServices';
import { i18n } from '@/src/i18n';
import { removeClips } from '@/src/services/library/clipRemoval';
import { requestConfirmation } from '@/src/store/dialogStore';
import { showToast } from '@/src/store/toastStore';

function describeCopies({ clipCount, onlyCopyCount }: ClipCounts): string {
  if (onlyCopyCount === 0) return i18n.t('clips:removal.photosUntouched', { count: clipCount });
  return i18n.t(
    onlyCopyCount === clipCount ? 'clips:removal.onlyCopyOfAll' : 'clips:removal.onlyCopyOfSome',
    { count: onlyCopyCount },
  );
}

function confirmRemoval(counts: ClipCounts): Promise<boolean> {
  const count = counts.clipCount;
  const sentences = [
    describeCopies(counts),
    counts.syncedCount > 0 && i18n.t('clips:removal.synced', { count }),
    counts.sharedCount > 0 && i18n.t('clips:removal.shared', { count }),
  ];
  return requestConfirmation({
    icon: counts.onlyCopyCount > 0 ? 'warning' : 'trash',
    title: i18n.t('clips:removal.title', { count }),
    message: compact(sentences).join(' '),
    confirmLabel: i18n.t('remove'),
    isDestructive: true,
  });
}

/** The returned function asks for confirmation, and resolves to whether the clips were removed. */
export function useRemoveClips(): (clipIds: readonly string[]) => Promise<boolean> {
  const services = useAccountServices();
  const { mutateAsync } = useMutation({
    async mutationFn(clipIds: readonly string[]) {
      const counts = await summarizeClips(services.database, clipIds);
      if (!(await confirmRemoval(counts))) return false;
      await removeClips(services, clipIds);
      showToast({
        title: i18n.t('clips:removal.done', { count: counts.clipCount }),
        tone: 'success',
      });
      return true;
    },
  });
  // The mutation cache has already reported the error and shown its toast.
  return (clipIds) => mutateAsync(clipIds).catch(() => false);
}
