import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/src/hooks/useIsOnline';
import { usePreference } from '@/src/hooks/usePreference';
import { useAccountServices } from '@/src/hooks/useServices';
import { requestReactionNotifications } from '@/src/services/notifications/requestReactionNotifications';
import { shareClip, unshareClip } from '@/src/services/sharing/shareCommands';
import { getSharingRestriction } from '@/src/services/sharing/sharingRules';
import { requestConfirmation } from '@/src/store/dialogStore';
import { showToast } from '@/src/store/toastStore';
import type { Clip } from '@/src/types/library';

interface ClipSharing {
  /** Why `toggleSharing` cannot run, in the user's words, or null. */
  disabledReason: string | null;
  isPending: boolean;
  toggleSharing: () => void;
}

export function useClipSharing(clip: Clip): ClipSharing {
  const { t } = useTranslation('sharing');
  const services = useAccountServices();
  const isOnline = useIsOnline();
  const [hasSeenNotice, setHasSeenNotice] = usePreference('hasSeenSharingNotice');

  async function confirmFirstShare(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('notice.title'),
      message: t('notice.message'),
      icon: 'people',
      confirmLabel: t('share'),
    });
    setHasSeenNotice(isConfirmed);
    return isConfirmed;
  }

  const mutation = useMutation({
    async mutationFn({ id, shared }: Clip) {
      if (shared) {
        await unshareClip(services, id);
        showToast({ title: t('unshared'), tone: 'success' });
      } else if (hasSeenNotice || (await confirmFirstShare())) {
        if (await shareClip(services, id)) await requestReactionNotifications(services.device);
        else showToast({ title: t('shareFailed'), tone: 'error' });
      }
    },
  });

  const restriction = clip.shared ? null : getSharingRestriction(clip);
  const reason = restriction ?? (isOnline ? null : 'offline');
  // The Player reuses one instance for every third clip.
  const isPending = mutation.isPending && mutation.variables.id === clip.id;

  return {
    disabledReason: reason && t(`disabled.${reason}`),
    isPending,
    toggleSharing() {
      if (!isPending) mutation.mutate(clip);
    },
  };
}
